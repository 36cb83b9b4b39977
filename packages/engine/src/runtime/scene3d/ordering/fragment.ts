import type { Bounds } from '../geometry/bounds';
import { type Face, getFaceBounds } from '../geometry/face';
import type { Primitive } from '../Primitive';

/** A primitive, or a part that planes have cut from it. Being convex, it needs no inner order. */
export interface Fragment {
  readonly primitive: Primitive;
  readonly bounds: Bounds;
  /** Undefined for the whole primitive, whose faces may not have been created. */
  readonly faces: readonly Face[] | undefined;
}

export function createWholeFragment(primitive: Primitive): Fragment {
  return { primitive, bounds: primitive.bounds, faces: undefined };
}

export function createPartialFragment(primitive: Primitive, faces: readonly Face[]): Fragment {
  return { primitive, bounds: getFaceBounds(faces), faces };
}

export function getFragmentFaces(fragment: Fragment): readonly Face[] {
  return fragment.faces ?? fragment.primitive.getFaces();
}

export function getFaceCount(fragment: Fragment): number {
  return (fragment.faces ?? fragment.primitive.shape.mesh.faces).length;
}

export function getTotalFaceCount(fragments: readonly Fragment[]): number {
  let faceCount = 0;
  for (let index = 0; index < fragments.length; index++)
    faceCount += getFaceCount(fragments[index]);
  return faceCount;
}

/**
 * Orders fragments that lie in one plane. A flat primitive covers a solid; otherwise the later
 * primitive covers the earlier one.
 */
export function compareCoplanar({ primitive: a }: Fragment, { primitive: b }: Fragment): number {
  return Number(a.isFlat()) - Number(b.isFlat()) || a.drawIndex - b.drawIndex;
}
