import type { ActionPosition } from '@spritefold/core';

/** A gap in the displayed event. */
export type ListPosition = Omit<ActionPosition, 'eventKey'>;

/** A position at which an action can be dropped. Coordinates are relative to the list's content. */
export interface DropSlot {
  position: ListPosition;
  /** The number of blocks around `position`. */
  depth: number;
  /** The index of the row that follows the slot. */
  rowIndex: number;
  /** True when that row is a placeholder, which the gap covers instead of displacing. */
  coversRow: boolean;
  /** True for the slot that the dragged action came from. */
  isOrigin: boolean;
  top: number;
  /** The card top that selects this slot. Slots that share `top` differ in it. */
  anchorY: number;
}

export function findNearestSlot(slots: readonly DropSlot[], y: number): DropSlot | undefined {
  'worklet';
  let nearestSlot: DropSlot | undefined;
  for (const slot of slots) {
    if (!nearestSlot || Math.abs(slot.anchorY - y) < Math.abs(nearestSlot.anchorY - y))
      nearestSlot = slot;
  }
  return nearestSlot;
}
