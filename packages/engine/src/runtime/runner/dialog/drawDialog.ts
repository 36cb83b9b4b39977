import type { Rectangle, Size } from '@spritefold/core';

import {
  BLACK,
  type Color,
  type DrawList,
  FILLED,
  Font,
  LINE_HEIGHT_RATIO,
  parseHexColor,
} from '../../drawList';
import {
  DIALOG_PADDING,
  type DialogLayout,
  TEXT_FONT_SIZE,
  TEXT_LINE_HEIGHT,
  TITLE_FONT_SIZE,
} from './dialogLayout';

const CARD_COLOR = parseHexColor('#FFFCF6');
const TEXT_COLOR = parseHexColor('#3A3530');
const SCRIM_ALPHA = 0.5;
const PRESSED_BUTTON_ALPHA = 0.75;
const CARD_CORNER_RADIUS = 14;
const BUTTON_CORNER_RADIUS = 8;
const BUTTON_FONT_SIZE = 16;

function fillRoundedRectangle(
  list: DrawList,
  { x, y, width, height }: Rectangle,
  cornerRadius: number,
  color: Color,
  alpha: number,
): void {
  list.drawRectangle(x, y, width, height, cornerRadius, FILLED, color, alpha);
}

export function drawDialog(
  list: DrawList,
  layout: DialogLayout,
  screen: Size,
  isButtonPressed: boolean,
): void {
  const { card, title, lines, textTop, button, buttonLabel } = layout;
  const drawCenteredText = (
    text: string,
    top: number,
    fontSize: number,
    font: Font,
    color: Color,
  ) => list.drawText(text, card.x + card.width / 2, top, 0.5, fontSize, font, color, 1);

  list.drawRectangle(0, 0, screen.width, screen.height, 0, FILLED, BLACK, SCRIM_ALPHA);
  fillRoundedRectangle(list, card, CARD_CORNER_RADIUS, CARD_COLOR, 1);
  if (title)
    drawCenteredText(title, card.y + DIALOG_PADDING, TITLE_FONT_SIZE, Font.Bold, TEXT_COLOR);
  lines.forEach((line, index) => {
    const top = textTop + index * TEXT_LINE_HEIGHT;
    drawCenteredText(line, top, TEXT_FONT_SIZE, Font.Regular, TEXT_COLOR);
  });

  const buttonAlpha = isButtonPressed ? PRESSED_BUTTON_ALPHA : 1;
  const labelTop = button.y + (button.height - BUTTON_FONT_SIZE * LINE_HEIGHT_RATIO) / 2;
  fillRoundedRectangle(list, button, BUTTON_CORNER_RADIUS, TEXT_COLOR, buttonAlpha);
  drawCenteredText(buttonLabel, labelTop, BUTTON_FONT_SIZE, Font.Bold, CARD_COLOR);
}
