import { type Bounds, getMax, getMin, getSurfaceArea } from '../geometry/bounds';
import { createAxisPlane, PLANE_TOLERANCE } from '../geometry/plane';
import type { Fragment } from './fragment';
import type { Splitter } from './partition';

/** How many fragments a plane must separate to make up for cutting one of the same weight. */
const CUT_PENALTY = 3;

interface ScoredSplitter extends Splitter {
  /** Positive if the plane separates more than it cuts. */
  readonly score: number;
}

/** Returns a plane between two boxes, or undefined if they overlap or either lies in that plane. */
export function findSeparatingSplitter(a: Bounds, b: Bounds): Splitter | undefined {
  for (let axis = 0; axis < 3; axis++) {
    const low = getMin(a, axis) < getMin(b, axis) ? a : b;
    const high = low === a ? b : a;
    const offset = (getMax(low, axis) + getMin(high, axis)) / 2;
    const isSeparating =
      getMax(low, axis) <= getMin(high, axis) &&
      getMin(low, axis) < offset - PLANE_TOLERANCE &&
      getMax(high, axis) > offset + PLANE_TOLERANCE;
    if (isSeparating) return { plane: createAxisPlane(axis, offset), extractsFaces: false };
  }
  return undefined;
}

/** A large fragment weighs more, because many later planes would cut it again. */
function getWeights(fragments: readonly Fragment[]): number[] {
  const areas = fragments.map((fragment) => getSurfaceArea(fragment.bounds));
  const meanArea = areas.reduce((sum, area) => sum + area) / areas.length || 1;
  return areas.map((area) => 1 + area / meanArea);
}

/** Returns the bounds whose centre is nearest to the mean of all centres along `axis`. */
function findCentralBounds(fragments: readonly Fragment[], axis: number): Bounds {
  const count = fragments.length;
  let mean = 0;
  for (let index = 0; index < count; index++) {
    const { bounds } = fragments[index];
    mean += (getMin(bounds, axis) + getMax(bounds, axis)) / 2 / count;
  }
  let centralBounds = fragments[0].bounds;
  let minSquaredDistance = Infinity;
  for (let index = 0; index < count; index++) {
    const { bounds } = fragments[index];
    const distance = (getMin(bounds, axis) + getMax(bounds, axis)) / 2 - mean;
    if (distance * distance < minSquaredDistance) {
      minSquaredDistance = distance * distance;
      centralBounds = bounds;
    }
  }
  return centralBounds;
}

/** Returns undefined if one side of the plane would still hold a part of every fragment. */
function scorePlane(
  fragments: readonly Fragment[],
  weights: readonly number[],
  axis: number,
  offset: number,
): ScoredSplitter | undefined {
  const backLimit = offset - PLANE_TOLERANCE;
  const frontLimit = offset + PLANE_TOLERANCE;
  let frontWeight = 0;
  let backWeight = 0;
  let coplanarWeight = 0;
  let cutWeight = 0;
  let extractsFaces = false;
  for (let index = 0, count = fragments.length; index < count; index++) {
    const { bounds } = fragments[index];
    const reachesBack = getMin(bounds, axis) < backLimit;
    const reachesFront = getMax(bounds, axis) > frontLimit;
    if (reachesBack && reachesFront) cutWeight += weights[index];
    else if (reachesBack) backWeight += weights[index];
    else if (reachesFront) frontWeight += weights[index];
    else {
      coplanarWeight += weights[index];
      // A face cut from a solid must be ordered with the faces of other solids in its plane.
      extractsFaces ||= !fragments[index].primitive.isFlat();
    }
  }
  const separatedWeight = Math.min(frontWeight, backWeight) + coplanarWeight;
  if (separatedWeight === 0) return undefined;
  const score = separatedWeight - CUT_PENALTY * cutWeight;
  return { plane: createAxisPlane(axis, offset), extractsFaces, score };
}

function getLongestAxis({ minX, minY, minZ, maxX, maxY, maxZ }: Bounds): number {
  const sizes = [maxX - minX, maxY - minY, maxZ - minZ];
  return sizes.indexOf(Math.max(sizes[0], sizes[1], sizes[2]));
}

/**
 * Returns the best of the planes that bound the most central fragments, which balance the tree, and
 * of those that bound the largest one, which take a floor out before anything cuts it.
 */
export function findAxisSplitter(
  fragments: readonly Fragment[],
  bounds: Bounds,
): ScoredSplitter | undefined {
  const weights = getWeights(fragments);
  const maxWeight = weights.reduce((a, b) => (a > b ? a : b));
  const largest = fragments[weights.indexOf(maxWeight)].bounds;
  // The weights add up to twice the count, so this is a split of 40 to 60 that cuts nothing.
  const sufficientScore = fragments.length * 0.8;
  let best: ScoredSplitter | undefined;
  // Starting with the longest axis keeps the nodes compact, which frustum culling depends on.
  const longestAxis = getLongestAxis(bounds);
  for (let step = 0; step < 3; step++) {
    const axis = (longestAxis + step) % 3;
    const central = findCentralBounds(fragments, axis);
    const offsets = [
      getMin(central, axis),
      getMax(central, axis),
      getMin(largest, axis),
      getMax(largest, axis),
    ];
    for (let index = 0; index < offsets.length; index++) {
      const candidate = scorePlane(fragments, weights, axis, offsets[index]);
      if (candidate && (!best || candidate.score > best.score)) best = candidate;
      if (best && best.score >= sufficientScore) return best;
    }
  }
  return best;
}
