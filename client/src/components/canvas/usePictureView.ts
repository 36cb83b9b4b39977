import type { ISkiaViewApi, SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useRef, useState } from 'react';

/** A global that Skia installs. */
declare const SkiaViewApi: ISkiaViewApi;

/**
 * The native view skips the redraw for a picture that arrives while it draws, so the last picture
 * is redrawn after each of these delays in turn. A first draw, which compiles shaders, can be slow.
 */
const REDRAW_DELAYS_MS = [50, 200, 1000];

/** Far above the ids that Skia gives its own views, which count up from 1,000. */
let nextViewId = 1_000_000;

interface PictureView {
  /** The `nativeID` prop of a `SkiaPictureView`. */
  nativeID: string;
  presentPicture: (picture: SkPicture) => void;
}

/**
 * Sets the picture of a `SkiaPictureView` without a React render. It makes the call that the view
 * makes when its `picture` prop changes; check that call when upgrading Skia.
 */
export function usePictureView(): PictureView {
  const [viewId] = useState(() => nextViewId++);
  const redrawTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(redrawTimerRef.current), []);

  const presentPicture = useCallback(
    (picture: SkPicture) => {
      function scheduleRedraw(delayIndex: number): void {
        redrawTimerRef.current = setTimeout(() => {
          SkiaViewApi.requestRedraw(viewId);
          if (delayIndex + 1 < REDRAW_DELAYS_MS.length) scheduleRedraw(delayIndex + 1);
        }, REDRAW_DELAYS_MS[delayIndex]);
      }

      SkiaViewApi.setJsiProperty(viewId, 'picture', picture);
      clearTimeout(redrawTimerRef.current);
      scheduleRedraw(0);
    },
    [viewId],
  );

  return { nativeID: String(viewId), presentPicture };
}
