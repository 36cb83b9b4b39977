import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const MILLISECONDS_PER_SECOND = 1000;

/** Calls `onFrame` on every display frame while `isEnabled` is true and the screen is shown. */
export function useAnimationFrames(
  isEnabled: boolean,
  onFrame: (deltaSeconds: number) => void,
): void {
  const isRunning = useIsFocused() && isEnabled;
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isRunning) return undefined;
    let previousTimeMs: number | undefined;
    let requestId = requestAnimationFrame(runFrame);

    function runFrame(timeMs: number): void {
      requestId = requestAnimationFrame(runFrame);
      handleFrame((timeMs - (previousTimeMs ?? timeMs)) / MILLISECONDS_PER_SECOND);
      previousTimeMs = timeMs;
    }

    return () => cancelAnimationFrame(requestId);
  }, [isRunning]);
}
