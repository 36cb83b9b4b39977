import { useEffect, useRef, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '../theme';

/** Wraps the handler of a control that stays on screen, so that a double tap runs it once. */
export function useSingleTap<Arguments extends unknown[]>(
  onTap: (...tapArguments: Arguments) => void,
): (...tapArguments: Arguments) => void {
  const isLockedRef = useRef(false);
  const [tapCount, setTapCount] = useState(0);

  // The interval starts after the first tap has rendered, since a slow render delays the second.
  useEffect(() => {
    if (tapCount === 0) return undefined;
    const timer = setTimeout(() => (isLockedRef.current = false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);

  return (...tapArguments) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setTapCount((count) => count + 1);
    onTap(...tapArguments);
  };
}
