import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { keyboard } from '../keyboard';

const KEYBOARD_HEIGHT = 280;
const NAVIGATION_BAR_HEIGHT = 48;

let unsubscribe;

function addListener(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  unsubscribe = keyboard.addHeightListener(listener);
  return listener;
}

function emitKeyboardEvent(name, screenY = 0) {
  DeviceEventEmitter.emit(name, { endCoordinates: { height: KEYBOARD_HEIGHT, screenY } });
}

afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
});

it('reports the height before the keyboard appears on iOS', () => {
  const listener = addListener('ios');

  emitKeyboardEvent('keyboardWillShow');

  expect(listener).toHaveBeenCalledWith(KEYBOARD_HEIGHT);
});

it('includes the navigation bar on Android', () => {
  const listener = addListener('android');
  const coveredHeight = KEYBOARD_HEIGHT + NAVIGATION_BAR_HEIGHT;

  emitKeyboardEvent('keyboardDidShow', Dimensions.get('window').height - coveredHeight);

  expect(listener).toHaveBeenCalledWith(coveredHeight);
});

it.each([
  ['ios', 'keyboardWillHide'],
  ['android', 'keyboardDidHide'],
])('reports 0 on %s after %s', (platform, eventName) => {
  const listener = addListener(platform);

  emitKeyboardEvent(eventName);

  expect(listener).toHaveBeenCalledWith(0);
});

it('stops reporting after unsubscribe', () => {
  const listener = addListener('ios');

  unsubscribe();
  emitKeyboardEvent('keyboardWillShow');
  emitKeyboardEvent('keyboardWillHide');

  expect(listener).not.toHaveBeenCalled();
});
