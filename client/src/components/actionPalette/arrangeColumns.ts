/**
 * Returns the columns of a grid that scrolls sideways, so that each page of `pageColumnCount`
 * columns reads row by row.
 */
export function arrangeColumns<Item>(
  items: readonly Item[],
  rowCount: number,
  pageColumnCount: number,
): Item[][] {
  const columns: Item[][] = [];
  items.forEach((item, index) => {
    const pageIndex = Math.floor(index / (rowCount * pageColumnCount));
    const columnIndex = pageIndex * pageColumnCount + (index % pageColumnCount);
    (columns[columnIndex] ??= []).push(item);
  });
  return columns;
}
