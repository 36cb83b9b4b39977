import type {
  FilterMode,
  MipmapMode,
  SkCanvas,
  SkHostRect,
  SkImage,
  SkPicture,
} from '@shopify/react-native-skia';
import type { ScalingMode } from '@spritefold/core';
import { type DrawList, replayDrawList } from '@spritefold/engine/runtime';

import { FacePainter } from './FacePainter';
import { ShapePaint } from './ShapePaint';
import { SkiaDrawTarget } from './SkiaDrawTarget';
import type { SkiaModule } from './SkiaModule';
import type { TextPainter } from './TextPainter';
import { TexturePaint } from './TexturePaint';
import { TextureShaders } from './TextureShaders';

/** Skia skips a picture whose bounds are outside the clip, so these hold any list. */
const PICTURE_BOUNDS = { x: -1e9, y: -1e9, width: 2e9, height: 2e9 };

export interface SkiaRendererOptions {
  skia: SkiaModule;
  /** By `textureIndex`. The caller disposes of them. */
  textures: readonly SkImage[];
  scaling: ScalingMode;
  /** Without it, text is not drawn. */
  textPainter?: TextPainter;
}

/** The Skia objects and settings that last from frame to frame. */
export interface RenderResources extends SkiaRendererOptions {
  filterMode: FilterMode;
  mipmapMode: MipmapMode;
  shaders: TextureShaders;
  shapePaint: ShapePaint;
  texturePaint: TexturePaint;
  facePainter: FacePainter;
  /** Reused for every rectangle argument. */
  rectangle: SkHostRect;
}

/** Replays draw lists onto Skia canvases. */
export class SkiaRenderer {
  private readonly resources: RenderResources;
  /** The last constant list that was drawn. Its picture takes one Skia call to draw again. */
  private cached: { list: DrawList; picture: SkPicture } | undefined;

  constructor(options: SkiaRendererOptions) {
    const { skia, textures, scaling } = options;
    const filterMode = scaling === 'smooth' ? skia.FilterMode.Linear : skia.FilterMode.Nearest;
    const shaders = new TextureShaders(skia, textures, filterMode);
    const texturePaint = new TexturePaint(skia);
    this.resources = {
      ...options,
      filterMode,
      mipmapMode: scaling === 'smooth' ? skia.MipmapMode.Linear : skia.MipmapMode.None,
      shaders,
      shapePaint: new ShapePaint(skia),
      texturePaint,
      facePainter: new FacePainter(skia, textures, shaders, texturePaint),
      rectangle: skia.Skia.XYWHRect(0, 0, 0, 0),
    };
  }

  /** Draws `list` under the current transform of `canvas`, and leaves that transform as it was. */
  renderDrawList(list: DrawList, canvas: SkCanvas): void {
    replayDrawList(list, new SkiaDrawTarget(canvas, this.resources), (nestedList, target) => {
      if (nestedList.isConstant) canvas.drawPicture(this.getPicture(nestedList));
      else replayDrawList(nestedList, target);
    });
    this.resources.textPainter?.finishFrame();
  }

  dispose(): void {
    const { shaders, shapePaint, texturePaint, facePainter, rectangle } = this.resources;
    [shaders, shapePaint, texturePaint, facePainter, rectangle].forEach((owned) => owned.dispose());
    this.resources.textPainter?.clearCache();
    this.cached?.picture.dispose();
  }

  private getPicture(list: DrawList): SkPicture {
    if (this.cached?.list === list) return this.cached.picture;
    const recorder = this.resources.skia.Skia.PictureRecorder();
    const canvas = recorder.beginRecording(PICTURE_BOUNDS);
    replayDrawList(list, new SkiaDrawTarget(canvas, this.resources));
    this.cached?.picture.dispose();
    this.cached = { list, picture: recorder.finishRecordingAsPicture() };
    recorder.dispose();
    return this.cached.picture;
  }
}
