import {
  type Bounds,
  getCenter,
  getMax,
  getMin,
  getSurfaceArea,
  getUnionBounds,
} from '../geometry/bounds';
import { createAxisPlane, getSignedDistance } from '../geometry/plane';
import { findAxisSplitter, findSeparatingSplitter } from './axisSplitter';
import { type Fragment, getFaceCount, getFragmentFaces } from './fragment';
import type { Splitter } from './partition';

/** Among this few fragments, a face's plane is likelier than an axis plane to avoid a cut. */
const SMALL_GROUP_SIZE = 4;

/** A fragment with at most this many faces is cheap to take out of a group face by face. */
const SIMPLE_FACE_COUNT = 6;

/** A fragment is trimmed only where it reaches this many room pixels beyond all the others. */
const MIN_OVERHANG = 1;

function findMax<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  let maxItem = items[0];
  let maxValue = -Infinity;
  for (let index = 0; index < items.length; index++) {
    const value = getValue(items[index]);
    if (value <= maxValue) continue;
    maxItem = items[index];
    maxValue = value;
  }
  return maxItem;
}

function getOtherBounds(fragments: readonly Fragment[], excluded: Fragment): Bounds {
  return getUnionBounds(fragments.filter((fragment) => fragment !== excluded));
}

/** Returns the plane of the face of `source` that is turned most toward `otherBounds`. */
function findFaceSplitter(source: Fragment, otherBounds: Bounds): Splitter {
  const faces = getFragmentFaces(source);
  // A primitive without area has no faces. Any plane that touches it removes it from the group.
  if (faces.length === 0)
    return { plane: createAxisPlane(0, source.bounds.minX), extractsFaces: true };
  const center = getCenter(otherBounds);
  const face = findMax(faces, ({ surface }) => getSignedDistance(surface.plane, center));
  return { plane: face.surface.plane, extractsFaces: true };
}

/** Returns a plane that cuts off a part of `source` that lies beyond `bounds`. */
function findTrimmingSplitter(source: Fragment, bounds: Bounds): Splitter | undefined {
  for (let axis = 2; axis >= 0; axis--) {
    if (getMax(source.bounds, axis) > getMax(bounds, axis) + MIN_OVERHANG) {
      return { plane: createAxisPlane(axis, getMax(bounds, axis)), extractsFaces: false };
    }
    if (getMin(source.bounds, axis) < getMin(bounds, axis) - MIN_OVERHANG) {
      return { plane: createAxisPlane(axis, getMin(bounds, axis)), extractsFaces: false };
    }
  }
  return undefined;
}

/** Returns the plane by which to divide two or more `fragments`, whose union is `bounds`. */
export function chooseSplitter(fragments: readonly Fragment[], bounds: Bounds): Splitter {
  if (fragments.length === 2) {
    const simplerIndex = getFaceCount(fragments[0]) < getFaceCount(fragments[1]) ? 0 : 1;
    const simpler = fragments[simplerIndex];
    const otherBounds = fragments[1 - simplerIndex].bounds;
    return (
      findSeparatingSplitter(simpler.bounds, otherBounds) ?? findFaceSplitter(simpler, otherBounds)
    );
  }

  const axisSplitter = findAxisSplitter(fragments, bounds);
  if (axisSplitter && axisSplitter.score > 0) return axisSplitter;

  if (fragments.length > SMALL_GROUP_SIZE) {
    // Every plane would cut a fragment that spans the group, such as a sky, so it goes first.
    const largest = findMax(fragments, (fragment) => getSurfaceArea(fragment.bounds));
    const otherBounds = getOtherBounds(fragments, largest);
    const spansGroup = getSurfaceArea(largest.bounds) > getSurfaceArea(bounds) / 2;
    if (spansGroup && getFaceCount(largest) <= SIMPLE_FACE_COUNT) {
      return findFaceSplitter(largest, otherBounds);
    }
    const splitter = (spansGroup && findTrimmingSplitter(largest, otherBounds)) || axisSplitter;
    if (splitter) return splitter;
  }

  const simplest = findMax(fragments, (fragment) => -getFaceCount(fragment));
  return findFaceSplitter(simplest, getOtherBounds(fragments, simplest));
}
