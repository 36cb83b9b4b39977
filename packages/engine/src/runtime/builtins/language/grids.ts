import type { Game } from '../../Game';
import { createArray, shuffleElements } from '../../script/arrays';
import type { Grid } from '../../script/DataStructures';
import { type BuiltinFamily, declareNumbers, defineFunction } from '../definition';
import { requireSize } from './argumentChecks';
import { GRID_AREA_FUNCTIONS } from './gridAreas';
import {
  CELL_OPERATIONS,
  CELL_VALUE,
  getCellIndex,
  getColumn,
  getGrid,
  getRow,
  GRID,
  GRID_SETUP,
  listRegionCells,
  replaceCell,
} from './gridCells';

const SOURCE = { name: 'source', type: 'number' } as const;

function createGrid(game: Game, requestedWidth: number, requestedHeight: number): Grid {
  const { memory } = game.script;
  const width = requireSize('width', requestedWidth);
  const height = requireSize('height', requestedHeight);
  // Each side is limited by itself, because a grid that has no rows can still be looped over.
  memory.reserveGrowth(Math.max(width, height), 0);
  return { width, height, cells: createArray(memory, width * height) };
}

/** Copies the cells at `sourceIndices` into `target`, moved by `offsetX` and `offsetY`. */
function copyCells(
  target: Grid,
  source: Grid,
  sourceIndices: number[],
  { offsetX = 0, offsetY = 0, combineValues = replaceCell } = {},
): void {
  // Reading first allows `target` and `source` to be the same grid.
  const values = sourceIndices.map((index) => source.cells[index]);
  sourceIndices.forEach((index, position) => {
    const targetIndex = getCellIndex(
      target,
      getColumn(source, index) + offsetX,
      getRow(source, index) + offsetY,
    );
    if (targetIndex >= 0) {
      target.cells[targetIndex] = combineValues(target.cells[targetIndex], values[position]);
    }
  });
}

/** Replaces grid `handle` with one of the given size, which holds as much of `source` as fits. */
function replaceGrid(
  game: Game,
  handle: number,
  source: Grid,
  width: number,
  height: number,
): void {
  const grid = createGrid(game, width, height);
  game.script.watchdog.recordWork(grid.cells.length);
  copyCells(grid, source, listRegionCells(source, 0, 0, width, height));
  game.script.structures.grids.replace(handle, grid);
}

