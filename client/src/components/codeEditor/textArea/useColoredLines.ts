import type { SourceRange } from '@spritefold/script';
import { useState } from 'react';

import type { LineRange } from './styledLines';

/**
 * Returns `lines`, except that it keeps the previous ones while a range is selected: iOS collapses
 * the selection of an input whose colours change.
 */
export function useColoredLines(lines: LineRange, selection: SourceRange): LineRange {
  const [previousLines, setPreviousLines] = useState(lines);
  if (selection.start !== selection.end) return previousLines;

  if (lines.firstIndex !== previousLines.firstIndex || lines.endIndex !== previousLines.endIndex) {
    setPreviousLines(lines);
  }
  return lines;
}
