import type { Game } from '../Game';
import { Box, ROUNDING_BIAS } from '../geometry/Box';
import { doBoxesOverlap } from '../geometry/boxIntersection';
import { ALL_INSTANCES, FIRST_INSTANCE_ID } from '../handles';
import type { Instance } from '../instances/Instance';
import type { InstanceGroup } from '../instances/InstanceGroup';
import type { Room } from '../rooms/Room';

/**
 * What a query looks for: a handle, as in `InstanceRegistry`, or every solid. `ALL_INSTANCES` and
 * `'solid'` cover only the layer of `self`.
 */
export type QueryTarget = number | 'solid';

const probe = new Box(undefined);

function listTargetGroups(
  room: Room,
  self: Instance,
  target: QueryTarget,
): readonly InstanceGroup[] {
  if (target === 'solid') return self.group.layer.blocking.solidGroups;
  return target === ALL_INSTANCES ? self.group.layer.groups : room.instances.listGroups(target);
}

/**
 * Writes the matches to the start of `room.queryBuffer`, and returns their count. For `'solid'`, a
 * one-way solid matches only if its top is at or below `minOneWayTop`.
 */
function collectOverlaps(
  room: Room,
  self: Instance,
  box: Box,
  target: QueryTarget,
  excluded: Instance | undefined,
  minOneWayTop: number,
): number {
  const buffer = room.queryBuffer;
  let candidateCount = 0;
  if (typeof target === 'number' && target >= FIRST_INSTANCE_ID) {
    for (const instance of room.instances.list(target)) buffer[candidateCount++] = instance;
  } else {
    const groups = listTargetGroups(room, self, target);
    for (let index = groups.length - 1; index >= 0; index--) {
      candidateCount = groups[index].getSpatialIndex().collectOwners(box, buffer, candidateCount);
    }
  }

  let count = 0;
  for (let index = 0; index < candidateCount; index++) {
    const instance = buffer[index];
    if (instance === excluded) continue;
    if (target === 'solid' && !isObstacle(instance, minOneWayTop)) continue;
    if (doBoxesOverlap(box, instance.getBox())) buffer[count++] = instance;
  }
  return count;
}

function isObstacle({ isSolid, type, box }: Instance, minOneWayTop: number): boolean {
  return isSolid && (!type.definition.isOneWay || box.top >= minOneWayTop);
}

/** Returns the instances of `target`, in no defined order, that overlap `box`, except `excluded`. */
export function findOverlaps(
  room: Room,
  self: Instance,
  box: Box,
  target: QueryTarget,
  excluded?: Instance,
): Instance[] {
  return room.queryBuffer.slice(0, collectOverlaps(room, self, box, target, excluded, -Infinity));
}

/**
 * Counts the other instances of `target` that `self` would overlap at `x, y`, without allocating.
 * For `'solid'`, a one-way solid counts only if `self` is now above it.
 */
export function countOverlapsAt(
  room: Room,
  self: Instance,
  x: number,
  y: number,
  target: QueryTarget,
): number {
  const box = self.getBox();
  probe.copyAt(box, x, y);
  return collectOverlaps(room, self, probe, target, self, box.bottom);
}

/** Returns the instances that `countOverlapsAt` counts. */
export function findOverlapsAt(
  room: Room,
  self: Instance,
  x: number,
  y: number,
  target: QueryTarget,
): Instance[] {
  const count = countOverlapsAt(room, self, x, y, target);
  return count === 0 ? [] : room.queryBuffer.slice(0, count);
}

/**
 * Whether `countOverlapsAt` would be above 0. This is `place_meeting`, the query that scripts make
 * most, so it has a fast path for the usual case: an object, and boxes that are not rotated.
 */
export function isOverlappingAt(
  { room }: Game,
  self: Instance,
  x: number,
  y: number,
  handle: number,
): boolean {
  const groups = room.instances.groupsByObject[handle];
  const box = self.isShapeChanged ? self.getBox() : self.box;
  if (!groups || !box.isAxisAligned) return countOverlapsAt(room, self, x, y, handle) > 0;

  const quantizedX = x + ROUNDING_BIAS - ROUNDING_BIAS;
  const quantizedY = y + ROUNDING_BIAS - ROUNDING_BIAS;
  const left = quantizedX + box.offsetLeft;
  const top = quantizedY + box.offsetTop;
  const right = quantizedX + box.offsetRight;
  const bottom = quantizedY + box.offsetBottom;
  const buffer = room.queryBuffer;
  for (let groupIndex = groups.length - 1; groupIndex >= 0; groupIndex--) {
    for (let grid = groups[groupIndex].getSpatialIndex().firstGrid; grid; grid = grid.nextGrid) {
      const count = grid.collectOwners(left, top, right, bottom, buffer, 0);
      for (let index = 0; index < count; index++) {
        const other = buffer[index];
        if (other === self) continue;
        return other.box.isAxisAligned || countOverlapsAt(room, self, x, y, handle) > 0;
      }
    }
  }
  return false;
}
