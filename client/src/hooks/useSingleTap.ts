import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Wraps the handler of a control that stays on screen, so that a double tap runs it once. */
export function useSingleTap(onTap: () => void): () => void {
  const lastTapTimeRef = useRef(-Infinity);
  return () => {
    if (Math.abs(Date.now() - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    onTap();
    lastTapTimeRef.current = Date.now();
  };
}
