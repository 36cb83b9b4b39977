import type { Color, Font } from '@spritefold/engine/runtime';

import type { LineMetrics, TextRasterizer } from './TextRasterizer';
import { createTexture, type Texture } from './textures';

export interface TextLine extends LineMetrics {
  texture: Texture;
}

/** Keeps the texture of each line of text for as long as every frame draws it. */
export class TextTextureCache {
  private lines = new Map<string, TextLine>();
  private previousFrameLines = new Map<string, TextLine>();

  constructor(
    private readonly gl: WebGL2RenderingContext,
    private readonly rasterizer: TextRasterizer,
  ) {}

  getLine(
    text: string,
    fontSize: number,
    font: Font,
    color: Color,
    pixelsPerUnit: number,
  ): TextLine {
    const key = `${fontSize} ${font} ${color} ${pixelsPerUnit.toFixed(2)} ${text}`;
    let line = this.lines.get(key) ?? this.previousFrameLines.get(key);
    if (!line) {
      const metrics = this.rasterizer.rasterizeLine(text, fontSize, font, color, pixelsPerUnit);
      line = { ...metrics, texture: createTexture(this.gl, this.rasterizer.canvas) };
    }
    this.lines.set(key, line);
    return line;
  }

  /** Deletes the textures that this frame did not use. */
  endFrame(): void {
    this.previousFrameLines.forEach(({ texture }, key) => {
      if (!this.lines.has(key)) this.gl.deleteTexture(texture.handle);
    });
    this.previousFrameLines = this.lines;
    this.lines = new Map();
  }
}
