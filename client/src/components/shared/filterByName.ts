/** Returns the `items` whose name contains `query`, ignoring case and surrounding spaces. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const normalizedQuery = query.trim().toLowerCase();
  return items.filter((item) => item.name.toLowerCase().includes(normalizedQuery));
}
