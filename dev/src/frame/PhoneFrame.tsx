import './phoneFrame.css';

import type { Orientation } from '@spritefold/core';
import { useEffect, useRef, useState } from 'react';

/** Shows the app at a phone's size, beside controls for what a phone does by itself. */
export function PhoneFrame() {
  const screenRef = useRef<HTMLIFrameElement>(null);
  const [orientation, setOrientation] = useState<Orientation>('portrait');

  useEffect(() => {
    window.onOrientationRequest = setOrientation;
  }, []);

  return (
    <main className="preview">
      <div className={`phone ${orientation}`}>
        <iframe ref={screenRef} title="Spritefold" src={location.href} allow="autoplay" />
      </div>
      <aside className="controls">
        <h1>Spritefold preview</h1>
        <button onClick={() => screenRef.current?.contentWindow?.pressBackButton?.()}>
          Press Android’s Back
        </button>
        <button onClick={() => screenRef.current?.contentWindow?.location.reload()}>
          Restart the app
        </button>
        <button onClick={() => (window.isPhotoAccessDenied = true)}>Refuse photo access</button>
        <label>
          <input
            type="checkbox"
            onChange={(event) => (window.isStorageFull = event.target.checked)}
          />
          Storage is full
        </label>
      </aside>
    </main>
  );
}
