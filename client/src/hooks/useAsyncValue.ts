import { useEffect, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; value?: undefined; error: unknown };

/**
 * Calls `loadValue`, which must be memoized, whenever it changes. The previous result stays until
 * the next one arrives, and also while `isEnabled` is false.
 */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
  isEnabled = true,
): AsyncValue<Value> {
  const [result, setResult] = useState<AsyncValue<Value>>({ status: 'loading' });

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, isEnabled]);

  return result;
}
