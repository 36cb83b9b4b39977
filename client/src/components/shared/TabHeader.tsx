import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a bottom tab. */
export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        variant="display"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
