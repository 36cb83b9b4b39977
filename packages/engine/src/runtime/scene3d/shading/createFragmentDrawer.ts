import {
  type Color,
  type DrawTarget,
  FACE_MATRIX_LENGTH,
  FACE_VERTEX_STRIDE,
} from '../../drawList';
import type { Camera } from '../camera/camera';
import { isCoveredByNeighbor, showsBackFaces } from '../camera/faceVisibility';
import { clipToFrustum } from '../camera/frustum';
import type { Surface } from '../geometry/face';
import { PLANE_TOLERANCE } from '../geometry/plane';
import type { Polygon } from '../geometry/polygon';
import { type Fragment, getFragmentFaces } from '../ordering/fragment';
import type { VisitFragment } from '../ordering/traverseTree';
import type { Material } from '../Primitive';
import { type Fog, splitAtFogLimits, writeFoggedVertices } from './fog';
import type { Lighting } from './Lighting';

interface FrameSettings {
  target: DrawTarget;
  camera: Camera;
  lighting: Lighting | undefined;
  fog: Fog | undefined;
  frameIndex: number;
}

/**
 * Returns a function that clips, lights and projects the visible faces of a fragment. It runs for
 * every face of a frame, so the camera's numbers are read once, here.
 */
export function createFragmentDrawer(settings: FrameSettings): VisitFragment {
  const { target, camera, lighting, fog, frameIndex } = settings;
  const { eye, frustum } = camera;
  const { 0: eyeX, 1: eyeY, 2: eyeZ } = eye;
  const { x: xx, y: xy, z: xz, offset: xOffset } = camera.xPlane;
  const { x: yx, y: yy, z: yz, offset: yOffset } = camera.yPlane;
  const { x: wx, y: wy, z: wz, offset: wOffset } = camera.depthPlane;
  const matrix = new Array<number>(FACE_MATRIX_LENGTH).fill(0);
  const foggedVertices: number[] = [];

  function projectSurface(surface: Surface): void {
    const { originX, originY, originZ, uAxisX, uAxisY, uAxisZ, vAxisX, vAxisY, vAxisZ } = surface;
    matrix[0] = xx * uAxisX + xy * uAxisY + xz * uAxisZ;
    matrix[1] = xx * vAxisX + xy * vAxisY + xz * vAxisZ;
    matrix[2] = xx * originX + xy * originY + xz * originZ - xOffset;
    matrix[3] = yx * uAxisX + yy * uAxisY + yz * uAxisZ;
    matrix[4] = yx * vAxisX + yy * vAxisY + yz * vAxisZ;
    matrix[5] = yx * originX + yy * originY + yz * originZ - yOffset;
    matrix[6] = wx * uAxisX + wy * uAxisY + wz * uAxisZ;
    matrix[7] = wx * vAxisX + wy * vAxisY + wz * vAxisZ;
    matrix[8] = wx * originX + wy * originY + wz * originZ - wOffset;
  }

  function drawPolygon(polygon: Polygon, material: Material, color: Color): void {
    const { textureIndex, alpha } = material;
    const cornerCount = polygon.length / FACE_VERTEX_STRIDE;
    if (!fog || !material.isFogged) {
      target.drawFace(textureIndex, matrix, polygon, cornerCount, color, alpha);
      return;
    }

    const { 6: a, 7: b, 8: c } = matrix;
    if (writeFoggedVertices(fog, polygon, a, b, c, foggedVertices)) {
      target.drawFace(textureIndex, matrix, foggedVertices, cornerCount, color, alpha);
      return;
    }
    for (const part of splitAtFogLimits(fog, polygon, a, b, c)) {
      writeFoggedVertices(fog, part, a, b, c, foggedVertices);
      const partCornerCount = part.length / FACE_VERTEX_STRIDE;
      target.drawFace(textureIndex, matrix, foggedVertices, partCornerCount, color, alpha);
    }
  }

  /** Draws the faces of which the camera sees the front, or those of which it sees the back. */
  function drawFaces(fragment: Fragment, clipMask: number, isFront: boolean): void {
    const { material } = fragment.primitive;
    const faces = getFragmentFaces(fragment);
    for (let index = 0; index < faces.length; index++) {
      const { surface } = faces[index];
      const { plane } = surface;
      const eyeDistance = plane.x * eyeX + plane.y * eyeY + plane.z * eyeZ - plane.offset;
      if ((isFront ? eyeDistance : -eyeDistance) <= PLANE_TOLERANCE) continue;
      if (isFront && isCoveredByNeighbor(fragment, index, frameIndex)) continue;

      const face = clipMask === 0 ? faces[index] : clipToFrustum(frustum, faces[index], clipMask);
      if (!face) continue;
      const color =
        lighting && material.isLit
          ? lighting.getLitColor(surface, isFront, material.color)
          : material.color;
      projectSurface(surface);
      drawPolygon(face.polygon, material, color);
    }
  }

  return (fragment, clipMask) => {
    if (showsBackFaces(fragment.primitive, eye)) drawFaces(fragment, clipMask, false);
    drawFaces(fragment, clipMask, true);
  };
}
