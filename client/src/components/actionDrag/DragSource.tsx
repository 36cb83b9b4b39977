import type { Action } from '@spritefold/core';
import { useEffect, useId, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { measure } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LONG_PRESS_DURATION_MS } from '../../theme';
import { Touchable, type TouchableProps } from '../shared';
import { useDragController } from './ActionDragProvider';
import type { ListPosition } from './dropSlots';

const DRAG_THRESHOLD = 8;

interface Activation {
  configurePan: (pan: PanGesture) => PanGesture;
  /** The direction in which a swipe over the source still scrolls. */
  touchAction: 'none' | 'pan-x' | 'pan-y';
}

const ACTIVATIONS = {
  handle: { configurePan: (pan) => pan.minDistance(DRAG_THRESHOLD), touchAction: 'none' },
  row: {
    configurePan: (pan) => pan.activateAfterLongPress(LONG_PRESS_DURATION_MS),
    touchAction: 'pan-y',
  },
  tile: { configurePan: (pan) => pan.activeOffsetY(-DRAG_THRESHOLD), touchAction: 'pan-x' },
} satisfies Record<string, Activation>;

interface DragSourceProps extends TouchableProps {
  /** A `handle` drags at once, a `row` after a long press, and a palette `tile` upward. */
  kind: keyof typeof ACTIVATIONS;
  getAction: () => Action;
  containerStyle?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Does not run for a drag that is cancelled, or that ends where no gap is shown. */
  onDrop: (position: ListPosition) => void;
}

/** A button from which an action can be dragged to the action list. */
export function DragSource({
  kind,
  getAction,
  containerStyle,
  onPress,
  onDrop,
  ...touchableProps
}: DragSourceProps) {
  const { viewportRef, session, pointer, slot, setActiveDrag } = useDragController();
  const { configurePan, touchAction } = ACTIVATIONS[kind];
  const sourceId = useId();
  const hasDraggedRef = useRef(false);

  function beginTouch(): void {
    hasDraggedRef.current = false;
  }

  function handlePress(): void {
    // With a mouse, the release that ends a drag is also a press.
    if (!hasDraggedRef.current) onPress();
  }

  function startDrag(startX: number, grabOffsetY: number): void {
    hasDraggedRef.current = true;
    setActiveDrag({ action: getAction(), isNew: kind === 'tile', startX, grabOffsetY });
  }

  function finishDrag(position: ListPosition | undefined): void {
    setActiveDrag(undefined);
    if (position) onDrop(position);
  }

  // A gesture gets no end event if its view unmounts, as when a second finger taps Undo or a tab.
  useEffect(() => {
    return () => {
      if (!hasDraggedRef.current || session.get()?.sourceId !== sourceId) return;
      session.set(undefined);
      setActiveDrag(undefined);
    };
  }, [session, sourceId, setActiveDrag]);

  const pan = Gesture.Pan()
    .onBegin(() => scheduleOnRN(beginTouch))
    .onStart(({ absoluteX, absoluteY, y }) => {
      const viewport = measure(viewportRef);
      if (!viewport || session.get()) return;
      session.set({ sourceId, viewportX: viewport.pageX, viewportY: viewport.pageY });
      pointer.set({ x: absoluteX - viewport.pageX, y: absoluteY - viewport.pageY });
      scheduleOnRN(startDrag, pointer.get().x, y);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const current = session.get();
      if (current?.sourceId !== sourceId) return;
      pointer.set({ x: absoluteX - current.viewportX, y: absoluteY - current.viewportY });
    })
    .onEnd((_event, isCompleted) => {
      if (session.get()?.sourceId !== sourceId) return;
      session.set(undefined);
      scheduleOnRN(finishDrag, isCompleted ? slot.get()?.position : undefined);
    });

  return (
    <GestureDetector gesture={configurePan(pan)} touchAction={touchAction}>
      <View collapsable={false} style={containerStyle}>
        <Touchable {...touchableProps} onPress={handlePress} />
      </View>
    </GestureDetector>
  );
}
