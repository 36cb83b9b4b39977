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
const FULLY_OUTSIDE_FLAG = 0b10000;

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

/** Runs the Room edge and Outside room events. For the HUD layer the boundary is the screen's. */
export function runBoundaryEvents(events: EventRunner, layer: Layer): void {
  for (const instance of findCrossingInstances(layer)) {
    const previousFlags = instance.boundaryFlags;
    const crossedFlags = getBoundaryFlags(instance.getBox(), layer.size) & ~previousFlags;
    for (const event of instance.type.listEvents('roomEdge')) {
      if (crossedFlags & SIDE_FLAGS[event.side]) events.dispatch(event, instance);
    }
    // An event may have moved the instance back inside, by bouncing or wrapping.
    resetBoundaryFlags(instance);
    if (instance.boundaryFlags & crossedFlags & FULLY_OUTSIDE_FLAG) {
      events.dispatch(instance.type.findEvent('outsideRoom'), instance);
      resetBoundaryFlags(instance);
    }
  }
}
