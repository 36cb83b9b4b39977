import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, MIN_TARGET_SIZE } from '../../theme';
import { getAdjustableProps } from './adjustableProps';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 4;
const DRAG_THRESHOLD = 6;

export interface SliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  /** Runs once per gesture, when it ends, so that a drag is one undo step. */
  onChange: (value: number) => void;
  /** Runs during a drag, and with undefined when the drag ends. */
  onPreview?: (value: number | undefined) => void;
}

export function Slider({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
  onPreview,
}: SliderProps) {
  const styles = useStyles();
  const [thumbTravel, setThumbTravel] = useState(0);
  const dragOffset = useSharedValue<number | undefined>(undefined);
  const valueOffset = clamp((value - minimum) / (maximum - minimum), 0, 1) * thumbTravel;
  // A range that has negative values fills outward from zero.
  const fillOrigin =
    minimum < 0 ? (-minimum / (maximum - minimum)) * thumbTravel + THUMB_SIZE / 2 : 0;

  function snapValue(rawValue: number): number {
    // toFixed removes the binary rounding error of fractional steps.
    return clamp(Number((Math.round(rawValue / step) * step).toFixed(6)), minimum, maximum);
  }

  function getValueAt(x: number): number {
    return snapValue(minimum + ((x - THUMB_SIZE / 2) / thumbTravel) * (maximum - minimum));
  }

  function previewAt(x: number): void {
    onPreview?.(getValueAt(x));
  }

  function finishGesture(x: number, isCompleted: boolean): void {
    if (isCompleted) onChange(getValueAt(x));
    onPreview?.(undefined);
    dragOffset.set(undefined);
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => {
      dragOffset.set(clamp(x - THUMB_SIZE / 2, 0, thumbTravel));
      scheduleOnRN(previewAt, x);
    })
    .onEnd(({ x }, isCompleted) => scheduleOnRN(finishGesture, x, isCompleted));
  const tapGesture = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }, isCompleted) => scheduleOnRN(finishGesture, x, isCompleted));

  const fillStyle = useAnimatedStyle(() => {
    const thumbCenter = (dragOffset.get() ?? valueOffset) + THUMB_SIZE / 2;
    return { left: Math.min(fillOrigin, thumbCenter), width: Math.abs(thumbCenter - fillOrigin) };
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragOffset.get() ?? valueOffset }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        {...getAdjustableProps((direction) => onChange(snapValue(value + direction * step)))}
        aria-label={label}
        aria-valuetext={String(value)}
        onLayout={({ nativeEvent }) => setThumbTravel(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.border },
  fill: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
