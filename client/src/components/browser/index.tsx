import { isWebUrl } from '@spritefold/core';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useKeyboardHeight';
import type { BrowserViewProps } from '../../platform';
import { usePlatform } from '../../platform/PlatformContext';
import { useColors } from '../../theme';
import { Button, EmptyState } from '../shared';

type BrowserProps = Pick<BrowserViewProps, 'url' | 'onDraftChange'>;

/** Shows a web page. It opens, and follows links to, only http and https URLs. */
export function Browser({ url, onDraftChange }: BrowserProps) {
  const { BrowserView } = usePlatform();
  const { accent, background } = useColors();
  const marginBottom = useBottomInset();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  function handleLoadError(): void {
    setStatus('failed');
    onDraftChange?.(false);
  }

  if (!isWebUrl(url)) {
    return (
      <EmptyState
        icon="link-off"
        color="error"
        title="This link can’t be opened"
        message="It doesn’t lead to a web page."
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        color="warning"
        title="This page didn’t load"
        message="Check your internet connection and try again."
      >
        <Button label="Retry" icon="refresh" onPress={() => setStatus('loading')} />
      </EmptyState>
    );
  }
  return (
    <View style={[styles.page, { marginBottom }]}>
      <BrowserView
        url={url}
        isUrlAllowed={isWebUrl}
        onLoadEnd={() => setStatus('loaded')}
        onLoadError={handleLoadError}
        onDraftChange={onDraftChange}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-busy
          aria-label="Loading the page"
          size="large"
          color={accent}
          style={[StyleSheet.absoluteFill, { backgroundColor: background }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
