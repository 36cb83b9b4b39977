import type { ISkiaViewApi, SkPicture } from '@shopify/react-native-skia';
import { useState } from 'react';

/** A global that Skia installs. */
declare const SkiaViewApi: ISkiaViewApi;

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
  const [view] = useState<PictureView>(() => {
    const viewId = nextViewId++;
    return {
      nativeID: String(viewId),
      presentPicture: (picture) => SkiaViewApi.setJsiProperty(viewId, 'picture', picture),
    };
  });
  return view;
}
