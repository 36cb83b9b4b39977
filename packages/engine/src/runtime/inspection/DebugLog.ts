const MAX_LINE_COUNT = 200;
const MAX_LINE_LENGTH = 1000;

/** The most recent `show_debug_message` lines, oldest first. */
export class DebugLog {
  readonly lines: string[] = [];

  addLine(line: string): void {
    this.lines.push(line.length > MAX_LINE_LENGTH ? `${line.slice(0, MAX_LINE_LENGTH)}…` : line);
    if (this.lines.length > MAX_LINE_COUNT) this.lines.shift();
  }
}
