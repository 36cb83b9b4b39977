import type { SkColor } from '@shopify/react-native-skia';
import { type Color, getBlue, getGreen, getRed } from '@spritefold/engine/runtime';

/** Writes `color` and `alpha` to `output`, and returns it. Skia copies the colours it is given. */
export function writeSkiaColor(output: SkColor, color: Color, alpha: number): SkColor {
  output[0] = getRed(color) / 255;
  output[1] = getGreen(color) / 255;
  output[2] = getBlue(color) / 255;
  output[3] = alpha;
  return output;
}

export function createSkiaColor(color: Color, alpha: number): SkColor {
  return writeSkiaColor(new Float32Array(4), color, alpha);
}
