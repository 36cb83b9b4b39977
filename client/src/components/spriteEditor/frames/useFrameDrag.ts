import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  type DerivedValue,
  scrollTo,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LONG_PRESS_DURATION_MS } from '../../../theme';
import { getEdgeScrollSpeed } from '../../dragScrolling';
import { type FrameMove, getTileIndexAt, TILE_SIZE, TILE_STRIDE } from './stripLayout';
import type { StripScroll } from './useStripScroll';

const MILLISECONDS_PER_SECOND = 1000;
/** A drag that starts near an edge scrolls the strip only once it has moved this far. */
const MIN_SCROLL_DISTANCE = 8;

interface DragState {
  fromIndex: number;
  /** From the tile's left edge to the finger. */
  grabOffset: number;
  /** Relative to the strip's viewport. */
  pointerX: number;
  hasMoved: boolean;
}

interface FrameDrag {
  /** For the strip's viewport, which outlives a tile that scrolls out of view. */
  gesture: PanGesture;
  /** What a release would do now. */
  move: DerivedValue<FrameMove | undefined>;
  draggedIndex: number | undefined;
  /** The dragged tile's left edge, relative to the viewport. */
  draggedLeft: DerivedValue<number>;
}

export function useFrameDrag(
  frameCount: number,
  { scrollRef, scrollOffset, viewportWidth, maxScrollOffset }: StripScroll,
  onMove: (move: FrameMove) => void,
): FrameDrag {
  const [draggedIndex, setDraggedIndex] = useState<number>();
  const drag = useSharedValue<DragState | undefined>(undefined);
  const draggedLeft = useSharedValue(0);

  const move = useDerivedValue(() => {
    const centerX = scrollOffset.get() + draggedLeft.get() + TILE_SIZE / 2;
    const state = drag.get();
    return state && { fromIndex: state.fromIndex, toIndex: getTileIndexAt(centerX, frameCount) };
  });

  function finishDrag(completedMove: FrameMove | undefined): void {
    if (completedMove) onMove(completedMove);
    setDraggedIndex(undefined);
    drag.set(undefined);
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ x }) => {
      const fromIndex = Math.floor((scrollOffset.get() + x) / TILE_STRIDE);
      if (fromIndex < 0 || fromIndex >= frameCount) return;
      const left = fromIndex * TILE_STRIDE - scrollOffset.get();
      draggedLeft.set(left);
      drag.set({ fromIndex, grabOffset: x - left, pointerX: x, hasMoved: false });
      scheduleOnRN(setDraggedIndex, fromIndex);
    })
    .onUpdate(({ x, translationX }) => {
      const state = drag.get();
      if (!state) return;
      const hasMoved = state.hasMoved || Math.abs(translationX) > MIN_SCROLL_DISTANCE;
      draggedLeft.set(x - state.grabOffset);
      drag.set({ ...state, pointerX: x, hasMoved });
    })
    .onEnd((_event, isCompleted) => scheduleOnRN(finishDrag, isCompleted ? move.get() : undefined));

  const edgeScroller = useFrameCallback(({ timeSincePreviousFrame }) => {
    const state = drag.get();
    const speed = state?.hasMoved ? getEdgeScrollSpeed(state.pointerX, viewportWidth) : 0;
    if (speed === 0) return;
    const distance = (speed * (timeSincePreviousFrame ?? 0)) / MILLISECONDS_PER_SECOND;
    scrollTo(scrollRef, clamp(scrollOffset.get() + distance, 0, maxScrollOffset), 0, false);
  }, false);

  useEffect(() => edgeScroller.setActive(draggedIndex !== undefined), [edgeScroller, draggedIndex]);

  return { gesture, move, draggedIndex, draggedLeft };
}
