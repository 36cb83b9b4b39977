import { Fragment, type ReactNode, useState } from 'react';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

interface PagedRowGroupProps<Item> {
  items: readonly Item[];
  /** How many rows each tap on "Show more" adds. */
  pageSize: number;
  initialCount?: number;
  renderRow: (item: Item) => ReactNode;
}

/** A `RowGroup` for a list of any length that cannot be virtualized, since its parent scrolls. */
export function PagedRowGroup<Item>({
  items,
  pageSize,
  initialCount = pageSize,
  renderRow,
}: PagedRowGroupProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <DoubleTapGuard contentKey={visibleCount}>
      <RowGroup>
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>{renderRow(item)}</Fragment>
        ))}
        {items.length > visibleCount && (
          <ListRow
            title="Show more"
            color="accent"
            trailing={null}
            onPress={() => setVisibleCount(visibleCount + pageSize)}
          />
        )}
      </RowGroup>
    </DoubleTapGuard>
  );
}
