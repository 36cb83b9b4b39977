import type {
  FilterMode,
  MipmapMode,
  SkCanvas,
  SkHostRect,
  SkImage,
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
    replayDrawList(list, new SkiaDrawTarget(canvas, this.resources));
  }

  dispose(): void {
    const { shaders, shapePaint, texturePaint, facePainter, rectangle } = this.resources;
    [shaders, shapePaint, texturePaint, facePainter, rectangle].forEach((owned) => owned.dispose());
    this.resources.textPainter?.clearCache();
  }
}
