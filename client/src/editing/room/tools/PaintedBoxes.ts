import type { Rectangle } from '@spritefold/core';

import { hasOverlap } from '../../geometry';

const CELL_KEY_STRIDE = 1 << 16;
const NEIGHBOR_KEY_OFFSETS = [-CELL_KEY_STRIDE, 0, CELL_KEY_STRIDE].flatMap((rowOffset) => [
  rowOffset - 1,
  rowOffset,
  rowOffset + 1,
]);

function getCellKey({ x, y, width, height }: Rectangle): number {
  return Math.floor(y / height) * CELL_KEY_STRIDE + Math.floor(x / width);
}

/** Boxes of one size that do not overlap, so a grid cell of that size holds at most one's corner. */
export class PaintedBoxes {
  private readonly boxesByCell = new Map<number, Rectangle>();

  addBox(box: Rectangle): void {
    this.boxesByCell.set(getCellKey(box), box);
  }

  overlapsBox(box: Rectangle): boolean {
    const key = getCellKey(box);
    return NEIGHBOR_KEY_OFFSETS.some((offset) => {
      const neighbor = this.boxesByCell.get(key + offset);
      return neighbor !== undefined && hasOverlap(neighbor, box);
    });
  }
}
