import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, TRANSITION_DURATION_MS } from '../../theme';
import { AppText } from './AppText';
import { rowStyles } from './rowStyles';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Removes the padding, for use outside a `RowGroup`. */
  isFlush?: boolean;
}

export function SwitchRow({ label, description, value, onChange, isFlush }: SwitchRowProps) {
  const styles = useStyles();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: TRANSITION_DURATION_MS }) }],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={[rowStyles.row, isFlush && rowStyles.flush]}
    >
      <View style={rowStyles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.surface,
  },
}));
