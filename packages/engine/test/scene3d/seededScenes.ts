import { mat4 } from 'gl-matrix';

import { BLOCK_MESH, FLOOR_MESH, WALL_MESH } from '../../src/runtime/scene3d/geometry/meshes';
import { getRoundMesh } from '../../src/runtime/scene3d/geometry/roundMeshes';
import { RandomSource } from '../../src/runtime/script/RandomSource';
import { buildBox, buildCamera } from './sceneBuilders';

const ROUND_OPTIONS = { stepCount: 12, isClosed: true };
const ELLIPSOID_MESH = getRoundMesh({ ...ROUND_OPTIONS, shape: 'ellipsoid' });
const ALL_MESHES = [
  BLOCK_MESH,
  FLOOR_MESH,
  WALL_MESH,
  ELLIPSOID_MESH,
  getRoundMesh({ ...ROUND_OPTIONS, shape: 'cone' }),
  getRoundMesh({ ...ROUND_OPTIONS, shape: 'cylinder' }),
  getRoundMesh({ ...ROUND_OPTIONS, shape: 'cylinder', isClosed: false }),
];

function createRandomRange(seed) {
  const random = new RandomSource(seed);
  return (min, max) => min + random.nextFloat() * (max - min);
}

function buildOrbitCamera(getRandom, distance) {
  const angle = getRandom(0, 2 * Math.PI);
  const from = [Math.cos(angle) * distance, Math.sin(angle) * distance, getRandom(25, distance)];
  return buildCamera(from, [0, 0, 20]);
}

/** The camera stands in the middle cell of 15 × 15, `wallDistance` from the wall on its left. */
export function buildMaze(seed, wallDistance = 16) {
  const getRandom = createRandomRange(seed);
  const primitives = [{ mesh: FLOOR_MESH, box: buildBox(-224, -224, 0, 480, 480, 0) }];
  for (let row = -7; row <= 7; row++) {
    for (let column = -7; column <= 7; column++) {
      const isWall = row === 0 && Math.abs(column) <= 1 ? column === -1 : getRandom(0, 1) < 0.35;
      if (isWall) primitives.push({ mesh: BLOCK_MESH, box: buildBox(column * 32, row * 32, 0) });
    }
  }
  const angle = getRandom(-2.2, 2.2);
  const from = [wallDistance, getRandom(1, 31), getRandom(4, 44)];
  const to = [from[0] + 100 * Math.cos(angle), from[1] + 100 * Math.sin(angle), 16];
  return { primitives, camera: buildCamera(from, to) };
}

export function buildMazeUnderSky(seed) {
  const { primitives, camera } = buildMaze(seed);
  const mesh = seed % 2 === 0 ? BLOCK_MESH : ELLIPSOID_MESH;
  return { primitives: [...primitives, { mesh, box: buildBox(-900, -900, -900, 1800) }], camera };
}

export function buildSmallBlocksOnHugeOnes(seed) {
  const getRandom = createRandomRange(seed);
  const boxes = [
    buildBox(-5000, -5000, -100, 10_000, 10_000, 100),
    buildBox(0, -900, 0, 90, 1800, 24),
  ];
  for (let index = 0; index < 60; index++) {
    const x = getRandom(-150, 150);
    const z = x > 0 && x < 90 ? 24 : 0;
    boxes.push(buildBox(x, getRandom(-150, 150), z, getRandom(4, 24)));
  }
  const primitives = boxes.map((box) => ({ mesh: BLOCK_MESH, box }));
  return { primitives, camera: buildOrbitCamera(getRandom, 220) };
}

/** The billboards stand beside the blocks and inside them, and some cross the edge of the view. */
export function buildBillboardsAmongBlocks(seed) {
  const getRandom = createRandomRange(seed);
  const blocks = Array.from({ length: 9 }, (_, index) => ({
    mesh: BLOCK_MESH,
    box: buildBox((index % 3) * 64 - 80, Math.floor(index / 3) * 64 - 80, 0),
  }));
  const billboards = Array.from({ length: 40 }, () => ({
    billboard: { x: getRandom(-90, 90), y: getRandom(-90, 90), z: 4, width: 30, height: 40 },
  }));
  return { primitives: [...blocks, ...billboards], camera: buildOrbitCamera(getRandom, 130) };
}

export function buildIntersectingSolids(seed, count = 12, spread = 45) {
  const getRandom = createRandomRange(seed);
  const getVector = (min, max) => [getRandom(min, max), getRandom(min, max), getRandom(min, max)];
  const primitives = Array.from({ length: count }, (_, index) => {
    const transform = mat4.fromTranslation([], getVector(-spread, spread));
    mat4.rotate(transform, transform, getRandom(0, Math.PI), getVector(-1, 1));
    const box = buildBox(-30, -30, -30, ...getVector(40, 90));
    return { mesh: ALL_MESHES[index % ALL_MESHES.length], box, transform };
  });
  return { primitives, camera: buildOrbitCamera(getRandom, spread + 70) };
}
