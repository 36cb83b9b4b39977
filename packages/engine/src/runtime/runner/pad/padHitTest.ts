import type { Point } from '@spritefold/core';

import { containsPoint } from '../screen';
import type { PadLayout } from './padLayout';

/** A thumb that misses a button by this many points still presses it. */
const HIT_MARGIN = 14;
const DEAD_ZONE_RADIUS = 6;

/** A direction is held within 60° of its axis, so each diagonal is 30° wide and holds two. */
const MIN_DIRECTION_COSINE = 0.5;

/** The part of the pad that a touch began on. It keeps the touch wherever that moves. */
export type PadZone = 'directions' | 'actions';

function findDirectionKeyCodes(
  { directionArea, directionButtons }: PadLayout,
  point: Point,
): number[] {
  if (!directionArea) return [];
  const hasHorizontalAxis = directionButtons.some(({ direction }) => direction.x !== 0);
  const hasVerticalAxis = directionButtons.some(({ direction }) => direction.y !== 0);
  const offsetX = hasHorizontalAxis ? point.x - directionArea.x - directionArea.width / 2 : 0;
  const offsetY = hasVerticalAxis ? point.y - directionArea.y - directionArea.height / 2 : 0;
  const distance = Math.hypot(offsetX, offsetY);
  if (distance < DEAD_ZONE_RADIUS) return [];

  const getCosine = ({ x, y }: Point) => (offsetX * x + offsetY * y) / distance;
  return directionButtons
    .filter(({ direction }) => getCosine(direction) > MIN_DIRECTION_COSINE)
    .map(({ keyCode }) => keyCode);
}

function findActionKeyCodes({ actionButtons }: PadLayout, point: Point): number[] {
  let keyCodes: number[] = [];
  let minDistance = HIT_MARGIN;
  for (const { x, y, radius, keyCode } of actionButtons) {
    const distance = Math.hypot(point.x - x, point.y - y) - radius;
    if (distance < minDistance) {
      minDistance = distance;
      keyCodes = [keyCode];
    }
  }
  return keyCodes;
}

export function findPadZone(layout: PadLayout, point: Point): PadZone | undefined {
  if (findActionKeyCodes(layout, point).length > 0) return 'actions';
  const { directionArea } = layout;
  return directionArea && containsPoint(directionArea, point, HIT_MARGIN)
    ? 'directions'
    : undefined;
}

/** Returns the keys that a touch which began in `zone` holds at `point`. */
export function findPadKeyCodes(layout: PadLayout, zone: PadZone, point: Point): number[] {
  return zone === 'directions'
    ? findDirectionKeyCodes(layout, point)
    : findActionKeyCodes(layout, point);
}
