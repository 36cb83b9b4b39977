import type { Point } from '@spritefold/core';

import { spanCorners } from '../geometry';

/** Returns the pixels of a shape that is dragged from `start` to `end`. Some may repeat. */
export type ShapeTracer = (start: Point, end: Point) => Point[];

/** One pixel for each step along the longer axis, so the line has no doubled corners. */
export function traceLine(start: Point, end: Point): Point[] {
  const stepCount = Math.max(Math.abs(end.x - start.x), Math.abs(end.y - start.y));
  const points = [start];
  for (let step = 1; step <= stepCount; step++) {
    points.push({
      x: start.x + Math.round(((end.x - start.x) * step) / stepCount),
      y: start.y + Math.round(((end.y - start.y) * step) / stepCount),
    });
  }
  return points;
}

export function traceRectangle(start: Point, end: Point): Point[] {
  const otherCorners = [
    { x: end.x, y: start.y },
    { x: start.x, y: end.y },
  ];
  return otherCorners.flatMap((corner) => [...traceLine(start, corner), ...traceLine(corner, end)]);
}

/** Shrinks each radius, in pixels, so that the smallest circles are round instead of square. */
const RADIUS_INSET = 0.1;

/** Returns the outline of the ellipse that touches all four sides of the dragged box. */
export function traceEllipse(start: Point, end: Point): Point[] {
  const { x: left, y: top, width: lastColumn, height: lastRow } = spanCorners(start, end);
  const radiusX = (lastColumn + 1) / 2 - RADIUS_INSET;
  const radiusY = (lastRow + 1) / 2 - RADIUS_INSET;
  const middleColumn = Math.floor(lastColumn / 2);

  /** Returns the first column of `row` that is inside the ellipse. */
  function getFirstColumn(row: number): number {
    if (row < 0 || row > lastRow) return middleColumn + 1;
    const offsetY = Math.abs(row - lastRow / 2);
    if (offsetY < 1) return 0;
    const halfWidth = radiusX * Math.sqrt(1 - (offsetY / radiusY) ** 2);
    return Math.min(Math.ceil(lastColumn / 2 - halfWidth), middleColumn);
  }

  const points: Point[] = [];
  for (let row = 0; row <= lastRow; row++) {
    // The outline runs inwards until it meets the narrower of the adjacent rows.
    const firstColumn = getFirstColumn(row);
    const endColumn = Math.max(firstColumn + 1, getFirstColumn(row - 1), getFirstColumn(row + 1));
    const y = top + row;
    for (let column = firstColumn; column < endColumn; column++) {
      points.push({ x: left + column, y }, { x: left + lastColumn - column, y });
    }
  }
  return points;
}
