import { type Color, LINE_HEIGHT_RATIO } from '../drawList';
import type { Game } from '../Game';
import type { Painter } from './Painter';
import { wrapText } from './wrapText';

export interface TextLayout {
  readonly lines: readonly string[];
  /** The distance from the top of one line to the top of the next. */
  readonly lineSpacing: number;
  readonly height: number;
}

function measureLine({ host, painter }: Game, line: string): number {
  return host.measureText(line, painter.fontSize, painter.font);
}

/** A negative `lineSpacing` means the font's own, and a `maxWidth` of 0 or less means no wrapping. */
export function layOutText(game: Game, text: string, lineSpacing = -1, maxWidth = -1): TextLayout {
  const lines = wrapText(text, maxWidth, (line) => measureLine(game, line));
  const lineHeight = game.painter.fontSize * LINE_HEIGHT_RATIO;
  const spacing = lineSpacing < 0 ? lineHeight : lineSpacing;
  return { lines, lineSpacing: spacing, height: (lines.length - 1) * spacing + lineHeight };
}

export function getLayoutWidth(game: Game, { lines }: TextLayout): number {
  return lines.reduce((width, line) => Math.max(width, measureLine(game, line)), 0);
}

/** Draws `layout` aligned to `x, y` as `painter` says. */
export function drawTextLayout(
  painter: Painter,
  { lines, lineSpacing, height }: TextLayout,
  x: number,
  y: number,
  color: Color = painter.color,
  alpha = painter.alpha,
): void {
  const list = painter.requireTarget();
  const { textAnchorX, fontSize, font } = painter;
  const top = y - height * painter.textAnchorY;
  for (let index = 0; index < lines.length; index++) {
    const lineY = top + index * lineSpacing;
    list.drawText(lines[index], x, lineY, textAnchorX, fontSize, font, color, alpha);
  }
}
