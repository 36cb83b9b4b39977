/** At least the width of a tab, in characters, on every platform. */
const TAB_COLUMN_COUNT = 8;

/** Returns the offset at which each line starts. */
export function listLineStarts(code: string): number[] {
  const lineStarts = [0];
  for (let offset = code.indexOf('\n'); offset >= 0; offset = code.indexOf('\n', offset + 1)) {
    lineStarts.push(offset + 1);
  }
  return lineStarts;
}

export function getLineIndex(lineStarts: readonly number[], offset: number): number {
  return lineStarts.findLastIndex((lineStart) => lineStart <= offset);
}

/** Returns the text from the start of the line up to `offset`. */
export function getLinePrefix(code: string, offset: number): string {
  const precedingText = code.slice(0, offset);
  return precedingText.slice(precedingText.lastIndexOf('\n') + 1);
}

/** Returns the text from `offset` up to the end of the line. */
export function getLineSuffix(code: string, offset: number): string {
  const lineEnd = code.indexOf('\n', offset);
  return code.slice(offset, lineEnd < 0 ? undefined : lineEnd);
}

export function getIndentation(line: string): string {
  return line.slice(0, line.length - line.trimStart().length);
}

/** Returns at least the width of `text` in characters. East Asian ones and emoji are wide. */
export function countColumns(text: string): number {
  const tabCount = text.split('\t').length - 1;
  const wideCount = text.match(/[\u2e80-\uffff]/g)?.length ?? 0;
  return text.length + tabCount * (TAB_COLUMN_COUNT - 1) + wideCount;
}

export function countMaxColumns(code: string): number {
  const isUniform = countColumns(code) === code.length;
  return code
    .split('\n')
    .reduce((max, line) => Math.max(max, isUniform ? line.length : countColumns(line)), 0);
}

/** Returns the offset at which `line`, counted from 1, starts; the end if there is no such line. */
export function getLineOffset(code: string, line: number): number {
  return listLineStarts(code)[line - 1] ?? code.length;
}
