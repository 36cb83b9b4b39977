import type { Game } from '../../Game';
import {
  appendElements,
  insertElements,
  shuffleElements,
  sortElements,
  storeElement,
} from '../../script/arrays';
import type { ScriptValue } from '../../script/values';
import { type BuiltinFamily, defineFunction } from '../definition';
import { defineStructureFunctions } from './structureFunctions';

const LIST = { name: 'list', type: 'number' } as const;
const INDEX = { name: 'index', type: 'number' } as const;
const VALUE = { name: 'value', type: 'any' } as const;

const SETUP = 'items = ds_list_create();\nds_list_add(items, "map", "key");';

function getList(game: Game, handle: number): ScriptValue[] {
  return game.script.structures.lists.get(handle);
}

// As in classic GML, an index outside the list reads as 0 and changes nothing.
export const LISTS_FAMILY: BuiltinFamily = {
  title: 'Lists',
  builtins: [
    ...defineStructureFunctions<ScriptValue[]>({
      name: 'list',
      label: 'list',
      addExample: 'ds_list_add(items, "key");',
      getTable: (game) => game.script.structures.lists,
      createStructure: () => [],
      copyStructure: (list) => list.slice(),
      getSize: (list) => list.length,
    }),
    defineFunction({
      name: 'ds_list_add',
      parameters: [LIST, { name: 'values', type: 'any', isRest: true }],
      returns: 'void',
      description: 'Adds values to the end of a list.',
      example: `${SETUP}\nlast = items[| 1]; // "key"`,
      call: (game, _self, handle, ...values) =>
        appendElements(game.script.memory, getList(game, handle), values),
    }),
    defineFunction({
      name: 'ds_list_find_value',
      parameters: [LIST, INDEX],
      returns: 'any',
      description:
        'The value at an index, or 0 if there is none. The first is at 0. Short form: list[| index].',
      example: `${SETUP}\nfirst = ds_list_find_value(items, 0); // "map"`,
      call: (game, _self, handle, index) => {
        const list = game.script.structures.lists.byHandle[handle] ?? getList(game, handle);
        return list[index] ?? list[Math.trunc(index)] ?? 0;
      },
    }),
    defineFunction({
      name: 'ds_list_find_index',
      parameters: [LIST, VALUE],
      returns: 'number',
      description: 'The first index of a value, or -1 if it is not in the list.',
      example: `${SETUP}\nindex = ds_list_find_index(items, "key"); // 1`,
      call: (game, _self, handle, value) => getList(game, handle).indexOf(value),
    }),
    defineFunction({
      name: 'ds_list_set',
      parameters: [LIST, INDEX, VALUE],
      returns: 'void',
      description:
        'Stores a value at an index, lengthening the list with zeros if needed. Short form: list[| index] = value.',
      example: `${SETUP}\nds_list_set(items, 4, "gem");\ncount = ds_list_size(items); // 5`,
      call: (game, _self, handle, index, value) =>
        storeElement(game.script.memory, getList(game, handle), index, value),
    }),
    defineFunction({
      name: 'ds_list_replace',
      parameters: [LIST, INDEX, VALUE],
      returns: 'void',
      description: 'Replaces the value at an index.',
      example: `${SETUP}\nds_list_replace(items, 0, "gem");\nfirst = items[| 0]; // "gem"`,
      call: (game, _self, handle, index, value) => {
        const list = getList(game, handle);
        if (index >= 0 && index < list.length) storeElement(game.script.memory, list, index, value);
      },
    }),
    defineFunction({
      name: 'ds_list_insert',
      parameters: [LIST, INDEX, VALUE],
      returns: 'void',
      description: 'Puts a value in at an index, moving the later ones along.',
      example: `${SETUP}\nds_list_insert(items, 0, "gem");\nsecond = items[| 1]; // "map"`,
      call: (game, _self, handle, index, value) => {
        const list = getList(game, handle);
        if (index < 0 || index > list.length) return;
        insertElements(game.script.memory, list, index, [value]);
      },
    }),
    defineFunction({
      name: 'ds_list_delete',
      parameters: [LIST, INDEX],
      returns: 'void',
      description: 'Removes the value at an index.',
      example: `${SETUP}\nds_list_delete(items, 0);\nfirst = items[| 0]; // "key"`,
      call: (game, _self, handle, index) => {
        if (index >= 0) getList(game, handle).splice(index, 1);
      },
    }),
    defineFunction({
      name: 'ds_list_sort',
      parameters: [LIST, { name: 'ascending', type: 'boolean' }],
      returns: 'void',
      description: 'Sorts a list from small to large, or the other way if ascending is false.',
      example: `${SETUP}\nds_list_sort(items, true);\nfirst = items[| 0]; // "key"`,
      call: (game, _self, handle, isAscending) =>
        sortElements(game.script, getList(game, handle), isAscending),
    }),
    defineFunction({
      name: 'ds_list_shuffle',
      parameters: [LIST],
      returns: 'void',
      description: 'Puts a list in a random order.',
      example: `${SETUP}\nds_list_shuffle(items);`,
      call: (game, _self, handle) => shuffleElements(game.script, getList(game, handle)),
    }),
  ],
};
