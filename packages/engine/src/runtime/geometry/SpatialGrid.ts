import type { Size } from '@spritefold/core';

import type { Box } from './Box';

/** Up to this many boxes share one cell, since scanning them is cheaper than visiting cells. */
const SINGLE_CELL_CAPACITY = 4;
const MIN_CELLS_PER_BOX = 4;
const NO_CELL = -1;

function getNextPowerOfTwo(value: number): number {
  return 2 ** Math.max(0, Math.ceil(Math.log2(value)));
}

/**
 * A uniform grid for boxes of similar size. A box is in the one cell that holds its top-left
 * corner, so a query extends up and left by the largest size. Cell coordinates wrap around, which
 * covers any position and keeps memory proportional to the number of boxes.
 *
 * Cells are linked lists through the boxes: on Hermes a property access is several times cheaper
 * than an array access, and moving a box allocates nothing.
 */
export class SpatialGrid<Owner> {
  private cells: (Box<Owner> | undefined)[] = [undefined];
  private columnMask = 0;
  private rowMask = 0;
  private boxCount = 0;
  private capacity = SINGLE_CELL_CAPACITY;
  private maxBoxWidth = 0;
  private maxBoxHeight = 0;

  /** A cell's side is `2 ** cellShift`. `extent` is the area in which most boxes are expected. */
  constructor(
    readonly cellShift: number,
    private readonly extent: Size,
    readonly nextGrid: SpatialGrid<Owner> | undefined,
  ) {}

  add(box: Box<Owner>): void {
    if (++this.boxCount > this.capacity) this.growCells();
    box.grid = this;
    this.includeSize(box);
    this.linkNewBox(box);
  }

  remove(box: Box<Owner>): void {
    this.boxCount--;
    this.unlinkBox(box);
    box.grid = box.next = box.previous = undefined;
  }

  /** Puts `box`, whose top-left corner is `left, top`, in its cell. */
  updateCell(box: Box<Owner>, left: number, top: number): void {
    const { cellShift, columnMask } = this;
    const row = (top >> cellShift) & this.rowMask;
    const cellIndex = row * (columnMask + 1) + ((left >> cellShift) & columnMask);
    if (cellIndex === box.cellIndex) return;
    if (box.cellIndex !== NO_CELL) this.unlinkBox(box);
    this.linkBox(box, cellIndex);
  }

  /** Call this after `box` has changed size. */
  includeSize(box: Box<Owner>): void {
    const width = box.offsetRight - box.offsetLeft;
    const height = box.offsetBottom - box.offsetTop;
    if (width > this.maxBoxWidth) this.maxBoxWidth = width;
    if (height > this.maxBoxHeight) this.maxBoxHeight = height;
  }

  /**
   * Writes the owner of each box whose bounds overlap the given ones to `output`, starting at index
   * `count`. Returns the new count.
   */
  collectOwners(
    left: number,
    top: number,
    right: number,
    bottom: number,
    output: Owner[],
    count: number,
  ): number {
    const { cells, cellShift, columnMask, rowMask } = this;
    const minX = left - this.maxBoxWidth;
    const minY = top - this.maxBoxHeight;
    const firstColumn = minX >> cellShift;
    const firstRow = minY >> cellShift;
    // A range that wraps all the way around visits each column or row once.
    const columnSpan =
      right - minX < columnMask << cellShift ? (right >> cellShift) - firstColumn : columnMask;
    const rowSpan =
      bottom - minY < rowMask << cellShift ? (bottom >> cellShift) - firstRow : rowMask;
    const lastColumn = firstColumn + (columnSpan & columnMask);
    const lastRow = firstRow + (rowSpan & rowMask);

    for (let row = firstRow; row <= lastRow; row++) {
      const rowStart = (row & rowMask) * (columnMask + 1);
      for (let column = firstColumn; column <= lastColumn; column++) {
        for (let box = cells[rowStart + (column & columnMask)]; box; box = box.next) {
          if (box.left < right && box.top < bottom && box.right > left && box.bottom > top) {
            output[count++] = box.owner;
          }
        }
      }
    }
    return count;
  }

  private linkNewBox(box: Box<Owner>): void {
    box.cellIndex = NO_CELL;
    this.updateCell(box, box.left, box.top);
  }

  private linkBox(box: Box<Owner>, cellIndex: number): void {
    const next = this.cells[cellIndex];
    if (next !== undefined) next.previous = box;
    box.next = next;
    box.previous = undefined;
    box.cellIndex = cellIndex;
    this.cells[cellIndex] = box;
  }

  private unlinkBox({ previous, next, cellIndex }: Box<Owner>): void {
    if (next !== undefined) next.previous = previous;
    if (previous !== undefined) previous.next = next;
    else this.cells[cellIndex] = next;
  }

  private growCells(): void {
    this.capacity *= 4;
    let columnCount = getNextPowerOfTwo(this.extent.width / 2 ** this.cellShift);
    let rowCount = getNextPowerOfTwo(this.extent.height / 2 ** this.cellShift);
    while (columnCount * rowCount > this.capacity * MIN_CELLS_PER_BOX) {
      if (columnCount > rowCount) columnCount /= 2;
      else rowCount /= 2;
    }

    const oldCells = this.cells;
    this.cells = new Array<Box<Owner> | undefined>(columnCount * rowCount).fill(undefined);
    this.columnMask = columnCount - 1;
    this.rowMask = rowCount - 1;
    for (let box of oldCells) {
      while (box !== undefined) {
        const { next } = box;
        this.linkNewBox(box);
        box = next;
      }
    }
  }
}
