import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ScreenBoundary } from '../src/components/app/ScreenBoundary';
import { KeyboardHeightProvider } from '../src/hooks/useKeyboardHeight';
import { PlatformContext } from '../src/platform/PlatformContext';
import { AppServicesContext } from '../src/services/AppServicesContext';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of the app that `openTestProject` started. */
export function renderScreen(element, { platform, services }) {
  return renderAsync(
    <PlatformContext value={platform}>
      <AppServicesContext value={services}>
        <GestureHandlerRootView>
          <KeyboardHeightProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test">
                  {() => <ScreenBoundary>{element}</ScreenBoundary>}
                </Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </KeyboardHeightProvider>
        </GestureHandlerRootView>
      </AppServicesContext>
    </PlatformContext>,
  );
}
