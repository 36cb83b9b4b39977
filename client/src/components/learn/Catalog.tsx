import type { CatalogItem, CatalogKind } from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { SPACING } from '../../theme';
import { Card, Chip, EmptyState, RowGroup } from '../shared';
import { CatalogRow } from './CatalogRow';
import { Cover } from './Cover';

const FILTERS: readonly { label: string; kind?: CatalogKind }[] = [
  { label: 'All' },
  { label: 'Tutorials', kind: 'tutorial' },
  { label: 'Samples', kind: 'sample' },
];

interface CatalogProps {
  items: readonly CatalogItem[];
}

export function Catalog({ items }: CatalogProps) {
  const [kind, setKind] = useState<CatalogKind>();
  const shownItems = items.filter((item) => !kind || item.kind === kind);
  // In landscape, the large cover would fill the window.
  const featuredItem = useIsLandscapeWindow() ? undefined : shownItems.at(0);
  const otherItems = shownItems.filter((item) => item !== featuredItem);

  return (
    <>
      <View role="tablist" aria-label="Show" style={styles.filters}>
        {FILTERS.map((filter) => (
          <Chip
            key={filter.label}
            text={filter.label}
            isSelected={filter.kind === kind}
            onPress={() => setKind(filter.kind)}
          />
        ))}
      </View>
      {featuredItem && (
        <Card key={featuredItem.id}>
          <Cover item={featuredItem} style={styles.featuredCover} />
          <CatalogRow item={featuredItem} isFeatured />
        </Card>
      )}
      {shownItems.length === 0 && (
        <EmptyState
          icon="school-outline"
          title="None of these yet"
          message="Tap All to see what there is."
        />
      )}
      {otherItems.length > 0 && (
        <RowGroup>
          {otherItems.map((item) => (
            <CatalogRow key={item.id} item={item} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  featuredCover: { aspectRatio: 2.2 },
});
