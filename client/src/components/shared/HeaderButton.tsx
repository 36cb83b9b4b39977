import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A header's main button. In a narrow window it shows only `icon`, so that the title fits. */
export function HeaderButton(props: HeaderButtonProps) {
  const isNarrowWindow = useIsNarrowWindow();
  if (isNarrowWindow) return <IconButton {...props} variant="primary" />;
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    gap: SPACING.xs,
    marginLeft: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
