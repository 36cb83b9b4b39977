import type { Point } from '@spritefold/core';
import { vec3 } from 'gl-matrix';

import type { Camera } from './camera/camera';
import { getVisibleFaces } from './camera/faceVisibility';
import { clipToFrustum, cullBounds, type Frustum, getFullMask, OUTSIDE } from './camera/frustum';
import { BILLBOARD_MESH } from './geometry/meshes';
import { flipPlane, type Plane } from './geometry/plane';
import { createVector } from './geometry/vector';
import type { Fragment } from './ordering/fragment';
import type { SceneInstance } from './sceneInputs';

/** In room pixels. A ray that has not met the ground by then, or never will, ends here. */
const MAX_RAY_LENGTH = 1e6;

export interface DrawnFrame {
  readonly camera: Camera;
  /** In drawing order. */
  readonly fragments: Fragment[];
  readonly frameIndex: number;
}

/** Returns the plane of all points for which `row`, divided by the depth, is `viewCoordinate`. */
function getViewPlane(row: Plane, depthPlane: Plane, viewCoordinate: number): Plane {
  return {
    x: row.x - depthPlane.x * viewCoordinate,
    y: row.y - depthPlane.y * viewCoordinate,
    z: row.z - depthPlane.z * viewCoordinate,
    offset: row.offset - depthPlane.offset * viewCoordinate,
  };
}

function createPixelFrustum(camera: Camera, viewX: number, viewY: number): Frustum {
  const { xPlane, yPlane, depthPlane } = camera;
  return [
    getViewPlane(xPlane, depthPlane, viewX - 0.5),
    flipPlane(getViewPlane(xPlane, depthPlane, viewX + 0.5)),
    getViewPlane(yPlane, depthPlane, viewY - 0.5),
    flipPlane(getViewPlane(yPlane, depthPlane, viewY + 0.5)),
    ...camera.frustum,
  ];
}

/**
 * Returns the owners of a frame's fragments at a pixel, nearest first. The list ends at the first
 * opaque primitive; a billboard does not count as one, since sprites have transparent pixels.
 */
export function findOwnersAt(
  { camera, fragments, frameIndex }: DrawnFrame,
  viewX: number,
  viewY: number,
): SceneInstance[] {
  const frustum = createPixelFrustum(camera, viewX, viewY);
  const owners: SceneInstance[] = [];
  for (let index = fragments.length - 1; index >= 0; index--) {
    const fragment = fragments[index];
    const clipMask = cullBounds(frustum, fragment.bounds, getFullMask(frustum));
    if (clipMask === OUTSIDE) continue;
    const faces = getVisibleFaces(fragment, camera.eye, frameIndex);
    if (!faces.some((face) => clipToFrustum(frustum, face, clipMask))) continue;

    const { shape, material } = fragment.primitive;
    if (material.owner) owners.push(material.owner);
    if (shape.mesh !== BILLBOARD_MESH && material.alpha === 1) break;
  }
  return owners;
}

/** Returns where the ray through a point of the view meets the plane `z = 0`. */
export function findGroundPoint(camera: Camera, viewX: number, viewY: number): Point {
  const { eye, xPlane, yPlane, depthPlane } = camera;
  const column = getViewPlane(xPlane, depthPlane, viewX);
  const row = getViewPlane(yPlane, depthPlane, viewY);
  const ray = vec3.cross(createVector(), [row.x, row.y, row.z], [column.x, column.y, column.z]);
  vec3.normalize(ray, ray);
  const groundDistance = -eye[2] / ray[2];
  const distance = groundDistance >= 0 ? Math.min(groundDistance, MAX_RAY_LENGTH) : MAX_RAY_LENGTH;
  return { x: eye[0] + ray[0] * distance, y: eye[1] + ray[1] * distance };
}
