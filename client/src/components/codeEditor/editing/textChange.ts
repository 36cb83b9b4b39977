import type { SourceRange } from '@spritefold/script';

/** Replaces a range of the old code with `text`. */
export interface TextChange extends SourceRange {
  text: string;
}

/** Returns the length, up to `maxLength`, over which two texts are equal, by bisection. */
function findCommonLength(
  maxLength: number,
  isRangeEqual: (start: number, end: number) => boolean,
): number {
  let low = 0;
  let high = maxLength;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isRangeEqual(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Returns the change from `oldCode` to `newCode`. Among repeated characters a change could be at
 * several offsets; it is then taken to start no later than `caretOffset`.
 */
export function findTextChange(
  oldCode: string,
  newCode: string,
  caretOffset = Infinity,
): TextChange {
  const sharedLength = Math.min(oldCode.length, newCode.length);
  const start = findCommonLength(
    Math.min(sharedLength, caretOffset),
    (from, to) => oldCode.slice(from, to) === newCode.slice(from, to),
  );
  const suffixLength = findCommonLength(
    sharedLength - start,
    (from, to) =>
      oldCode.slice(-to, oldCode.length - from) === newCode.slice(-to, newCode.length - from),
  );
  return {
    start,
    end: oldCode.length - suffixLength,
    text: newCode.slice(start, newCode.length - suffixLength),
  };
}
