import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../shared';

interface ReleaseSectionProps {
  title: string;
  changes: readonly string[];
}

export function ReleaseSection({ title, changes }: ReleaseSectionProps) {
  return (
    <View style={styles.section}>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      {changes.map((change) => (
        <View key={change} style={styles.change}>
          <AppText aria-hidden color="accent">
            •
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {change}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  change: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
