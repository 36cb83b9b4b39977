import { paintFaces } from '../../../../test/scene3d/drawnFaces';
import {
  buildScene,
  renderFrame,
  VIEW_HEIGHT,
  VIEW_WIDTH,
} from '../../../../test/scene3d/sceneBuilders';
import {
  buildBillboardsAmongBlocks,
  buildIntersectingSolids,
  buildMaze,
  buildMazeUnderSky,
  buildSmallBlocksOnHugeOnes,
} from '../../../../test/scene3d/seededScenes';
import { rasterizeWithZBuffer } from '../../../../test/scene3d/zBufferRasterizer';
import { resolveCamera } from '../camera/resolveCamera';
import { createBillboardShape } from '../geometry/billboard';
import { createShape, UNTEXTURED_RANGE } from '../geometry/shape';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const MAX_DIFFERENCE_RATIO = 0.005;

/**
 * Returns the fraction of pixels that show another primitive than a z-buffer does. The primitives
 * for which `isMoving` is true are missing from the first frame, and so from the cached tree.
 */
function getDifferenceRatio({ primitives, camera }, isMoving) {
  const colored = primitives.map((primitive, index) => ({ ...primitive, color: index + 1 }));
  const scene = buildScene();
  scene.isLightingEnabled = false;
  scene.setCamera(camera);
  renderFrame(
    scene,
    colored.filter((_, index) => !isMoving(index)),
  );
  const actual = paintFaces(renderFrame(scene, colored), VIEW_WIDTH, VIEW_HEIGHT);

  const view = { width: VIEW_WIDTH, height: VIEW_HEIGHT };
  const orientation = resolveCamera(camera, { view, maxDepth: Infinity });
  const shapes = colored.map(({ mesh, box, transform, billboard, color }) => ({
    shape: billboard
      ? createBillboardShape(billboard, UNTEXTURED_RANGE, orientation)
      : createShape(mesh, box, UNTEXTURED_RANGE, transform),
    color,
  }));
  const expected = rasterizeWithZBuffer(shapes, camera, VIEW_WIDTH, VIEW_HEIGHT);
  return actual.filter((color, index) => color !== expected[index]).length / actual.length;
}

describe.each([
  ['a maze', buildMaze],
  ['a maze with the camera against a wall', (seed) => buildMaze(seed, 0.25)],
  ['a maze inside a sky', buildMazeUnderSky],
  ['small blocks on huge ones', buildSmallBlocksOnHugeOnes],
  ['billboards among blocks', buildBillboardsAmongBlocks],
  ['intersecting solids', buildIntersectingSolids],
])('%s', (_name, buildSeededScene) => {
  it.each([
    ['no primitive moves', () => false],
    ['every third primitive moves', (index) => index % 3 === 2],
    ['all primitives move', () => true],
  ])('matches a z-buffer when %s', (_case, isMoving) => {
    const ratios = SEEDS.map((seed) => getDifferenceRatio(buildSeededScene(seed), isMoving));

    expect(Math.max(...ratios)).toBeLessThan(MAX_DIFFERENCE_RATIO);
  });
});
