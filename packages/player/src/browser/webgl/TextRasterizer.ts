import {
  type Color,
  Font,
  getBlue,
  getGreen,
  getRed,
  type MeasureText,
} from '@spritefold/engine/runtime';

/** Every WebGL 2 implementation supports textures of this size. */
const MAX_TEXTURE_SIZE = 2048;
const MAX_FONT_SIZE_PIXELS = 512;

/** The space around a line for accents and overhangs, as multiples of the font size. */
const SIDE_PADDING_RATIO = 0.25;
const ASCENT_RATIO = 1.3;
const DESCENT_RATIO = 0.6;

const SANS_FAMILIES = '"Noto Sans", "Segoe UI", Roboto, Arial, sans-serif';
const CSS_FONTS = {
  [Font.Regular]: { weight: 400, families: SANS_FAMILIES },
  [Font.Bold]: { weight: 600, families: SANS_FAMILIES },
  [Font.Monospace]: { weight: 400, families: '"JetBrains Mono", ui-monospace, monospace' },
};

/** The measurements are in pixels of the canvas. */
export interface LineMetrics {
  /** Canvas pixels per unit of the requested `fontSize`. */
  pixelsPerUnit: number;
  left: number;
  baseline: number;
  advanceWidth: number;
}

/** Measures and draws text with the browser's own fonts, on one reused canvas. */
export class TextRasterizer {
  readonly canvas = document.createElement('canvas');
  private readonly context: CanvasRenderingContext2D;

  constructor() {
    const context = this.canvas.getContext('2d');
    if (!context) throw new Error('getContext("2d") failed');
    this.context = context;
  }

  readonly measureText: MeasureText = (text, fontSize, font) => {
    this.setFont(font, fontSize);
    return this.context.measureText(text).width;
  };

  /** Resizes `canvas` to one line and draws it, at `maxPixelsPerUnit` if that fits a texture. */
  rasterizeLine(
    text: string,
    fontSize: number,
    font: Font,
    color: Color,
    maxPixelsPerUnit: number,
  ): LineMetrics {
    const width = this.measureText(text, fontSize, font);
    const pixelsPerUnit = Math.min(
      maxPixelsPerUnit,
      MAX_FONT_SIZE_PIXELS / fontSize,
      MAX_TEXTURE_SIZE / (width + fontSize),
    );
    const fontSizePixels = fontSize * pixelsPerUnit;
    const left = Math.ceil(fontSizePixels * SIDE_PADDING_RATIO);
    const baseline = Math.ceil(fontSizePixels * ASCENT_RATIO);
    const advanceWidth = width * pixelsPerUnit;

    this.canvas.width = Math.min(advanceWidth + 2 * left, MAX_TEXTURE_SIZE);
    this.canvas.height = baseline + Math.ceil(fontSizePixels * DESCENT_RATIO);
    this.setFont(font, fontSizePixels);
    this.context.fillStyle = `rgb(${getRed(color)} ${getGreen(color)} ${getBlue(color)})`;
    this.context.fillText(text, left, baseline);
    return { pixelsPerUnit, left, baseline, advanceWidth };
  }

  private setFont(font: Font, fontSize: number): void {
    const { weight, families } = CSS_FONTS[font];
    this.context.font = `${weight} ${fontSize}px ${families}`;
  }
}
