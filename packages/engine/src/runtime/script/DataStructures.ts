import { HandleTable } from './HandleTable';
import type { ScriptValue } from './values';

export interface Grid {
  width: number;
  height: number;
  /** Row by row. */
  cells: ScriptValue[];
}

export interface Queue {
  values: ScriptValue[];
  /** The values before this index have been dequeued. */
  headIndex: number;
}

export interface ValueMap {
  entries: Map<ScriptValue, ScriptValue>;
  /** The keys in ascending order; cleared when a key is added. */
  sortedKeys?: ScriptValue[];
}

/** Parallel arrays, in descending order of priority, so that the minimum is cheapest to remove. */
export interface PriorityQueue {
  values: ScriptValue[];
  priorities: number[];
}

/** The structures behind the handles of the `ds_*` functions. */
export class DataStructures {
  readonly lists = new HandleTable<ScriptValue[]>('list');
  readonly stacks = new HandleTable<ScriptValue[]>('stack');
  readonly queues = new HandleTable<Queue>('queue');
  readonly maps = new HandleTable<ValueMap>('map');
  readonly grids = new HandleTable<Grid>('grid');
  readonly priorityQueues = new HandleTable<PriorityQueue>('priority queue');

  /** Returns the stored values, as one array per structure. */
  listContents(): ScriptValue[][] {
    return [
      ...this.lists.listStructures(),
      ...this.stacks.listStructures(),
      ...this.queues.listStructures().map((queue) => queue.values),
      ...this.maps.listStructures().map(({ entries }) => [...entries.keys(), ...entries.values()]),
      ...this.grids.listStructures().map((grid) => grid.cells),
      ...this.priorityQueues.listStructures().map((queue) => queue.values),
    ];
  }
}
