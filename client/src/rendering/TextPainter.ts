import type { SkCanvas, SkData, SkParagraph, SkParagraphBuilder } from '@shopify/react-native-skia';
import {
  BASELINE_RATIO,
  type Color,
  Font,
  type MeasureText,
  WHITE,
} from '@spritefold/engine/runtime';

import { createSkiaColor } from './skiaColor';
import type { SkiaModule } from './SkiaModule';
import { SkiaObjectCache } from './SkiaObjectCache';

const MAX_CACHED_LINE_COUNT = 8192;

/** Once in this many frames, the lines that none of them used are disposed of. */
const EVICTION_INTERVAL_FRAMES = 8;

/** Wide enough that no line wraps: the engine has wrapped the text already. */
const LAYOUT_WIDTH = 1e7;

/** The content of a font file for each font of the draw list. */
export type FontFiles = Record<Font, SkData>;

interface TextLine {
  paragraph: SkParagraph;
  width: number;
  baseline: number;
  lastFrameIndex: number;
  dispose(): void;
}

/**
 * Draws and measures lines of text. It uses paragraphs because only they fall back to the system's
 * fonts for other scripts and emoji. One instance serves every game.
 */
export class TextPainter {
  private readonly builder: SkParagraphBuilder;
  private readonly lines = new SkiaObjectCache<string, TextLine>(MAX_CACHED_LINE_COUNT);
  private frameIndex = 0;

  constructor({ Skia }: SkiaModule, fontFiles: FontFiles) {
    const fontProvider = Skia.TypefaceFontProvider.Make();
    for (const font of [Font.Regular, Font.Bold, Font.Monospace]) {
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(fontFiles[font]);
      if (!typeface) throw new Error(`fontFiles[Font.${Font[font]}] is not a font file`);
      fontProvider.registerFont(typeface, Font[font]);
    }
    this.builder = Skia.ParagraphBuilder.Make({ maxLines: 1 }, fontProvider);
  }

  readonly measureText: MeasureText = (text, fontSize, font) =>
    this.getLine(text, fontSize, font, WHITE, 1).width;

  /** Takes the parameters of `DrawTarget.drawText`. */
  drawText(
    canvas: SkCanvas,
    text: string,
    x: number,
    y: number,
    anchorX: number,
    fontSize: number,
    font: Font,
    color: Color,
    alpha: number,
  ): void {
    const line = this.getLine(text, fontSize, font, color, alpha);
    const top = y + fontSize * BASELINE_RATIO - line.baseline;
    line.paragraph.paint(canvas, x - anchorX * line.width, top);
  }

  finishFrame(): void {
    if (++this.frameIndex % EVICTION_INTERVAL_FRAMES !== 0) return;
    const minFrameIndex = this.frameIndex - EVICTION_INTERVAL_FRAMES;
    this.lines.removeMatching((line) => line.lastFrameIndex < minFrameIndex);
  }

  clearCache(): void {
    this.lines.clear();
  }

  private getLine(
    text: string,
    fontSize: number,
    font: Font,
    color: Color,
    alpha: number,
  ): TextLine {
    const key = `${fontSize} ${font} ${color} ${alpha} ${text}`;
    const cachedLine = this.lines.get(key);
    if (cachedLine) {
      cachedLine.lastFrameIndex = this.frameIndex;
      return cachedLine;
    }

    this.builder.reset();
    const paragraph = this.builder
      .pushStyle({ fontFamilies: [Font[font]], fontSize, color: createSkiaColor(color, alpha) })
      .addText(text)
      .build();
    paragraph.layout(LAYOUT_WIDTH);
    return this.lines.add(key, {
      paragraph,
      width: paragraph.getMaxIntrinsicWidth(),
      // An empty paragraph has no lines.
      baseline: paragraph.getLineMetrics()[0]?.baseline ?? 0,
      lastFrameIndex: this.frameIndex,
      dispose: () => paragraph.dispose(),
    });
  }
}
