import type { Point } from '@spritefold/core';

import type { Bounds } from '../geometry/Box';

/** Returns `value` moved toward `target` by at most `maxStep`. */
export function approachValue(value: number, target: number, maxStep: number): number {
  return value < target ? Math.min(value + maxStep, target) : Math.max(value - maxStep, target);
}

/** Returns the vector `x, y`, shortened to `maxLength` if it is longer. */
export function limitLength(x: number, y: number, maxLength: number): Point {
  const length = Math.hypot(x, y);
  if (length === 0 || length <= maxLength) return { x, y };
  return { x: (x / length) * maxLength, y: (y / length) * maxLength };
}

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}
