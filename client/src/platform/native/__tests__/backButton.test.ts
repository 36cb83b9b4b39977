import { DeviceEventEmitter } from 'react-native';

import { backButton } from '../backButton';

// Jest resolves the iOS file, which does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

it('runs listeners newest first, until one returns true', () => {
  const olderListener = jest.fn(() => true);
  const newerListener = jest.fn(() => true);
  backButton.addPressListener(olderListener);
  backButton.addPressListener(newerListener);

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(newerListener).toHaveBeenCalledTimes(1);
  expect(olderListener).not.toHaveBeenCalled();
});

it('skips a listener after unsubscribe', () => {
  const removedListener = jest.fn(() => true);
  backButton.addPressListener(() => true);
  const unsubscribe = backButton.addPressListener(removedListener);

  unsubscribe();
  DeviceEventEmitter.emit('hardwareBackPress');

  expect(removedListener).not.toHaveBeenCalled();
});
