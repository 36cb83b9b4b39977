import type { Point } from '@spritefold/core';

import type { ToolContext } from './RoomTool';

/** Returns where a box starts: on a grid line, or centred in its cell if it is smaller than one. */
function snapBoxStart(center: number, length: number, gridSize: number): number {
  if (length < gridSize)
    return Math.floor(center / gridSize) * gridSize + Math.floor((gridSize - length) / 2);
  return Math.round((center - length / 2) / gridSize) * gridSize;
}

/** Returns the position at which an instance of `objectId` has its middle nearest to `center`. */
export function getPlacement(
  { layout, isSnapping }: ToolContext,
  objectId: string,
  center: Point,
): Point {
  const { width, height, originX, originY } = layout.appearances.getAppearance(objectId);
  const gridSize = isSnapping ? layout.room.gridSize : 1;
  return {
    x: snapBoxStart(center.x, width, gridSize) + originX,
    y: snapBoxStart(center.y, height, gridSize) + originY,
  };
}
