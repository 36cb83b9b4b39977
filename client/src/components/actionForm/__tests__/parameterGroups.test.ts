import { getActionDefinition } from '@spritefold/core';

import { groupParameters } from '../parameterGroups';

function groupLabels(type) {
  const groups = groupParameters(getActionDefinition(type).parameters);
  return groups.map((group) => group.map(({ label }) => label));
}

it('puts a speed beside its direction, and y beside x', () => {
  expect(groupLabels('createMovingInstance')).toEqual([
    ['Object'],
    ['Direction', 'Speed'],
    ['X', 'Y'],
  ]);
});

it('puts consecutive pickers in one group', () => {
  expect(groupLabels('animateMovement')).toEqual([['Standing', 'Moving', 'In the air']]);
});

it('keeps a number that has a slider away from the dial', () => {
  expect(groupLabels('setLight')).toEqual([['Comes from'], ['Height in the sky'], ['Colour']]);
});
