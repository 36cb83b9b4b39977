import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, CORNER_RADIUS } from '../../theme';
import {
  BUTTON_CONTENT_COLORS,
  type ButtonVariant,
  useButtonVariantStyles,
} from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  color?: ColorName;
  /** When given, the button is a switch that shows the accent colour while it is on. */
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = BUTTON_CONTENT_COLORS[variant],
  isChecked,
  isDisabled,
  style,
}: IconButtonProps) {
  const variantStyles = useButtonVariantStyles();
  return (
    <Touchable
      label={label}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      <Icon name={icon} size={24} color={isChecked ? 'accent' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
});
