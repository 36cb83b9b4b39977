import { findTopFace } from '../../../../test/scene3d/drawnFaces';
import {
  buildBox,
  buildCamera,
  buildScene,
  renderFrame,
} from '../../../../test/scene3d/sceneBuilders';
import { buildMaze } from '../../../../test/scene3d/seededScenes';
import { FLOOR_MESH } from '../geometry/meshes';

const MAZE = buildMaze(1).primitives;
const DOWNWARD_CAMERA = buildCamera([16, 16, 200], [16, 16, 0]);

/** Renders frames of a new scene, and returns how often its tree was built. */
function countBuilds(frameCount, getPrimitives) {
  const scene = buildScene();
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    renderFrame(scene, getPrimitives(frameIndex, scene));
  }
  return scene.queue.sorter.buildCount;
}

describe('the cached tree', () => {
  it('is not rebuilt when the camera moves', () => {
    const buildCount = countBuilds(30, (frameIndex, scene) => {
      scene.setCamera(buildMaze(frameIndex).camera);
      return MAZE;
    });

    expect(buildCount).toBe(1);
  });

  it.each([
    ['a block moves', (frameIndex) => [...MAZE, { box: buildBox(frameIndex, 0, 0, 8) }]],
    ['blocks disappear', (frameIndex) => MAZE.slice(frameIndex)],
    ['colours change', (color) => MAZE.map((primitive) => ({ ...primitive, color }))],
    ['the drawing order changes', (frameIndex) => (frameIndex % 2 ? MAZE.toReversed() : MAZE)],
  ])('is not rebuilt when %s', (_case, getPrimitives) => {
    expect(countBuilds(30, getPrimitives)).toBe(1);
  });

  it('is rebuilt once when a level appears in a later frame', () => {
    expect(countBuilds(30, (frameIndex) => (frameIndex < 10 ? MAZE.slice(0, 1) : MAZE))).toBe(2);
  });

  it('is rebuilt once when most of a level disappears', () => {
    expect(countBuilds(30, (frameIndex) => (frameIndex < 10 ? MAZE : MAZE.slice(0, 1)))).toBe(2);
  });

  it('is rebuilt once after a block has stopped moving', () => {
    const buildCount = countBuilds(30, (frameIndex) => [
      { box: buildBox(100, 0, 0) },
      { box: buildBox(Math.min(frameIndex, 5), 0, 0) },
    ]);

    expect(buildCount).toBe(2);
  });

  it('does not show a primitive that the frame did not add', () => {
    const scene = buildScene();
    renderFrame(scene, MAZE);

    expect(renderFrame(scene, [])).toEqual([]);
  });

  it('shows a primitive in the colour of the current frame', () => {
    const scene = buildScene();
    scene.isLightingEnabled = false;
    renderFrame(scene, [{ box: buildBox(0, 0, 0), color: 1 }]);

    const faces = renderFrame(scene, [{ box: buildBox(0, 0, 0), color: 2 }]);

    expect(faces[0].color).toBe(2);
  });

  it('does not cut a floor that is under a maze', () => {
    const scene = buildScene();
    scene.setCamera(buildCamera([0, 900, 900], [0, 0, 0]));
    const texture = { textureIndex: 7, width: 8, height: 8 };

    const faces = renderFrame(scene, [{ ...MAZE[0], texture }, ...MAZE.slice(1)]);

    expect(faces.filter((face) => face.textureIndex === 7)).toHaveLength(1);
  });
});

describe('the face between two blocks', () => {
  const left = { box: buildBox(0, 0, 0) };
  const right = { box: buildBox(32, 0, 0) };

  it.each([
    ['is not drawn', [left, right], 5],
    ['is drawn once the neighbour is gone', [left], 3],
    ['is drawn behind a translucent neighbour', [left, { ...right, alpha: 0.5 }], 6],
  ])('%s', (_case, primitives, expectedFaceCount) => {
    const scene = buildScene();
    scene.setCamera(buildCamera([200, 200, 200], [32, 16, 16]));
    renderFrame(scene, [left, right]);

    expect(renderFrame(scene, primitives)).toHaveLength(expectedFaceCount);
  });
});

describe('faces in one plane', () => {
  const floor = { mesh: FLOOR_MESH, box: buildBox(0, 0, 32, 32, 32, 0) };
  const smallFloor = { mesh: FLOOR_MESH, box: buildBox(8, 8, 32, 16, 16, 0) };
  const block = { box: buildBox(0, 0, 0) };
  const shiftedBlock = { box: buildBox(8, 8, 0) };

  it.each([
    ['a later floor covers an earlier one', floor, smallFloor, 2],
    ['a later block covers an earlier one', block, shiftedBlock, 2],
    ['a block covers an identical earlier one', block, block, 2],
    ['a floor covers a later block', smallFloor, block, 1],
  ])('%s', (_case, first, second, expectedColor) => {
    const scene = buildScene();
    scene.isLightingEnabled = false;
    scene.setCamera(DOWNWARD_CAMERA);
    const primitives = [
      { ...first, color: 1 },
      { ...second, color: 2 },
    ];
    renderFrame(scene, primitives);

    const faces = renderFrame(scene, primitives);

    expect(findTopFace(faces, 80, 45).color).toBe(expectedColor);
  });
});
