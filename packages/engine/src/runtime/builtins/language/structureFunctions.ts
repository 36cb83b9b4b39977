import type { Game } from '../../Game';
import type { HandleTable } from '../../script/HandleTable';
import { type BuiltinFunction, declareNumbers, defineFunction } from '../definition';

interface StructureType<Structure> {
  /** The middle part of the function names, as in `ds_list_create`. */
  name: string;
  /** The default is `name`. */
  parameterName?: string;
  /** The creator's word for the structure. */
  label: string;
  /** A statement that adds one value to the structure in the variable `items`. */
  addExample: string;
  getTable(game: Game): HandleTable<Structure>;
  createStructure(): Structure;
  copyStructure(structure: Structure): Structure;
  getSize(structure: Structure): number;
}

/** Defines the six functions that lists, maps, stacks, queues and priority queues all have. */
export function defineStructureFunctions<Structure>(
  type: StructureType<Structure>,
): BuiltinFunction[] {
  const { name, parameterName = name, label, getTable, getSize } = type;
  const prefix = `ds_${name}`;
  const parameters = declareNumbers(parameterName);
  const setup = `items = ${prefix}_create();\n${type.addExample}`;
  return [
    defineFunction({
      name: `${prefix}_create`,
      parameters: [],
      returns: 'number',
      description: `Makes an empty ${label} and gives its number.`,
      example: setup,
      call: (game) => {
        game.script.memory.reserveContainer(0);
        return getTable(game).add(type.createStructure());
      },
    }),
    defineFunction({
      name: `${prefix}_destroy`,
      parameters,
      returns: 'void',
      description: `Frees a ${label} that is no longer needed.`,
      example: `items = ${prefix}_create();\n${prefix}_destroy(items);`,
      call: (game, _self, handle) => getTable(game).remove(handle),
    }),
    defineFunction({
      name: `${prefix}_clear`,
      parameters,
      returns: 'void',
      description: `Removes everything from a ${label}.`,
      example: `${setup}\n${prefix}_clear(items);\ncount = ${prefix}_size(items); // 0`,
      call: (game, _self, handle) => getTable(game).replace(handle, type.createStructure()),
    }),
    defineFunction({
      name: `${prefix}_copy`,
      parameters: declareNumbers(parameterName, 'source'),
      returns: 'void',
      description: `Replaces the contents of a ${label} with those of another.`,
      example: `${setup}\nbackup = ${prefix}_create();\n${prefix}_copy(backup, items);\ncount = ${prefix}_size(backup); // 1`,
      call: (game, _self, handle, sourceHandle) => {
        const source = getTable(game).get(sourceHandle);
        game.script.memory.reserveContainer(getSize(source));
        getTable(game).replace(handle, type.copyStructure(source));
      },
    }),
    defineFunction({
      name: `${prefix}_size`,
      parameters,
      returns: 'number',
      description: `The number of values in a ${label}.`,
      example: `${setup}\ncount = ${prefix}_size(items); // 1`,
      call: (game, _self, handle) => {
        const table = getTable(game);
        return getSize(table.byHandle[handle] ?? table.get(handle));
      },
    }),
    defineFunction({
      name: `${prefix}_empty`,
      parameters,
      returns: 'boolean',
      description: `Whether a ${label} has no values.`,
      example: `${setup}\nempty = ${prefix}_empty(items); // 0`,
      call: (game, _self, handle) => getSize(getTable(game).get(handle)) === 0,
    }),
  ];
}
