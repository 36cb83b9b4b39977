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
  /** Head of a linked list, which Hermes walks faster than an array. */
  firstGrid: SpatialGrid<Owner> | undefined = undefined;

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
   * Writes the owner of each box whose bounds overlap the given ones to `output`, starting at index
   * `count`. Returns the new count.
   */
  collectOwners({ left, top, right, bottom }: Bounds, output: Owner[], count: number): number {
    for (let grid = this.firstGrid; grid; grid = grid.nextGrid) {
      count = grid.collectOwners(left, top, right, bottom, output, count);
    }
    return count;
  }

  private getGrid(cellShift: number): SpatialGrid<Owner> {
    for (let grid = this.firstGrid; grid; grid = grid.nextGrid) {
      if (grid.cellShift === cellShift) return grid;
    }
    return (this.firstGrid = new SpatialGrid(cellShift, this.extent, this.firstGrid));
  }
}
