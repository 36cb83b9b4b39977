import type { Orientation, Size } from '@spritefold/core';

const GRID_SIZE = 32;
const SHORT_SIDE_CELL_COUNT = 11;

/** Returns a room of whole grid cells with the proportions of `screenSize`. */
export function getInitialRoomSize(screenSize: Size, orientation: Orientation): Size {
  const { width, height } = screenSize;
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  const shortSide = SHORT_SIDE_CELL_COUNT * GRID_SIZE;
  const longSide = Math.round(SHORT_SIDE_CELL_COUNT * aspectRatio) * GRID_SIZE;
  return orientation === 'landscape'
    ? { width: longSide, height: shortSide }
    : { width: shortSide, height: longSide };
}
