import type { Rectangle, Room, Size } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';

/** Returns where a span of `length` starts if it is centred on `focus` but kept in the room. */
function getSpanStart(focus: number, length: number, roomLength: number): number {
  if (length >= roomLength) return (roomLength - length) / 2;
  return clampNumber(focus - length / 2, 0, roomLength - length);
}

/** Returns the area of `size` around the followed instance, or else in the top-left corner. */
export function getStartView(room: Room, { width, height }: Size): Rectangle {
  const focus = room.instances.find(({ objectId }) => objectId === room.followObjectId);
  return {
    x: getSpanStart(focus?.x ?? 0, width, room.width),
    y: getSpanStart(focus?.y ?? 0, height, room.height),
    width,
    height,
  };
}
