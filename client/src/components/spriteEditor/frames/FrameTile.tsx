import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { SPACING, TRANSITION_DURATION_MS } from '../../../theme';
import { AppText, Touchable } from '../../shared';
import { FramePicture, type FramePictureProps } from './FramePicture';
import { type FrameMove, getMovedIndex, TILE_SIZE, TILE_STRIDE } from './stripLayout';

interface FrameTileProps extends FramePictureProps {
  index: number;
  /** The tile then marks the drop position. */
  isDragged: boolean;
  move: DerivedValue<FrameMove | undefined>;
  onPress: () => void;
}

export function FrameTile({ index, isDragged, move, onPress, ...pictureProps }: FrameTileProps) {
  const { isSelected } = pictureProps;
  const left = useDerivedValue(() => getMovedIndex(index, move.get()) * TILE_STRIDE);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(left.get(), { duration: TRANSITION_DURATION_MS }) }],
  }));

  return (
    <Animated.View style={[styles.slot, isDragged && styles.draggedSlot, positionStyle]}>
      <Touchable
        role="radio"
        label={`Frame ${index + 1}`}
        aria-checked={isSelected}
        onPress={() => onPress()}
        style={styles.tile}
      >
        <FramePicture {...pictureProps} />
        <AppText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'accent' : 'textSecondary'}
        >
          {index + 1}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Every tile starts at the strip's left edge, and still gives the strip its height.
  slot: { width: TILE_SIZE, marginRight: -TILE_SIZE },
  draggedSlot: { opacity: 0.3 },
  tile: { alignItems: 'center', gap: SPACING.xs },
});
