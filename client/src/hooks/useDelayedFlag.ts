import { useEffect, useState } from 'react';

/** Returns true once `isSet` has been true for `delayMs`. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasDelayPassed, setHasDelayPassed] = useState(false);

  useEffect(() => {
    if (!isSet) return undefined;
    const timeoutId = setTimeout(() => setHasDelayPassed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasDelayPassed(false);
    };
  }, [isSet, delayMs]);

  return isSet && hasDelayPassed;
}
