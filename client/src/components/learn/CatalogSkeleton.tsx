import { StyleSheet } from 'react-native';

import { Skeleton } from '../shared';

export function CatalogSkeleton() {
  return (
    <>
      <Skeleton style={styles.filters} />
      <Skeleton style={styles.featuredItem} />
      <Skeleton style={styles.row} />
      <Skeleton style={styles.row} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { width: 220, height: 40 },
  featuredItem: { width: '100%', aspectRatio: 1.6 },
  row: { height: 88 },
});
