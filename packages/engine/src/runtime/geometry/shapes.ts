import { Box, type Point } from './Box';
import { doBoxesOverlap, sweepBox } from './boxIntersection';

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

export function doesLineOverlapBox(start: Point, end: Point, box: Box): boolean {
  const startBox = createPointBox(start.x, start.y);
  if (doBoxesOverlap(startBox, box)) return true;
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  if (length === 0) return false;
  const sweep = sweepBox(startBox, box, (end.x - start.x) / length, (end.y - start.y) / length);
  return sweep !== undefined && sweep.isAhead && sweep.entryDistance < length;
}

function getSegmentDistanceToOrigin(start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = -(start.x * deltaX + start.y * deltaY) / (deltaX * deltaX + deltaY * deltaY);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
}

export function doesEllipseOverlapBox(
  center: Point,
  radiusX: number,
  radiusY: number,
  box: Box,
): boolean {
  // In these coordinates the ellipse is the unit circle.
  const corners = listCorners(box).map(({ x, y }) => ({
    x: (x - center.x) / Math.max(radiusX, POINT_SIZE),
    y: (y - center.y) / Math.max(radiusY, POINT_SIZE),
  }));
  const isEdgeInside = corners.some(
    (corner, index) => getSegmentDistanceToOrigin(corner, corners[(index + 1) % 4]) < 1,
  );
  return isEdgeInside || doBoxesOverlap(createPointBox(center.x, center.y), box);
}
