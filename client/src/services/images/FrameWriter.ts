import type { SkImage } from '@shopify/react-native-skia';
import type { FrameImage, Rectangle, Size } from '@spritefold/core';

import { getAnimationFps } from './animationFps';
import type { ImageCodec, ImageExtension } from './ImageCodec';
import type { ImageSource } from './ImageInspector';
import type { ImportedImages } from './imageTarget';
import type { MediaBatch } from './MediaBatch';

/**
 * Stores the frames of one import. It re-encodes every image as an upright 8-bit PNG or JPEG:
 * Skia and browsers differ in how they apply gamma, colour profiles and EXIF rotation, and a
 * photo's metadata would give its location to everyone who gets the game.
 */
export class FrameWriter {
  private readonly images: FrameImage[] = [];
  private readonly durationsMs: number[] = [];

  constructor(
    private readonly imageCodec: ImageCodec,
    private readonly batch: MediaBatch,
    private readonly countFrames: (frameCount: number) => void,
  ) {}

  /** Stores the first `frameCount` frames of `source` at `size`. */
  async writeFrames({ path, format }: ImageSource, size: Size, frameCount: number): Promise<void> {
    const extension = format === 'jpeg' ? 'jpg' : 'png';
    const animation = await this.imageCodec.loadAnimation(path, format);
    if (!animation) throw new Error(`cannot decode animation ${path}`);
    try {
      for (let index = 0; index < frameCount; index++) {
        if (index > 0) animation.decodeNextFrame();
        const frame = animation.getCurrentFrame();
        if (!frame) throw new Error(`cannot decode frame ${index} of ${path}`);
        // It is -1 for the last frame of an animation that does not repeat.
        const durationMs = animation.currentFrameDuration();
        if (frameCount > 1 && durationMs >= 0) this.durationsMs.push(durationMs);
        await this.writeResized(frame, size, extension).finally(() => frame.dispose());
      }
    } finally {
      animation.dispose();
    }
  }

  writeCells({ path }: ImageSource, cells: readonly Rectangle[]): Promise<void> {
    return this.imageCodec.runWithImage(path, async (sheet) => {
      for (const cell of cells) {
        await this.writeFile(this.imageCodec.encodeCropped(sheet, cell), cell, 'png');
      }
    });
  }

  getResult(name: string): ImportedImages {
    const { images, durationsMs } = this;
    if (durationsMs.length === 0) return { name, images };
    return { name, images, spriteFields: { animFps: getAnimationFps(durationsMs) } };
  }

  private async writeResized(image: SkImage, size: Size, extension: ImageExtension): Promise<void> {
    await this.writeFile(this.imageCodec.encodeResized(image, size, extension), size, extension);
  }

  private async writeFile(
    bytes: Uint8Array,
    { width, height }: Size,
    extension: ImageExtension,
  ): Promise<void> {
    this.images.push({ fileUri: await this.batch.addBytes(bytes, extension), width, height });
    this.countFrames(1);
  }
}
