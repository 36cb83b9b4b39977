import type { SkAnimatedImage, SkData, SkImage } from '@shopify/react-native-skia';
import type { Rectangle, Size } from '@spritefold/core';

import type { FileSystem } from '../../platform';
import { encodeDrawing, type SkiaModule } from '../../rendering';
import type { PixelBuffer } from './opaquePixels';

const FORMAT_NAMES = { png: 'PNG', jpg: 'JPEG' } as const;
const JPEG_QUALITY = 90;

export type ImageExtension = keyof typeof FORMAT_NAMES;

function getBounds(image: SkImage): Rectangle {
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

/** Decodes and encodes images on the CPU. The caller disposes each image that it receives. */
export class ImageCodec {
  constructor(
    private readonly skia: SkiaModule,
    private readonly fileSystem: FileSystem,
  ) {}

  /** Resolves to undefined if the file is not an image. It accepts truncated pixel data. */
  loadImage(path: string): Promise<SkImage | undefined> {
    return this.decodeFile(path, (data) => this.skia.Skia.Image.MakeImageFromEncoded(data));
  }

  /**
   * Resolves to undefined unless the whole first frame decodes. A still image has one frame. Frames
   * have premultiplied alpha on every platform, so reducing them leaves no dark fringe.
   */
  loadAnimation(path: string): Promise<SkAnimatedImage | undefined> {
    return this.decodeFile(path, (data) =>
      this.skia.Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data),
    );
  }

  /** Resolves to undefined if the file is not an image. A phone decodes only the header. */
  async measureImage(path: string): Promise<Size | undefined> {
    const image = await this.loadImage(path);
    const size = image && { width: image.width(), height: image.height() };
    image?.dispose();
    return size;
  }

  /** Passes the image at `path` to `task`, and disposes of it when `task` settles. */
  async runWithImage<Result>(
    path: string,
    task: (image: SkImage) => Result | Promise<Result>,
  ): Promise<Result> {
    const image = await this.loadImage(path);
    if (!image) throw new Error(`cannot decode image ${path}`);
    try {
      return await task(image);
    } finally {
      image.dispose();
    }
  }

  loadPixels(path: string): Promise<PixelBuffer> {
    const { AlphaType, ColorType } = this.skia;
    return this.runWithImage(path, (image) => {
      const size = { width: image.width(), height: image.height() };
      const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
      const data = image.readPixels(0, 0, { ...size, ...format });
      if (!data) throw new Error(`cannot read the pixels of ${path}`);
      return { ...size, data };
    });
  }

  /** Returns `image` as a file of `size`. Enlarging keeps pixels sharp; reducing averages them. */
  encodeResized(image: SkImage, size: Size, extension: ImageExtension = 'png'): Uint8Array {
    return this.encodeRegion(image, getBounds(image), size, extension);
  }

  /** Returns `region` of `image` as a PNG file. */
  encodeCropped(image: SkImage, region: Rectangle): Uint8Array {
    return this.encodeRegion(image, region, region, 'png');
  }

  private encodeRegion(
    image: SkImage,
    region: Rectangle,
    { width, height }: Size,
    extension: ImageExtension,
  ): Uint8Array {
    const { FilterMode, ImageFormat, MipmapMode, Skia } = this.skia;
    const isReduced = width < region.width || height < region.height;
    const filterMode = isReduced ? FilterMode.Linear : FilterMode.Nearest;
    const mipmapMode = isReduced ? MipmapMode.Linear : MipmapMode.None;
    const bounds = { x: 0, y: 0, width, height };
    return encodeDrawing(
      Skia,
      bounds,
      (canvas) => canvas.drawImageRectOptions(image, region, bounds, filterMode, mipmapMode),
      (snapshot) => snapshot.encodeToBytes(ImageFormat[FORMAT_NAMES[extension]], JPEG_QUALITY),
    );
  }

  private async decodeFile<Decoded>(
    path: string,
    decodeData: (data: SkData) => Decoded | null,
  ): Promise<Decoded | undefined> {
    // On a phone, `fromURI` never settles for a missing file.
    if (!(await this.fileSystem.hasEntry(path))) return undefined;
    const data = await this.skia.Skia.Data.fromURI(await this.fileSystem.getFileUrl(path));
    try {
      return decodeData(data) ?? undefined;
    } finally {
      data.dispose();
    }
  }
}
