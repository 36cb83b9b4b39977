import type { Rectangle, Size } from '@spritefold/core';

import { hasOpaquePixel, type PixelBuffer } from '../../services/images/opaquePixels';

export type GridUnit = 'count' | 'pixels';

export interface GridSettings {
  /** Whether `horizontal` and `vertical` count columns and rows, or give a cell's size. */
  unit: GridUnit;
  horizontal: number;
  vertical: number;
  /** Pixels between the sheet's edges and the cells. */
  margin: number;
  /** Pixels between neighbouring cells. */
  spacing: number;
  skipsEmptyCells: boolean;
  /** The only row to use. The default is every row. */
  rowIndex?: number;
}

interface Axis {
  cellCount: number;
  cellLength: number;
}

export interface SheetGrid {
  columns: Axis;
  rows: Axis;
}

function divideAxis(sheetLength: number, value: number, settings: GridSettings): Axis {
  const { unit, margin, spacing } = settings;
  // The last cell has no spacing after it.
  const usableLength = sheetLength - 2 * margin + spacing;
  const cellLength = unit === 'pixels' ? value : Math.floor(usableLength / value) - spacing;
  // Some sheets have a margin only at the top and left, so a cell of a given size may use the other.
  const cellCount =
    unit === 'count' ? value : Math.floor((usableLength + margin) / (value + spacing));
  return cellLength > 0 && cellCount > 0
    ? { cellCount, cellLength }
    : { cellCount: 0, cellLength: 0 };
}

export function getSheetGrid(sheetSize: Size, settings: GridSettings): SheetGrid {
  return {
    columns: divideAxis(sheetSize.width, settings.horizontal, settings),
    rows: divideAxis(sheetSize.height, settings.vertical, settings),
  };
}

/** Returns settings that describe the same grid in `unit`. */
export function convertUnit(sheetSize: Size, settings: GridSettings, unit: GridUnit): GridSettings {
  const { columns, rows } = getSheetGrid(sheetSize, settings);
  const key = unit === 'count' ? 'cellCount' : 'cellLength';
  return {
    ...settings,
    unit,
    horizontal: Math.max(1, columns[key]),
    vertical: Math.max(1, rows[key]),
  };
}

export interface SheetCell extends Rectangle {
  isSkipped: boolean;
}

/** Returns every cell, row by row. */
export function listCells(pixels: PixelBuffer, settings: GridSettings): SheetCell[] {
  const { margin, spacing, skipsEmptyCells, rowIndex } = settings;
  const { columns, rows } = getSheetGrid(pixels, settings);
  return Array.from({ length: columns.cellCount * rows.cellCount }, (_, index) => {
    const row = Math.floor(index / columns.cellCount);
    const region = {
      x: margin + (index % columns.cellCount) * (columns.cellLength + spacing),
      y: margin + row * (rows.cellLength + spacing),
      width: columns.cellLength,
      height: rows.cellLength,
    };
    const isInOtherRow = rowIndex !== undefined && row !== rowIndex;
    const isSkipped = isInOtherRow || (skipsEmptyCells && !hasOpaquePixel(pixels, region));
    return { ...region, isSkipped };
  });
}
