import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLoader } from './src/components/app/AppLoader';
import { FeedbackProvider } from './src/components/shared';
import { KeyboardHeightProvider } from './src/hooks/useKeyboardHeight';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { PlatformServices } from './src/platform';
import { PlatformContext } from './src/platform/PlatformContext';
import { createThemedStyles } from './src/theme';

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps) {
  const styles = useStyles();
  return (
    <PlatformContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardHeightProvider>
            <AppLoader>
              <FeedbackProvider>
                <AppNavigator />
              </FeedbackProvider>
            </AppLoader>
          </KeyboardHeightProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
