import { formatFileSize, formatPastDate } from '../formatting';

describe('formatPastDate', () => {
  const now = Date.parse('2030-03-10T12:00:00');

  it.each([
    ['2030-03-10T11:59:30', 'just now'],
    ['2030-03-10T11:55:00', '5 minutes ago'],
    ['2030-03-09T23:00:00', 'yesterday'],
    ['2030-01-03T08:00:00', '3 Jan'],
    ['2029-12-28T08:00:00', '28 Dec 2029'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(formatPastDate(Date.parse(date), now)).toBe(expected);
  });
});

describe('formatFileSize', () => {
  it.each([
    [512, '512 B'],
    [493_568, '482 KB'],
    [1_258_291, '1.2 MB'],
  ])('formats %i bytes as "%s"', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});
