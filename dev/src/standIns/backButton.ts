import type { BackButton } from '@spritefold/client/src/platform';

import { hideKeyboard } from './keyboard';

/** Android's Back button, which the frame and browser tests press. */
export function createBackButton(): BackButton {
  const listeners = new Set<() => boolean>();

  window.pressBackButton = () => {
    if (!hideKeyboard()) [...listeners].reverse().some((listener) => listener());
  };

  return {
    addPressListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
