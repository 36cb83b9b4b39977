import type { SkAnimatedImage, SkImage, SkSurface } from '@shopify/react-native-skia';
import type { Rectangle } from '@spritefold/core';

import { createSurface, decodeFirstFrame, type SkiaModule } from '../../rendering';
import type { AnimatedPng, PngFrame } from './parseAnimatedPng';
import { encodePngChunks } from './pngChunks';

/** The duration that Skia reports for a frame that does not decode. */
const FAILURE_DURATION = -1;

export type AnimationDecoder = Pick<
  SkAnimatedImage,
  'getFrameCount' | 'getCurrentFrame' | 'currentFrameDuration' | 'decodeNextFrame' | 'dispose'
>;

/** Composes the frames of an animated PNG, in which Skia's own decoder finds only one. */
export class PngAnimationDecoder implements AnimationDecoder {
  private readonly frames: readonly PngFrame[];
  private readonly surface: SkSurface;
  private frameIndex = 0;
  private isFrameDecoded: boolean;
  /** The surface before the current frame was drawn, if its `disposalMethod` is `restore`. */
  private previousImage: SkImage | undefined;

  constructor(
    private readonly skia: SkiaModule,
    png: AnimatedPng,
  ) {
    this.frames = png.frames;
    this.surface = createSurface(skia.Skia, png);
    this.isFrameDecoded = this.drawFrame(this.frames[0]);
  }

  getFrameCount(): number {
    return this.frames.length;
  }

  getCurrentFrame(): SkImage | null {
    return this.isFrameDecoded ? this.surface.makeImageSnapshot() : null;
  }

  currentFrameDuration(): number {
    return this.isFrameDecoded ? this.frames[this.frameIndex].durationMs : FAILURE_DURATION;
  }

  /** Must not be called on the last frame. */
  decodeNextFrame(): number {
    const { disposalMethod, region } = this.frames[this.frameIndex];
    if (disposalMethod !== 'keep') this.resetRegion(region, this.previousImage);
    this.frameIndex++;
    this.isFrameDecoded = this.drawFrame(this.frames[this.frameIndex]);
    return this.currentFrameDuration();
  }

  dispose(): void {
    this.previousImage?.dispose();
    this.surface.dispose();
  }

  /** Returns false if the frame does not decode. */
  private drawFrame({ chunks, region, disposalMethod, isBlended }: PngFrame): boolean {
    const data = this.skia.Skia.Data.fromBytes(encodePngChunks(chunks));
    const image = decodeFirstFrame(this.skia, data);
    data.dispose();
    if (!image) return false;

    this.previousImage?.dispose();
    this.previousImage =
      disposalMethod === 'restore' ? this.surface.makeImageSnapshot() : undefined;
    if (!isBlended) this.resetRegion(region);
    this.surface.getCanvas().drawImage(image, region.x, region.y);
    image.dispose();
    return true;
  }

  /** Sets `region` to the same region of `source`, or else to transparent. */
  private resetRegion(region: Rectangle, source?: SkImage): void {
    const { ClipOp, Skia } = this.skia;
    const canvas = this.surface.getCanvas();
    canvas.save();
    canvas.clipRect(region, ClipOp.Intersect, false);
    canvas.clear(Skia.Color('transparent'));
    if (source) canvas.drawImage(source, 0, 0);
    canvas.restore();
  }
}
