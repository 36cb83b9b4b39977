import { type Bounds, Box } from '../geometry/Box';
import { doBoxesOverlap } from '../geometry/boxIntersection';
import { ALL_INSTANCES, FIRST_INSTANCE_ID } from '../handles';
import type { Instance } from '../instances/Instance';
import { findInBounds } from '../instances/InstanceGroup';
import type { Room } from '../rooms/Room';

/**
 * What a query looks for: a handle, as in `InstanceRegistry`, or every solid. `ALL_INSTANCES` and
 * `'solid'` cover only the layer of the instance that asks.
 */
export type QueryTarget = number | 'solid';

/** Reused by `findOverlapsAt`, which scripts call many times per tick. */
const probe = new Box(undefined);

/** Returns a superset of the instances of `target` that are within `bounds`. */
function findCandidates(room: Room, self: Instance, bounds: Bounds, target: QueryTarget) {
  if (target === 'solid') return findInBounds(self.group.layer.blocking.solidGroups, bounds);
  if (target === ALL_INSTANCES) return findInBounds(self.group.layer.groups, bounds);
  if (target >= FIRST_INSTANCE_ID) return room.instances.listActive(target);
  return findInBounds(room.instances.listGroups(target), bounds);
}

/** Returns the instances of `target`, in no defined order, that overlap `box`, except `excluded`. */
export function findOverlaps(
  room: Room,
  self: Instance,
  box: Box,
  target: QueryTarget,
  excluded?: Instance,
): Instance[] {
  const instances = findCandidates(room, self, box, target);
  const candidateCount = instances.length;
  let count = 0;
  for (let index = 0; index < candidateCount; index++) {
    const instance = instances[index];
    const isTarget = instance !== excluded && (instance.isSolid || target !== 'solid');
    if (isTarget && doBoxesOverlap(box, instance.getBox())) instances[count++] = instance;
  }
  if (count !== candidateCount) instances.length = count;
  return instances;
}

/**
 * Returns the other instances of `target` that `self` would overlap at `x, y`. For `'solid'`, a
 * one-way solid counts only if `self` is now above it.
 */
export function findOverlapsAt(
  room: Room,
  self: Instance,
  x: number,
  y: number,
  target: QueryTarget,
): Instance[] {
  const box = self.getBox();
  probe.copyShape(box);
  probe.moveTo(x, y);
  const instances = findOverlaps(room, self, probe, target, self);
  return target === 'solid' && instances.length > 0 ? rejectPassable(instances, box) : instances;
}

function rejectPassable(solids: Instance[], box: Box): Instance[] {
  return solids.filter((solid) => !solid.type.definition.isOneWay || box.bottom <= solid.box.top);
}
