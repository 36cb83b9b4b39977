import type { SkPicture, SkPictureRecorder } from '@shopify/react-native-skia';
import type { DrawList } from '@spritefold/engine/runtime';

import { SkiaRenderer, type SkiaRendererOptions } from './SkiaRenderer';

/** Records a picture for each frame of an animation, and keeps only the latest. */
export class FramePictures {
  private readonly renderer: SkiaRenderer;
  private readonly recorder: SkPictureRecorder;
  private picture: SkPicture | undefined;

  constructor(options: SkiaRendererOptions) {
    this.renderer = new SkiaRenderer(options);
    this.recorder = options.skia.Skia.PictureRecorder();
  }

  /** Disposes of the previous picture, so the caller must replace it in its view at once. */
  recordPicture(list: DrawList): SkPicture {
    this.renderer.renderDrawList(list, this.recorder.beginRecording());
    this.picture?.dispose();
    this.picture = this.recorder.finishRecordingAsPicture();
    return this.picture;
  }

  dispose(): void {
    this.picture?.dispose();
    this.recorder.dispose();
    this.renderer.dispose();
  }
}
