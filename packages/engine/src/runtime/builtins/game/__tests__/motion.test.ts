import { evaluateInScene } from '../../../../../test/scenes';

// The player's box is from 0, 0 to 32, 32.
const OBJECTS = {
  wall: { solid: true, positions: [[100, 0]] },
  coin: { positions: [[0, 100]] },
};

describe('a move', () => {
  it.each([
    ['move_contact_solid(0, -1);', [68, 0]],
    ['move_contact_solid(0, 10);', [10, 0]],
    ['move_contact_solid(270, 500);', [0, 500]],
    ['move_contact_all(270, 500);', [0, 68]],
    ['x = 90; move_contact_solid(0, 10);', [90, 0]],
    ['x = 90; move_outside_solid(0, -1);', [132, 0]],
    ['x = 90; move_outside_solid(90, 5);', [90, -5]],
    ['x = 47; y = 49; move_snap(32, 32);', [32, 64]],
    ['x = -17; y = 377; move_wrap(true, true, 16);', [655, -15]],
    ['x = -17; move_wrap(false, true, 16);', [-17, 0]],
    ['mp_linear_step(300, 0, 5, false);', [5, 0]],
    ['repeat (50) mp_linear_step(300, 0, 5, false);', [65, 0]],
    ['repeat (200) mp_potential_step(300, 0, 4, false);', [300, 0]],
  ])('%s ends at %j', (code, expected) => {
    expect(evaluateInScene(code, '[x, y]', OBJECTS)).toEqual(expected);
  });

  it('to a random position stays on the grid, in the room and out of solids', () => {
    const code = `
      wall.image_xscale = 10; wall.image_yscale = 10;
      repeat (200) {
        move_random(16, 16);
        score += place_snapped(16, 16) && place_free(x, y) && x >= 0 && bbox_right < 640 && y >= 0 && bbox_bottom < 360;
      }`;

    expect(evaluateInScene(code, 'score', OBJECTS)).toBe(200);
  });

  it('to a random position finds a corridor that is no wider than the instance', () => {
    const code = `
      wall.image_xscale = 20; wall.image_yscale = 6;
      repeat (50) { x = 0; y = 0; move_random(1, 1); score += y == 192; }`;
    const wall = { solid: true, positions: [0, 224].map((y) => [0, y]) };

    expect(evaluateInScene(code, 'score', { wall })).toBe(50);
  });
});
