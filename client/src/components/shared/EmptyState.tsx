import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { type ColorName, SPACING } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The button that leads on. */
  children?: ReactNode;
}

/** Fills an area that has nothing to show, or that failed to load. */
export function EmptyState({ icon, color = 'accent', title, message, children }: EmptyStateProps) {
  // Above the keyboard, a small screen fits only the text.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <View style={styles.container}>
      {!isKeyboardOpen && <IconCircle icon={icon} color={color} size={64} />}
      <AppText variant="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  buttons: { minWidth: 180, gap: SPACING.sm, marginTop: SPACING.sm },
});
