import { formatNewsDate } from '../newsText';

it.each([
  ['2027-01-01', '1 January'],
  ['2026-12-31', '31 December 2026'],
])('formats %s as "%s" in 2027', (isoDate, expectedText) => {
  expect(formatNewsDate(isoDate, new Date(2027, 5, 1).getTime())).toBe(expectedText);
});
