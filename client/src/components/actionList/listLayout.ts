import type { DropSlot } from '../actionDrag';
import { ROW_HEIGHT } from './listMetrics';
import type { OutlineGap, OutlineRow } from './outline';

/**
 * Returns the top of each row, followed by the bottom of the last. A row that is not in
 * `rowHeights` counts as `ROW_HEIGHT`, and the row with `collapsedKey` as 0.
 */
export function getRowOffsets(
  rows: readonly OutlineRow[],
  rowHeights: ReadonlyMap<string, number>,
  collapsedKey?: string,
): number[] {
  const offsets = [0];
  rows.forEach(({ key }, index) => {
    const height = key === collapsedKey ? 0 : (rowHeights.get(key) ?? ROW_HEIGHT);
    offsets.push(offsets[index] + height);
  });
  return offsets;
}

/**
 * Where blocks end, several gaps lie between the same two rows. Their anchors divide one row's
 * height, so that a card moving down leaves the blocks one at a time.
 */
export function createDropSlots(
  gaps: readonly OutlineGap[],
  rowOffsets: readonly number[],
): DropSlot[] {
  const tops = gaps.map((gap) => rowOffsets[gap.rowIndex]);
  return gaps.map((gap, index) => {
    const top = tops[index];
    let startIndex = index;
    let endIndex = index + 1;
    while (tops[startIndex - 1] === top) startIndex--;
    while (tops[endIndex] === top) endIndex++;
    const fraction = (index - startIndex + 0.5) / (endIndex - startIndex);
    return { ...gap, top, anchorY: top + (fraction - 0.5) * ROW_HEIGHT };
  });
}
