import type { FilterMode, SkImage, SkShader } from '@shopify/react-native-skia';
import { type Color, NO_TEXTURE, WHITE } from '@spritefold/engine/runtime';

import { createSkiaColor } from './skiaColor';
import type { SkiaModule } from './SkiaModule';
import { SkiaObjectCache } from './SkiaObjectCache';

const MAX_CACHED_SHADER_COUNT = 1024;
const COLOR_COUNT = 2 ** 24;

/** Creates and caches the shaders that fill shapes with a texture. */
export class TextureShaders {
  private readonly shaders = new SkiaObjectCache<number, SkShader>(MAX_CACHED_SHADER_COUNT);

  constructor(
    private readonly skia: SkiaModule,
    private readonly textures: readonly SkImage[],
    private readonly filterMode: FilterMode,
  ) {}

  /** Returns the texture multiplied by `color`. The shader is valid until the next call. */
  getShader(textureIndex: number, isRepeating: boolean, color: Color): SkShader {
    const key = (textureIndex * 2 + Number(isRepeating)) * COLOR_COUNT + color;
    return (
      this.shaders.get(key) ??
      this.shaders.add(key, this.createShader(textureIndex, isRepeating, color))
    );
  }

  dispose(): void {
    this.shaders.clear();
  }

  private createShader(textureIndex: number, isRepeating: boolean, color: Color): SkShader {
    const { Skia, BlendMode, MipmapMode, TileMode } = this.skia;
    if (textureIndex === NO_TEXTURE) return Skia.Shader.MakeColor(createSkiaColor(color, 1));

    const tileMode = isRepeating ? TileMode.Repeat : TileMode.Clamp;
    const texture = this.textures[textureIndex];
    const imageShader = texture.makeShaderOptions(
      tileMode,
      tileMode,
      this.filterMode,
      MipmapMode.Linear,
    );
    if (color === WHITE) return imageShader;

    const colorShader = Skia.Shader.MakeColor(createSkiaColor(color, 1));
    const tintedShader = Skia.Shader.MakeBlend(BlendMode.Modulate, imageShader, colorShader);
    imageShader.dispose();
    colorShader.dispose();
    return tintedShader;
  }
}
