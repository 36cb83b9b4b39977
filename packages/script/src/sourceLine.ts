import type { SourceRange } from './problem';

/** The line on which a range starts. */
export interface SourceLine {
  /** Starts at 1. */
  line: number;
  lineText: string;
  /** The part of the range that lies on this line, as offsets into `lineText`. */
  lineRange: SourceRange;
}

export function getSourceLine(source: string, range: SourceRange): SourceLine {
  const precedingLines = source.slice(0, range.start).split(/\r\n?|\n/);
  const column = precedingLines[precedingLines.length - 1].length;
  const [lineText] = source.slice(range.start - column).split(/[\r\n]/, 1);
  return {
    line: precedingLines.length,
    lineText,
    lineRange: { start: column, end: Math.min(column + range.end - range.start, lineText.length) },
  };
}
