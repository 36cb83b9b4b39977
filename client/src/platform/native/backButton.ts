import { BackHandler } from 'react-native';

import type { BackButton } from '../device';

export const backButton: BackButton = {
  addPressListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};
