import { cullBounds, type Frustum, getFullMask, OUTSIDE } from '../camera/frustum';
import type { Fragment } from './fragment';
import type { VisitFragment } from './traverseTree';

/** Visits those of `fragments` that are inside the planes of `parentMask`, in the given order. */
export function visitUnsorted(
  fragments: readonly Fragment[],
  frustum: Frustum,
  visitFragment: VisitFragment,
  parentMask = getFullMask(frustum),
): void {
  for (const fragment of fragments) {
    const clipMask = cullBounds(frustum, fragment.bounds, parentMask);
    if (clipMask !== OUTSIDE) visitFragment(fragment, clipMask);
  }
}
