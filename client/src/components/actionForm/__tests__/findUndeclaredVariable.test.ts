import { buildAction, buildObject, buildProject } from '@spritefold/core/test';

import { findUndeclaredVariable } from '../findUndeclaredVariable';

const PROJECT = buildProject({
  settings: { globalVariables: [{ name: 'coins', initialValue: 0 }] },
  objects: [
    buildObject({ id: 'actor', variables: [{ name: 'energy', initialValue: 3 }] }),
    buildObject({ id: 'hero', parentId: 'actor' }),
  ],
});

function findScope(variable) {
  return findUndeclaredVariable(PROJECT, buildAction('testVariable', { variable }), 'hero')?.scope;
}

it.each([
  ['coins', { kind: 'object', objectId: 'hero' }],
  ['global.energy', { kind: 'global' }],
])('finds that %s is missing from %j', (variable, expectedScope) => {
  expect(findScope(variable)).toEqual(expectedScope);
});

it.each([
  ['inherited', 'energy'],
  ['global', 'global.coins'],
  ['built in', 'vspeed'],
  ['not chosen', ''],
])('accepts a variable that is %s', (_description, variable) => {
  expect(findScope(variable)).toBeUndefined();
});
