import { getSpriteSize, type Sprite } from '@spritefold/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CORNER_RADIUS, createThemedStyles, getFloatingShadow, SPACING } from '../../../theme';
import { FramePicture } from './FramePicture';
import { FrameTile } from './FrameTile';
import { type FrameMove, listFrameKeys } from './stripLayout';
import { useFrameDrag } from './useFrameDrag';
import { useStripScroll } from './useStripScroll';

const DRAGGED_SCALE = 1.1;

interface FrameStripProps {
  sprite: Sprite;
  selectedIndex: number;
  onSelect: (index: number) => void;
  onMove: (move: FrameMove) => void;
}

/** A row of frames that scrolls, and mounts only those near its viewport. */
export function FrameStrip({ sprite, selectedIndex, onSelect, onMove }: FrameStripProps) {
  const styles = useStyles();
  const { frames } = sprite;
  const spriteSize = getSpriteSize(sprite);
  const frameKeys = useMemo(() => listFrameKeys(frames), [frames]);
  const [viewportWidth, setViewportWidth] = useState(0);
  const scroll = useStripScroll(frames.length, selectedIndex, viewportWidth);
  const { gesture, move, draggedIndex, draggedLeft } = useFrameDrag(frames.length, scroll, onMove);
  const draggedFrame = draggedIndex === undefined ? undefined : frames.at(draggedIndex);
  const draggedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: draggedLeft.get() }, { scale: DRAGGED_SCALE }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        style={[styles.viewport, { width: scroll.contentWidth }]}
      >
        <Animated.ScrollView
          ref={scroll.scrollRef}
          horizontal
          role="radiogroup"
          aria-label="Frames"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ width: scroll.contentWidth }}
        >
          {frames.map(
            (frame, index) =>
              (scroll.isTileMounted(index) || index === draggedIndex) && (
                <FrameTile
                  key={frameKeys[index]}
                  index={index}
                  frame={frame}
                  spriteSize={spriteSize}
                  isSelected={index === (draggedIndex ?? selectedIndex)}
                  isDragged={index === draggedIndex}
                  move={move}
                  onPress={() => onSelect(index)}
                />
              ),
          )}
        </Animated.ScrollView>
        <Animated.View style={[styles.draggedTile, draggedStyle]}>
          {draggedFrame && (
            <View style={styles.shadow}>
              <FramePicture frame={draggedFrame} spriteSize={spriteSize} isSelected />
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flexShrink: 1, zIndex: 1 },
  draggedTile: { position: 'absolute', top: -SPACING.sm, left: 0, pointerEvents: 'none' },
  shadow: { borderRadius: CORNER_RADIUS, boxShadow: getFloatingShadow(colors.shadow) },
}));
