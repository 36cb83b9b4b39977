import type { Sprite } from '@spritefold/core';
import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, getTint, SPACING } from '../../theme';
import { AppText, Icon, Sheet, Touchable } from '../shared';
import { findOriginPreset, getPresetOrigin, ORIGIN_PRESETS } from './origins';

interface OriginPresetSheetProps {
  isOpen: boolean;
  sprite: Sprite;
  onChange: (changes: Partial<Sprite>) => void;
  onClose: () => void;
}

export function OriginPresetSheet({ isOpen, sprite, onChange, onClose }: OriginPresetSheetProps) {
  const styles = useStyles();
  const selectedPreset = findOriginPreset(sprite);
  return (
    <Sheet
      isOpen={isOpen}
      title="Origin"
      subtitle="The point that sits at an object’s position. The sprite turns and flips around it."
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Origin" style={styles.presets}>
        {ORIGIN_PRESETS.map((preset) => {
          const isSelected = preset === selectedPreset;
          const color = isSelected ? 'accent' : 'textPrimary';
          return (
            <Touchable
              key={preset.label}
              role="radio"
              label={preset.label}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(getPresetOrigin(sprite, preset));
              }}
              style={[styles.preset, isSelected && styles.selectedPreset]}
            >
              <Icon name={preset.icon} color={color} />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                style={styles.label}
              >
                {preset.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
  },
  selectedPreset: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  label: { textAlign: 'center' },
}));
