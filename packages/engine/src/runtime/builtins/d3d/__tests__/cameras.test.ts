import { buildCodeEvent } from '@spritefold/core/test';

import { getCornerRange } from '../../../../../test/scene3d/drawnFaces';
import { listGameFaces, runDrawCode, start3dGame } from '../../../../../test/scene3d/game3d';

const PLAYER = { id: 'player', spriteId: 'hero' };

/** A wall 100 pixels north of the origin, which reaches from it to the east and upward. */
const WALL = 'd3d_draw_wall(0, -100, 0, 50, -100, 50);';

describe('d3d_set_projection', () => {
  it('shows the east on the right when it looks north', () => {
    const faces = runDrawCode(`d3d_set_projection(0, 0, 0, 0, -1, 0, 0, 0, 1); ${WALL}`);

    expect(getCornerRange(faces, 'x')[0]).toBe(320);
  });

  it('also applies to what the frame drew before it', () => {
    const camera = 'd3d_set_projection(0, 0, 0, 0, -1, 0, 0, 0, 1);';

    expect(runDrawCode(WALL + camera)).toEqual(runDrawCode(camera + WALL));
  });
});

describe('d3d_set_projection_ext', () => {
  const setLens = (lens) => `d3d_set_projection_ext(0, 0, 0, 0, -1, 0, 0, 0, 1, ${lens});`;

  it('spreads the angle over the height of the view', () => {
    expect(getCornerRange(runDrawCode(setLens('90, 0, 1, 999') + WALL), 'y')).toEqual([90, 180]);
  });

  it('clips at the near and far distances', () => {
    const faces = runDrawCode(
      `${setLens('90, 0, 20, 80')} d3d_draw_floor(-9, -999, -5, 9, 999, -5)`,
    );

    expect(getCornerRange(faces, 'depth')).toEqual([20, 80]);
  });
});

describe('d3d_set_first_person_camera', () => {
  const CAMERA = 'with (player) d3d_set_first_person_camera(20, -60);';

  it('hides its own instance', () => {
    expect(listGameFaces(start3dGame({ objects: [PLAYER], startCode: CAMERA }))).toEqual([]);
  });

  it('shows the instance again once another camera is set', () => {
    const startCode = `${CAMERA} with (player) d3d_set_follow_camera(120, 80);`;

    expect(listGameFaces(start3dGame({ objects: [PLAYER], startCode }))).toHaveLength(1);
  });

  it('moves with the instance and looks in its direction', () => {
    const startCode = `d3d_draw_wall(310, 80, 0, 330, 80, 32);
      with (player) { d3d_set_first_person_camera(20); motion_set(90, 2); }`;

    const driver = start3dGame({ objects: [PLAYER], startCode }).runTicks(9);

    expect(getCornerRange(listGameFaces(driver), 'depth')).toEqual([80, 80]);
  });
});

describe('d3d_set_follow_camera', () => {
  it.each([
    ['behind the instance', 'direction = 90; d3d_set_follow_camera(120, 0)'],
    ['in the given direction', 'direction = 200; d3d_set_follow_camera(120, 0, 90)'],
  ])('looks from its distance %s', (_case, camera) => {
    const faces = runDrawCode(`${camera}; d3d_draw_wall(x - 9, y, 0, x + 9, y, 9)`);

    expect(getCornerRange(faces, 'depth')).toEqual([120, 120]);
  });
});

it('d3d_set_perspective(false) shows a block from straight above', () => {
  const faces = runDrawCode(
    'd3d_set_perspective(false); d3d_draw_block(300, 160, 0, 340, 200, 40)',
  );

  expect(faces).toHaveLength(1);
});

it('d3d_set_projection_ortho stretches 2D drawing over the view', () => {
  const events = [buildCodeEvent('draw', 'd3d_set_projection_ortho(10, 0, 320, 90, 0)')];

  const driver = start3dGame({ objects: [{ id: 'overlay', events }] });

  expect(driver.listDrawCommands('pushTransform').at(-1)).toMatchObject({
    a: 2,
    d: 4,
    tx: -20,
    ty: 0,
  });
});
