import type { SkData, SkImage } from '@shopify/react-native-skia';
import type { Rectangle, Size } from '@spritefold/core';

import {
  decodeImage,
  encodeDrawing,
  getTextureSize,
  loadFileData,
  type SkiaModule,
} from '../../rendering';
import type { ImageFileFormat, ImageFileSystem } from './imageContainer';
import type { PixelBuffer } from './opaquePixels';
import { parseAnimatedPng } from './parseAnimatedPng';
import { type AnimationDecoder, PngAnimationDecoder } from './PngAnimationDecoder';

const FORMAT_NAMES = { png: 'PNG', jpg: 'JPEG' } as const;
const JPEG_QUALITY = 90;

export type ImageExtension = keyof typeof FORMAT_NAMES;

/** Decodes and encodes images on the CPU. The caller disposes each image that it receives. */
export class ImageCodec {
  constructor(
    private readonly skia: SkiaModule,
    private readonly fileSystem: ImageFileSystem,
  ) {}

  /** Resolves to undefined if the file is not an image. A phone accepts truncated pixel data. */
  loadImage(path: string): Promise<SkImage | undefined> {
    return this.decodeFile(path, (data) => decodeImage(this.skia, data));
  }

  /** Resolves to undefined if the first frame is incomplete. A still image has one frame. */
  async loadAnimation(
    path: string,
    format: ImageFileFormat,
  ): Promise<AnimationDecoder | undefined> {
    if (format === 'apng') {
      const png = parseAnimatedPng(await this.fileSystem.readFile(path));
      return png && new PngAnimationDecoder(this.skia, png);
    }
    return this.decodeFile(path, (data) =>
      this.skia.Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data),
    );
  }

  /** Tells whether every pixel of the first frame decodes. `bytes` must span its whole buffer. */
  canDecodeBytes(bytes: Uint8Array): boolean {
    const { AnimatedImage, Data } = this.skia.Skia;
    const data = Data.fromBytes(bytes);
    const animation = AnimatedImage.MakeAnimatedImageFromEncoded(data);
    data.dispose();
    animation?.dispose();
    return animation !== null;
  }

  /** Resolves to undefined if the file is not an image. A phone decodes only the header. */
  async measureImage(path: string): Promise<Size | undefined> {
    const image = await this.loadImage(path);
    const size = image && getTextureSize(image);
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
      const size = getTextureSize(image);
      const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
      const data = image.readPixels(0, 0, { ...size, ...format });
      if (!data) throw new Error(`cannot read the pixels of ${path}`);
      return { ...size, data };
    });
  }

  /** Returns `image` as a file of `size`. Enlarging keeps pixels sharp; reducing averages them. */
  encodeResized(image: SkImage, size: Size, extension: ImageExtension = 'png'): Uint8Array {
    return this.encodeRegion(image, { x: 0, y: 0, ...getTextureSize(image) }, size, extension);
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
    return encodeDrawing(
      Skia,
      { width, height },
      (canvas) => {
        // `drawImageRectOptions` would ignore `mipmapMode`, and so skip most pixels of a photo.
        canvas.scale(width / region.width, height / region.height);
        canvas.drawImageOptions(image, -region.x, -region.y, filterMode, mipmapMode);
      },
      (snapshot) => snapshot.encodeToBytes(ImageFormat[FORMAT_NAMES[extension]], JPEG_QUALITY),
    );
  }

  private async decodeFile<Decoded>(
    path: string,
    decodeData: (data: SkData) => Decoded | null,
  ): Promise<Decoded | undefined> {
    const data = await loadFileData(this.skia, this.fileSystem, path);
    try {
      return decodeData(data) ?? undefined;
    } finally {
      data.dispose();
    }
  }
}
