import type { Game } from '../../Game';
import { getLastElement, insertElements } from '../../script/arrays';
import type { PriorityQueue } from '../../script/DataStructures';
import type { ScriptValue } from '../../script/values';
import { type BuiltinFamily, defineFunction } from '../definition';
import { countLeading } from './binarySearch';
import { defineStructureFunctions } from './structureFunctions';

const QUEUE = { name: 'queue', type: 'number' } as const;
const VALUE = { name: 'value', type: 'any' } as const;
const PRIORITY = { name: 'priority', type: 'number' } as const;

const SETUP =
  'jobs = ds_priority_create();\nds_priority_add(jobs, "eat", 9);\nds_priority_add(jobs, "nap", 2);';

function getQueue(game: Game, handle: number): PriorityQueue {
  return game.script.structures.priorityQueues.get(handle);
}

function addEntry(game: Game, queue: PriorityQueue, value: ScriptValue, priority: number): void {
  const index = countLeading(queue.priorities, (candidate) => candidate > priority);
  insertElements(game.script.memory, queue.values, index, [value]);
  queue.priorities.splice(index, 0, priority);
}

/** Returns the removed value; undefined if there is no entry at `index`. */
function removeEntry(queue: PriorityQueue, index: number): ScriptValue | undefined {
  if (index < 0) return undefined;
  queue.priorities.splice(index, 1);
  return queue.values.splice(index, 1)[0];
}

export const PRIORITY_QUEUES_FAMILY: BuiltinFamily = {
  title: 'Priority queues',
  builtins: [
    ...defineStructureFunctions<PriorityQueue>({
      name: 'priority',
      parameterName: 'queue',
      label: 'priority queue',
      addExample: 'ds_priority_add(items, "key", 1);',
      getTable: (game) => game.script.structures.priorityQueues,
      createStructure: () => ({ values: [], priorities: [] }),
      copyStructure: ({ values, priorities }) => ({
        values: values.slice(),
        priorities: priorities.slice(),
      }),
      getSize: (queue) => queue.values.length,
    }),
    defineFunction({
      name: 'ds_priority_add',
      parameters: [QUEUE, VALUE, PRIORITY],
      returns: 'void',
      description: 'Adds a value with a priority.',
      example: `${SETUP}\ncount = ds_priority_size(jobs); // 2`,
      call: (game, _self, handle, value, priority) =>
        addEntry(game, getQueue(game, handle), value, priority),
    }),
    defineFunction({
      name: 'ds_priority_find_min',
      parameters: [QUEUE],
      returns: 'any',
      description: 'The value with the lowest priority, or 0 if there is none.',
      example: `${SETUP}\njob = ds_priority_find_min(jobs); // "nap"`,
      call: (game, _self, handle) => getLastElement(getQueue(game, handle).values),
    }),
    defineFunction({
      name: 'ds_priority_find_max',
      parameters: [QUEUE],
      returns: 'any',
      description: 'The value with the highest priority, or 0 if there is none.',
      example: `${SETUP}\njob = ds_priority_find_max(jobs); // "eat"`,
      call: (game, _self, handle) => getQueue(game, handle).values[0] ?? 0,
    }),
    defineFunction({
      name: 'ds_priority_delete_min',
      parameters: [QUEUE],
      returns: 'any',
      description:
        'Removes the value with the lowest priority and gives it, or 0 if there is none.',
      example: `${SETUP}\njob = ds_priority_delete_min(jobs); // "nap"`,
      call: (game, _self, handle) => {
        const queue = getQueue(game, handle);
        return removeEntry(queue, queue.values.length - 1) ?? 0;
      },
    }),
    defineFunction({
      name: 'ds_priority_delete_max',
      parameters: [QUEUE],
      returns: 'any',
      description:
        'Removes the value with the highest priority and gives it, or 0 if there is none.',
      example: `${SETUP}\njob = ds_priority_delete_max(jobs); // "eat"`,
      call: (game, _self, handle) => removeEntry(getQueue(game, handle), 0) ?? 0,
    }),
    defineFunction({
      name: 'ds_priority_find_priority',
      parameters: [QUEUE, VALUE],
      returns: 'number',
      description: 'The priority of a value, or 0 if it is not in the queue.',
      example: `${SETUP}\npriority = ds_priority_find_priority(jobs, "eat"); // 9`,
      call: (game, _self, handle, value) => {
        const { values, priorities } = getQueue(game, handle);
        return priorities[values.indexOf(value)] ?? 0;
      },
    }),
    defineFunction({
      name: 'ds_priority_change_priority',
      parameters: [QUEUE, VALUE, PRIORITY],
      returns: 'void',
      description: 'Gives a value in the queue a new priority.',
      example: `${SETUP}\nds_priority_change_priority(jobs, "nap", 10);\njob = ds_priority_find_max(jobs); // "nap"`,
      call: (game, _self, handle, value, priority) => {
        const queue = getQueue(game, handle);
        const wasPresent = removeEntry(queue, queue.values.indexOf(value)) !== undefined;
        if (wasPresent) addEntry(game, queue, value, priority);
      },
    }),
    defineFunction({
      name: 'ds_priority_delete_value',
      parameters: [QUEUE, VALUE],
      returns: 'void',
      description: 'Removes a value from the queue.',
      example: `${SETUP}\nds_priority_delete_value(jobs, "eat");\njob = ds_priority_find_max(jobs); // "nap"`,
      call: (game, _self, handle, value) => {
        const queue = getQueue(game, handle);
        removeEntry(queue, queue.values.indexOf(value));
      },
    }),
  ],
};
