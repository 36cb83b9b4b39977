import { FilterMode, MipmapMode, type Skia, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '@spritefold/core';

import type { FileSystem } from '../../platform';

/** Decodes and resizes images on the CPU. The caller disposes each image that it receives. */
export class ImageCodec {
  constructor(
    private readonly skia: typeof Skia,
    private readonly fileSystem: FileSystem,
  ) {}

  /** Resolves to undefined if the file is not an image that Skia can decode. */
  async loadImage(path: string): Promise<SkImage | undefined> {
    // On a phone, `fromURI` never settles for a missing file.
    if (!(await this.fileSystem.hasEntry(path))) return undefined;
    const data = await this.skia.Data.fromURI(await this.fileSystem.getFileUrl(path));
    try {
      return this.skia.Image.MakeImageFromEncoded(data) ?? undefined;
    } finally {
      data.dispose();
    }
  }

  /** Returns `image` as a PNG of `size`. Enlarging keeps pixels sharp; reducing averages them. */
  encodeResized(image: SkImage, { width, height }: Size): Uint8Array {
    const surface = this.skia.Surface.Make(width, height);
    if (!surface) throw new Error(`cannot allocate a ${width}x${height} surface`);
    const isEnlarged = width >= image.width();
    surface
      .getCanvas()
      .drawImageRectOptions(
        image,
        { x: 0, y: 0, width: image.width(), height: image.height() },
        { x: 0, y: 0, width, height },
        isEnlarged ? FilterMode.Nearest : FilterMode.Linear,
        isEnlarged ? MipmapMode.None : MipmapMode.Linear,
      );
    const resizedImage = surface.makeImageSnapshot();
    try {
      return resizedImage.encodeToBytes();
    } finally {
      resizedImage.dispose();
      surface.dispose();
    }
  }
}
