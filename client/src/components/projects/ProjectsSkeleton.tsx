import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import { Skeleton, TabHeader } from '../shared';

export function ProjectsSkeleton() {
  return (
    <>
      <TabHeader title="Projects" />
      <View style={styles.cards}>
        <Skeleton style={styles.featuredCard} />
        <View style={styles.row}>
          <Skeleton style={styles.card} />
          <Skeleton style={styles.card} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  row: { flexDirection: 'row', gap: SPACING.md },
  featuredCard: { width: '100%', aspectRatio: 1.45 },
  card: { flexGrow: 1, height: 168 },
});
