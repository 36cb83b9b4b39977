import { getAdjacentOffset } from '../getAdjacentOffset';

it.each([
  ['moves over a letter', 0, 0, 1, 1],
  ['moves right over both halves of a surrogate pair', 1, 1, 1, 3],
  ['moves left over both halves of a surrogate pair', 3, 3, -1, 1],
  ['collapses a selection to its start', 1, 4, -1, 1],
  ['collapses a selection to its end', 0, 3, 1, 3],
])('%s', (_description, start, end, step, expectedOffset) => {
  expect(getAdjacentOffset('a🦊b', { start, end }, step)).toBe(expectedOffset);
});
