import { buildCodeEvent } from '@spritefold/core/test';

import { startGame } from '../../../../../test';
import { findTopFace } from '../../../../../test/scene3d/drawnFaces';
import { build3dProject, runDrawCode, start3dGame } from '../../../../../test/scene3d/game3d';
import { NO_TEXTURE, packColor, WHITE } from '../../../drawList';
import { BUILTINS } from '../../registry';

const CORNERS = '-20, -20, -20, 20, 20, 20';
const createCameraCode = (eye) =>
  `d3d_set_lighting(false); d3d_set_projection(${eye}, 0, 0, 0, 0, 0, 1);`;
const FROM_SOUTH = createCameraCode('0, 200, 0');
const FROM_ABOVE = createCameraCode('0, 0, 200');

describe('textures', () => {
  it.each(['200, 0, 0', '0, 200, 0', '-200, 0, 0', '0, -200, 0', '0, 0, 200'])(
    'are upright and not mirrored on a block seen from %s',
    (eye) => {
      const [face] = runDrawCode(`${createCameraCode(eye)} d3d_draw_block(${CORNERS}, bricks)`);

      const topLeft = face.corners.find(({ x, y }) => x < 320 && y < 180);
      expect(topLeft).toMatchObject({ u: 0, v: 0 });
    },
  );

  it('repeat hrepeat × vrepeat times', () => {
    const faces = runDrawCode(
      `${FROM_SOUTH} d3d_draw_block(${CORNERS}, background_get_texture(bricks), 3, 2)`,
    );

    expect(faces[0].corners).toContainEqual(expect.objectContaining({ u: 3 * 64, v: 2 * 64 }));
  });

  it('are continuous across the faces of an ellipsoid', () => {
    const faces = runDrawCode(
      `${createCameraCode('-60, 0, 0')} d3d_draw_ellipsoid(${CORNERS}, bricks)`,
    );

    const corners = faces.flatMap((face) => face.corners);
    const countDistinct = (getValues) =>
      new Set(
        corners.map((corner) =>
          getValues(corner)
            .map((value) => value.toFixed(2))
            .join(),
        ),
      ).size;
    expect(countDistinct(({ x, y, u, v }) => [x, y, u, v])).toBe(
      countDistinct(({ x, y }) => [x, y]),
    );
  });

  it('are not tinted by the drawing colour', () => {
    const [face] = runDrawCode(
      `${FROM_SOUTH} draw_set_color(c_black); d3d_draw_block(${CORNERS}, bricks)`,
    );

    expect(face.color).toBe(WHITE);
  });

  it('are replaced by the drawing colour and opacity for -1', () => {
    const [face] = runDrawCode(
      `${FROM_SOUTH} draw_set_color(c_red); draw_set_alpha(0.5); d3d_draw_block(${CORNERS}, -1)`,
    );

    expect(face).toMatchObject({
      textureIndex: NO_TEXTURE,
      color: packColor(255, 0, 0),
      alpha: 0.5,
    });
  });

  it('must exist', () => {
    expect(() => runDrawCode(`d3d_draw_block(${CORNERS}, 77)`)).toThrow(
      'no background with the number 77',
    );
  });
});

describe('seen from above', () => {
  it.each([
    ['a closed cylinder shows its cap', `d3d_draw_cylinder(${CORNERS}, -1, 1, 1, true, 6)`, 1],
    ['an open cylinder shows its inside', `d3d_draw_cylinder(${CORNERS}, -1, 1, 1, false, 6)`, 6],
    ['a cone shows a face for each step', `d3d_draw_cone(${CORNERS}, -1, 1, 1, true, 5)`, 5],
    ['a cone has at least 3 steps', `d3d_draw_cone(${CORNERS}, -1, 1, 1, true, -1)`, 3],
    ['a cone has at most 48 steps', `d3d_draw_cone(${CORNERS}, -1, 1, 1, true, 9999)`, 48],
    ['a cone with z2 below z1 shows its base', 'd3d_draw_cone(-20, -20, 20, 20, 20, -20)', 1],
  ])('%s', (_case, code, expectedFaceCount) => {
    expect(runDrawCode(FROM_ABOVE + code)).toHaveLength(expectedFaceCount);
  });
});

it.each([
  ['shows', 'false', 1],
  ['hides', 'true', 0],
])('%s the inside of a block with d3d_set_culling(%s)', (_case, isEnabled, expectedFaceCount) => {
  const faces = runDrawCode(
    `${FROM_SOUTH} d3d_set_culling(${isEnabled}); d3d_draw_block(-999, 0, -999, 999, 999, 999)`,
  );

  expect(faces).toHaveLength(expectedFaceCount);
});

describe('d3d_set_hidden(false)', () => {
  const drawWall = (y) => `d3d_draw_wall(-9, ${y}, -9, 9, ${y}, 9);`;
  const drawBillboard = (y) => `d3d_draw_billboard(0, ${y}, -9, 18, 18);`;
  const drawUnsorted = (code) => `d3d_set_hidden(false); ${code} d3d_set_hidden(true);`;

  it.each([
    ['keeps a first primitive behind a farther one', drawUnsorted(drawWall(100)) + drawWall(0)],
    ['puts a later primitive in front of a nearer one', drawWall(100) + drawUnsorted(drawWall(0))],
    [
      'keeps a first billboard behind a farther wall',
      drawUnsorted(drawBillboard(100)) + drawWall(0),
    ],
    [
      'puts a later wall in front of a nearer billboard',
      drawBillboard(100) + drawUnsorted(drawWall(0)),
    ],
    ['keeps the order of a billboard and a wall', drawUnsorted(drawBillboard(100) + drawWall(0))],
  ])('%s', (_case, code) => {
    const topFace = findTopFace(runDrawCode(FROM_SOUTH + code), 320, 180);

    expect(topFace.corners[0].depth).toBe(200);
  });
});

describe('errors', () => {
  const functions = [...BUILTINS.values()].filter(({ name }) => name.startsWith('d3d_'));

  it.each(functions)('$name tells how to turn on 3D mode in a 2D room', ({ name, parameters }) => {
    const startCode = `${name}(${parameters.map(() => 0).join()})`;

    expect(() => startGame(build3dProject({ is3d: false, startCode }))).toThrow('Turn on 3D mode');
  });

  it.each([
    ['step', 'requiresDrawEvent'],
    ['drawHud', 'requiresWorldDrawEvent'],
  ])('a primitive in a %s event raises %s', (kind, code) => {
    const events = [buildCodeEvent(kind, `d3d_draw_block(${CORNERS})`)];

    expect(() => start3dGame({ objects: [{ id: 'painter', events }] })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});
