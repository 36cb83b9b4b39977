import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useAppNavigation } from '../../navigation/routes';
import { Button, EmptyState, OverlayHost, Screen } from '../shared';

/** Wraps every route: its sheets and dialogs stay with it, and its crash takes down only itself. */
export function ScreenBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure}>
      <OverlayHost>{children}</OverlayHost>
    </ErrorBoundary>
  );
}

function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        color="error"
        title="This screen stopped working"
        message="Your changes are kept. If it happens again, please report it from the Learn tab."
      >
        <Button label="Retry" icon="refresh" onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        )}
      </EmptyState>
    </Screen>
  );
}
