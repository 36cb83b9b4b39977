import { View } from 'react-native';

import type { EffectPreset } from '../../services/sounds/synthesizeEffect';
import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, getTint, SPACING } from '../../theme';
import { AppText, Icon, type IconName, Touchable } from '../shared';

const PRESET_ROWS: { preset: EffectPreset; label: string; icon: IconName }[][] = [
  [
    { preset: 'coin', label: 'Coin', icon: 'circle-multiple-outline' },
    { preset: 'jump', label: 'Jump', icon: 'arrow-up-bold-outline' },
    { preset: 'laser', label: 'Laser', icon: 'flash-outline' },
    { preset: 'hit', label: 'Hit', icon: 'sword' },
  ],
  [
    { preset: 'explosion', label: 'Explosion', icon: 'bomb' },
    { preset: 'powerup', label: 'Power-up', icon: 'star-four-points-outline' },
    { preset: 'blip', label: 'Blip', icon: 'gesture-tap' },
  ],
];

interface PresetGridProps {
  currentPreset: EffectPreset | undefined;
  onPress: (preset: EffectPreset) => void;
}

export function PresetGrid({ currentPreset, onPress }: PresetGridProps) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {PRESET_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ preset, label, icon }) => {
            const isCurrent = preset === currentPreset;
            const color = isCurrent ? 'accent' : 'textPrimary';
            return (
              <Touchable
                key={preset}
                label={label}
                onPress={() => onPress(preset)}
                style={[styles.tile, isCurrent && styles.currentTile]}
              >
                <Icon name={icon} size={24} color={color} />
                <AppText variant="captionStrong" color={color} numberOfLines={1}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
  },
  currentTile: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
}));
