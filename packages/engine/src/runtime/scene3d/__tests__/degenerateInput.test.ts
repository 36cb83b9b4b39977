import { listGameFaces, runDrawCode, start3dGame } from '../../../../test/scene3d/game3d';
import { buildBox, buildScene, renderFrame } from '../../../../test/scene3d/sceneBuilders';
import { buildIntersectingSolids } from '../../../../test/scene3d/seededScenes';

const BLOCK = 'd3d_draw_block(0, 0, 0, 64, 64, 64);';
const SHAPE_NAMES = ['block', 'floor', 'wall', 'cylinder', 'cone', 'ellipsoid'];

/** Tells whether a face meets the contract of `drawFace`, and lies near the 640 × 360 view. */
function isDrawable({ corners }) {
  const isValid = ({ x, y, depth, fog }) =>
    depth > 0 && Math.abs(x) < 1000 && Math.abs(y) < 1000 && fog >= 0 && fog <= 1;
  return corners.length >= 3 && corners.every(isValid);
}

function expectDrawableFaces(faces) {
  expect(faces.length).toBeGreaterThan(0);
  expect(faces.filter((face) => !isDrawable(face))).toEqual([]);
}

it.each(SHAPE_NAMES)('draws nothing for a %s whose corners are equal', (name) => {
  expect(runDrawCode(`d3d_draw_${name}(9, 9, 9, 9, 9, 9)`)).toEqual([]);
});

it.each(SHAPE_NAMES)('orders a %s that has no width, depth or height among others', (name) => {
  const faces = runDrawCode(`${BLOCK}
    for (var i = 0; i < 8; i++) d3d_draw_${name}(9, 9, 9, 9 + 80 * (i & 1), 9 + 40 * (i & 2), 9 + 20 * (i & 4))`);

  expectDrawableFaces(faces);
});

it.each(['block', 'cylinder', 'ellipsoid'])(
  'draws the same %s with its corners swapped',
  (name) => {
    const expected = runDrawCode(`d3d_draw_${name}(100, 100, 0, 200, 200, 50, bricks)`);

    expect(runDrawCode(`d3d_draw_${name}(200, 100, 50, 100, 200, 0, bricks)`)).toEqual(expected);
  },
);

it.each([
  ['a camera that looks straight down', 'd3d_set_projection(32, 32, 200, 32, 32, 0, 0, 0, 1)'],
  ['a camera that looks at itself', 'd3d_set_projection(32, 32, 200, 32, 32, 200, 0, 0, 1)'],
  ['a camera with no up vector', 'd3d_set_projection(32, 200, 32, 32, 0, 32, 0, 0, 0)'],
  ['a camera on a corner of the block', 'd3d_set_projection(0, 0, 0, 1, 1, 1, 0, 0, 1)'],
  ['a follow camera at no distance', 'x = 32; y = 32; z = 99; d3d_set_follow_camera(0, 0)'],
  ['a lens of zeros', 'd3d_set_projection_ext(32, 200, 32, 32, 0, 32, 0, 0, 1, 0, 0, 0, 999)'],
  ['a lens of 360°', 'd3d_set_projection_ext(32, 200, 32, 32, 0, 32, 0, 0, 1, 360, 1, -5, 999)'],
  ['fog that ends before it starts', 'd3d_set_fog(true, c_black, 5000, 0)'],
  ['texture repeats of zero', 'd3d_draw_block(9, 9, 9, 99, 99, 99, bricks, 0, 0)'],
  ['a billboard without a size', 'd3d_draw_billboard(9, 9, 9, 0, 0)'],
  ['a floor of 2,000,000 pixels', 'd3d_draw_floor(-1000000, -1000000, 0, 1000000, 1000000, 0)'],
  ['a block beyond the coordinate range', 'd3d_draw_block(0, 0, 0, power(10, 300), 9, 9)'],
  ['a scale of zero', 'd3d_transform_set_scaling(1, 1, 0)'],
  [
    'a transform that overflows',
    `repeat (9) d3d_transform_add_scaling(power(10, 99), 1, 1); ${BLOCK} d3d_transform_set_identity()`,
  ],
])('draws a valid block with %s', (_case, code) => {
  expectDrawableFaces(runDrawCode(`${code}; ${BLOCK}`));
});

it('draws no invalid face for a camera beyond the coordinate range', () => {
  const faces = runDrawCode(`d3d_set_projection(power(10, 300), 0, 0, 0, 0, 0, 0, 0, 1); ${BLOCK}`);

  expect(faces.filter((face) => !isDrawable(face))).toEqual([]);
});

describe('thousands of primitives', () => {
  const buildBlocks = (getBox) =>
    Array.from({ length: 3000 }, (_, index) => ({ box: getBox(index) }));

  it.each([
    ['identical blocks', () => buildBlocks(() => buildBox(100, 100, 0))],
    [
      'nested blocks',
      () => buildBlocks((index) => buildBox(-index / 50, -index / 50, -index / 50, index / 25)),
    ],
    ['stacked slabs', () => buildBlocks((index) => buildBox(0, 0, index / 50, 400, 400, 0.01))],
    ['intersecting solids', () => buildIntersectingSolids(1, 2000, 100).primitives],
  ])('draws %s, both from the tree and while they move', (_case, buildPrimitives) => {
    const primitives = buildPrimitives();
    const moved = primitives.map(({ box, ...rest }) => ({
      ...rest,
      box: { ...box, x1: box.x1 - 1 },
    }));
    const scene = buildScene();

    expectDrawableFaces(renderFrame(scene, primitives));
    renderFrame(scene);
    expectDrawableFaces(renderFrame(scene, moved));
  });

  it('limits the cuts of moving solids that pass through a dense tree', () => {
    const [stationary, moving] = [1, 2].map(
      (seed) => buildIntersectingSolids(seed, 300).primitives,
    );
    const scene = buildScene();
    renderFrame(scene, stationary);
    const stationaryFaceCount = renderFrame(scene, stationary).length;

    const faces = renderFrame(scene, [...stationary, ...moving]);

    expect(faces.length).toBeLessThan(2 * stationaryFaceCount);
  });

  it('draws one face for each of 3,000 billboards at nearly one position', () => {
    const driver = start3dGame({
      startCode: 'repeat (3000) d3d_draw_billboard(320 + random(9), 180 + random(9), 0, 32, 32)',
    });

    expect(listGameFaces(driver)).toHaveLength(3000);
  });

  it('stops a game that adds primitives in an infinite loop', () => {
    expect(() => runDrawCode(`while (true) ${BLOCK}`)).toThrow(
      expect.objectContaining({ code: 'tooManyDrawCommands' }),
    );
  });
});
