export interface TransferOptions {
  /** An `AbortSignal`. Once it is aborted, the transfer rejects with a `CancellationError`. */
  signal?: { readonly aborted: boolean };
  /** `fraction` rises from 0 to 1. */
  onProgress?(fraction: number): void;
}

export class CancellationError extends Error {
  constructor() {
    super('signal was aborted');
    this.name = 'CancellationError';
  }
}

export function throwIfCancelled({ signal }: TransferOptions): void {
  if (signal?.aborted) throw new CancellationError();
}

/** Returns a function that counts completed work toward `totalAmount`, and throws if cancelled. */
export function trackProgress(
  totalAmount: number,
  options: TransferOptions,
): (amount: number) => void {
  let completedAmount = 0;
  return (amount) => {
    throwIfCancelled(options);
    completedAmount += amount;
    options.onProgress?.(completedAmount < totalAmount ? completedAmount / totalAmount : 1);
  };
}

/** Returns the options for one stage of a transfer, which spans `start` to `end` of its progress. */
export function createStageOptions(
  { signal, onProgress }: TransferOptions,
  start: number,
  end: number,
): TransferOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}
