import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CORNER_RADIUS, createThemedStyles } from '../../theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.3;
const PULSE_MAX_OPACITY = 0.6;

interface SkeletonProps {
  /** The size of the content that is loading. */
  style: StyleProp<ViewStyle>;
}

export function Skeleton({ style }: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(PULSE_MAX_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return <Animated.View aria-busy style={[styles.skeleton, style, pulseStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { borderRadius: CORNER_RADIUS, backgroundColor: colors.border },
}));
