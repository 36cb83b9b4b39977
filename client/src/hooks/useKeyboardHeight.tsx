import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../platform/PlatformContext';

const KeyboardHeightContext = createContext(0);

export function KeyboardHeightProvider({ children }: PropsWithChildren) {
  const { keyboard } = usePlatform();
  const [height, setHeight] = useState(0);
  useEffect(() => keyboard.addHeightListener(setHeight), [keyboard]);
  return <KeyboardHeightContext value={height}>{children}</KeyboardHeightContext>;
}

/** Returns how much of the window's bottom the keyboard covers; 0 when it is hidden. */
export function useKeyboardHeight(): number {
  return useContext(KeyboardHeightContext);
}

/** Returns the padding that keeps content clear of the home bar; 0 above the keyboard. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardHeight() > 0 ? 0 : bottom;
}
