import type { Point } from '@spritefold/core';

import type { Bounds } from '../geometry/Box';
import type { Instance } from '../instances/Instance';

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

/**
 * Mirrors the sprite to face the sign of `directionX`, unless that is 0. The collision box stays
 * where it is, so that an off-centre origin does not swing it into a wall.
 */
export function faceHorizontally(instance: Instance, directionX: number): void {
  if (directionX * instance.imageXScale >= 0) return;
  const { left } = instance.getBox();
  instance.setScale(-instance.imageXScale, instance.imageYScale);
  instance.setPosition(instance.x + left - instance.getBox().left, instance.y);
}
