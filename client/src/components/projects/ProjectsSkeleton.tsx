import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import { Skeleton, TabHeader } from '../shared';

export function ProjectsSkeleton() {
  return (
    <>
      <TabHeader title="Projects" />
      <View style={styles.cards}>
        <Skeleton style={styles.featuredCard} />
        <Skeleton style={styles.card} />
        <Skeleton style={styles.card} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
  },
  featuredCard: { width: '100%', aspectRatio: 1.45 },
  card: { flexGrow: 1, height: 168 },
});
