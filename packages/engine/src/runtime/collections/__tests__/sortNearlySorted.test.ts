import fc from 'fast-check';

import { sortNearlySorted } from '../sortNearlySorted';

function compareKeys(left, right) {
  return left.key - right.key;
}

it('sorts any list as a stable sort does', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { maxLength: 100, size: 'max' }), (keys) => {
      const items = keys.map((key, index) => ({ key, index }));

      expect(sortNearlySorted([...items], compareKeys)).toEqual(items.toSorted(compareKeys));
    }),
    { seed: 4 },
  );
});

it('merges new items into the first sortedCount items as a stable sort does', () => {
  const keys = fc.array(fc.nat(20), { maxLength: 50, size: 'max' });
  fc.assert(
    fc.property(keys, keys, (sortedKeys, newKeys) => {
      const allKeys = [...sortedKeys.toSorted((left, right) => left - right), ...newKeys];
      const items = allKeys.map((key, index) => ({ key, index }));

      const actual = sortNearlySorted([...items], compareKeys, sortedKeys.length);

      expect(actual).toEqual(items.toSorted(compareKeys));
    }),
    { seed: 4 },
  );
});

it('takes about one comparison per item when few are out of order', () => {
  const items = Array.from({ length: 1000 }, (_item, index) => ({
    key: index % 100 === 0 ? index + 3 : index,
  }));
  const compare = jest.fn(compareKeys);

  sortNearlySorted(items, compare);

  expect(compare.mock.calls.length).toBeLessThan(1100);
});
