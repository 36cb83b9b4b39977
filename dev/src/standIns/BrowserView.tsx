import type { BrowserViewProps } from '@spritefold/client/src/platform';

/** An iframe reports neither navigations nor failures, so only being offline is an error here. */
export function BrowserView({ url, onLoadEnd, onLoadError }: BrowserViewProps) {
  return (
    <iframe
      title="Web page"
      src={url}
      sandbox="allow-forms allow-scripts allow-same-origin"
      onLoad={() => (navigator.onLine ? onLoadEnd() : onLoadError())}
      style={{ flex: 1, border: 0 }}
    />
  );
}
