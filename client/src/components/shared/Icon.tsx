import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps } from 'react';

import { type ColorName, useColors } from '../../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph: the control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
