import type { ReactNode } from 'react';

import { CORNER_RADIUS, createThemedStyles, getTint, SPACING } from '../../theme';
import { AppText, Icon, type IconName, Touchable } from '../shared';

/** Larger captions would not fit under seven buttons on a small phone. */
const MAX_CAPTION_SCALE = 1.15;

interface ToolButtonProps {
  role: 'radio' | 'switch';
  caption: string;
  /** What a screen reader announces, when `caption` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  isChecked: boolean;
  onPress: () => void;
  /** Rendered instead of `icon`. */
  children?: ReactNode;
}

export function ToolButton({
  role,
  caption,
  label = caption,
  icon,
  isChecked,
  onPress,
  children,
}: ToolButtonProps) {
  const styles = useStyles();
  const color = isChecked ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.button, isChecked && styles.checkedButton]}
    >
      {icon && <Icon name={icon} color={color} />}
      {children}
      <AppText
        variant={isChecked ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS,
  },
  checkedButton: { backgroundColor: getTint(colors.accent) },
  caption: { fontSize: 11, lineHeight: 15 },
}));
