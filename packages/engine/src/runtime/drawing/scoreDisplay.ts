import type { Point } from '@spritefold/core';

import { type DrawList, FILLED, Font, LINE_HEIGHT_RATIO, parseHexColor, WHITE } from '../drawList';
import type { Game } from '../Game';
import { formatValue } from '../script/strings';
import { drawHeart } from './heart';

// In points on the screen.
const MARGIN = 14;
const HEART_SIZE = 26;
const HEART_GAP = 6;
const FONT_SIZE = 20;
const LABEL_PADDING = 7;
const LABEL_RADIUS = 6;

/** More lives than this are shown as one heart and a number. */
const MAX_HEART_COUNT = 5;

const LABEL_COLOR = parseHexColor('#2B2433');
const LABEL_ALPHA = 0.62;

/** Draws `text` on a dark background, so that it is readable over any scene. Returns the width. */
function drawLabel(game: Game, list: DrawList, text: string, x: number): number {
  const width = game.host.measureText(text, FONT_SIZE, Font.Monospace) + 2 * LABEL_PADDING;
  const textY = (HEART_SIZE - FONT_SIZE * LINE_HEIGHT_RATIO) / 2;
  list.drawRectangle(x, 0, width, HEART_SIZE, LABEL_RADIUS, FILLED, LABEL_COLOR, LABEL_ALPHA);
  list.drawText(text, x + LABEL_PADDING, textY, 0, FONT_SIZE, Font.Monospace, WHITE, 1);
  return width;
}

/** Returns the width used, including the gap that follows. */
function drawLives(game: Game, list: DrawList): number {
  const lives = Math.max(0, Math.ceil(game.scoreboard.lives));
  const advance = HEART_SIZE + HEART_GAP;
  if (lives > MAX_HEART_COUNT) {
    drawHeart(list, 0, 0, HEART_SIZE);
    return advance + drawLabel(game, list, `×${lives}`, advance) + 2 * HEART_GAP;
  }
  for (let index = 0; index < lives; index++) drawHeart(list, index * advance, 0, HEART_SIZE);
  return lives * advance;
}

/** Draws the lives and the score, as the game's settings ask, just inside `corner`. */
export function drawScoreDisplay(game: Game, list: DrawList, corner: Point): void {
  const { showLives, showScore } = game.definition.settings;
  if (!showLives && !showScore) return;
  const scale = game.room.view.getPointSize();
  list.pushTransform(scale, 0, 0, scale, corner.x + MARGIN * scale, corner.y + MARGIN * scale);
  const scoreX = showLives ? drawLives(game, list) : 0;
  if (showScore) drawLabel(game, list, formatValue(game.scoreboard.score), scoreX);
  list.popState();
}
