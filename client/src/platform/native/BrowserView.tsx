import { type ReactElement, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { BrowserViewProps } from '../views';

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
