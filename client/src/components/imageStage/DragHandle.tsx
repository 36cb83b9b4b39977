import type { Point } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';
import { useRef } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import { createThemedStyles, MIN_TARGET_SIZE } from '../../theme';
import type { StageLayout } from './stageLayout';

const HANDLE_SIZE = 22;

interface DragHandleProps {
  label: string;
  shape: 'round' | 'square';
  layout: StageLayout;
  /** In image pixels, as are the whole-numbered points that the callbacks receive. */
  point: Point;
  /** Runs during a drag, and with undefined when the drag ends. */
  onPreview: (point: Point | undefined) => void;
  /** Runs once per drag, unless the system cancels it. */
  onChange: (point: Point) => void;
}

/** Sets a point of an image. The parent must render fields as its tap alternative. */
export function DragHandle({ label, shape, layout, point, onPreview, onChange }: DragHandleProps) {
  const styles = useStyles();
  const { scale, stageSize } = layout;
  // The handle stays inside the stage, even if `point` is outside it.
  const left = clampNumber(
    layout.x + point.x * scale,
    HANDLE_SIZE / 2,
    stageSize.width - HANDLE_SIZE / 2,
  );
  const top = clampNumber(
    layout.y + point.y * scale,
    HANDLE_SIZE / 2,
    stageSize.height - HANDLE_SIZE / 2,
  );
  // From the finger's window position to the handle's stage position. A pan's translation would
  // leave out the movement before the pan activates.
  const offsetRef = useRef({ x: 0, y: 0 });

  function getDraggedPoint({ absoluteX, absoluteY }: PanGestureHandlerEventPayload): Point {
    return {
      x: Math.round((absoluteX + offsetRef.current.x - layout.x) / scale),
      y: Math.round((absoluteY + offsetRef.current.y - layout.y) / scale),
    };
  }

  // On the JavaScript thread, since the handle snaps to pixels and the fields follow it.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      offsetRef.current = { x: left - absoluteX, y: top - absoluteY };
    })
    .onUpdate((event) => onPreview(getDraggedPoint(event)))
    .onEnd((event, isCompleted) => {
      if (isCompleted) onChange(getDraggedPoint(event));
      onPreview(undefined);
    });

  return (
    <GestureDetector gesture={pan}>
      <View accessible role="img" aria-label={label} style={[styles.target, { left, top }]}>
        <View style={[styles.handle, styles[shape]]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { backgroundColor: colors.surface },
  round: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  square: {
    width: 16,
    height: 16,
    borderRadius: 3,
    borderWidth: 2,
    borderColor: colors.moveActions,
  },
}));
