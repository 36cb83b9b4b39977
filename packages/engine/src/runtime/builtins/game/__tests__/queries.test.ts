import fc from 'fast-check';

import { evaluateInScene, startScene } from '../../../../../test/scenes';

// The player's box is from 0, 0 to 32, 32.
const OBJECTS = {
  wall: { solid: true, positions: [[100, 0]] },
  coin: {
    positions: [
      [0, 200],
      [0, 100],
      [0, 300],
    ],
  },
};

describe('a query', () => {
  it.each([
    ['place_meeting(69, 0, wall)', 1],
    ['place_meeting(68, 0, wall)', 0],
    ['place_meeting(x, y, player)', 0],
    ['place_meeting(69, 0, wall.id)', 1],
    ['place_meeting(69, 0, noone)', 0],
    ['place_free(69, 0)', 0],
    ['place_free(0, 100)', 1],
    ['place_empty(0, 100)', 0],
    ['place_empty(x, y)', 1],
    ['instance_place(0, 90, coin).y', 100],
    ['instance_place(0, 0, coin)', -4],
    ['position_meeting(100, 0, wall)', 1],
    ['position_meeting(132, 0, wall)', 0],
    ['position_meeting(5, 5, id)', 1],
    ['position_empty(50, 50)', 1],
    ['instance_position(5, 105, all).y', 100],
    ['collision_point(5, 5, all, false, true)', -4],
    ['collision_rectangle(100, 40, 50, 31, wall, false, true).x', 100],
    ['collision_rectangle(50, 0, 99, 40, wall, false, true)', -4],
    ['collision_circle(90, 16, 11, wall, false, true).x', 100],
    ['collision_circle(90, -10, 11, wall, false, true)', -4],
    ['collision_circle(116, 16, 1, wall, false, true).x', 100],
    ['collision_ellipse(40, 10, 101, 20, wall, false, true).x', 100],
    ['collision_line(0, 0, 300, 0, wall, false, true).x', 100],
    ['collision_line(0, 16, 99, 16, wall, false, true)', -4],
    ['collision_line(80, 10, 110, -20, wall, false, true)', -4],
    ['collision_line(110, 10, 110, 10, wall, false, true).x', 100],
    ['distance_to_object(wall)', 68],
    ['distance_to_object(player)', 1_000_000],
    ['distance_to_point(35, 36)', 5],
    ['[bbox_left, bbox_top, bbox_right, bbox_bottom]', [0, 0, 31, 31]],
    ['instance_nearest(0, 0, coin).y', 100],
    ['instance_furthest(0, 0, coin).y', 300],
    ['instance_find(coin, 2).y', 300],
    ['instance_find(coin, 3)', -4],
    ['instance_number(all)', 5],
  ])('%s is %j', (expression, expected) => {
    expect(evaluateInScene('', expression, OBJECTS)).toEqual(expected);
  });

  it.each([
    ['a new position', 'wall.x = 10;', 1],
    ['a new scale', 'image_xscale = 4;', 1],
    ['a new instance', 'instance_create(10, 0, wall);', 1],
    ['a destroyed instance', 'wall.x = 10; instance_destroy(wall);', 0],
  ])('sees %s at once', (_name, code, expected) => {
    expect(
      evaluateInScene(
        `before = place_meeting(x, y, wall); ${code}`,
        'place_meeting(x, y, wall)',
        OBJECTS,
      ),
    ).toBe(expected);
  });

  it.each([
    ['above', -32, 0],
    ['inside', -20, 1],
  ])('of place_free from %s a one-way solid', (_name, y, expected) => {
    expect(
      evaluateInScene(`y = ${y};`, 'place_free(x, y + 1)', {
        ledge: { solid: true, isOneWay: true },
      }),
    ).toBe(expected);
  });

  it('of instance_nearest among many instances agrees with a scan', () => {
    const startCode = `
      repeat (200) with (instance_create(irandom(640), irandom(360), choose(coin, gem))) image_xscale = random_range(-9, 9);
      repeat (50) {
        var px = irandom_range(-200, 900), py = irandom_range(-200, 600), best = coin.id;
        with (coin) if (sqr(x - px) + sqr(y - py) < sqr(best.x - px) + sqr(best.y - py)) best = id;
        score += instance_nearest(px, py, coin) == best;
      }`;
    const objects = {
      coin: { spriteId: 'narrow' },
      gem: { spriteId: undefined, parentId: 'coin' },
    };

    fc.assert(
      fc.property(fc.nat(), (seed) => {
        expect(startScene(objects, { room: { startCode } }, { seed }).game.scoreboard.score).toBe(
          50,
        );
      }),
      { seed: 4, numRuns: 10 },
    );
  });

  it('of place_meeting agrees with instance_place, also for rotated and empty boxes', () => {
    const code = `
      repeat (200) with (instance_create(random(640), random(360), coin)) {
        image_xscale = choose(0, 1, -3);
        image_angle = choose(0, 90, 40);
      }
      with (coin) score += place_meeting(x + 9, y, coin) == (instance_place(x + 9, y, coin) != noone);`;

    expect(evaluateInScene(code, 'score', { coin: { spriteId: 'narrow', positions: [] } })).toBe(
      200,
    );
  });

  it('of collision_line along a long diagonal agrees with a scan', () => {
    const code = `
      repeat (200) instance_create(irandom(2000), irandom(2000), coin);
      repeat (50) {
        var x1 = irandom(2000), y1 = irandom(2000), x2 = irandom(2000), y2 = irandom(2000);
        var expected = noone;
        with (coin) if (expected == noone) expected = collision_line(x1, y1, x2, y2, id, false, false);
        score += collision_line(x1, y1, x2, y2, coin, false, false) == expected;
      }`;

    expect(evaluateInScene(code, 'score', { coin: { positions: [] } })).toBe(50);
  });

  it('of distance_to_object among many instances agrees with a scan', () => {
    const code = `
      repeat (100) with (instance_create(irandom(640), irandom(360), coin)) image_xscale = random(2);
      with (coin) {
        var gap = 1000000;
        with (coin) if (id != other.id) gap = min(gap, distance_to_object(other));
        score += distance_to_object(coin) == gap;
      }`;

    expect(evaluateInScene(code, 'score', { coin: { spriteId: 'narrow', positions: [] } })).toBe(
      100,
    );
  });
});
