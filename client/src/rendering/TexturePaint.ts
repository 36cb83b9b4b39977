import type { SkColorFilter, SkPaint, SkShader } from '@shopify/react-native-skia';
import { BLACK, type Color, getBlue, getGreen, getRed, WHITE } from '@spritefold/engine/runtime';

import type { SkiaModule } from './SkiaModule';
import { SkiaObjectCache } from './SkiaObjectCache';

const MAX_CACHED_FILTER_COUNT = 2048;

/** Fog is rounded to this many steps, so that colour filters can be reused. */
const FOG_STEP_COUNT = 128;

function getFilterKey(color: Color, fogStep: number): number {
  return color * (FOG_STEP_COUNT + 1) + fogStep;
}

const IDENTITY_FILTER_KEY = getFilterKey(WHITE, 0);

/**
 * The paint for images and faces. Each call into Skia crosses from JavaScript to C++, so only the
 * properties that differ from the previous command's are set.
 */
export class TexturePaint {
  readonly paint: SkPaint;
  fogColor = BLACK;
  private readonly filters = new SkiaObjectCache<number, SkColorFilter>(MAX_CACHED_FILTER_COUNT);
  private shader: SkShader | null = null;
  private filterKey = IDENTITY_FILTER_KEY;
  private alpha = 1;

  constructor(private readonly skia: SkiaModule) {
    this.paint = skia.Skia.Paint();
    // Antialiasing would show seams between adjacent tiles and faces.
    this.paint.setAntiAlias(false);
  }

  setFogColor(fogColor: Color): void {
    if (fogColor === this.fogColor) return;
    this.fogColor = fogColor;
    this.configurePaint(null, WHITE, 0, 1);
    this.filters.clear();
  }

  /** Returns the paint, set to draw `mix(texel · color, fogColor, fog)` at `alpha`. */
  configurePaint(shader: SkShader | null, color: Color, fog: number, alpha: number): SkPaint {
    const { paint } = this;
    if (shader !== this.shader) {
      this.shader = shader;
      paint.setShader(shader);
    }
    const fogStep = Math.round(fog * FOG_STEP_COUNT);
    const filterKey = getFilterKey(color, fogStep);
    if (filterKey !== this.filterKey) {
      this.filterKey = filterKey;
      paint.setColorFilter(this.getFilter(filterKey, color, fogStep / FOG_STEP_COUNT));
    }
    if (alpha !== this.alpha) {
      this.alpha = alpha;
      paint.setAlphaf(alpha);
    }
    return paint;
  }

  dispose(): void {
    this.filters.clear();
    this.paint.dispose();
  }

  private getFilter(key: number, color: Color, fog: number): SkColorFilter | null {
    if (key === IDENTITY_FILTER_KEY) return null;
    return this.filters.get(key) ?? this.filters.add(key, this.createFilter(color, fog));
  }

  private createFilter(color: Color, fog: number): SkColorFilter {
    const scale = (1 - fog) / 255;
    const offset = fog / 255;
    // prettier-ignore
    return this.skia.Skia.ColorFilter.MakeMatrix([
      getRed(color) * scale, 0, 0, 0, getRed(this.fogColor) * offset,
      0, getGreen(color) * scale, 0, 0, getGreen(this.fogColor) * offset,
      0, 0, getBlue(color) * scale, 0, getBlue(this.fogColor) * offset,
      0, 0, 0, 1, 0,
    ]);
  }
}
