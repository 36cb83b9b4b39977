import type { Point } from '@spritefold/core';

import { Box } from './Box';
import { doBoxesOverlap, sweepBox } from './boxIntersection';
import { clampNumber } from './clampNumber';

/** A point is a tiny box, so it hits a box on the left and top edges but not on the other two. */
const POINT_SIZE = 2 ** -10;

/** Returns the box that includes both corner points, which may be in any order. */
export function createRectangleBox(x1: number, y1: number, x2: number, y2: number): Box {
  const width = Math.abs(x2 - x1) + POINT_SIZE;
  const height = Math.abs(y2 - y1) + POINT_SIZE;
  const box = new Box(undefined);
  box.setShape({ x: 0, y: 0, width, height }, 1, 1, 0);
  box.moveTo(Math.min(x1, x2), Math.min(y1, y2));
  return box;
}

export function createPointBox(x: number, y: number): Box {
  return createRectangleBox(x, y, x, y);
}

/** Returns the four corners, in order around the box. */
export function listCorners(box: Box): Point[] {
  const { halfWidth, halfHeight, cosine, sine } = box;
  const centerX = (box.left + box.right) / 2;
  const centerY = (box.top + box.bottom) / 2;
  const getCorner = (localX: number, localY: number) => ({
    x: centerX + localX * cosine + localY * sine,
    y: centerY + localY * cosine - localX * sine,
  });
  return [
    getCorner(-halfWidth, -halfHeight),
    getCorner(halfWidth, -halfHeight),
    getCorner(halfWidth, halfHeight),
    getCorner(-halfWidth, halfHeight),
  ];
}

/** The line is the path of the point box `start` as it moves by `deltaX, deltaY`. */
export function doesLineOverlapBox(start: Box, deltaX: number, deltaY: number, box: Box): boolean {
  // With the whole line as the direction, distances are fractions of its length.
  const sweep = sweepBox(start, box, deltaX, deltaY);
  if (sweep === undefined) return false;
  return sweep.isAhead ? sweep.entryDistance < 1 : doBoxesOverlap(start, box);
}

function getSegmentDistanceToOrigin(start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = -(start.x * deltaX + start.y * deltaY) / (deltaX * deltaX + deltaY * deltaY);
  const fraction = clampNumber(projection, 0, 1);
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}

/** The ellipse is the one that fills `bounds`. */
export function doesEllipseOverlapBox(bounds: Box, box: Box): boolean {
  const centerX = (bounds.left + bounds.right) / 2;
  const centerY = (bounds.top + bounds.bottom) / 2;
  // In these coordinates the ellipse is the unit circle.
  const corners = listCorners(box).map(({ x, y }) => ({
    x: (x - centerX) / bounds.halfWidth,
    y: (y - centerY) / bounds.halfHeight,
  }));
  const isEdgeInside = corners.some(
    (corner, index) => getSegmentDistanceToOrigin(corner, corners[(index + 1) % 4]) < 1,
  );
  return isEdgeInside || doBoxesOverlap(createPointBox(centerX, centerY), box);
}
