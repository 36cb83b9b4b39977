import type { Game } from '../../Game';
import { getLastElement, sortElements } from '../../script/arrays';
import type { ValueMap } from '../../script/DataStructures';
import { compareValues, type ScriptValue } from '../../script/values';
import { type BuiltinFamily, defineAlias, defineFunction } from '../definition';
import { countLeading } from './binarySearch';
import { defineStructureFunctions } from './structureFunctions';

const MAP = { name: 'map', type: 'number' } as const;
const KEY = { name: 'key', type: 'any' } as const;
const VALUE = { name: 'value', type: 'any' } as const;

const SETUP = 'prices = ds_map_create();\nprices[? "axe"] = 30;\nprices[? "bow"] = 50;';

/** The memory of a hash table entry, in the cells that `MemoryGuard` counts. */
const CELLS_PER_ENTRY = 6;

function getMap(game: Game, handle: number): ValueMap {
  return game.script.structures.maps.get(handle);
}

function getSortedKeys(game: Game, handle: number): ScriptValue[] {
  const map = getMap(game, handle);
  if (!map.sortedKeys) {
    map.sortedKeys = [...map.entries.keys()];
    sortElements(game.script, map.sortedKeys, true);
  }
  return map.sortedKeys;
}

function setEntry(game: Game, map: ValueMap, key: ScriptValue, value: ScriptValue): void {
  const { memory } = game.script;
  if (!map.entries.has(key)) {
    memory.reserveGrowth(map.entries.size + 1, CELLS_PER_ENTRY);
    memory.reserveValue(key);
    map.sortedKeys = undefined;
  }
  map.entries.set(key, memory.reserveValue(value));
}

const setValue = defineFunction({
  name: 'ds_map_set',
  parameters: [MAP, KEY, VALUE],
  returns: 'void',
  description: 'Stores a value under a key. Short form: map[? key] = value.',
  example: `${SETUP}\nds_map_set(prices, "axe", 25);\nprice = prices[? "axe"]; // 25`,
  call: (game, _self, handle, key, value) => setEntry(game, getMap(game, handle), key, value),
});

export const MAPS_FAMILY: BuiltinFamily = {
  title: 'Maps',
  builtins: [
    ...defineStructureFunctions<ValueMap>({
      name: 'map',
      label: 'map',
      addExample: 'items[? "gold"] = 10;',
      getTable: (game) => game.script.structures.maps,
      createStructure: () => ({ entries: new Map() }),
      copyStructure: (map) => ({ entries: new Map(map.entries) }),
      getSize: (map) => map.entries.size,
    }),
    setValue,
    defineAlias('ds_map_replace', setValue),
    defineFunction({
      name: 'ds_map_add',
      parameters: [MAP, KEY, VALUE],
      returns: 'boolean',
      description:
        'Stores a value under a key that is not in the map yet, and tells whether it did.',
      example: `${SETUP}\nadded = ds_map_add(prices, "axe", 25); // 0`,
      call: (game, _self, handle, key, value) => {
        const map = getMap(game, handle);
        const isNew = !map.entries.has(key);
        if (isNew) setEntry(game, map, key, value);
        return isNew;
      },
    }),
    defineFunction({
      name: 'ds_map_find_value',
      parameters: [MAP, KEY],
      returns: 'any',
      description: 'The value under a key, or 0 if there is none. Short form: map[? key].',
      example: `${SETUP}\nprice = ds_map_find_value(prices, "bow"); // 50`,
      call: (game, _self, handle, key) => {
        const map = game.script.structures.maps.byHandle[handle] ?? getMap(game, handle);
        return map.entries.get(key) ?? 0;
      },
    }),
    defineFunction({
      name: 'ds_map_exists',
      parameters: [MAP, KEY],
      returns: 'boolean',
      description: 'Whether a key is in the map.',
      example: `${SETUP}\nfound = ds_map_exists(prices, "axe"); // 1`,
      call: (game, _self, handle, key) => getMap(game, handle).entries.has(key),
    }),
    defineFunction({
      name: 'ds_map_delete',
      parameters: [MAP, KEY],
      returns: 'void',
      description: 'Removes a key and its value.',
      example: `${SETUP}\nds_map_delete(prices, "axe");\ncount = ds_map_size(prices); // 1`,
      call: (game, _self, handle, key) => {
        const map = getMap(game, handle);
        if (map.entries.delete(key)) map.sortedKeys?.splice(map.sortedKeys.indexOf(key), 1);
      },
    }),
    defineFunction({
      name: 'ds_map_find_first',
      parameters: [MAP],
      returns: 'any',
      description: 'The smallest key, or 0 if the map is empty.',
      example: `${SETUP}\nkey = ds_map_find_first(prices); // "axe"`,
      call: (game, _self, handle) => getSortedKeys(game, handle)[0] ?? 0,
    }),
    defineFunction({
      name: 'ds_map_find_last',
      parameters: [MAP],
      returns: 'any',
      description: 'The largest key, or 0 if the map is empty.',
      example: `${SETUP}\nkey = ds_map_find_last(prices); // "bow"`,
      call: (game, _self, handle) => getLastElement(getSortedKeys(game, handle)),
    }),
    defineFunction({
      name: 'ds_map_find_next',
      parameters: [MAP, KEY],
      returns: 'any',
      description: 'The next larger key, or 0 if there is none.',
      example: `${SETUP}\nkey = ds_map_find_next(prices, "axe"); // "bow"`,
      call: (game, _self, handle, key) => {
        const keys = getSortedKeys(game, handle);
        return keys[countLeading(keys, (candidate) => compareValues(candidate, key) <= 0)] ?? 0;
      },
    }),
    defineFunction({
      name: 'ds_map_find_previous',
      parameters: [MAP, KEY],
      returns: 'any',
      description: 'The next smaller key, or 0 if there is none.',
      example: `${SETUP}\nkey = ds_map_find_previous(prices, "bow"); // "axe"`,
      call: (game, _self, handle, key) => {
        const keys = getSortedKeys(game, handle);
        return keys[countLeading(keys, (candidate) => compareValues(candidate, key) < 0) - 1] ?? 0;
      },
    }),
  ],
};
