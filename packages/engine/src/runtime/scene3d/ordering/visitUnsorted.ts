import type { Camera } from '../camera/camera';
import { cullBounds, getFullMask, OUTSIDE } from '../camera/frustum';
import type { Primitive } from '../Primitive';
import { createWholeFragment } from './fragment';
import type { VisitFragment } from './traverseTree';

/** Visits those of `primitives` that are inside the frustum, in the given order. */
export function visitUnsorted(
  primitives: readonly Primitive[],
  { frustum }: Camera,
  visitFragment: VisitFragment,
): void {
  for (const primitive of primitives) {
    const clipMask = cullBounds(frustum, primitive.bounds, getFullMask(frustum));
    if (clipMask !== OUTSIDE && primitive.isWithinRange()) {
      visitFragment(createWholeFragment(primitive), clipMask);
    }
  }
}
