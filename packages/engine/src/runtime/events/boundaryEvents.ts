import type { RoomSide, Size } from '@spritefold/core';

import { sortNearlySorted } from '../collections/sortNearlySorted';
import type { Box } from '../geometry/Box';
import { compareCreationOrder, type Instance } from '../instances/Instance';
import type { Layer } from '../rooms/Layer';
import type { EventRunner } from './EventRunner';

/** The bits of `Instance.boundaryFlags` that say which sides of the room the box extends past. */
const SIDE_FLAGS: Record<RoomSide, number> = {
  left: 0b0001,
  right: 0b0010,
  top: 0b0100,
  bottom: 0b1000,
  any: 0b1111,
};
const FULLY_OUTSIDE_FLAG = 0b1_0000;
/** Its Outside room event has sent the instance back, and it has not arrived yet. */
const RETURNING_FLAG = 0b10_0000;

const AXIS_FLAGS = [SIDE_FLAGS.left | SIDE_FLAGS.right, SIDE_FLAGS.top | SIDE_FLAGS.bottom];

function getBoundaryFlags(box: Box, { width, height }: Size): number {
  const sideFlags =
    (box.left < 0 ? SIDE_FLAGS.left : 0) |
    (box.right > width ? SIDE_FLAGS.right : 0) |
    (box.top < 0 ? SIDE_FLAGS.top : 0) |
    (box.bottom > height ? SIDE_FLAGS.bottom : 0);
  if (sideFlags === 0) return 0;
  const isOutside = box.right <= 0 || box.left >= width || box.bottom <= 0 || box.top >= height;
  return isOutside ? sideFlags | FULLY_OUTSIDE_FLAG : sideFlags;
}

/** Returns the sides toward which a velocity points. */
function getSideFlagsAhead(horizontalSpeed: number, verticalSpeed: number): number {
  return (
    (horizontalSpeed < 0 ? SIDE_FLAGS.left : 0) |
    (horizontalSpeed > 0 ? SIDE_FLAGS.right : 0) |
    (verticalSpeed < 0 ? SIDE_FLAGS.top : 0) |
    (verticalSpeed > 0 ? SIDE_FLAGS.bottom : 0)
  );
}

/** Makes the current position the one from which the next crossing is detected. */
export function resetBoundaryFlags(instance: Instance): void {
  if (!instance.type.hasBoundaryEvents) return;
  instance.boundaryFlags = getBoundaryFlags(instance.getBox(), instance.group.layer.size);
}

function findCrossingInstances({ groups, size }: Layer): Instance[] {
  const { width, height } = size;
  const crossingInstances: Instance[] = [];
  for (const group of groups) {
    if (!group.type.hasBoundaryEvents) continue;
    group.updateBoxes();
    const instances = group.getAwakeInstances();
    for (let index = 0, count = instances.length; index < count; index++) {
      const instance = instances[index];
      const { box } = instance;
      const isInside = box.left >= 0 && box.top >= 0 && box.right <= width && box.bottom <= height;
      const flags = isInside ? 0 : getBoundaryFlags(box, size);
      if (flags !== instance.boundaryFlags) crossingInstances.push(instance);
    }
  }
  return sortNearlySorted(crossingInstances, compareCreationOrder);
}

function runRoomEdgeEvents(
  events: EventRunner,
  instance: Instance,
  previousFlags: number,
  flags: number,
): void {
  let crossedFlags = flags & ~previousFlags;
  const sidesAhead = getSideFlagsAhead(instance.horizontalSpeed, instance.verticalSpeed);
  // Coming from the opposite side, other than by its speed, it has wrapped and is on its way in.
  for (const axisFlags of AXIS_FLAGS) {
    if (previousFlags & ~flags & axisFlags) crossedFlags &= ~axisFlags | sidesAhead;
  }
  for (const event of instance.type.listEvents('roomEdge')) {
    if (crossedFlags & SIDE_FLAGS[event.side]) events.dispatch(event, instance);
  }
}

/** Whether the instance moves inward from every side that it is fully beyond. */
function isMovingInward(instance: Instance): boolean {
  const { horizontalSpeed, verticalSpeed } = instance;
  const { left, top, right, bottom } = instance.getBox();
  const { width, height } = instance.group.layer.size;
  return (
    (right > 0 || horizontalSpeed > 0) &&
    (left < width || horizontalSpeed < 0) &&
    (bottom > 0 || verticalSpeed > 0) &&
    (top < height || verticalSpeed < 0)
  );
}

/** A returning instance that turns away or misses the room counts as having left again. */
function runOutsideRoomEvent(
  events: EventRunner,
  instance: Instance,
  previousFlags: number,
  flags: number,
): void {
  if (!(instance.boundaryFlags & flags & FULLY_OUTSIDE_FLAG)) return;
  const wasInside = !(previousFlags & FULLY_OUTSIDE_FLAG);
  if (!wasInside && !(previousFlags & RETURNING_FLAG)) return;
  if (wasInside || !isMovingInward(instance)) {
    events.dispatch(instance.type.findEvent('outsideRoom'), instance);
    resetBoundaryFlags(instance);
  }
  if (isMovingInward(instance)) instance.boundaryFlags |= RETURNING_FLAG;
}

/** Runs the Room edge and Outside room events. For the HUD layer the boundary is the screen's. */
export function runBoundaryEvents(events: EventRunner, layer: Layer): void {
  for (const instance of findCrossingInstances(layer)) {
    const previousFlags = instance.boundaryFlags;
    const flags = getBoundaryFlags(instance.getBox(), layer.size);
    runRoomEdgeEvents(events, instance, previousFlags, flags);
    // An event may have moved the instance back inside, by bouncing or wrapping.
    resetBoundaryFlags(instance);
    runOutsideRoomEvent(events, instance, previousFlags, flags);
  }
}
