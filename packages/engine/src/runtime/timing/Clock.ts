/** Game time, which advances only with ticks. */
export class Clock {
  tickCount = 0;
  elapsedSeconds = 0;

  advance(ticksPerSecond: number): void {
    this.tickCount++;
    this.elapsedSeconds += 1 / ticksPerSecond;
  }
}
