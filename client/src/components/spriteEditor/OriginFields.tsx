import { MAX_ROOM_SIZE, type Sprite } from '@spritefold/core';
import { useState } from 'react';
import { View } from 'react-native';

import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TARGET_SIZE,
  SPACING,
} from '../../theme';
import { AppText, FormField, Icon, NumberField, Touchable } from '../shared';
import { OriginPresetSheet } from './OriginPresetSheet';
import { findOriginPreset } from './origins';

const AXES = [
  { key: 'originX', name: 'x' },
  { key: 'originY', name: 'y' },
] as const;

interface OriginFieldsProps {
  sprite: Sprite;
  onChange: (changes: Partial<Sprite>, mergeKey?: string) => void;
}

export function OriginFields({ sprite, onChange }: OriginFieldsProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presetLabel = findOriginPreset(sprite)?.label ?? 'Custom';

  return (
    <FormField label="Origin" style={styles.container}>
      <View style={styles.controls}>
        {AXES.map(({ key, name }) => (
          <NumberField
            key={key}
            label={`Origin ${name}`}
            isLabelHidden
            leading={name}
            textAlign="right"
            isInteger
            minimum={-MAX_ROOM_SIZE}
            maximum={MAX_ROOM_SIZE}
            value={sprite[key]}
            onChange={(value, mergeKey) => onChange({ [key]: value }, mergeKey)}
            style={styles.field}
          />
        ))}
        <Touchable
          label={`Origin preset: ${presetLabel}`}
          onPress={() => setIsSheetOpen(true)}
          style={styles.presetButton}
        >
          <AppText variant="captionStrong" style={styles.presetLabel}>
            {presetLabel}
          </AppText>
          <Icon name="chevron-down" size={20} />
        </Touchable>
      </View>
      <OriginPresetSheet
        isOpen={isSheetOpen}
        sprite={sprite}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { padding: SPACING.md },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flexGrow: 1, flexBasis: 88 },
  presetButton: {
    flexGrow: 1,
    flexBasis: 100,
    minHeight: MIN_TARGET_SIZE + 2 * BORDER_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
  },
  presetLabel: { flex: 1, fontSize: 14 },
}));
