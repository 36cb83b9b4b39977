import { buildAction } from '@spritefold/core/test';

import { getActionScope, getSubjectObjectId } from '../actionScope';

function findSubject(action, event) {
  return getSubjectObjectId(action, getActionScope('hero', event, action.id));
}

it.each([
  ['self', 'hero'],
  ['other', 'wall'],
  ['door', 'door'],
])('resolves "%s" in a Collision event to the object %s', (appliesTo, expectedObjectId) => {
  const action = buildAction('setVariable', {}, { appliesTo });

  expect(findSubject(action, { kind: 'collision', param: 'wall', actions: [action] })).toBe(
    expectedObjectId,
  );
});

it.each([
  ['self', 'coin'],
  ['other', 'hero'],
])('resolves "%s" inside For each to the object %s', (appliesTo, expectedObjectId) => {
  const action = buildAction('setVariable', {}, { appliesTo });
  const loop = buildAction('iterateInstances', { object: 'coin' }, { children: [action] });

  expect(findSubject(action, { kind: 'step', actions: [loop] })).toBe(expectedObjectId);
});

it('finds no other object in a Step event', () => {
  const action = buildAction('setVariable', {}, { appliesTo: 'other' });

  expect(findSubject(action, { kind: 'step', actions: [action] })).toBeUndefined();
});
