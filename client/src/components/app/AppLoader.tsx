import { loadAsync as loadFonts } from 'expo-font';
import { type PropsWithChildren, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { usePlatform } from '../../platform/PlatformContext';
import { AppServicesContext } from '../../services/AppServicesContext';
import { createAppServices } from '../../services/createAppServices';
import { NewerDatabaseError } from '../../services/database/migrateDatabase';
import { FONT_ASSETS } from '../../theme/fonts';
import { Button, EmptyState } from '../shared';
import { Logo } from './Logo';

/** Loads the fonts and opens storage, then provides the app's services to `children`. */
export function AppLoader({ children }: PropsWithChildren) {
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <LoadAttempt key={attemptCount} onRetry={() => setAttemptCount(attemptCount + 1)}>
      {children}
    </LoadAttempt>
  );
}

function LoadAttempt({ onRetry, children }: PropsWithChildren<{ onRetry: () => void }>) {
  const platform = usePlatform();
  const result = useAsyncValue(
    useCallback(async () => {
      await loadFonts(FONT_ASSETS);
      return createAppServices(platform);
    }, [platform]),
  );

  switch (result.status) {
    case 'loading':
      return (
        <View style={styles.launchScreen}>
          <Logo size={96} />
        </View>
      );
    case 'failed':
      return (
        <EmptyState
          icon="database-alert-outline"
          color="error"
          title="Spritefold can’t start"
          message={describeStartupError(result.error)}
        >
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </EmptyState>
      );
    case 'loaded':
      return <AppServicesContext value={result.value}>{children}</AppServicesContext>;
  }
}

function describeStartupError(error: unknown): string {
  return error instanceof NewerDatabaseError
    ? 'Your projects were saved by a newer version. Update Spritefold to open them.'
    : 'Your projects couldn’t be opened, and haven’t been changed. Check that your phone has free space.';
}

const styles = StyleSheet.create({
  launchScreen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
