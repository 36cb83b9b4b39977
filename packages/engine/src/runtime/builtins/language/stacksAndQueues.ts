import { appendElements, getLastElement } from '../../script/arrays';
import type { Queue } from '../../script/DataStructures';
import type { ScriptValue } from '../../script/values';
import { type BuiltinFamily, defineFunction } from '../definition';
import { defineStructureFunctions } from './structureFunctions';

const STACK = { name: 'stack', type: 'number' } as const;
const QUEUE = { name: 'queue', type: 'number' } as const;
const VALUES = { name: 'values', type: 'any', isRest: true } as const;

const STACK_SETUP = 'moves = ds_stack_create();\nds_stack_push(moves, "left", "up");';
const QUEUE_SETUP = 'moves = ds_queue_create();\nds_queue_enqueue(moves, "left", "up");';

function dequeueValue(queue: Queue): ScriptValue {
  const value = queue.values[queue.headIndex++] ?? 0;
  // Dropping the dequeued values only once they are half of all keeps the average cost constant.
  if (queue.headIndex * 2 >= queue.values.length) {
    queue.values = queue.values.slice(queue.headIndex);
    queue.headIndex = 0;
  }
  return value;
}

export const STACKS_FAMILY: BuiltinFamily = {
  title: 'Stacks',
  builtins: [
    ...defineStructureFunctions<ScriptValue[]>({
      name: 'stack',
      label: 'stack',
      addExample: 'ds_stack_push(items, "key");',
      getTable: (game) => game.script.structures.stacks,
      createStructure: () => [],
      copyStructure: (stack) => stack.slice(),
      getSize: (stack) => stack.length,
    }),
    defineFunction({
      name: 'ds_stack_push',
      parameters: [STACK, VALUES],
      returns: 'void',
      description: 'Puts values on top of a stack.',
      example: `${STACK_SETUP}\ncount = ds_stack_size(moves); // 2`,
      call: ({ script }, _self, handle, ...values) =>
        appendElements(script.memory, script.structures.stacks.get(handle), values),
    }),
    defineFunction({
      name: 'ds_stack_pop',
      parameters: [STACK],
      returns: 'any',
      description: 'Removes the top value and gives it. An empty stack gives 0.',
      example: `${STACK_SETUP}\nlast = ds_stack_pop(moves); // "up"`,
      call: ({ script }, _self, handle) => script.structures.stacks.get(handle).pop() ?? 0,
    }),
    defineFunction({
      name: 'ds_stack_top',
      parameters: [STACK],
      returns: 'any',
      description: 'The top value, which stays on the stack. An empty stack gives 0.',
      example: `${STACK_SETUP}\nlast = ds_stack_top(moves); // "up"`,
      call: ({ script }, _self, handle) => getLastElement(script.structures.stacks.get(handle)),
    }),
  ],
};

export const QUEUES_FAMILY: BuiltinFamily = {
  title: 'Queues',
  builtins: [
    ...defineStructureFunctions<Queue>({
      name: 'queue',
      label: 'queue',
      addExample: 'ds_queue_enqueue(items, "key");',
      getTable: (game) => game.script.structures.queues,
      createStructure: () => ({ values: [], headIndex: 0 }),
      copyStructure: (queue) => ({ values: queue.values.slice(queue.headIndex), headIndex: 0 }),
      getSize: (queue) => queue.values.length - queue.headIndex,
    }),
    defineFunction({
      name: 'ds_queue_enqueue',
      parameters: [QUEUE, VALUES],
      returns: 'void',
      description: 'Adds values to the back of a queue.',
      example: `${QUEUE_SETUP}\ncount = ds_queue_size(moves); // 2`,
      call: ({ script }, _self, handle, ...values) =>
        appendElements(script.memory, script.structures.queues.get(handle).values, values),
    }),
    defineFunction({
      name: 'ds_queue_dequeue',
      parameters: [QUEUE],
      returns: 'any',
      description: 'Removes the front value and gives it. An empty queue gives 0.',
      example: `${QUEUE_SETUP}\nfirst = ds_queue_dequeue(moves); // "left"`,
      call: ({ script }, _self, handle) => dequeueValue(script.structures.queues.get(handle)),
    }),
    defineFunction({
      name: 'ds_queue_head',
      parameters: [QUEUE],
      returns: 'any',
      description: 'The front value, which stays in the queue. An empty queue gives 0.',
      example: `${QUEUE_SETUP}\nfirst = ds_queue_head(moves); // "left"`,
      call: ({ script }, _self, handle) => {
        const { values, headIndex } = script.structures.queues.get(handle);
        return values[headIndex] ?? 0;
      },
    }),
    defineFunction({
      name: 'ds_queue_tail',
      parameters: [QUEUE],
      returns: 'any',
      description: 'The value at the back of a queue. An empty queue gives 0.',
      example: `${QUEUE_SETUP}\nlast = ds_queue_tail(moves); // "up"`,
      call: ({ script }, _self, handle) =>
        getLastElement(script.structures.queues.get(handle).values),
    }),
  ],
};
