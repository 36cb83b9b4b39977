import { findOverlapsAt, type QueryTarget } from '../collisions/queries';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';

/** Returns the instances of `target` that `instance` would overlap after a move by the offset. */
export function findAtOffset(
  room: Room,
  instance: Instance,
  offsetX: number,
  offsetY: number,
  target: QueryTarget,
): Instance[] {
  return findOverlapsAt(room, instance, instance.x + offsetX, instance.y + offsetY, target);
}

export function isSolidAtOffset(
  room: Room,
  instance: Instance,
  offsetX: number,
  offsetY: number,
): boolean {
  return findAtOffset(room, instance, offsetX, offsetY, 'solid').length > 0;
}

/** An instance that is rising through a one-way solid is not standing on it. */
export function isOnSolid(room: Room, instance: Instance): boolean {
  return instance.verticalSpeed >= 0 && isSolidAtOffset(room, instance, 0, 1);
}
