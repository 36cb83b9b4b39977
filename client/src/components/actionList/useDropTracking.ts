import { useEffect } from 'react';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { type ActiveDrag, type DropSlot, findNearestSlot, useDragController } from '../actionDrag';
import { getEdgeScrollSpeed } from '../dragScrolling';
import { getGrabOffset } from './listMetrics';
import type { ListScroll } from './useListScroll';

const MILLISECONDS_PER_SECOND = 1000;
/** Lets a finger cross the bottom edge, on its way from the palette, without scrolling. */
const EDGE_SCROLL_DELAY_MS = 250;

interface DropTrackingOptions {
  drag: ActiveDrag | undefined;
  slots: readonly DropSlot[];
  scroll: ListScroll;
  viewportHeight: number;
  contentHeight: number;
}

/** During a drag, keeps the controller's `slot` under the card and scrolls the list at its edges. */
export function useDropTracking({
  drag,
  slots,
  scroll: { scrollRef, scrollOffset },
  viewportHeight,
  contentHeight,
}: DropTrackingOptions): void {
  const { pointer, slot } = useDragController();
  const isDragging = drag !== undefined;
  // Releasing a new action over the palette cancels it.
  const maxPointerY = drag?.isNew ? viewportHeight : Infinity;
  const maxScrollOffset = Math.max(0, contentHeight - viewportHeight);
  // Until the pointer moves, the nearest slot must be `origin`.
  const origin = slots.find(({ isOrigin }) => isOrigin);
  const anchorOffset =
    (origin ? origin.anchorY - origin.top : 0) - (drag ? getGrabOffset(drag) : 0);

  useAnimatedReaction(
    () => {
      const { y } = pointer.get();
      if (y > maxPointerY) return undefined;
      return findNearestSlot(
        slots,
        clamp(y, 0, viewportHeight) + scrollOffset.get() + anchorOffset,
      );
    },
    (nearestSlot) => slot.set(nearestSlot),
  );

  const timeAtEdgeMs = useSharedValue(0);
  const edgeScroller = useFrameCallback(({ timeSincePreviousFrame }) => {
    const elapsedMs = timeSincePreviousFrame ?? 0;
    const speed = getEdgeScrollSpeed(pointer.get().y, viewportHeight);
    const isAtEdge = slot.get() !== undefined && speed !== 0;
    timeAtEdgeMs.set(isAtEdge ? timeAtEdgeMs.get() + elapsedMs : 0);
    if (timeAtEdgeMs.get() < EDGE_SCROLL_DELAY_MS) return;
    const distance = (speed * elapsedMs) / MILLISECONDS_PER_SECOND;
    scrollTo(scrollRef, 0, clamp(scrollOffset.get() + distance, 0, maxScrollOffset), false);
  }, false);

  useEffect(() => {
    timeAtEdgeMs.set(0);
    edgeScroller.setActive(isDragging);
  }, [edgeScroller, timeAtEdgeMs, isDragging]);
}
