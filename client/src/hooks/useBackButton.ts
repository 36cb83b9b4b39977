import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

import { usePlatform } from '../platform/PlatformContext';

/** Runs `onPress` instead of the system's Back, unless another screen covers the caller's. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { backButton } = usePlatform();
  const screenNavigation = useContext(NavigationContext);

  const handlePress = useEffectEvent(() => {
    if (screenNavigation && !screenNavigation.isFocused()) return false;
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    return backButton.addPressListener(() => handlePress());
  }, [backButton, isEnabled]);
}
