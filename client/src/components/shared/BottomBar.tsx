import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../hooks/useKeyboardHeight';
import {
  BORDER_WIDTH,
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
  SPACING,
} from '../../theme';

/** Holds a screen's main buttons in a row, within reach of a thumb. */
export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
  },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
}));
