import type { Game } from '../../Game';
import type { Grid } from '../../script/DataStructures';
import { requireNumber, type ScriptValue } from '../../script/values';
import { type BuiltinFunction, declareNumbers } from '../definition';
import {
  CELL_OPERATIONS,
  CELL_VALUE,
  getColumn,
  getGrid,
  getRow,
  GRID,
  GRID_SETUP,
  listDiskCells,
  listRegionCells,
} from './gridCells';

interface Area {
  name: string;
  /** What the names of this area's queries have before the query, as in `ds_grid_get_disk_sum`. */
  queryPrefix: string;
  label: string;
  parameterNames: string[];
  /** Arguments that select the cell that holds 5 in `GRID_SETUP`, and three cells that hold 1. */
  exampleArguments: string;
  listCells(grid: Grid, ...bounds: number[]): number[];
}

const AREAS: Area[] = [
  {
    name: 'region',
    queryPrefix: '',
    label: 'a rectangle of cells',
    parameterNames: ['x1', 'y1', 'x2', 'y2'],
    exampleArguments: '1, 0, 2, 1',
    listCells: listRegionCells,
  },
  {
    name: 'disk',
    queryPrefix: 'disk_',
    label: 'a circle of cells',
    parameterNames: ['x', 'y', 'radius'],
    exampleArguments: '2, 0, 1',
    listCells: listDiskCells,
  },
];

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value);
}

const STATISTICS = [
  { name: 'sum', label: 'The sum of', exampleResult: 8, computeResult: getSum },
  {
    name: 'mean',
    label: 'The average of',
    exampleResult: 2,
    computeResult: (values: number[]) => getSum(values) / values.length,
  },
  {
    name: 'min',
    label: 'The smallest of',
    exampleResult: 1,
    computeResult: (values: number[]) => values.reduce((min, value) => Math.min(min, value)),
  },
  {
    name: 'max',
    label: 'The largest of',
    exampleResult: 5,
    computeResult: (values: number[]) => values.reduce((max, value) => Math.max(max, value)),
  },
];

const SEARCHES = [
  {
    name: 'exists',
    label: 'Whether a value is',
    exampleResult: 1,
    missingResult: 0,
    getResult: () => 1,
  },
  {
    name: 'x',
    label: 'The column, or else -1, at which a value is',
    exampleResult: 2,
    missingResult: -1,
    getResult: getColumn,
  },
  {
    name: 'y',
    label: 'The row, or else -1, at which a value is',
    exampleResult: 1,
    missingResult: -1,
    getResult: getRow,
  },
];

interface AreaFunction extends Pick<
  BuiltinFunction,
  'name' | 'returns' | 'description' | 'example'
> {
  takesValue: boolean;
  call(selection: { game: Game; grid: Grid; indices: number[]; value: ScriptValue }): unknown;
}

/** Defines a function whose parameters are a grid, the bounds of `area` and perhaps a value. */
function defineAreaFunction(
  area: Area,
  { takesValue, call, ...fields }: AreaFunction,
): BuiltinFunction {
  const boundCount = area.parameterNames.length;
  return {
    ...fields,
    kind: 'function',
    context: 'instance',
    parameters: [
      GRID,
      ...declareNumbers(...area.parameterNames),
      ...(takesValue ? [CELL_VALUE] : []),
    ],
    call: (game: Game, _self: unknown, handle: number, ...values: ScriptValue[]) => {
      const grid = getGrid(game, handle);
      const indices = area.listCells(grid, ...values.slice(0, boundCount).map(requireNumber));
      game.script.watchdog.recordWork(indices.length);
      return call({ game, grid, indices, value: values[boundCount] });
    },
  };
}

function defineOperations(area: Area): BuiltinFunction[] {
  return CELL_OPERATIONS.map(({ name: operationName, summary, exampleResult, combineValues }) => {
    const name = `ds_grid_${operationName}_${area.name}`;
    return defineAreaFunction(area, {
      name,
      takesValue: true,
      returns: 'void',
      description: `${summary} ${area.label}.`,
      example: `${GRID_SETUP}\n${name}(board, ${area.exampleArguments}, 2);\ncell = board[# 2, 1]; // ${exampleResult}`,
      call: ({ game, grid: { cells }, indices, value }) => {
        game.script.memory.reserveValue(value);
        indices.forEach((index) => (cells[index] = combineValues(cells[index], value)));
      },
    });
  });
}

function defineStatistics(area: Area): BuiltinFunction[] {
  return STATISTICS.map(({ name: statisticName, label, exampleResult, computeResult }) => {
    const name = `ds_grid_get_${area.queryPrefix}${statisticName}`;
    return defineAreaFunction(area, {
      name,
      takesValue: false,
      returns: 'number',
      description: `${label} the numbers in ${area.label}.`,
      example: `${GRID_SETUP}\nresult = ${name}(board, ${area.exampleArguments}); // ${exampleResult}`,
      call: ({ grid, indices }) => {
        const values = indices
          .map((index) => grid.cells[index])
          .filter((cell) => typeof cell === 'number');
        return values.length > 0 ? computeResult(values) : 0;
      },
    });
  });
}

function defineSearches(area: Area): BuiltinFunction[] {
  return SEARCHES.map(({ name: searchName, label, exampleResult, missingResult, getResult }) => {
    const name = `ds_grid_value_${area.queryPrefix}${searchName}`;
    return defineAreaFunction(area, {
      name,
      takesValue: true,
      returns: 'number',
      description: `${label} in ${area.label}.`,
      example: `${GRID_SETUP}\nresult = ${name}(board, ${area.exampleArguments}, 5); // ${exampleResult}`,
      call: ({ grid, indices, value }) => {
        const foundIndex = indices.find((index) => grid.cells[index] === value);
        return foundIndex === undefined ? missingResult : getResult(grid, foundIndex);
      },
    });
  });
}

/** The functions that work on a rectangle or a circle of cells. */
export const GRID_AREA_FUNCTIONS = AREAS.flatMap((area) => [
  ...defineOperations(area),
  ...defineStatistics(area),
  ...defineSearches(area),
]);
