import { LONG_PRESS_DURATION_MS } from '@spritefold/client/src/theme/metrics';

/**
 * On a phone, a drag that starts with a long press keeps its list from scrolling. A browser would
 * scroll, and cancel the drag, over any gesture view whose `touch-action` allows panning.
 */
export function allowLongPressDrags(): void {
  let pressTime = 0;
  let isLongPress: boolean | undefined;

  function recordPress(event: TouchEvent): void {
    pressTime = event.timeStamp;
    isLongPress = undefined;
  }

  function preventScroll(event: TouchEvent): void {
    const { target, timeStamp, cancelable } = event;
    isLongPress ??= timeStamp - pressTime >= LONG_PRESS_DURATION_MS;
    const isOnGestureView = target instanceof Element && target.closest('[style*="touch-action"]');
    if (isLongPress && isOnGestureView && cancelable) event.preventDefault();
  }

  document.addEventListener('touchstart', recordPress, true);
  document.addEventListener('touchmove', preventScroll, { capture: true, passive: false });
}
