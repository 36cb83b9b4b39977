import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '@spritefold/core';

import type { SkiaModule } from './SkiaModule';

/** Runs `drawContent` on a CPU surface of `size`, and returns the image file: by default a PNG. */
export function encodeDrawing(
  Skia: SkiaModule['Skia'],
  size: Size,
  drawContent: (canvas: SkCanvas) => void,
  encodeImage = (image: SkImage) => image.encodeToBytes(),
): Uint8Array {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Creating a ${size.width} × ${size.height} surface failed`);
  let snapshot: SkImage | undefined;
  try {
    drawContent(surface.getCanvas());
    snapshot = surface.makeImageSnapshot();
    return encodeImage(snapshot);
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}
