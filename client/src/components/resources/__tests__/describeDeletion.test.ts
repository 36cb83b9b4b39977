import { describeDeletion } from '../describeDeletion';

it.each([
  [['instances', 'instances'], 'It is used in 2 places. It will be removed from every room.'],
  [['instances', 'event'], 'It is used in 2 places. It will be removed from all of them.'],
  [['field', 'code'], 'all but the code'],
])('describes references of the kinds %j', (kinds, expectedText) => {
  expect(describeDeletion(kinds.map((kind) => ({ kind })))).toContain(expectedText);
});
