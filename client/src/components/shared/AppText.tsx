import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
  useColors,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
