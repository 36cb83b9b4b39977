import { createLimitError, MAX_MESSAGE_COUNT } from './limits';

/**
 * The texts of `show_message`. They appear at the end of a tick, so one from the start of a room
 * appears over that room's first frame.
 */
export class MessageQueue {
  private readonly texts: string[] = [];
  private visibleCount = 0;

  add(text: string): void {
    if (this.texts.length >= MAX_MESSAGE_COUNT) {
      throw createLimitError('tooManyMessages', MAX_MESSAGE_COUNT);
    }
    this.texts.push(text);
  }

  showAll(): void {
    this.visibleCount = this.texts.length;
  }

  getVisibleText(): string | undefined {
    return this.visibleCount > 0 ? this.texts[0] : undefined;
  }

  dismissFirst(): void {
    if (this.visibleCount === 0) return;
    this.visibleCount--;
    this.texts.shift();
  }
}
