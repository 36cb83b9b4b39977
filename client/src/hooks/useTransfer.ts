import type { TransferOptions } from '@spritefold/core';
import { useCallback, useRef, useState } from 'react';

interface Transfer {
  /** Between 0 and 1. It changes in whole percents, so that small chunks cause no render. */
  fraction: number;
  /** Cancels the previous transfer, and returns the options for a new one. */
  startTransfer: () => Required<TransferOptions>;
  cancelTransfer: () => void;
}

/** Holds the progress and cancellation of one long transfer at a time. */
export function useTransfer(): Transfer {
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);

  const cancelTransfer = useCallback(() => controllerRef.current?.abort(), []);

  const startTransfer = useCallback(() => {
    cancelTransfer();
    controllerRef.current = new AbortController();
    setFraction(0);
    return {
      signal: controllerRef.current.signal,
      onProgress: (exactFraction: number) => setFraction(Math.floor(exactFraction * 100) / 100),
    };
  }, [cancelTransfer]);

  return { fraction, startTransfer, cancelTransfer };
}
