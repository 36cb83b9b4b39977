import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '../platform/PlatformContext';
import { useColors, useIsDarkTheme } from '../theme';
import { RootStack } from './RootStack';
import type { RouteParams } from './routes';

export function AppNavigator() {
  const { backButton, display } = usePlatform();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const { background } = useColors();
  const dark = useIsDarkTheme();
  const theme = useMemo<Theme>(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );

  useEffect(() => {
    return backButton.addPressListener(() => {
      if (!navigationRef.canGoBack()) return false;
      navigationRef.goBack();
      return true;
    });
  }, [backButton, navigationRef]);

  useEffect(() => {
    return navigationRef.addListener('options', ({ data }) => {
      const { orientation }: NativeStackNavigationOptions = data.options;
      display.onOrientationRequest?.(orientation === 'landscape' ? 'landscape' : 'portrait');
    });
  }, [display, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={() => Keyboard.dismiss()}
    >
      <RootStack />
    </NavigationContainer>
  );
}
