import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../text/formatDuration';
import { SPACING } from '../../theme';
import { AppText, ProgressBar } from '../shared';

const UPDATE_INTERVAL_MS = 40;

interface PlaybackProgressProps {
  /** Undefined while nothing plays. */
  startTimeMs: number | undefined;
  durationMs: number;
  isLooping: boolean;
}

export function PlaybackProgress({ startTimeMs, durationMs, isLooping }: PlaybackProgressProps) {
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    if (startTimeMs === undefined || durationMs === 0) return undefined;
    const getPassCount = () => (Date.now() - startTimeMs) / durationMs;
    // Loop may have been on for earlier passes.
    const completedPassCount = Math.floor(getPassCount());
    const timer = setInterval(() => {
      setFraction(
        isLooping ? getPassCount() % 1 : Math.min(getPassCount() - completedPassCount, 1),
      );
    }, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startTimeMs, durationMs, isLooping]);

  return (
    <View style={styles.progress}>
      <ProgressBar label="Playback position" fraction={fraction} />
      <View style={styles.times}>
        <AppText variant="caption" color="textSecondary">
          {formatDuration(fraction * durationMs, durationMs)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDuration(durationMs)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
