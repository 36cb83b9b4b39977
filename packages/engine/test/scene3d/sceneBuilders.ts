import { DrawList, WHITE } from '../../src/runtime/drawList';
import { BLOCK_MESH } from '../../src/runtime/scene3d/geometry/meshes';
import { Scene3d } from '../../src/runtime/scene3d/Scene3d';
import { listFaces } from './drawnFaces';

export const VIEW_WIDTH = 160;
export const VIEW_HEIGHT = 90;

/** Returns a scene that draws no ground, so that every face belongs to a primitive. */
export function buildScene() {
  const scene = new Scene3d({ width: 640, height: 480 });
  scene.ground.isVisible = false;
  return scene;
}

export function buildBox(x, y, z, sizeX = 32, sizeY = sizeX, sizeZ = sizeX) {
  return { x1: x, y1: y, z1: z, x2: x + sizeX, y2: y + sizeY, z2: z + sizeZ };
}

export function buildCamera(from, to, up = [0, 0, 1]) {
  return { kind: 'lookAt', from, to, up };
}

export function addPrimitive(scene, { mesh = BLOCK_MESH, box, transform, billboard, ...fields }) {
  const appearance = { horizontalRepeat: 1, verticalRepeat: 1, color: WHITE, alpha: 1, ...fields };
  scene.transforms.current = transform;
  if (billboard) scene.addBillboard(billboard, appearance);
  else scene.addPrimitive(mesh, box, appearance);
}

/** Adds `primitives` to a frame of `scene`, renders it, and returns its faces. */
export function renderFrame(scene, primitives = []) {
  for (const primitive of primitives) addPrimitive(scene, primitive);
  const drawList = new DrawList();
  scene.render(drawList, VIEW_WIDTH, VIEW_HEIGHT);
  return listFaces(drawList);
}
