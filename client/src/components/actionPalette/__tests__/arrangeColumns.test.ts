import { arrangeColumns } from '../arrangeColumns';

it('fills each page row by row', () => {
  const columns = arrangeColumns([1, 2, 3, 4, 5, 6, 7, 8], 2, 3);

  expect(columns).toEqual([[1, 4], [2, 5], [3, 6], [7], [8]]);
});
