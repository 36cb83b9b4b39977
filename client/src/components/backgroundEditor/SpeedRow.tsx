import { MAX_ROOM_SIZE } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText, NumberField, Slider } from '../shared';

/** In pixels per tick. The field takes faster speeds too. */
const MAX_SLIDER_SPEED = 8;
const SLIDER_STEP = 0.25;

interface SpeedRowProps {
  label: string;
  /** Where a negative and a positive speed move the picture. */
  directions: readonly [string, string];
  speed: number;
  onPreview: (speed: number | undefined) => void;
  onChange: (speed: number, mergeKey?: string) => void;
}

export function SpeedRow({ label, directions, speed, onPreview, onChange }: SpeedRowProps) {
  const [negativeDirection, positiveDirection] = directions;
  const direction = speed < 0 ? negativeDirection : positiveDirection;
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {speed === 0 ? 'Not moving' : `Moves ${direction}, in pixels a tick`}
          </AppText>
        </View>
        <NumberField
          label={label}
          isLabelHidden
          textAlign="right"
          minimum={-MAX_ROOM_SIZE}
          maximum={MAX_ROOM_SIZE}
          value={speed}
          onChange={onChange}
          style={styles.field}
        />
      </View>
      <Slider
        label={label}
        minimum={-MAX_SLIDER_SPEED}
        maximum={MAX_SLIDER_SPEED}
        step={SLIDER_STEP}
        value={speed}
        onPreview={onPreview}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  header: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
  field: { width: 88 },
});
