import { type ReactElement, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { BrowserViewProps } from '../views';

/** The library hands a URL outside this list to other apps, without consulting `isUrlAllowed`. */
const ALL_ORIGINS = ['*'];

export function BrowserView({
  url,
  isUrlAllowed,
  onLoadEnd,
  onLoadError,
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
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}
