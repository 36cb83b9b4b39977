import { buildAction, buildObject } from '@spritefold/core/test';
import { screen } from '@testing-library/react-native';

import { pressControls, renderObjectEditor } from '../../../../test/renderObjectEditor';

const slime = buildObject({ id: 'slime', variables: [{ name: 'mood', initialValue: 'calm' }] });

afterEach(() => jest.useRealTimers());

it.each([
  ['Relative', { relative: true }],
  ['Other', { appliesTo: 'other' }],
])('stores a press on %s as %j', async (label, expectedFields) => {
  const getObject = await renderObjectEditor([buildAction('setMotion')]);

  await pressControls('Move right at speed 4', label);

  expect(getObject().events[0].actions).toMatchObject([expectedFields]);
});

it('stores the object that the action applies to', async () => {
  const getObject = await renderObjectEditor([buildAction('stopMotion')], { objects: [slime] });

  await pressControls('Stop moving', 'An object', 'Instances of: Choose…', 'slime');

  expect(getObject().events[0].actions[0].appliesTo).toBe('slime');
});

it('offers the variables of self for the value of a condition on another object', async () => {
  const action = buildAction('testVariable', { variable: 'mood' }, { appliesTo: 'slime' });
  await renderObjectEditor([action], { objects: [slime] });

  await pressControls(/^If mood/, 'Choose a variable or calculation for Value');

  expect(screen.getByText('Variables of hero')).toBeOnTheScreen();
});

it('declares a variable that only another object has, with the same initial value', async () => {
  const action = buildAction('testVariable', { variable: 'mood' });
  const getObject = await renderObjectEditor([action], { objects: [slime] });

  await pressControls(/^If mood/, 'Add it');

  expect(getObject().variables).toEqual(slime.variables);
});

it('does not autocorrect the name of a saved value', async () => {
  await renderObjectEditor([buildAction('saveValue')]);

  await pressControls('Save score as progress');

  expect(screen.getByLabelText('Name')).toHaveProp('autoCorrect', false);
});

describe('turning Otherwise off', () => {
  const elseChildren = [buildAction('setMotion')];
  const condition = buildAction('testOnGround', {}, { children: [], elseChildren });

  it.each([
    ['keeps its actions on Cancel', 'Cancel', elseChildren],
    ['deletes its actions on Remove', 'Remove', undefined],
  ])('%s', async (_name, answer, expectedBranch) => {
    const getObject = await renderObjectEditor([condition]);

    await pressControls('If it is on the ground', 'Otherwise', answer);

    expect(getObject().events[0].actions[0].elseChildren).toEqual(expectedBranch);
  });
});
