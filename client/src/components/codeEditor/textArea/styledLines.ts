/** The styled lines change in steps of this many, so that scrolling seldom restyles the input. */
export const LINES_PER_PAGE = 30;

export interface LineRange {
  firstIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Returns the lines to style and number: those in view, and at least a page on either side. */
export function getStyledLines(
  topPageIndex: number,
  visibleLineCount: number,
  lineCount: number,
): LineRange {
  const endIndex = Math.min((topPageIndex + 2) * LINES_PER_PAGE + visibleLineCount, lineCount);
  return {
    firstIndex: Math.max(0, Math.min((topPageIndex - 1) * LINES_PER_PAGE, endIndex - 1)),
    endIndex,
  };
}
