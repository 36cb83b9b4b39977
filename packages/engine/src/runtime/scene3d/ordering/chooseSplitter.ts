import { type Bounds, getCenter, getSurfaceArea, getUnionBounds } from '../geometry/bounds';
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
  const values = items.map(getValue);
  return items[values.indexOf(values.reduce((a, b) => (a > b ? a : b)))];
}

function getOtherBounds(fragments: readonly Fragment[], excluded: Fragment): Bounds {
  return getUnionBounds(fragments.filter((fragment) => fragment !== excluded));
}

/** Returns the plane of the face of `source` that is turned most toward the other fragments. */
function findFaceSplitter(fragments: readonly Fragment[], source: Fragment): Splitter {
  const center = getCenter(getOtherBounds(fragments, source));
  const planes = getFragmentFaces(source).map((face) => face.surface.plane);
  // A primitive without area has no faces. Any plane that touches it removes it from the group.
  if (planes.length === 0) planes.push(createAxisPlane(0, source.bounds.min[0]));
  return {
    plane: findMax(planes, (plane) => getSignedDistance(plane, center)),
    extractsFaces: true,
  };
}

/** Returns a plane that cuts off a part of `source` that lies beyond all the other fragments. */
function findTrimmingSplitter(fragments: readonly Fragment[], source: Fragment) {
  const { min, max } = getOtherBounds(fragments, source);
  for (let axis = 2; axis >= 0; axis--) {
    if (source.bounds.max[axis] > max[axis] + MIN_OVERHANG) {
      return { plane: createAxisPlane(axis, max[axis]), extractsFaces: false };
    }
    if (source.bounds.min[axis] < min[axis] - MIN_OVERHANG) {
      return { plane: createAxisPlane(axis, min[axis]), extractsFaces: false };
    }
  }
  return undefined;
}

/** Returns the plane by which to divide two or more `fragments`, whose union is `bounds`. */
export function chooseSplitter(fragments: readonly Fragment[], bounds: Bounds): Splitter {
  if (fragments.length === 2) {
    const splitter = findSeparatingSplitter(fragments[0].bounds, fragments[1].bounds);
    if (splitter) return splitter;
  }

  const axisSplitter = findAxisSplitter(fragments, bounds);
  if (axisSplitter && axisSplitter.score > 0) return axisSplitter;

  if (fragments.length > SMALL_GROUP_SIZE) {
    // Every plane would cut a fragment that spans the group, such as a sky, so it goes first.
    const largest = findMax(fragments, (fragment) => getSurfaceArea(fragment.bounds));
    const spansGroup = getSurfaceArea(largest.bounds) > getSurfaceArea(bounds) / 2;
    if (spansGroup && getFaceCount(largest) <= SIMPLE_FACE_COUNT) {
      return findFaceSplitter(fragments, largest);
    }
    const splitter = (spansGroup && findTrimmingSplitter(fragments, largest)) || axisSplitter;
    if (splitter) return splitter;
  }

  const simplest = findMax(fragments, (fragment) => -getFaceCount(fragment));
  return findFaceSplitter(fragments, simplest);
}
