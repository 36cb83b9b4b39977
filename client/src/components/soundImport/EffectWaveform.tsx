import { View } from 'react-native';

import type { SynthesizedEffect } from '../../services/sounds/synthesizeEffect';
import { formatDuration } from '../../text/formatDuration';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { AppText, IconCircle, Touchable } from '../shared';

const MAX_BAR_HEIGHT = 56;

interface EffectWaveformProps {
  effect: SynthesizedEffect | undefined;
  isPlaying: boolean;
  onPress: () => void;
}

export function EffectWaveform({ effect, isPlaying, onPress }: EffectWaveformProps) {
  const styles = useStyles();
  if (!effect) {
    return (
      <View style={styles.panel}>
        <AppText color="textSecondary" style={styles.hint}>
          Tap a kind of sound above to hear it.
        </AppText>
      </View>
    );
  }
  return (
    <Touchable label="Listen again" onPress={onPress} style={styles.panel}>
      <IconCircle icon={isPlaying ? 'volume-high' : 'play'} color="accent" />
      <View style={styles.bars}>
        {effect.peaks.map((peak, index) => (
          <View
            key={index}
            style={[styles.bar, isPlaying && styles.playingBar, { height: peak * MAX_BAR_HEIGHT }]}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {formatDuration(effect.durationMs)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    minHeight: MAX_BAR_HEIGHT + 2 * SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
  },
  hint: { flex: 1, textAlign: 'center' },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: '1.5%', minHeight: 2, borderRadius: 2, backgroundColor: colors.inputBorder },
  playingBar: { backgroundColor: colors.accent },
}));
