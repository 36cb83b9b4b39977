import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { Dialog } from '../Dialog';

async function renderDialog() {
  const context = await openTestProject();
  const onClose = jest.fn();
  jest.useFakeTimers();
  await renderScreen(<Dialog isOpen title="Rename" buttons={[]} onClose={onClose} />, context);
  return { platform: context.platform, onClose };
}

function pressScrim() {
  fireEvent.press(screen.UNSAFE_getByProps({ tabIndex: -1 }));
}

afterEach(() => jest.useRealTimers());

it('closes on a tap outside', async () => {
  const { onClose } = await renderDialog();

  pressScrim();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses only the keyboard on a tap outside during typing', async () => {
  const { platform, onClose } = await renderDialog();
  act(() => platform.keyboard.setHeight(290));
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  pressScrim();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

it('closes on Back', async () => {
  const { platform, onClose } = await renderDialog();

  platform.backButton.pressButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});
