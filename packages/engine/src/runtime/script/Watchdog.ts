import { MAX_CALL_DEPTH } from '@spritefold/script';

import { GameError } from './GameError';

const TICK_TIMEOUT_MS = 5000;

/** Reading the clock costs more than a short event, so only one call in this many reads it. */
const CALLS_PER_TIMEOUT_CHECK = 64;

/** Visiting this many values or instances takes far longer than reading the clock. */
const ITEMS_PER_TIMEOUT_CHECK = 4096;

export function createCallDepthError(): GameError {
  const message = `call depth exceeds MAX_CALL_DEPTH ${MAX_CALL_DEPTH}`;
  return new GameError('callDepthExceeded', message, { limit: MAX_CALL_DEPTH });
}

/** Stops a tick that runs too long or nests too deeply. */
export class Watchdog {
  private deadlineMs = Infinity;
  private callDepth = 0;
  private callCount = 0;
  private uncheckedItemCount = 0;

  constructor(private readonly getTimeMs: () => number) {}

  /** Starts the timeout of a tick or of a room start. */
  start(): void {
    this.deadlineMs = this.getTimeMs() + TICK_TIMEOUT_MS;
    this.callDepth = 0;
  }

  checkTimeout(): void {
    if (this.getTimeMs() <= this.deadlineMs) return;
    throw new GameError('infiniteLoop', `tick exceeds TICK_TIMEOUT_MS ${TICK_TIMEOUT_MS}`);
  }

  /** Precedes an operation whose time grows with `itemCount`, so that repeating it times out. */
  recordWork(itemCount: number): void {
    if ((this.uncheckedItemCount += itemCount) < ITEMS_PER_TIMEOUT_CHECK) return;
    this.uncheckedItemCount = 0;
    this.checkTimeout();
  }

  /** Precedes an event or script that running code triggers; `exitCall` follows it. */
  enterCall(): void {
    if (++this.callDepth > MAX_CALL_DEPTH) throw createCallDepthError();
    if (++this.callCount % CALLS_PER_TIMEOUT_CHECK === 0) this.checkTimeout();
  }

  exitCall(): void {
    this.callDepth--;
  }
}
