import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';
import { AppText } from '../../shared';

export function DebuggerHint({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: SPACING.xs },
});
