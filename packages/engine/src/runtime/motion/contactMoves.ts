import type { Point } from '@spritefold/core';

import { findOverlaps, type QueryTarget } from '../collisions/queries';
import { getCosine, getSine } from '../geometry/angles';
import { getSweptBounds, quantizeCoordinate } from '../geometry/Box';
import { doBoxesOverlap } from '../geometry/boxIntersection';
import { createRectangleBox } from '../geometry/shapes';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';
import { findHit, findShortestExit } from './sweeps';

/** As in classic GML, this applies when `maxDistance` is 0 or less. */
const DEFAULT_MAX_DISTANCE = 1000;

function getUnitVector(degrees: number): Point {
  return { x: getCosine(degrees), y: -getSine(degrees) };
}

function moveAlong(instance: Instance, direction: Point, distance: number): void {
  const { x, y } = instance;
  instance.setPosition(
    direction.x === 0 ? x : quantizeCoordinate(x) + direction.x * distance,
    direction.y === 0 ? y : quantizeCoordinate(y) + direction.y * distance,
  );
}

function isEnclosing(obstacle: Instance): boolean {
  return !obstacle.type.definition.isOneWay;
}

/** Moves `instance` until it touches `target`. It stays if it already overlaps one. */
export function moveToContact(
  room: Room,
  instance: Instance,
  degrees: number,
  maxDistance: number,
  target: QueryTarget,
): void {
  const direction = getUnitVector(degrees);
  const box = instance.getBox();
  let distance = maxDistance > 0 ? maxDistance : DEFAULT_MAX_DISTANCE;
  const path = getSweptBounds(box, direction.x * distance, direction.y * distance);
  const pathBox = createRectangleBox(path.left, path.top, path.right, path.bottom);
  for (const obstacle of findOverlaps(room, instance, pathBox, target, instance)) {
    if (isEnclosing(obstacle) && doBoxesOverlap(box, obstacle.box)) return;
    const hit = findHit(box, obstacle, direction.x, direction.y);
    if (hit) distance = Math.min(distance, hit.entryDistance);
  }
  moveAlong(instance, direction, distance);
}

/** Moves `instance` until it no longer overlaps `target`. */
export function moveOutside(
  room: Room,
  instance: Instance,
  degrees: number,
  maxDistance: number,
  target: QueryTarget,
): void {
  const { direction, distance } = findShortestExit(instance, [getUnitVector(degrees)], (box) =>
    findOverlaps(room, instance, box, target, instance).filter(isEnclosing),
  );
  const limit = maxDistance > 0 ? maxDistance : DEFAULT_MAX_DISTANCE;
  if (distance > 0) moveAlong(instance, direction, Math.min(distance, limit));
}
