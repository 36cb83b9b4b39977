import fc from 'fast-check';

import { buildProject } from './builders';
import { applyGeneratedEdit, EDIT_NAMES } from './generatedEdits';

/** In this order, these give a project something for every other edit to change. */
const SETUP_EDIT_COUNTS = {
  addSprite: 1,
  addFrames: 1,
  addSound: 1,
  addBackground: 1,
  addScript: 1,
  addObject: 2,
  addEvent: 3,
  insertAction: 10,
  addInstances: 3,
};

function createEditArbitrary(editNames) {
  return fc.record({
    editName: fc.noBias(fc.constantFrom(...editNames)),
    id: fc.noShrink(fc.noBias(fc.uuid())),
    name: fc.constantFrom('player', 'wall', 'coin', 'hp', 'level', 'score', 'if', '9lives'),
    text: fc.string({ unit: 'binary' }),
    number: fc.integer({ min: -4000, max: 4000 }).map((quarters) => quarters / 4),
    indexes: fc.array(fc.noBias(fc.nat(9999)), { minLength: 12, maxLength: 12 }),
  });
}

const setupArbitrary = fc.tuple(
  ...Object.entries(SETUP_EDIT_COUNTS).flatMap(([editName, count]) =>
    Array(count).fill(createEditArbitrary([editName])),
  ),
);

/** Generates edits for `applyGeneratedEdit`. Some break a rule, as a user's might. */
export const editArbitrary = createEditArbitrary(EDIT_NAMES);

export const editSequenceArbitrary = fc.array(editArbitrary, { maxLength: 60, size: 'max' });

/** Generates valid projects. Every image that they name is declared as 32 × 32 pixels. */
export const projectArbitrary = fc
  .tuple(setupArbitrary, editSequenceArbitrary)
  .map((editLists) => editLists.flat().reduce(applyGeneratedEdit, buildProject()));
