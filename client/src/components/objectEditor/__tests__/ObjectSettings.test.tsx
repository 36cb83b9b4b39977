import { buildAction, buildObject, buildSprite } from '@spritefold/core/test';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressControls, renderObjectEditor } from '../../../../test/renderObjectEditor';

async function openSettings(actions, fields) {
  const getObject = await renderObjectEditor(actions, fields);
  await pressControls('Object settings');
  return getObject;
}

afterEach(() => jest.useRealTimers());

it.each([
  ['Visible', { visible: false }],
  ['Solid', { solid: true }],
  ['One-way', { isOneWay: true, solid: true }],
])('stores a press on %s as %j', async (label, expectedFields) => {
  const getObject = await openSettings();

  await pressControls(label);

  expect(getObject()).toMatchObject(expectedFields);
});

it('stores the chosen sprite', async () => {
  const getObject = await openSettings([], { sprites: [buildSprite({ id: 'fox' })] });

  await pressControls('Sprite: No sprite', 'fox');

  expect(getObject().spriteId).toBe('fox');
});

it('stores the typed depth', async () => {
  const getObject = await openSettings();

  await fireEventAsync.changeText(screen.getByLabelText('Depth'), '-5');

  expect(getObject().depth).toBe(-5);
});

describe('deleting a variable', () => {
  const coins = { name: 'coins', initialValue: 0 };
  const keys = { name: 'keys', initialValue: 0 };
  const coinsAction = buildAction('setVariable', { variable: 'coins' });

  it.each([
    ['Cancel', [coins]],
    ['Delete', []],
  ])('that an action uses asks first, and follows the answer %s', async (answer, expected) => {
    const getObject = await openSettings([coinsAction], { heroFields: { variables: [coins] } });

    await pressControls('Delete variable coins', answer);

    expect(getObject().variables).toEqual(expected);
  });

  it('does not ask when the parent also declares it', async () => {
    const getObject = await openSettings([coinsAction], {
      heroFields: { variables: [coins], parentId: 'actor' },
      objects: [buildObject({ id: 'actor', variables: [coins] })],
    });

    await pressControls('Delete variable coins');

    expect(getObject().variables).toEqual([]);
  });

  it('with a double tap keeps the variable that moves up into its row', async () => {
    const getObject = await openSettings([], { heroFields: { variables: [coins, keys] } });

    await fireEventAsync.press(screen.getByLabelText('Delete variable coins'));
    await fireEventAsync.press(screen.getByLabelText('Delete variable keys'));

    expect(getObject().variables).toEqual([keys]);
  });
});
