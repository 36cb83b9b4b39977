import type { Point, Rectangle } from '@spritefold/core';

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Rectangles that only touch do not overlap. */
export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns the rectangle that has `first` and `second` as opposite corners. */
export function spanCorners(first: Point, second: Point): Rectangle {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(second.x - first.x),
    height: Math.abs(second.y - first.y),
  };
}

export function getUnion(first: Rectangle, second: Rectangle): Rectangle {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const width = Math.max(first.x + first.width, second.x + second.width) - x;
  const height = Math.max(first.y + first.height, second.y + second.height) - y;
  return { x, y, width, height };
}

/** Returns points from `start` to `end`, both included, at most `spacing` apart. */
export function sampleSegment(start: Point, end: Point, spacing: number): Point[] {
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / spacing));
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    x: start.x + ((end.x - start.x) * step) / stepCount,
    y: start.y + ((end.y - start.y) * step) / stepCount,
  }));
}
