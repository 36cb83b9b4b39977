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
  let left = items[middle - 1];
  let stackSize = 0;
  let outputEnd = middle;
  for (; outputEnd < end; outputEnd++) {
    const right = items[outputEnd];
    if (compare(left, right) <= 0) break;
    stack[stackSize++] = right;
  }

  let leftIndex = middle - 1;
  while (stackSize > 0) {
    const right = stack[--stackSize];
    while (leftIndex >= start && compare(left, right) > 0) {
      items[--outputEnd] = left;
      if (--leftIndex >= start) left = items[leftIndex];
    }
    items[--outputEnd] = right;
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
  if (itemCount <= sortedCount || itemCount === 1) return items;

  const runStarts = [sortedCount];
  let runCount = 1;
  for (let index = sortedCount + 1, previous = items[sortedCount]; index < itemCount; index++) {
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
  if (sortedCount > 0) mergeRuns(items, 0, sortedCount, itemCount, compare, stack);
  return items;
}
