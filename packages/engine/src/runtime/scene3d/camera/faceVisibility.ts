import type { ReadonlyVec3 } from 'gl-matrix';

import { containsPoint } from '../geometry/bounds';
import type { Face } from '../geometry/face';
import { BLOCK_MESH } from '../geometry/meshes';
import { getSignedDistance, PLANE_TOLERANCE } from '../geometry/plane';
import { type Fragment, getFragmentFaces } from '../ordering/fragment';
import type { Primitive } from '../Primitive';

/** Tells whether the back of any face of a primitive may be visible from `eye`. */
export function showsBackFaces({ shape, material, bounds }: Primitive, eye: ReadonlyVec3): boolean {
  const { kind } = shape.mesh;
  if (kind === 'flat') return true;
  return !material.cullsBackFaces && (kind === 'open' || containsPoint(bounds, eye));
}

export function isBlockSeenFromOutside(primitive: Primitive, eye: ReadonlyVec3): boolean {
  const isBlock = primitive.shape.mesh === BLOCK_MESH && !primitive.isFlat();
  return isBlock && !containsPoint(primitive.bounds, eye);
}

/** Tells whether `block`, if there is one, hides the face that its neighbor shares with it. */
export function doesCoverNeighbor(block: Primitive | undefined, frameIndex: number): boolean {
  return block !== undefined && block.lastFrameIndex >= frameIndex && block.material.alpha === 1;
}

/** Returns the faces of `fragment` that a frame can show from `eye`. */
export function getVisibleFaces(
  fragment: Fragment,
  eye: ReadonlyVec3,
  frameIndex: number,
): readonly Face[] {
  const faces = getFragmentFaces(fragment);
  if (showsBackFaces(fragment.primitive, eye)) return faces;
  const neighbors = fragment.faces ? undefined : fragment.primitive.neighbors;
  const visibleFaces: Face[] = [];
  for (let index = 0; index < faces.length; index++) {
    const isFacingEye = getSignedDistance(faces[index].surface.plane, eye) > PLANE_TOLERANCE;
    if (isFacingEye && !doesCoverNeighbor(neighbors?.[index], frameIndex)) {
      visibleFaces.push(faces[index]);
    }
  }
  return visibleFaces;
}
