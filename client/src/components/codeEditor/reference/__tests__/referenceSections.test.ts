import { parseProgram } from '@spritefold/script';

import { searchReference } from '../referenceSections';
import { STATEMENT_ENTRIES } from '../statementEntries';

describe('searchReference', () => {
  it.each([
    ['the shortest matching name', 'RANDOM', 'random'],
    ['a name by its words', 'destroy instance', 'instance_destroy'],
    ['a description', 'square root', 'sqrt'],
  ])('puts first %s', (_name, query, expected) => {
    expect(searchReference(query)[0].data[0].name).toBe(expected);
  });
});

it.each(STATEMENT_ENTRIES)('has a valid example of $name', ({ example }) => {
  expect(parseProgram(example).problem).toBeUndefined();
});
