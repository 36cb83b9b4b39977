import { View } from 'react-native';

import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { AppText } from '../shared';
import { CodeText } from './CodeText';

interface CodePanelProps {
  title?: string;
  code: string;
}

/** Read-only code that can be selected and copied. Long lines wrap. */
export function CodePanel({ title, code }: CodePanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {title !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
      )}
      <CodeText code={code} selectable />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
}));
