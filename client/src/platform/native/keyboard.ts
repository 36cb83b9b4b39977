import { Dimensions, Keyboard, type KeyboardEvent, Platform } from 'react-native';

import type { SoftKeyboard } from '../device';

function getCoveredHeight({ endCoordinates }: KeyboardEvent): number {
  const { height, screenY } = endCoordinates;
  if (Platform.OS === 'ios') {
    return height;
  }
  // Android's `height` omits the navigation bar, so measure from the keyboard's top edge. That
  // distance is too small only in the lower half of a split screen.
  return Math.max(height, Dimensions.get('window').height - screenY);
}

export const keyboard: SoftKeyboard = {
  addHeightListener(listener) {
    // Android emits only the events that follow the animation.
    const isIos = Platform.OS === 'ios';
    const showEvent = isIos ? 'keyboardWillShow' : 'keyboardDidShow';
    const hideEvent = isIos ? 'keyboardWillHide' : 'keyboardDidHide';

    const subscriptions = [
      Keyboard.addListener(showEvent, (event) => listener(getCoveredHeight(event))),
      Keyboard.addListener(hideEvent, () => listener(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
