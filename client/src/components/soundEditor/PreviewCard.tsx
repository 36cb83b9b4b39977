import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { SoundPreview } from '../../services/sounds/SoundPreview';
import { showAlert } from '../../stores/feedbackStore';
import { createThemedStyles, getTint, SPACING, TRANSITION_DURATION_MS } from '../../theme';
import { Card, Icon, Touchable } from '../shared';
import { PlaybackProgress } from './PlaybackProgress';

const BUTTON_SIZE = 84;
const RING_WIDTH = 10;
const OUTER_RING_SIZE = BUTTON_SIZE + 4 * RING_WIDTH;
/** Small enough to hide the ring behind the button. */
const HIDDEN_RING_SCALE = 0.6;

interface PreviewCardProps {
  preview: SoundPreview;
  path: string;
  durationMs: number;
  isLooping: boolean;
}

export function PreviewCard({ preview, path, durationMs, isLooping }: PreviewCardProps) {
  const styles = useStyles();
  const isPlaying = useStore(preview.store, (state) => state.activeKey !== undefined);
  const startTimeMs = useStore(preview.store, (state) => state.startTimeMs);
  const ringScale = isPlaying ? 1 : HIDDEN_RING_SCALE;
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(ringScale, { duration: TRANSITION_DURATION_MS }) }],
  }));

  function startPreview(): void {
    preview
      .playFile(path)
      .catch(() =>
        showAlert(
          'This sound can’t be played',
          'Its file is missing or damaged. Tap Replace to choose another.',
        ),
      );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.buttonArea}>
        <Animated.View style={[styles.ring, styles.outerRing, ringStyle]}>
          <View style={[styles.ring, styles.innerRing]} />
        </Animated.View>
        <Touchable
          label={isPlaying ? 'Stop sound' : 'Play sound'}
          onPress={isPlaying ? () => preview.stop() : startPreview}
          style={styles.button}
        >
          <Icon name={isPlaying ? 'stop' : 'play'} size={40} color="onAccent" />
        </Touchable>
      </View>
      <PlaybackProgress
        key={startTimeMs}
        startTimeMs={startTimeMs}
        durationMs={durationMs}
        isLooping={isLooping}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xl },
  buttonArea: { alignSelf: 'center', padding: 2 * RING_WIDTH },
  ring: {
    position: 'absolute',
    borderRadius: OUTER_RING_SIZE / 2,
    backgroundColor: getTint(colors.accent),
  },
  outerRing: { inset: 0 },
  innerRing: { inset: RING_WIDTH },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
