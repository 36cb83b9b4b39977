import type { Point } from '@spritefold/core';

import { findOverlaps, type QueryTarget } from '../collisions/queries';
import { getCosine, getSine } from '../geometry/angles';
import { type Box, getSweptBounds, quantizeCoordinate } from '../geometry/Box';
import { doBoxesOverlap } from '../geometry/boxIntersection';
import { createRectangleBox } from '../geometry/shapes';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';
import { findAxisExit, findExitDistance, getExitPosition, isEnclosing } from './exits';
import { findHit } from './findHit';

/** As in classic GML, this applies when `maxDistance` is 0 or less. */
const DEFAULT_MAX_DISTANCE = 1000;

function getUnitVector(degrees: number): Point {
  return { x: getCosine(degrees), y: -getSine(degrees) };
}

function moveInDirection(instance: Instance, direction: Point, distance: number): void {
  const { x, y } = instance;
  instance.setPosition(
    direction.x === 0 ? x : quantizeCoordinate(x) + direction.x * distance,
    direction.y === 0 ? y : quantizeCoordinate(y) + direction.y * distance,
  );
}

function findEnclosingInstances(
  room: Room,
  instance: Instance,
  box: Box,
  target: QueryTarget,
): Instance[] {
  return findOverlaps(room, instance, box, target, instance).filter(isEnclosing);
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
  moveInDirection(instance, direction, distance);
}

/** Moves `instance` until it no longer overlaps `target`. */
export function moveOutside(
  room: Room,
  instance: Instance,
  degrees: number,
  maxDistance: number,
  target: QueryTarget,
): void {
  const direction = getUnitVector(degrees);
  const distance = findExitDistance(instance, direction, (box) =>
    findEnclosingInstances(room, instance, box, target),
  );
  const limit = maxDistance > 0 ? maxDistance : DEFAULT_MAX_DISTANCE;
  if (distance > 0) moveInDirection(instance, direction, Math.min(distance, limit));
}

/** Returns the position to which the solids would push `instance`; its own if it is in none. */
export function findFreePosition(room: Room, instance: Instance): Point {
  const findSolids = (box: Box) => findEnclosingInstances(room, instance, box, 'solid');
  const solids = findSolids(instance.getBox());
  if (solids.length === 0) return { x: instance.x, y: instance.y };
  return getExitPosition(instance, findAxisExit(instance, solids, findSolids));
}
