import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, getTint, SPACING } from '../../theme';
import { AppText, Checkerboard, Touchable } from '../shared';

interface SizeTileProps {
  /** In pixels. The sample shows a point for each. */
  sideLength: number;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export function SizeTile({ sideLength, description, isSelected, onPress }: SizeTileProps) {
  const styles = useStyles();
  const label = `${sideLength} × ${sideLength}`;
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.sampleArea}>
        <View style={[styles.sample, { width: sideLength, height: sideLength }]}>
          <Checkerboard />
        </View>
      </View>
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText variant="caption" color="textSecondary" style={styles.description}>
        {description}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  sampleArea: { height: 72, justifyContent: 'center' },
  sample: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  description: { textAlign: 'center' },
}));
