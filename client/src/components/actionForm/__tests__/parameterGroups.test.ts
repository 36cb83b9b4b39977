import { getActionDefinition } from '@spritefold/core';

import { groupParameters } from '../parameterGroups';

function groupLabels(type) {
  const groups = groupParameters(getActionDefinition(type).parameters);
  return groups.map((group) => group.map(({ label }) => label));
}

it('puts a speed beside its direction', () => {
  expect(groupLabels('setMotion')).toEqual([['Direction', 'Speed']]);
});

it('puts y beside x', () => {
  expect(groupLabels('moveTowardPoint')).toEqual([['X', 'Y'], ['Speed']]);
});

it('puts consecutive pickers in one group', () => {
  expect(groupLabels('animateMovement')).toEqual([['Standing', 'Moving', 'In the air']]);
});

it('keeps a number that has a slider away from the dial', () => {
  expect(groupLabels('setLight')).toEqual([['Comes from'], ['Height in the sky'], ['Colour']]);
});
