type Comparator<Item> = (left: Item, right: Item) => number;

/** Merges the sorted ranges `[start, middle)` and `[middle, end)`, moving only what interleaves. */
function mergeRuns<Item>(
  items: Item[],
  start: number,
  middle: number,
  end: number,
  compare: Comparator<Item>,
  stack: Item[],
): void {
  let right = items[middle];
  let stackSize = 0;
  let outputIndex = middle;
  for (; outputIndex > start; outputIndex--) {
    const left = items[outputIndex - 1];
    if (compare(left, right) <= 0) break;
    stack[stackSize++] = left;
  }

  let rightIndex = middle;
  while (stackSize > 0) {
    const left = stack[--stackSize];
    while (rightIndex < end && compare(left, right) > 0) {
      items[outputIndex++] = right;
      if (++rightIndex < end) right = items[rightIndex];
    }
    items[outputIndex++] = left;
  }
}

/**
 * A stable natural merge sort, in place. It takes linear time on a list that changed little since
 * the last tick, where Hermes' `Array.prototype.sort`, a quicksort, takes `n log n`. The first
 * `sortedCount` items are known to be in order.
 */
export function sortNearlySorted<Item>(
  items: Item[],
  compare: Comparator<Item>,
  sortedCount = 0,
): Item[] {
  const itemCount = items.length;
  const firstIndex = sortedCount > 1 ? sortedCount : 1;
  if (firstIndex >= itemCount) return items;

  const runStarts = [0];
  let runCount = 1;
  for (let index = firstIndex, previous = items[index - 1]; index < itemCount; index++) {
    const item = items[index];
    if (compare(previous, item) > 0) runStarts[runCount++] = index;
    previous = item;
  }

  const stack: Item[] = [];
  for (let width = 1; width < runCount; width *= 2) {
    for (let run = 0; run + width < runCount; run += 2 * width) {
      const end = run + 2 * width < runCount ? runStarts[run + 2 * width] : itemCount;
      mergeRuns(items, runStarts[run], runStarts[run + width], end, compare, stack);
    }
  }
  return items;
}
