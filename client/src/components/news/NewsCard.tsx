import { StyleSheet, View } from 'react-native';

import type { CachedNewsItem } from '../../services/content/NewsCache';
import { SPACING } from '../../theme';
import { AppText, Badge, Card, Touchable } from '../shared';
import { formatNewsDate, splitParagraphs } from './newsText';

interface NewsCardProps {
  item: CachedNewsItem;
  onPress: () => void;
}

export function NewsCard({ item, onPress }: NewsCardProps) {
  const date = formatNewsDate(item.date);
  const [firstParagraph] = splitParagraphs(item.body);
  return (
    <Touchable
      label={item.isRead ? item.title : `${item.title}, new`}
      accessibilityHint={`${date}. ${firstParagraph}`}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.dateLine}>
          <AppText variant="caption" color="textSecondary">
            {date}
          </AppText>
          {!item.isRead && <Badge text="New" color="accent" />}
        </View>
        <AppText variant="title" numberOfLines={3}>
          {item.title}
        </AppText>
        <AppText color="textSecondary" numberOfLines={3}>
          {firstParagraph}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg },
  dateLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
