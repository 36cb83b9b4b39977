import { ValidationError } from '../validation';

export function requireItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new ValidationError('notFound', `index ${index} is outside a list of ${items.length}`);
  }
  return item;
}

/** `toIndex` is the item's index in the result. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const item = requireItem(items, fromIndex);
  requireItem(items, toIndex);
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(toIndex, 0, item);
  return result;
}

export function insertItems<Item>(
  items: readonly Item[],
  index: number,
  newItems: readonly Item[],
): Item[] {
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}
