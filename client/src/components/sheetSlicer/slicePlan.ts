import {
  assertFrameCount,
  assertImageSize,
  catchValidationError,
  describeValidationError,
} from '@spritefold/core';

import type { SpriteSheet } from '../../services/images/ImageImport';
import { formatCount } from '../../text/formatting';
import { getSheetGrid, type GridSettings, listCells, type SheetCell } from './sheetGrid';

/** Bounds the work for a half-typed size, such as the 1 of 128. */
const MAX_CELL_COUNT = 4096;

interface SlicePlan {
  cells: SheetCell[];
  usedCells: SheetCell[];
  /** Why the sheet cannot be cut like this, in the user's words. */
  problem?: string;
}

function findProblem(usedCells: SheetCell[], retainedFrameCount: number): string | undefined {
  if (usedCells.length === 0) return 'No cell has anything in it. Check the numbers.';
  const sizeError = catchValidationError(() => assertImageSize(usedCells[0]));
  if (sizeError) return describeValidationError(sizeError);

  const frameCount = retainedFrameCount + usedCells.length;
  const countError = catchValidationError(() => assertFrameCount(frameCount));
  return (
    countError &&
    `That makes ${formatCount(frameCount, 'frame')}. ${describeValidationError(countError)}`
  );
}

export function planSlices(
  { pixels, retainedFrameCount }: Pick<SpriteSheet, 'pixels' | 'retainedFrameCount'>,
  settings: GridSettings,
): SlicePlan {
  const { columns, rows } = getSheetGrid(pixels, settings);
  const cellCount = columns.cellCount * rows.cellCount;
  if (cellCount === 0) {
    return { cells: [], usedCells: [], problem: 'That grid doesn’t fit in the picture.' };
  }
  if (cellCount > MAX_CELL_COUNT) {
    return { cells: [], usedCells: [], problem: 'That grid has too many cells. Make them larger.' };
  }
  const cells = listCells(pixels, settings);
  const usedCells = cells.filter(({ isSkipped }) => !isSkipped);
  return { cells, usedCells, problem: findProblem(usedCells, retainedFrameCount) };
}
