import type { Game } from '../../Game';
import type { Grid } from '../../script/DataStructures';
import { requireFinite } from '../../script/numbers';
import { requireNumber, type ScriptValue } from '../../script/values';

export const GRID = { name: 'grid', type: 'number' } as const;
export const CELL_VALUE = { name: 'value', type: 'any' } as const;

/** Starts every example: a 4 × 3 grid of ones, with a 5 in column 2 of row 1. */
export const GRID_SETUP =
  'board = ds_grid_create(4, 3);\nds_grid_clear(board, 1);\nboard[# 2, 1] = 5;';

export function replaceCell(_cell: ScriptValue, value: ScriptValue): ScriptValue {
  return value;
}

/** The ways to change one cell, a region or a disk. `exampleResult` combines 5 with 2. */
export const CELL_OPERATIONS = [
  {
    name: 'set',
    summary: 'Stores a value in',
    exampleResult: 2,
    combineValues: replaceCell,
  },
  {
    name: 'add',
    summary: 'Adds a number to',
    exampleResult: 7,
    combineValues: (cell: ScriptValue, value: ScriptValue) =>
      requireFinite(requireNumber(cell) + requireNumber(value)),
  },
  {
    name: 'multiply',
    summary: 'Multiplies the contents of',
    exampleResult: 10,
    combineValues: (cell: ScriptValue, value: ScriptValue) =>
      requireFinite(requireNumber(cell) * requireNumber(value)),
  },
];

export function getGrid(game: Game, handle: number): Grid {
  return game.script.structures.grids.get(handle);
}

/** Returns the index into `grid.cells`; -1 outside the grid. Fractions are dropped. */
export function getCellIndex({ width, height }: Grid, x: number, y: number): number {
  const isInside = x >= 0 && x < width && y >= 0 && y < height;
  return isInside ? (y | 0) * width + (x | 0) : -1;
}

/** Returns the indices of the cells of `grid` between two corners, both included. */
export function listRegionCells(
  grid: Grid,
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): number[] {
  const left = Math.max(Math.trunc(Math.min(x1, x2)), 0);
  const top = Math.max(Math.trunc(Math.min(y1, y2)), 0);
  const right = Math.min(Math.max(x1, x2), grid.width - 1);
  const bottom = Math.min(Math.max(y1, y2), grid.height - 1);
  const indices: number[] = [];
  for (let x = left; x <= right; x++) {
    for (let y = top; y <= bottom; y++) indices.push(y * grid.width + x);
  }
  return indices;
}

export function getColumn(grid: Grid, cellIndex: number): number {
  return cellIndex % grid.width;
}

export function getRow(grid: Grid, cellIndex: number): number {
  return Math.floor(cellIndex / grid.width);
}

export function listDiskCells(grid: Grid, x: number, y: number, radius: number): number[] {
  return listRegionCells(grid, x - radius, y - radius, x + radius, y + radius).filter(
    (index) => Math.hypot(getColumn(grid, index) - x, getRow(grid, index) - y) <= radius,
  );
}
