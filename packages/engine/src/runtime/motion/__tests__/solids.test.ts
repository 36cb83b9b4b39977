import fc from 'fast-check';

import { startScene } from '../../../../test/scenes';

function buildMover(position, create, onCollision = '') {
  return { positions: [position], events: { create, 'collision:wall': onCollision } };
}

function buildWalls(positions, create = '', fields = {}) {
  return { solid: true, positions, events: { create }, ...fields };
}

function runPlayer(player, wall, tickCount) {
  return startScene({ player, wall }).runTicks(tickCount).getInstance('player');
}

const FLOOR = buildWalls([0, 32, 64, 96].map((x) => [x, 100]));

describe('a solid', () => {
  it('stops an instance that has a Collision event for it, at contact', () => {
    expect(runPlayer(buildMover([0, 0], 'hspeed = 7;'), buildWalls([[100, 0]]), 20)).toMatchObject({
      x: 68,
      horizontalSpeed: 0,
    });
  });

  it('lets any other instance pass', () => {
    expect(runPlayer({ events: { create: 'hspeed = 7;' } }, buildWalls([[100, 0]]), 20).x).toBe(
      140,
    );
  });

  it('stops an instance that uses a movement behaviour', () => {
    const driver = startScene({
      player: { events: { create: 'hspeed = 7;' } },
      wall: buildWalls([[100, 0]]),
    });

    driver.getInstance('player').blockByAllSolids();

    expect(driver.runTicks(20).getInstance('player').x).toBe(68);
  });

  it.each([
    [true, 'solid = false;', 140],
    [false, 'solid = true;', 68],
  ])('that starts with solid %s follows %s', (solid, create, expectedX) => {
    expect(
      runPlayer(buildMover([0, 0], 'hspeed = 7;'), buildWalls([[100, 0]], create, { solid }), 20).x,
    ).toBe(expectedX);
  });

  it('lets an instance slide along a row of tiles', () => {
    expect(runPlayer(buildMover([0, 67.7], 'hspeed = 3; gravity = 0.3;'), FLOOR, 30)).toMatchObject(
      { x: 90, y: 68, horizontalSpeed: 3 },
    );
  });

  it('leaves the direction of an instance that it stops', () => {
    expect(runPlayer(buildMover([0, 60], 'vspeed = 20;'), FLOOR, 2).direction).toBe(270);
  });

  it('does not turn an instance downward that only stands on it', () => {
    expect(runPlayer(buildMover([0, 68], 'gravity = 1;'), FLOOR, 2).direction).toBe(0);
  });

  it('shows the Collision event the unchanged speed', () => {
    const driver = startScene({
      player: buildMover([0, 60], 'vspeed = 20;', 'show_debug_message([y, vspeed]);'),
      wall: FLOOR,
    });

    expect(driver.runTicks(3).debugMessages).toEqual(['[68, 20]']);
  });

  it('has removed the speed by the time an overlapping pair runs', () => {
    const events = {
      create: 'gravity = 1;',
      'collision:wall': '',
      'collision:enemy': 'show_debug_message(vspeed);',
    };

    const driver = startScene({
      enemy: { positions: [[10, 68]] },
      player: { positions: [[0, 68]], events },
      wall: FLOOR,
    });

    expect(driver.runTicks(1).debugMessages).toEqual(['0']);
  });

  it('is entered once by an instance that stands on it', () => {
    const driver = startScene({
      player: buildMover([0, 60], 'gravity = 1;', 'score += 1;'),
      wall: FLOOR,
    });

    expect(driver.runTicks(30).game.scoreboard.score).toBe(1);
  });

  it.each(['x = xstart;', 'other.solid = false;'])(
    'leaves the speed of an instance whose event runs %s',
    (code) => {
      const player = buildMover([0, 0], 'hspeed = 8;', code);

      expect(runPlayer(player, buildWalls([[100, 0]]), 10).horizontalSpeed).toBe(8);
    },
  );

  it('does not stop an assignment to x', () => {
    const player = { events: { step: 'x += 200;', 'collision:wall': '' } };

    expect(runPlayer(player, buildWalls([[100, 0]]), 1).x).toBe(200);
  });

  it('is never tunnelled through, at any speed, size or angle', () => {
    const createDoubleArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
    const shot = fc.record({
      speed: createDoubleArbitrary(0.1, 100_000),
      direction: createDoubleArbitrary(0, 360),
      scale: createDoubleArbitrary(0.01, 3),
      angle: fc.oneof(fc.constant(0), createDoubleArbitrary(0, 360)),
      thickness: createDoubleArbitrary(0.01, 1),
      bounces: fc.boolean(),
    });

    fc.assert(
      fc.property(shot, ({ speed, direction, scale, angle, thickness, bounces }) => {
        const driver = startScene({
          player: {
            ...buildMover([160, 160], '', bounces ? 'move_bounce_solid();' : ''),
            spriteId: 'centered',
          },
          wall: buildWalls([
            [0, 0],
            [0, 320],
            [0, 0],
            [320, 0],
          ]),
        });
        const player = driver.getInstance('player');
        player.setMotion(speed, direction);
        player.setScale(scale, scale);
        player.setAngle(angle);
        driver
          .listInstances('wall')
          .forEach((wall, index) =>
            index < 2 ? wall.setScale(11, thickness) : wall.setScale(thickness, 11),
          );

        const { x, y } = driver.runTicks(20).getInstance('player');

        expect(Math.max(Math.abs(x - 160), Math.abs(y - 160))).toBeLessThan(160);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

describe('an instance inside a solid', () => {
  it.each([
    [[72, 100], { x: 68, y: 100 }],
    [[128, 100], { x: 132, y: 100 }],
    [[100, 72], { x: 100, y: 68 }],
    [[100, 128], { x: 100, y: 132 }],
  ])('at %j is pushed out the shortest way', (position, expected) => {
    expect(runPlayer(buildMover(position, ''), buildWalls([[100, 100]]), 1)).toMatchObject(
      expected,
    );
  });

  it('collides with it', () => {
    const driver = startScene({
      player: buildMover([72, 100], '', 'score += 1;'),
      wall: buildWalls([[100, 100]]),
    });

    expect(driver.runTicks(3).game.scoreboard.score).toBe(1);
  });

  it('is not pushed from one tile into the next', () => {
    expect(runPlayer(buildMover([34, 90], ''), FLOOR, 1)).toMatchObject({ x: 34, y: 68 });
  });

  it.each(['x -= 2; y += 3;', 'image_xscale = 1.2; image_yscale = 1.2;', 'image_angle = 30;'])(
    'stays in a corner after %s puts it in both the wall and the floor',
    (create) => {
      const corner = buildWalls([...FLOOR.positions, [0, 68], [0, 36], [0, 4]]);
      const player = { ...buildMover([48, 84], create), spriteId: 'centered' };

      expect(runPlayer(player, corner, 1).getBox()).toMatchObject({
        left: expect.closeTo(32),
        bottom: expect.closeTo(100),
      });
    },
  );

  it('loses its speed into both sides of a corner', () => {
    const corner = buildWalls([...FLOOR.positions, [0, 68], [0, 36], [0, 4]]);
    const player = buildMover([30, 70], 'hspeed = -1; vspeed = 1;');

    expect(runPlayer(player, corner, 1)).toMatchObject({ x: 32, y: 68, speed: 0 });
  });

  it('is pushed out when it was idle and the solid jumped onto it', () => {
    const wall = buildWalls([[300, 0]], 'after (0.1) { x = 28; }');

    expect(runPlayer(buildMover([0, 0], ''), wall, 6).x).toBe(-4);
  });
});

describe('a one-way solid', () => {
  const platform = buildWalls([[0, 100]], '', { isOneWay: true });

  it.each([
    ['stops a fall from above', [0, 0], 'vspeed = 50;', { y: 68 }],
    ['lets a jump through from below', [0, 200], 'vspeed = -50;', { y: 0 }],
    ['lets a walk through from the side', [-100, 100], 'hspeed = 50;', { x: 100 }],
    ['does not lift an instance that is inside it', [0, 80], 'vspeed = 1;', { y: 84 }],
  ])('%s', (_name, position, create, expected) => {
    expect(runPlayer(buildMover(position, create), platform, 4)).toMatchObject(expected);
  });
});

describe('a moving solid', () => {
  const rider = buildMover([16, 68], 'gravity = 0.5;');

  it.each([
    [2, 0],
    [0, 9],
    [0, -9],
    [1.3, 0.7],
    [-1.3, -0.7],
  ])('of two tiles at hspeed %d and vspeed %d carries its rider', (hspeed, vspeed) => {
    const platform = buildWalls(
      [
        [0, 100],
        [32, 100],
      ],
      `hspeed = ${hspeed}; vspeed = ${vspeed};`,
    );

    const player = runPlayer(rider, platform, 100);

    expect([player.x, player.y]).toEqual([
      expect.closeTo(16 + 100 * hspeed),
      expect.closeTo(68 + 100 * vspeed),
    ]);
  });

  it('that is one-way lifts its rider', () => {
    const platform = buildWalls([[0, 100]], 'vspeed = -0.7;', { isOneWay: true });

    expect(runPlayer(rider, platform, 100).y).toBeCloseTo(-2);
  });

  it('carries a rider that stands on another rider', () => {
    const driver = startScene({
      player: buildMover([0, 36], 'gravity = 0.5;'),
      crate: { ...buildMover([0, 68], 'gravity = 0.5;'), solid: true, parentId: 'wall' },
      wall: buildWalls([[0, 100]], 'hspeed = 2;'),
    });

    expect(driver.runTicks(10).getInstance('player')).toMatchObject({ x: 20, y: 36 });
  });

  it.each([2, -2])('at hspeed %d is not stopped by a neighbour that moves with it', (hspeed) => {
    const wall = { ...FLOOR, events: { create: `hspeed = ${hspeed};`, 'collision:wall': '' } };

    const walls = startScene({ wall }).runTicks(5).listInstances('wall');

    expect(walls.map(({ x, startX }) => x - startX)).toEqual(Array(4).fill(5 * hspeed));
  });

  it('does not drag a weightless instance that touches its top', () => {
    expect(runPlayer(buildMover([0, 68], ''), buildWalls([[0, 100]], 'hspeed = 2;'), 5).x).toBe(0);
  });

  it.each([5, 500])('at speed %i pushes an idle instance that it blocks', (speed) => {
    expect(
      runPlayer(buildMover([60, 0], ''), buildWalls([[0, 0]], `hspeed = ${speed};`), 20).x,
    ).toBe(20 * speed + 32);
  });
});

describe('Bounce', () => {
  const bounce = 'move_bounce_solid();';

  it('reflects once when two bricks are hit together', () => {
    const driver = startScene({
      player: buildMover(
        [14, 66],
        'hspeed = 2; vspeed = 5;',
        `${bounce} with (other) instance_destroy();`,
      ),
      wall: FLOOR,
    });

    driver.runTicks(1);

    expect(driver.getInstance('player')).toMatchObject({ horizontalSpeed: 2, verticalSpeed: -5 });
    expect(driver.listInstances('wall')).toHaveLength(2);
  });

  it.each([
    ['vspeed = -vspeed;', -5],
    ['vspeed *= -0.5;', -2.5],
    ['direction += 180;', -5],
    ['if (other.x == 0) vspeed = -vspeed;', -5],
  ])('applies %s once when two bricks are hit together', (code, verticalSpeed) => {
    const player = buildMover([14, 66], 'vspeed = 5;', code);

    expect(runPlayer(player, FLOOR, 1)).toMatchObject({ verticalSpeed });
  });

  it('follows the slope of a rotated solid', () => {
    const slope = buildWalls([[200, 16]], 'image_angle = 45; image_xscale = 10;', {
      spriteId: 'centered',
    });

    expect(runPlayer(buildMover([0, 0], 'hspeed = 10;', bounce), slope, 20).direction).toBeCloseTo(
      90,
    );
  });

  it('reflects off the side of a non-solid instance that was hit', () => {
    const paddle = buildWalls([[0, 100]], '', { solid: false });

    expect(
      runPlayer(buildMover([0, 60], 'hspeed = 1; vspeed = 30;', bounce), paddle, 1),
    ).toMatchObject({ horizontalSpeed: 1, verticalSpeed: -30 });
  });

  it('in a Step event turns back before the solid', () => {
    const player = { positions: [[0, 60]], events: { create: 'vspeed = 5;', step: bounce } };

    expect(runPlayer(player, FLOOR, 2)).toMatchObject({ y: 60, verticalSpeed: -5 });
  });
});
