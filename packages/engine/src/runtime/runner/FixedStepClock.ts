export const MAX_TICKS_PER_FRAME = 4;

/** A longer gap between frames is not caught up, so that slow ticks cannot starve the interface. */
const MAX_FRAME_INTERVAL_MS = 250;

/**
 * The fraction of the accumulator that is kept after a frame that ticks. Dropping the rest locks the
 * ticks to a display whose rate is a fraction off, such as 59.94 Hz, instead of skipping a frame.
 */
const ACCUMULATOR_RETENTION = 0.98;

const RATE_SAMPLE_DURATION_MS = 1000;

/** Turns the frame times of a display with any refresh rate into ticks at a fixed rate. */
export class FixedStepClock {
  private previousTimeMs: number | undefined;
  private accumulatorMs = 0;
  private sampleDurationMs = 0;
  private sampleTickCount = 0;

  /** The tick rate over about the last `RATE_SAMPLE_DURATION_MS`; 0 before the first tick. */
  get measuredTicksPerSecond(): number {
    return this.sampleTickCount === 0 ? 0 : (this.sampleTickCount * 1000) / this.sampleDurationMs;
  }

  /** Returns how many ticks the frame at `timeMs` should run. */
  countDueTicks(timeMs: number, ticksPerSecond: number): number {
    const elapsedMs = timeMs - (this.previousTimeMs ?? timeMs);
    this.previousTimeMs = timeMs;
    const tickCount =
      elapsedMs > MAX_FRAME_INTERVAL_MS ? 1 : this.consumeTime(elapsedMs, 1000 / ticksPerSecond);
    this.recordFrame(elapsedMs, tickCount);
    return tickCount;
  }

  /** Discards the time between the previous frame and the next. */
  skipElapsedTime(): void {
    this.previousTimeMs = undefined;
    this.accumulatorMs = 0;
  }

  private consumeTime(elapsedMs: number, stepMs: number): number {
    this.accumulatorMs += elapsedMs;
    // A tick runs in the frame nearest to its time, so jitter does not move it to the next frame.
    const toleranceMs = Math.min(elapsedMs, stepMs) / 2;
    const dueTickCount = Math.floor((this.accumulatorMs + toleranceMs) / stepMs);
    if (dueTickCount <= 0) return 0;
    this.accumulatorMs = (this.accumulatorMs - dueTickCount * stepMs) * ACCUMULATOR_RETENTION;
    return Math.min(dueTickCount, MAX_TICKS_PER_FRAME);
  }

  private recordFrame(elapsedMs: number, tickCount: number): void {
    if (this.sampleDurationMs > RATE_SAMPLE_DURATION_MS) {
      this.sampleDurationMs /= 2;
      this.sampleTickCount /= 2;
    }
    this.sampleDurationMs += elapsedMs;
    this.sampleTickCount += tickCount;
  }
}
