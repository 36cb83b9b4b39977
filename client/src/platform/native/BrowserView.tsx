import { type ReactElement, useEffect, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { BrowserViewProps } from '../views';
import { backButton } from './backButton';

/** The library hands a URL outside this list to other apps, without consulting `isUrlAllowed`. */
const ALL_ORIGINS = ['*'];

const DRAFT_REPORTER_SCRIPT = `(() => {
  function reportDraft() {
    const hasDraft = [...document.querySelectorAll('textarea')].some(({ value }) => value.trim());
    window.ReactNativeWebView.postMessage(String(hasDraft));
  }
  document.addEventListener('input', reportDraft);
  reportDraft();
})(); true;`;

export function BrowserView({
  url,
  isUrlAllowed,
  onLoadEnd,
  onLoadError,
  onDraftChange,
}: BrowserViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    if (!canGoBack) return undefined;
    return backButton.addPressListener(() => {
      webViewRef.current?.goBack();
      return true;
    });
  }, [canGoBack]);

  function openInSameView(targetUrl: string): void {
    if (isUrlAllowed(targetUrl)) {
      webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
    }
  }

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => isUrlAllowed(request.url)}
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onOpenWindow={(event) => openInSameView(event.nativeEvent.targetUrl)}
      // The library's own onLoadEnd also runs after onError.
      onLoad={onLoadEnd}
      onError={(event) => {
        // Suppresses the library's technical error page.
        event.preventDefault();
        onLoadError();
      }}
      injectedJavaScript={onDraftChange && DRAFT_REPORTER_SCRIPT}
      onMessage={onDraftChange && ((event) => onDraftChange(event.nativeEvent.data === 'true'))}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}
