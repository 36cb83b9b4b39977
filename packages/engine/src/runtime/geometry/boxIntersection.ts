import type { Point } from '@spritefold/core';

import type { Bounds, Box } from './Box';

/** Contact with a rotated box cannot be exact, so a shallower overlap counts as touching. */
const ROTATED_OVERLAP_TOLERANCE = 1e-4;

const SCREEN_AXES: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

/** A unit vector that points out of a surface. */
export interface Normal {
  normalX: number;
  normalY: number;
}

/** Where a moving box overlaps an obstacle along its line. The normal is the entry surface's. */
export interface Sweep extends Normal {
  entryDistance: number;
  exitDistance: number;
  /** Whether the obstacle lies in front of the box, rather than behind or overlapping it. */
  isAhead: boolean;
}

function listAxes(box: Box): readonly Point[] {
  if (box.isAxisAligned) return SCREEN_AXES;
  return [
    { x: box.cosine, y: -box.sine },
    { x: box.sine, y: box.cosine },
  ];
}

/** Returns half the length of the projection of `box` on `axis`. */
function getProjectedRadius(box: Box, { x, y }: Point): number {
  if (box.isAxisAligned) {
    return ((box.right - box.left) * Math.abs(x) + (box.bottom - box.top) * Math.abs(y)) / 2;
  }
  return (
    box.halfWidth * Math.abs(x * box.cosine - y * box.sine) +
    box.halfHeight * Math.abs(x * box.sine + y * box.cosine)
  );
}

/** The case of `sweepBox` that motion runs for every blocked instance, written out for speed. */
function sweepBoundsAlongAxis(
  box: Bounds,
  obstacle: Bounds,
  directionX: number,
  directionY: number,
): Sweep | undefined {
  let firstDistance: number;
  let secondDistance: number;
  if (directionY === 0) {
    if (box.top >= obstacle.bottom || box.bottom <= obstacle.top) return undefined;
    firstDistance = (obstacle.left - box.right) * directionX;
    secondDistance = (obstacle.right - box.left) * directionX;
  } else {
    if (box.left >= obstacle.right || box.right <= obstacle.left) return undefined;
    firstDistance = (obstacle.top - box.bottom) * directionY;
    secondDistance = (obstacle.bottom - box.top) * directionY;
  }
  const isForward = firstDistance < secondDistance;
  const entryDistance = isForward ? firstDistance : secondDistance;
  const exitDistance = isForward ? secondDistance : firstDistance;
  const isAhead = entryDistance >= 0;
  return { entryDistance, exitDistance, normalX: -directionX, normalY: -directionY, isAhead };
}

/**
 * The separating axis test for `box` moving along the unit vector `directionX, directionY`.
 * Returns undefined if it overlaps `obstacle` nowhere on that line, forwards or backwards.
 */
export function sweepBox(
  box: Box,
  obstacle: Box,
  directionX: number,
  directionY: number,
): Sweep | undefined {
  const isExact = box.isAxisAligned && obstacle.isAxisAligned;
  const sum = directionX + directionY;
  const isAlongAxis = directionX * directionY === 0 && (sum === 1 || sum === -1);
  if (isExact && isAlongAxis) return sweepBoundsAlongAxis(box, obstacle, directionX, directionY);
  if (box.isEmpty || obstacle.isEmpty) return undefined;

  const axes = isExact ? SCREEN_AXES : listAxes(obstacle).concat(listAxes(box));
  const tolerance = isExact ? 0 : ROTATED_OVERLAP_TOLERANCE;
  const offsetX = (obstacle.left + obstacle.right - box.left - box.right) / 2;
  const offsetY = (obstacle.top + obstacle.bottom - box.top - box.bottom) / 2;

  const sweep = { entryDistance: 0, exitDistance: 0, normalX: 0, normalY: 0, isAhead: false };
  let overlapStart = -Infinity;
  let overlapEnd = Infinity;
  for (let index = 0; index < axes.length; index++) {
    const axis = axes[index];
    const radius = getProjectedRadius(box, axis) + getProjectedRadius(obstacle, axis);
    const offset = offsetX * axis.x + offsetY * axis.y;
    const rate = directionX * axis.x + directionY * axis.y;
    if (rate === 0) {
      if (Math.abs(offset) >= radius - tolerance) return undefined;
      continue;
    }
    const sign = rate > 0 ? 1 : -1;
    const start = (offset - sign * (radius - tolerance)) / rate;
    const end = (offset + sign * (radius - tolerance)) / rate;
    if (start > overlapStart) {
      overlapStart = start;
      sweep.entryDistance = (offset - sign * radius) / rate;
      sweep.normalX = -sign * axis.x;
      sweep.normalY = -sign * axis.y;
    }
    if (end < overlapEnd) {
      overlapEnd = end;
      sweep.exitDistance = (offset + sign * radius) / rate;
    }
  }

  if (overlapStart >= overlapEnd) return undefined;
  sweep.isAhead = overlapStart >= 0;
  if (sweep.isAhead && sweep.entryDistance < 0) sweep.entryDistance = 0;
  return sweep;
}

/** Boxes that only touch do not overlap. */
export function doBoxesOverlap(first: Box, second: Box): boolean {
  const doBoundsOverlap =
    first.left < second.right &&
    first.right > second.left &&
    first.top < second.bottom &&
    first.bottom > second.top;
  if (!doBoundsOverlap) return false;
  if (first.isAxisAligned && second.isAxisAligned) return true;
  return sweepBox(first, second, 0, 0) !== undefined;
}
