import { formatDuration } from '../formatDuration';

it.each([
  [71, '0.07 s'],
  [10_000, '0:10'],
  [65_900, '1:05'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it('formats a position like the total duration', () => {
  expect(formatDuration(2000, 42_000)).toBe('0:02');
});
