import { FixedStepClock, MAX_TICKS_PER_FRAME } from '../FixedStepClock';

function listFrameTimes(refreshRate, seconds) {
  return Array.from(
    { length: refreshRate * seconds + 1 },
    (_, index) => (index * 1000) / refreshRate,
  );
}

function countTicksPerFrame(frameTimes, ticksPerSecond, clock = new FixedStepClock()) {
  return frameTimes.map((timeMs) => clock.countDueTicks(timeMs, ticksPerSecond)).slice(1);
}

describe('FixedStepClock', () => {
  describe.each([30, 60, 90, 120, 144])('on a %i Hz display', (refreshRate) => {
    it.each([15, 30, 45, 60])('runs %i ticks a second, within 1%%', (ticksPerSecond) => {
      const tickCounts = countTicksPerFrame(listFrameTimes(refreshRate, 20), ticksPerSecond);

      const actualRate = tickCounts.reduce((sum, count) => sum + count) / 20;
      expect(Math.abs(actualRate / ticksPerSecond - 1)).toBeLessThan(0.01);
    });
  });

  it('runs one tick in every frame of a 59.94 Hz display whose frame times jitter', () => {
    const frameTimes = listFrameTimes(59.94, 50).map((timeMs, index) => timeMs + (index % 3) * 2);

    expect(new Set(countTicksPerFrame(frameTimes, 60))).toEqual(new Set([1]));
  });

  it('catches up at most MAX_TICKS_PER_FRAME, and drops the rest', () => {
    expect(countTicksPerFrame([0, 200, 217], 60)).toEqual([MAX_TICKS_PER_FRAME, 1]);
  });

  it('does not catch up after a stall', () => {
    expect(countTicksPerFrame([0, 5000], 60)).toEqual([1]);
  });

  it('measures the rate that a slow device reaches', () => {
    const clock = new FixedStepClock();

    countTicksPerFrame(listFrameTimes(10, 3), 60, clock);

    expect(clock.measuredTicksPerSecond).toBeCloseTo(10 * MAX_TICKS_PER_FRAME);
  });
});
