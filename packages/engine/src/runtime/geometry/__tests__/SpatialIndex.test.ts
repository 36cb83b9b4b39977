import fc from 'fast-check';

import { Box } from '../Box';
import { SpatialIndex } from '../SpatialIndex';

const coordinate = fc.oneof(
  { weight: 8, arbitrary: fc.integer({ min: -2000, max: 6000 }).map((value) => value / 8) },
  { weight: 1, arbitrary: fc.constantFrom(-1e10, 2 ** 31 - 10, 2 ** 31 + 10) },
);
const size = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 1, max: 64 }) },
  { weight: 2, arbitrary: fc.integer({ min: 65, max: 3000 }) },
  { weight: 1, arbitrary: fc.constant(1e11) },
);
const rectangle = fc.record({ x: coordinate, y: coordinate, width: size, height: size });
const entry = fc.record({
  initial: rectangle,
  changed: rectangle,
  change: fc.constantFrom('none', 'move', 'resize', 'remove'),
});

function setRectangle(box, { x, y, width, height }) {
  box.setShape({ x: 0, y: 0, width, height }, 1, 1, 0);
  box.moveTo(x, y);
  return box;
}

function doBoundsOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

it('finds exactly the pairs that brute force finds, with mixed sizes and after changes', () => {
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 120, size: 'max' }), (entries) => {
      const index = new SpatialIndex({ width: 640, height: 360 });
      const boxes = entries.map(({ initial }, owner) => setRectangle(new Box(owner), initial));
      for (const box of boxes) index.insert(box);
      for (const box of boxes) {
        const { change, changed } = entries[box.owner];
        if (change === 'resize') index.insert(setRectangle(box, changed));
        if (change === 'remove') box.grid.remove(box);
        if (change === 'move') box.moveTo(changed.x, changed.y);
      }
      const indexedBoxes = boxes.filter((box) => entries[box.owner].change !== 'remove');

      const actual = boxes.map((box) => {
        const owners = [];
        index.collectOwners(box, owners, 0);
        return owners.sort((left, right) => left - right);
      });

      expect(actual).toEqual(
        boxes.map((box) =>
          indexedBoxes.filter((other) => doBoundsOverlap(box, other)).map(({ owner }) => owner),
        ),
      );
    }),
    { seed: 4, numRuns: 150 },
  );
});
