import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles } from '../../theme';
import { Touchable } from './Touchable';

interface ColorSwatchProps {
  label: string;
  /** `#RRGGBB`. */
  color: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ColorSwatch({ label, color, isSelected, onPress, style }: ColorSwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, isSelected && styles.selectedTarget, style]}
    >
      <View style={[styles.swatch, { backgroundColor: color }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS + 2,
  },
  selectedTarget: { borderColor: colors.accent },
  swatch: {
    flexGrow: 1,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS - 2,
  },
}));
