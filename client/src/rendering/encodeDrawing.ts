import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import type { Size } from '@spritefold/core';

import type { SkiaModule } from './SkiaModule';

/** Returns a transparent CPU surface. The caller disposes of it. */
export function createSurface(Skia: SkiaModule['Skia'], { width, height }: Size): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Creating a ${width} × ${height} surface failed`);
  return surface;
}

/** Runs `drawContent` on a CPU surface of `size`, and returns the image file: by default a PNG. */
export function encodeDrawing(
  Skia: SkiaModule['Skia'],
  size: Size,
  drawContent: (canvas: SkCanvas) => void,
  encodeImage = (image: SkImage) => image.encodeToBytes(),
): Uint8Array {
  const surface = createSurface(Skia, size);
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
