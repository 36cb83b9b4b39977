/** A line may break after a space or hyphen, and between Chinese or Japanese characters. */
const BREAKABLE_SEGMENT =
  /[\u3040-\u9fff][\u3001-\u303f\uff01-\uff1f]* *|[^ \-\u3040-\u9fff]+-* *|[ -]+/g;

type MeasureLine = (line: string) => number;

function wrapParagraph(paragraph: string, maxWidth: number, measureLine: MeasureLine): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of paragraph.match(BREAKABLE_SEGMENT) ?? []) {
    if (line !== '' && lineWidth + measureLine(segment.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureLine(segment);
  }
  return [...lines, line];
}

/** Splits `text` into lines. With a `maxWidth` of 0 or less, only its own line breaks split it. */
export function wrapText(text: string, maxWidth: number, measureLine: MeasureLine): string[] {
  const paragraphs = text.includes('\n') || text.includes('\r') ? text.split(/\r\n?|\n/) : [text];
  if (maxWidth <= 0) return paragraphs;
  return paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureLine));
}
