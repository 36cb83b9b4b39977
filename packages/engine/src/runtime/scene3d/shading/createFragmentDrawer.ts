import type { Color, DrawList } from '../../drawList';
import type { Camera } from '../camera/camera';
import { doesCoverNeighbor, showsBackFaces } from '../camera/faceVisibility';
import { clipToFrustum } from '../camera/frustum';
import type { Face } from '../geometry/face';
import { PLANE_TOLERANCE } from '../geometry/plane';
import { type Corners, countCorners } from '../geometry/polygon';
import { type Fragment, getFragmentFaces } from '../ordering/fragment';
import type { VisitFragment } from '../ordering/traverseTree';
import type { Material } from '../Primitive';
import { doesSpanFogLimit, type Fog, splitAtFogLimits } from './fog';
import type { Lighting } from './Lighting';

interface FrameSettings {
  list: DrawList;
  camera: Camera;
  lighting: Lighting | undefined;
  fog: Fog | undefined;
  frameIndex: number;
}

/** `face` is inside the frustum, and the fog is linear across it. */
type WriteFace = (face: Face, material: Material, color: Color) => void;

/**
 * Returns a function that projects a face straight into the draw list's storage. It runs for every
 * face of a frame, so the camera's numbers are read once, here.
 */
function createFaceWriter({ list, camera, fog }: FrameSettings): WriteFace {
  const { x: xx, y: xy, z: xz, offset: xOffset } = camera.xPlane;
  const { x: yx, y: yy, z: yz, offset: yOffset } = camera.yPlane;
  const { x: wx, y: wy, z: wz, offset: wOffset } = camera.depthPlane;
  const fogStart = fog ? fog.start : 0;
  const fogRange = fog ? fog.end - fog.start : 0;

  return ({ surface, polygon }, { textureIndex, alpha, isFogged }, color) => {
    const { originX, originY, originZ, uAxisX, uAxisY, uAxisZ, vAxisX, vAxisY, vAxisZ } = surface;
    const depthPerU = wx * uAxisX + wy * uAxisY + wz * uAxisZ;
    const depthPerV = wx * vAxisX + wy * vAxisY + wz * vAxisZ;
    const originDepth = wx * originX + wy * originY + wz * originZ - wOffset;
    let index = list.reserveFace(textureIndex, countCorners(polygon), color, alpha);
    const { values } = list;
    values[index++] = xx * uAxisX + xy * uAxisY + xz * uAxisZ;
    values[index++] = xx * vAxisX + xy * vAxisY + xz * vAxisZ;
    values[index++] = xx * originX + xy * originY + xz * originZ - xOffset;
    values[index++] = yx * uAxisX + yy * uAxisY + yz * uAxisZ;
    values[index++] = yx * vAxisX + yy * vAxisY + yz * vAxisZ;
    values[index++] = yx * originX + yy * originY + yz * originZ - yOffset;
    values[index++] = depthPerU;
    values[index++] = depthPerV;
    values[index++] = originDepth;

    const hasFog = isFogged && fog !== undefined;
    for (let corner: Corners = polygon; corner; corner = corner.next) {
      const { u, v } = corner;
      const fogDepth = hasFog ? depthPerU * u + depthPerV * v + originDepth - fogStart : 0;
      values[index++] = u;
      values[index++] = v;
      if (fogDepth <= 0) values[index++] = 0;
      else values[index++] = fogDepth < fogRange ? fogDepth / fogRange : 1;
    }
  };
}

/** Returns a function that clips, lights and draws the visible faces of a fragment. */
export function createFragmentDrawer(settings: FrameSettings): VisitFragment {
  const { camera, lighting, fog, frameIndex } = settings;
  const { eye, frustum, depthPlane } = camera;
  const { 0: eyeX, 1: eyeY, 2: eyeZ } = eye;
  const writeFace = createFaceWriter(settings);

  /** Draws the faces of which the camera sees the front, or those of which it sees the back. */
  function drawFaces(fragment: Fragment, clipMask: number, isFront: boolean): void {
    const { primitive, bounds } = fragment;
    const { material } = primitive;
    const faces = getFragmentFaces(fragment);
    const neighbors = isFront && !fragment.faces ? primitive.neighbors : undefined;
    const needsFogSplit = fog && material.isFogged && doesSpanFogLimit(bounds, fog, depthPlane);
    for (let index = 0, count = faces.length; index < count; index++) {
      const wholeFace = faces[index];
      const { surface } = wholeFace;
      const { plane } = surface;
      const eyeDistance = plane.x * eyeX + plane.y * eyeY + plane.z * eyeZ - plane.offset;
      if ((isFront ? eyeDistance : -eyeDistance) <= PLANE_TOLERANCE) continue;
      if (neighbors && doesCoverNeighbor(neighbors[index], frameIndex)) continue;

      const face = clipMask === 0 ? wholeFace : clipToFrustum(frustum, wholeFace, clipMask);
      if (!face) continue;
      const color =
        lighting && material.isLit
          ? lighting.getLitColor(surface, isFront, material.color)
          : material.color;
      if (needsFogSplit) {
        for (const part of splitAtFogLimits(face, fog, depthPlane))
          writeFace(part, material, color);
      } else {
        writeFace(face, material, color);
      }
    }
  }

  return (fragment, clipMask) => {
    if (showsBackFaces(fragment.primitive, eye)) drawFaces(fragment, clipMask, false);
    drawFaces(fragment, clipMask, true);
  };
}
