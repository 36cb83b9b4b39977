import { groupItems } from './groupItems';

/** Returns `items` grouped by key, with the smallest group first. Ties keep their order. */
export function sortByGroupSize<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...groupItems(items, getKey).values()]
    .sort((first, second) => first.length - second.length)
    .flat();
}
