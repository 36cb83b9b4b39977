import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, CORNER_RADIUS, SPACING, useColors } from '../../theme';
import { AppText } from './AppText';
import {
  BUTTON_CONTENT_COLORS,
  type ButtonVariant,
  useButtonVariantStyles,
} from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** What a screen reader announces, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const colors = useColors();
  const variantStyles = useButtonVariantStyles();
  const contentColor = BUTTON_CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
