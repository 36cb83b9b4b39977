import {
  createArray,
  createIndexError,
  insertElements,
  resizeArray,
  shuffleElements,
  sortElements,
  storeElement,
} from '../../script/arrays';
import type { ScriptValue } from '../../script/values';
import {
  type BuiltinFamily,
  declareNumbers,
  defineAlias,
  defineFunction,
  definePureFunction,
} from '../definition';
import { requireSize } from './argumentChecks';

const ARRAY = { name: 'array', type: 'array' } as const;
const VALUES = { name: 'values', type: 'any', isRest: true } as const;

function getLength(value: ScriptValue | undefined): number {
  return Array.isArray(value) ? value.length : 0;
}

/** Returns `index` if it is the index of an element or the end of `array`. */
function requireBoundary(array: ScriptValue[], index: number): number {
  if (index < 0 || index > array.length) throw createIndexError(index, array.length);
  return Math.trunc(index);
}

const arrayLength = definePureFunction({
  name: 'array_length',
  parameters: [{ name: 'array', type: 'any' }],
  returns: 'number',
  description: 'The number of values in an array, or of rows in a 2D array. Anything else gives 0.',
  example: 'count = array_length([5, 6, 7]); // 3',
  call: getLength,
});

export const ARRAYS_FAMILY: BuiltinFamily = {
  title: 'Arrays',
  builtins: [
    defineFunction({
      name: 'array_create',
      parameters: [...declareNumbers('length'), { name: 'value', type: 'any', isOptional: true }],
      returns: 'array',
      description: 'A new array filled with a value, or with 0.',
      example: 'slots = array_create(3, 7);\nlast = slots[2]; // 7',
      call: ({ script: { memory } }, _self, length, value = 0) =>
        createArray(memory, requireSize('length', length)).fill(memory.reserveValue(value)),
    }),
    arrayLength,
    defineAlias('array_length_1d', arrayLength),
    defineAlias('array_height_2d', arrayLength),
    definePureFunction({
      name: 'array_length_2d',
      parameters: [ARRAY, ...declareNumbers('row')],
      returns: 'number',
      description: 'The number of values in one row of a 2D array.',
      example: 'board[1, 4] = 9;\ncount = array_length_2d(board, 1); // 5',
      call: (array, row) => getLength(array[Math.trunc(row)]),
    }),
    defineFunction({
      name: 'array_push',
      parameters: [ARRAY, VALUES],
      returns: 'void',
      description: 'Adds values to the end of an array.',
      example: 'items = [];\narray_push(items, "key", "map");\nlast = items[1]; // "map"',
      call: (game, _self, array, ...values) =>
        insertElements(game.script.memory, array, array.length, values),
    }),
    definePureFunction({
      name: 'array_pop',
      parameters: [ARRAY],
      returns: 'any',
      description: 'Removes the last value of an array and gives it. An empty array gives 0.',
      example: 'last = array_pop([1, 2, 3]); // 3',
      call: (array) => array.pop() ?? 0,
    }),
    defineFunction({
      name: 'array_insert',
      parameters: [ARRAY, ...declareNumbers('index'), VALUES],
      returns: 'void',
      description: 'Puts values into an array at an index, moving the later ones along.',
      example: 'items = [1, 3];\narray_insert(items, 1, 2);\nlabel = string(items); // "[1, 2, 3]"',
      call: (game, _self, array, index, ...values) =>
        insertElements(game.script.memory, array, requireBoundary(array, index), values),
    }),
    definePureFunction({
      name: 'array_delete',
      parameters: [ARRAY, ...declareNumbers('index', 'count')],
      returns: 'void',
      description: 'Removes a number of values from an array, starting at an index.',
      example: 'items = [1, 2, 3];\narray_delete(items, 0, 2);\nfirst = items[0]; // 3',
      call: (array, index, count) => array.splice(requireBoundary(array, index), count),
    }),
    defineFunction({
      name: 'array_resize',
      parameters: [ARRAY, ...declareNumbers('length')],
      returns: 'void',
      description: 'Shortens an array, or lengthens it with zeros.',
      example: 'items = [1];\narray_resize(items, 3);\nlabel = string(items); // "[1, 0, 0]"',
      call: (game, _self, array, length) =>
        resizeArray(game.script.memory, array, requireSize('length', length)),
    }),
    defineFunction({
      name: 'array_copy',
      parameters: [
        { name: 'target', type: 'array' },
        ...declareNumbers('target_index'),
        { name: 'source', type: 'array' },
        ...declareNumbers('source_index', 'count'),
      ],
      returns: 'void',
      description: 'Copies a number of values from one array into another.',
      example:
        'items = [];\narray_copy(items, 0, [1, 2, 3], 1, 2);\nlabel = string(items); // "[2, 3]"',
      call: (game, _self, target, targetIndex, source, sourceIndex, count) => {
        const start = requireBoundary(source, sourceIndex);
        source.slice(start, start + requireSize('count', count)).forEach((value, offset) => {
          storeElement(game.script.memory, target, targetIndex + offset, value);
        });
      },
    }),
    definePureFunction({
      name: 'array_get_index',
      parameters: [ARRAY, { name: 'value', type: 'any' }],
      returns: 'number',
      description: 'The first index of a value in an array, or -1 if it is not there.',
      example: 'index = array_get_index([5, 6, 7], 6); // 1',
      call: (array, value) => array.indexOf(value),
    }),
    definePureFunction({
      name: 'array_contains',
      parameters: [ARRAY, { name: 'value', type: 'any' }],
      returns: 'boolean',
      description: 'Whether a value is in an array.',
      example: 'found = array_contains(["key", "map"], "key"); // 1',
      call: (array, value) => array.includes(value),
    }),
    defineFunction({
      name: 'array_sort',
      parameters: [ARRAY, { name: 'ascending', type: 'boolean' }],
      returns: 'void',
      description: 'Sorts an array from small to large, or the other way if ascending is false.',
      example: 'items = [10, 2, 5];\narray_sort(items, true);\nfirst = items[0]; // 2',
      call: ({ script }, _self, array, isAscending) => sortElements(script, array, isAscending),
    }),
    defineFunction({
      name: 'array_shuffle',
      parameters: [ARRAY],
      returns: 'array',
      description: 'A new array with the same values in a random order.',
      example: 'deck = array_shuffle([1, 2, 3, 4]);\ncount = array_length(deck); // 4',
      call: ({ script }, _self, array) => {
        script.memory.reserveContainer(array.length);
        const copy = array.slice();
        shuffleElements(script, copy);
        return copy;
      },
    }),
  ],
};
