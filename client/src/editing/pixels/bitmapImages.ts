import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Bitmap } from './bitmap';

/** Returns a copy of `bitmap` that Skia can draw. The caller disposes of it. */
export function createBitmapImage({ width, height, pixels }: Bitmap): SkImage {
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul },
    data,
    width * pixels.BYTES_PER_ELEMENT,
  );
  data.dispose();
  if (!image) throw new Error(`cannot allocate a ${width}x${height} image`);
  return image;
}

export function encodeBitmapAsPng(bitmap: Bitmap): Uint8Array {
  const image = createBitmapImage(bitmap);
  try {
    return image.encodeToBytes();
  } finally {
    image.dispose();
  }
}
