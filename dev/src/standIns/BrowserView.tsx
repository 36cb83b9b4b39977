import type { BrowserViewProps } from '@spritefold/client/src/platform';
import { useEffect, useRef } from 'react';

/**
 * An iframe reports neither navigations, failures nor typing. So only being offline is an error
 * here, and a page has a draft from when it gets the focus until the next load.
 */
export function BrowserView({ url, onLoadEnd, onLoadError, onDraftChange }: BrowserViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function reportFocus(): void {
      if (document.activeElement === frameRef.current) onDraftChange?.(true);
    }
    window.addEventListener('blur', reportFocus);
    return () => window.removeEventListener('blur', reportFocus);
  }, [onDraftChange]);

  function reportLoad(): void {
    onDraftChange?.(false);
    if (navigator.onLine) onLoadEnd();
    else onLoadError();
  }

  return (
    <iframe
      ref={frameRef}
      title="Web page"
      src={url}
      sandbox="allow-forms allow-scripts allow-same-origin"
      onLoad={reportLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
