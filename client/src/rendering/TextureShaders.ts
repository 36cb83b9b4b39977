import type { FilterMode, SkImage, SkShader } from '@shopify/react-native-skia';
import { type Color, NO_TEXTURE, WHITE } from '@spritefold/engine/runtime';

import { createSkiaColor } from './skiaColor';
import type { SkiaModule } from './SkiaModule';
import { SkiaObjectCache } from './SkiaObjectCache';

const MAX_CACHED_SHADER_COUNT = 1024;
const COLOR_COUNT = 2 ** 24;

function createWhiteImage({ Skia, AlphaType, ColorType }: SkiaModule): SkImage {
  const pixel = Uint8Array.of(255, 255, 255, 255);
  const format = { alphaType: AlphaType.Premul, colorType: ColorType.RGBA_8888 };
  const data = Skia.Data.fromBytes(pixel);
  const image = Skia.Image.MakeImage({ width: 1, height: 1, ...format }, data, pixel.length);
  data.dispose();
  if (!image) throw new Error('MakeImage failed for a 1 × 1 image');
  return image;
}

/** Creates and caches the shaders that fill shapes with a texture. */
export class TextureShaders {
  private readonly shaders = new SkiaObjectCache<number, SkShader>(MAX_CACHED_SHADER_COUNT);
  /** Used for `NO_TEXTURE`: with a plain colour shader, Skia drops the fog of a vertex fan. */
  private readonly whiteImage: SkImage;

  constructor(
    private readonly skia: SkiaModule,
    private readonly textures: readonly SkImage[],
    private readonly filterMode: FilterMode,
  ) {
    this.whiteImage = createWhiteImage(skia);
  }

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
    this.whiteImage.dispose();
  }

  private createShader(textureIndex: number, isRepeating: boolean, color: Color): SkShader {
    const { Skia, BlendMode, MipmapMode, TileMode } = this.skia;
    const tileMode = isRepeating ? TileMode.Repeat : TileMode.Clamp;
    const texture = textureIndex === NO_TEXTURE ? this.whiteImage : this.textures[textureIndex];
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
