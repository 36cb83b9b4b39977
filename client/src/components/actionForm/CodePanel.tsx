import { ScrollView, View } from 'react-native';

import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { CodeText } from '../code';
import { AppText } from '../shared';

interface CodePanelProps {
  title?: string;
  code: string;
}

/** Read-only code whose long lines scroll sideways. */
export function CodePanel({ title, code }: CodePanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {title !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.content}>
          {title}
        </AppText>
      )}
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <CodeText code={code} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  content: { paddingHorizontal: SPACING.md },
}));
