export const MAX_DEBUG_LINE_COUNT = 200;

/** The most recent `show_debug_message` lines, oldest first. */
export class DebugLog {
  readonly lines: string[] = [];

  addLine(line: string): void {
    if (this.lines.push(line) > MAX_DEBUG_LINE_COUNT) this.lines.shift();
  }
}
