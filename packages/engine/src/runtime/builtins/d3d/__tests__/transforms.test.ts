import { buildCodeEvent } from '@spritefold/core/test';

import { listGameFaces, runDrawCode, start3dGame } from '../../../../../test/scene3d/game3d';

const CAMERA = 'd3d_set_projection(300, 400, 500, 0, 0, 0, 0, 0, 1);';
const BLOCK_CORNERS = '0, 0, 0, 30, 20, 10';

/** Returns each face's colour and corners in a form that does not depend on their order. */
function describeFaces(faces) {
  const describeCorners = (corners) => corners.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`);
  return faces.map(({ color, corners }) => `${color} ${describeCorners(corners).sort()}`).sort();
}

it.each([
  ['set_translation(5, 6, 7)', '5, 6, 7, 35, 26, 17'],
  ['set_scaling(2, 3, 4)', '0, 0, 0, 60, 60, 40'],
  ['set_scaling(-1, 1, 1)', '-30, 0, 0, 0, 20, 10'],
  ['set_rotation_x(90)', '0, 0, -20, 30, 10, 0'],
  ['set_rotation_y(90)', '-10, 0, 0, 0, 20, 30'],
  ['set_rotation_z(90)', '0, -30, 0, 20, 0, 10'],
  ['set_rotation_axis(0, 0, 5, 90)', '0, -30, 0, 20, 0, 10'],
  ['set_rotation_axis(0, 0, 0, 90)', BLOCK_CORNERS],
  ['set_rotation_z(90); add_translation(50, 0, 0)', '50, -30, 0, 70, 0, 10'],
  ['set_rotation_z(90); set_translation(50, 0, 0)', '50, 0, 0, 80, 20, 10'],
  ['set_rotation_z(90); set_identity()', BLOCK_CORNERS],
  ['set_scaling(2, 2, 2); stack_push(); add_rotation_z(90); stack_pop()', '0, 0, 0, 60, 40, 20'],
  ['stack_push(); set_scaling(2, 2, 2); stack_discard(); stack_pop()', '0, 0, 0, 60, 40, 20'],
  ['stack_push(); set_scaling(2, 2, 2); stack_clear(); stack_pop()', '0, 0, 0, 60, 40, 20'],
  ['stack_push(); stack_top(); set_scaling(2, 2, 2); stack_top()', BLOCK_CORNERS],
])('%s puts a block at %s', (calls, expectedCorners) => {
  const code = calls.replace(/\b(set|add|stack)_/g, 'd3d_transform_$&');

  const faces = runDrawCode(`${CAMERA} ${code}; d3d_draw_block(${BLOCK_CORNERS})`);

  const expected = runDrawCode(`${CAMERA} d3d_draw_block(${expectedCorners})`);
  expect(describeFaces(faces)).toEqual(describeFaces(expected));
});

it('starts every frame without a transform', () => {
  const code = `d3d_transform_add_translation(50, 0, 0); d3d_draw_block(${BLOCK_CORNERS})`;

  const driver = start3dGame({ objects: [{ id: 'box', events: [buildCodeEvent('draw', code)] }] });

  expect(listGameFaces(driver.runTicks(3))).toEqual(runDrawCode(code));
});

it('holds 1,000 transforms on the stack', () => {
  const driver = start3dGame({ startCode: 'while (d3d_transform_stack_push()) score += 1' });

  expect(driver.game.scoreboard.score).toBe(1000);
});
