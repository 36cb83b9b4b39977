import { StyleSheet, View } from 'react-native';

import { type ColorName, CORNER_RADIUS, SPACING, useColors } from '../../theme';
import { AppText, Icon, Touchable } from '../shared';

interface StepButtonProps {
  label: string;
  color: ColorName;
  onPress: () => void;
}

/** Drawn lower than a `Button`, to leave the editor its room; the touch target is full size. */
export function StepButton({ label, color, onPress }: StepButtonProps) {
  const backgroundColor = useColors()[color];
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.button, { backgroundColor }]}>
        <AppText variant="captionStrong" color="onAccent">
          {label}
        </AppText>
        <Icon name="arrow-right" size={16} color="onAccent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginLeft: 'auto' },
  button: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
});