// As in classic GML, a cell outside the grid reads as 0 and cannot be changed.
export const GRIDS_FAMILY: BuiltinFamily = {
  title: 'Grids',
  builtins: [
    defineFunction({
      name: 'ds_grid_create',
      parameters: declareNumbers('width', 'height'),
      returns: 'number',
      description: 'Makes a grid of cells that hold 0, and gives its number.',
      example: 'board = ds_grid_create(4, 3);\ncell = board[# 3, 2]; // 0',
      call: (game, _self, width, height) =>
        game.script.structures.grids.add(createGrid(game, width, height)),
    }),
    defineFunction({
      name: 'ds_grid_destroy',
      parameters: [GRID],
      returns: 'void',
      description: 'Frees a grid that is no longer needed.',
      example: 'board = ds_grid_create(4, 3);\nds_grid_destroy(board);',
      call: (game, _self, handle) => game.script.structures.grids.remove(handle),
    }),
    defineFunction({
      name: 'ds_grid_width',
      parameters: [GRID],
      returns: 'number',
      description: 'The number of columns.',
      example: 'board = ds_grid_create(4, 3);\ncolumns = ds_grid_width(board); // 4',
      call: (game, _self, handle) => getGrid(game, handle).width,
    }),
    defineFunction({
      name: 'ds_grid_height',
      parameters: [GRID],
      returns: 'number',
      description: 'The number of rows.',
      example: 'board = ds_grid_create(4, 3);\nrows = ds_grid_height(board); // 3',
      call: (game, _self, handle) => getGrid(game, handle).height,
    }),
    defineFunction({
      name: 'ds_grid_resize',
      parameters: [GRID, ...declareNumbers('width', 'height')],
      returns: 'void',
      description: 'Changes the size of a grid. New cells hold 0.',
      example: `${GRID_SETUP}\nds_grid_resize(board, 8, 8);\ncell = board[# 2, 1]; // 5`,
      call: (game, _self, handle, width, height) =>
        replaceGrid(game, handle, getGrid(game, handle), width, height),
    }),
    defineFunction({
      name: 'ds_grid_copy',
      parameters: [GRID, SOURCE],
      returns: 'void',
      description: 'Gives a grid the size and contents of another.',
      example: `${GRID_SETUP}\nbackup = ds_grid_create(1, 1);\nds_grid_copy(backup, board);\ncell = backup[# 2, 1]; // 5`,
      call: (game, _self, handle, sourceHandle) => {
        const source = getGrid(game, sourceHandle);
        replaceGrid(game, handle, source, source.width, source.height);
      },
    }),
    defineFunction({
      name: 'ds_grid_clear',
      parameters: [GRID, CELL_VALUE],
      returns: 'void',
      description: 'Stores a value in every cell.',
      example: `${GRID_SETUP}\ncell = board[# 0, 0]; // 1`,
      call: (game, _self, handle, value) =>
        getGrid(game, handle).cells.fill(game.script.memory.reserveValue(value)),
    }),
    defineFunction({
      name: 'ds_grid_get',
      parameters: [GRID, ...declareNumbers('x', 'y')],
      returns: 'any',
      description: 'The value in a cell, or 0 outside the grid. Short form: grid[# x, y].',
      example: `${GRID_SETUP}\ncell = ds_grid_get(board, 2, 1); // 5`,
      call: (game, _self, handle, x, y) => {
        const grid = game.script.structures.grids.byHandle[handle] ?? getGrid(game, handle);
        const index = getCellIndex(grid, x, y);
        return index < 0 ? 0 : grid.cells[index];
      },
    }),
    ...CELL_OPERATIONS.map(({ name, summary, exampleResult, combineValues }) =>
      defineFunction({
        name: `ds_grid_${name}`,
        parameters: [GRID, ...declareNumbers('x', 'y'), CELL_VALUE],
        returns: 'void',
        description: `${summary} a cell.`,
        example: `${GRID_SETUP}\nds_grid_${name}(board, 2, 1, 2);\ncell = board[# 2, 1]; // ${exampleResult}`,
        call: (game, _self, handle, x, y, value) => {
          const grid = game.script.structures.grids.byHandle[handle] ?? getGrid(game, handle);
          const index = getCellIndex(grid, x, y);
          if (index < 0) return;
          if (typeof value !== 'number') game.script.memory.reserveValue(value);
          grid.cells[index] = combineValues(grid.cells[index], value);
        },
      }),
    ),
    ...GRID_AREA_FUNCTIONS,
    ...CELL_OPERATIONS.map(({ name, summary, exampleResult, combineValues }) =>
      defineFunction({
        name: `ds_grid_${name}_grid_region`,
        parameters: [GRID, SOURCE, ...declareNumbers('x1', 'y1', 'x2', 'y2', 'x', 'y')],
        returns: 'void',
        description: `${summary} each cell from (x, y) on, taking the values from a rectangle of the source.`,
        example: `${GRID_SETUP}\nboard[# 0, 0] = 2;\nds_grid_${name}_grid_region(board, board, 0, 0, 1, 1, 2, 1);\ncell = board[# 2, 1]; // ${exampleResult}`,
        call: (game, _self, handle, sourceHandle, x1, y1, x2, y2, x, y) => {
          const source = getGrid(game, sourceHandle);
          const indices = listRegionCells(source, x1, y1, x2, y2);
          game.script.watchdog.recordWork(indices.length);
          const offsetX = x - Math.trunc(Math.min(x1, x2));
          const offsetY = y - Math.trunc(Math.min(y1, y2));
          copyCells(getGrid(game, handle), source, indices, { offsetX, offsetY, combineValues });
        },
      }),
    ),
    defineFunction({
      name: 'ds_grid_shuffle',
      parameters: [GRID],
      returns: 'void',
      description: 'Moves the values of a grid to random cells.',
      example: `${GRID_SETUP}\nds_grid_shuffle(board);`,
      call: (game, _self, handle) => shuffleElements(game.script, getGrid(game, handle).cells),
    }),
  ],
};
