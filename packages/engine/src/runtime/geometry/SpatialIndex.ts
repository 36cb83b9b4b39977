import type { Size } from '@spritefold/core';

import type { Bounds, Box } from './Box';
import { SpatialGrid } from './SpatialGrid';

const MIN_CELL_SHIFT = 5;
const MAX_CELL_SHIFT = 14;

/** Returns the exponent of the smallest cell size that is at least the size of `box`. */
function getCellShift(box: Box): number {
  const width = box.offsetRight - box.offsetLeft;
  const height = box.offsetBottom - box.offsetTop;
  const size = width > height ? width : height;
  let cellShift = MIN_CELL_SHIFT;
  while (cellShift < MAX_CELL_SHIFT && size > 1 << cellShift) cellShift++;
  return cellShift;
}

/** Finds boxes by area. It has a grid per size class, so large boxes do not slow down small ones. */
export class SpatialIndex<Owner> {
  private readonly grids: SpatialGrid<Owner>[] = [];

  constructor(private readonly extent: Size) {}

  /** Adds `box`, or updates it after a change of shape. To remove it, use `box.grid`. */
  insert(box: Box<Owner>): void {
    const grid = this.getGrid(getCellShift(box));
    if (box.grid === grid) {
      grid.includeSize(box);
      return;
    }
    box.grid?.remove(box);
    grid.add(box);
  }

  /**
   * Writes the owner of each box whose bounds overlap `bounds` to `output`, starting at index
   * `count`. Returns the new count.
   */
  collectOwners(bounds: Bounds, output: Owner[], count: number): number {
    const { left, top, right, bottom } = bounds;
    const { grids } = this;
    for (let index = grids.length - 1; index >= 0; index--) {
      count = grids[index].collectOwners(left, top, right, bottom, output, count);
    }
    return count;
  }

  private getGrid(cellShift: number): SpatialGrid<Owner> {
    const { grids } = this;
    for (let index = 0; index < grids.length; index++) {
      if (grids[index].cellShift === cellShift) return grids[index];
    }
    const grid = new SpatialGrid<Owner>(cellShift, this.extent);
    grids.push(grid);
    return grid;
  }
}
