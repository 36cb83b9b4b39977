import type { SkPaint } from '@shopify/react-native-skia';
import { BLACK, type Color, FILLED } from '@spritefold/engine/runtime';

import { writeSkiaColor } from './skiaColor';
import type { SkiaModule } from './SkiaModule';

/** The paint for shapes. Like `TexturePaint`, it sets only the properties that changed. */
export class ShapePaint {
  readonly paint: SkPaint;
  private readonly skiaColor = new Float32Array(4);
  private strokeWidth = FILLED;
  private color = BLACK;
  private alpha = 1;
  private isAntialiased = true;

  constructor(private readonly skia: SkiaModule) {
    this.paint = skia.Skia.Paint();
    this.paint.setAntiAlias(this.isAntialiased);
  }

  configurePaint(strokeWidth: number, color: Color, alpha: number, isAntialiased = true): SkPaint {
    const { paint } = this;
    if (strokeWidth !== this.strokeWidth) {
      const { PaintStyle } = this.skia;
      this.strokeWidth = strokeWidth;
      paint.setStyle(strokeWidth === FILLED ? PaintStyle.Fill : PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
    }
    if (color !== this.color || alpha !== this.alpha) {
      this.color = color;
      this.alpha = alpha;
      paint.setColor(writeSkiaColor(this.skiaColor, color, alpha));
    }
    if (isAntialiased !== this.isAntialiased) {
      this.isAntialiased = isAntialiased;
      paint.setAntiAlias(isAntialiased);
    }
    return paint;
  }

  dispose(): void {
    this.paint.dispose();
  }
}
