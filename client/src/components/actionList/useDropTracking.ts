import { useEffect } from 'react';
import { clamp, scrollTo, useAnimatedReaction, useFrameCallback } from 'react-native-reanimated';

import {
  type ActiveDrag,
  type DropSlot,
  findNearestSlot,
  getEdgeScrollSpeed,
  useDragController,
} from '../actionDrag';
import { getGrabOffset } from './listMetrics';
import type { ListScroll } from './useListScroll';

const MILLISECONDS_PER_SECOND = 1000;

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
  // An action that has been lifted but not moved selects the slot that it came from.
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

  const edgeScroller = useFrameCallback(({ timeSincePreviousFrame }) => {
    const speed = getEdgeScrollSpeed(pointer.get().y, viewportHeight);
    if (!slot.get() || speed === 0) return;
    const distance = (speed * (timeSincePreviousFrame ?? 0)) / MILLISECONDS_PER_SECOND;
    scrollTo(scrollRef, 0, clamp(scrollOffset.get() + distance, 0, maxScrollOffset), false);
  }, false);

  useEffect(() => edgeScroller.setActive(isDragging), [edgeScroller, isDragging]);
}
