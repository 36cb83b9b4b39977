import { useRef, useState } from 'react';

interface ExclusiveTask<Arguments extends unknown[]> {
  isRunning: boolean;
  runTask: (...taskArguments: Arguments) => Promise<void>;
}

/** Wraps `task` so that calls made while it runs, such as a double tap's second, are ignored. */
export function useExclusiveTask<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>,
): ExclusiveTask<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot rely on state.
  const isRunningRef = useRef(false);

  async function runTask(...taskArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...taskArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
