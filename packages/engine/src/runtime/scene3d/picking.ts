import type { Camera } from './camera/camera';
import { clipToFrustum, cullBounds, type Frustum, getFullMask, OUTSIDE } from './camera/frustum';
import { BILLBOARD_MESH } from './geometry/meshes';
import { flipPlane, type Plane } from './geometry/plane';
import { type Fragment, getFragmentFaces } from './ordering/fragment';
import type { SceneInstance } from './sceneInputs';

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
 * Returns the owners of the `fragments` (in drawing order) at a pixel, nearest first. The list ends
 * at the first opaque primitive; a billboard does not count as one, since sprites have gaps.
 */
export function findOwnersAt(
  fragments: readonly Fragment[],
  camera: Camera,
  viewX: number,
  viewY: number,
): SceneInstance[] {
  const frustum = createPixelFrustum(camera, viewX, viewY);
  const owners: SceneInstance[] = [];
  for (let index = fragments.length - 1; index >= 0; index--) {
    const fragment = fragments[index];
    const clipMask = cullBounds(frustum, fragment.bounds, getFullMask(frustum));
    if (clipMask === OUTSIDE) continue;
    if (!getFragmentFaces(fragment).some((face) => clipToFrustum(frustum, face, clipMask)))
      continue;

    const { shape, material } = fragment.primitive;
    if (material.owner) owners.push(material.owner);
    if (shape.mesh !== BILLBOARD_MESH && material.alpha === 1) break;
  }
  return owners;
}
