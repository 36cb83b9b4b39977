import type { SourceRange } from '@spritefold/script';

/** Returns where an arrow key puts the caret: one code point away, or at an end of `selection`. */
export function getAdjacentOffset(code: string, { start, end }: SourceRange, step: -1 | 1): number {
  if (start !== end) return step < 0 ? start : end;
  const offset = start + step;
  const splitsSurrogatePair = /[\udc00-\udfff]/.test(code.charAt(offset));
  return splitsSurrogatePair ? offset + step : offset;
}
