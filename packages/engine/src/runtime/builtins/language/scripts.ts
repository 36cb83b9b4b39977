import { ALL_INSTANCES, NO_INSTANCE } from '../../handles';
import { getVariableKey, type VariableTable } from '../../script/values';
import { type BuiltinFamily, declareNumbers, defineConstant, defineFunction } from '../definition';

const NAME = { name: 'name', type: 'string' } as const;
const SCRIPT = { name: 'script', type: 'script' } as const;

/** A type's `ds_type_*` constant is its index plus 1. */
const STRUCTURE_TYPES = [
  { name: 'map', table: 'maps' },
  { name: 'list', table: 'lists' },
  { name: 'stack', table: 'stacks' },
  { name: 'queue', table: 'queues' },
  { name: 'grid', table: 'grids' },
  { name: 'priority', table: 'priorityQueues' },
] as const;

/** Searches the keys, because no string of a script may be used as a property key. */
function hasVariable(table: VariableTable, name: string): boolean {
  return Object.keys(table).includes(getVariableKey(name));
}

export const SCRIPTS_FAMILY: BuiltinFamily = {
  title: 'Scripts and handles',
  builtins: [
    {
      kind: 'function',
      context: 'event',
      name: 'script_execute',
      parameters: [SCRIPT, { name: 'arguments', type: 'any', isRest: true }],
      returns: 'any',
      description: 'Runs a script that a variable holds, and gives what it returns.',
      example: 'state = add_points;\nscript_execute(state, 10);',
    },
    defineFunction({
      name: 'script_exists',
      parameters: [SCRIPT],
      returns: 'boolean',
      description: 'Whether a number stands for a script.',
      example: 'found = script_exists(add_points); // 1',
      call: (game, _self, handle) =>
        Number.isInteger(handle) && handle >= 0 && handle < game.script.scriptCount,
    }),
    defineFunction({
      name: 'variable_global_exists',
      parameters: [NAME],
      returns: 'boolean',
      description: 'Whether a global variable has a value.',
      example: 'global.coins = 0;\nfound = variable_global_exists("coins"); // 1',
      call: (game, _self, name) => hasVariable(game.script.globals, name),
    }),
    defineFunction({
      name: 'variable_local_exists',
      parameters: [NAME],
      returns: 'boolean',
      description: 'Whether this instance has a value for a variable that you made.',
      example: 'found = variable_local_exists("shield"); // 0',
      call: (_game, self, name) => hasVariable(self.variables, name),
    }),
    defineFunction({
      name: 'variable_instance_exists',
      parameters: [{ name: 'instance', type: 'object' }, NAME],
      returns: 'boolean',
      description: 'Whether an instance has a value for a variable that you made.',
      example: 'enemy.shield = 3;\nfound = variable_instance_exists(enemy, "shield"); // 1',
      call: (game, _self, handle, name) =>
        hasVariable(game.findInstance(handle)?.variables ?? {}, name),
    }),
    defineFunction({
      name: 'ds_exists',
      parameters: declareNumbers('structure', 'type'),
      returns: 'boolean',
      description:
        'Whether a number stands for a list, map or other structure of the given ds_type.',
      example: 'items = ds_list_create();\nfound = ds_exists(items, ds_type_list); // 1',
      call: (game, _self, handle, type) =>
        STRUCTURE_TYPES.some(
          ({ table }, index) => index + 1 === type && game.script.structures[table].has(handle),
        ),
    }),
    ...STRUCTURE_TYPES.map(({ name }, index) =>
      defineConstant({
        name: `ds_type_${name}`,
        value: index + 1,
        description: `Tells ds_exists to look for a ds_${name}.`,
      }),
    ),
    defineConstant({
      name: 'all',
      type: 'object',
      value: ALL_INSTANCES,
      description: 'Every instance in the room.',
    }),
    defineConstant({
      name: 'noone',
      type: 'object',
      value: NO_INSTANCE,
      description: 'No instance. Searches give this when they find nothing.',
    }),
  ],
};
