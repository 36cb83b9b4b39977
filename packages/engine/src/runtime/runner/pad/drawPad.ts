import type { Point } from '@spritefold/core';

import { BLACK, type DrawList, FILLED, Font, LINE_HEIGHT_RATIO, WHITE } from '../../drawList';
import type { GameDefinition } from '../../GameDefinition';
import { getKeyCodeLabel, SPACE_KEY_CODE } from '../keyLabels';
import type { PadButton, PadLayout } from './padLayout';

interface CircleStyle {
  fillAlpha: number;
  ringAlpha: number;
  ringWidth: number;
}

/** The direction buttons are the most translucent, since a hero usually starts behind them. */
const DIRECTION_STYLE: CircleStyle = { fillAlpha: 0.28, ringAlpha: 0.7, ringWidth: 2 };
const ACTION_STYLE: CircleStyle = { fillAlpha: 0.5, ringAlpha: 0.7, ringWidth: 2 };
const HELD_STYLE: CircleStyle = { fillAlpha: 0.7, ringAlpha: 1, ringWidth: 3 };

const ARROW_HALF_WIDTH = 3.5;
const ARROW_STROKE_WIDTH = 3;

// These are multiples of the button's radius. Offsets are downward from its centre.
const WORD_FONT_RATIO = 0.45;
const CHARACTER_FONT_RATIO = 0.62;
const CAPTION_FONT_RATIO = 0.29;
const CAPTION_OFFSET_RATIO = 0.42;
const SYMBOL_OFFSET_RATIO = -0.14;
const DOT_RADIUS_RATIO = 0.26;

function drawArrow(list: DrawList, center: Point, { x, y }: Point): void {
  const tipX = ARROW_HALF_WIDTH;
  // Each stroke runs half its width past the tip, which makes a mitred corner.
  const overlap = (ARROW_STROKE_WIDTH / 2) * Math.SQRT1_2;
  list.pushTransform(x, y, -y, x, center.x, center.y);
  list.drawLine(-tipX, -2 * tipX, tipX + overlap, overlap, ARROW_STROKE_WIDTH, WHITE, 1);
  list.drawLine(-tipX, 2 * tipX, tipX + overlap, -overlap, ARROW_STROKE_WIDTH, WHITE, 1);
  list.popState();
}

function drawLabel(
  list: DrawList,
  { x, y, radius }: PadButton,
  text: string,
  fontRatio: number,
  offsetRatio = 0,
): void {
  const fontSize = Math.round(radius * fontRatio);
  const top = y + radius * offsetRatio - (fontSize * LINE_HEIGHT_RATIO) / 2;
  list.drawText(text, x, top, 0.5, fontSize, Font.Bold, WHITE, 1);
}

function drawDot(list: DrawList, { x, y, radius }: PadButton): void {
  const dotRadius = radius * DOT_RADIUS_RATIO;
  list.drawEllipse(x, y + radius * SYMBOL_OFFSET_RATIO, dotRadius, dotRadius, FILLED, WHITE, 1);
}

/** "Space" tells a player on a phone nothing, so it is only a caption, below the role or a dot. */
function drawActionSymbol(list: DrawList, button: PadButton, role: string | undefined): void {
  const keyLabel = getKeyCodeLabel(button.keyCode);
  if (role !== undefined) {
    drawLabel(list, button, role, WORD_FONT_RATIO, SYMBOL_OFFSET_RATIO);
    drawLabel(list, button, keyLabel, CAPTION_FONT_RATIO, CAPTION_OFFSET_RATIO);
  } else if (button.keyCode === SPACE_KEY_CODE) {
    drawDot(list, button);
    drawLabel(list, button, keyLabel, CAPTION_FONT_RATIO, CAPTION_OFFSET_RATIO);
  } else if (button.direction) {
    drawArrow(list, button, button.direction);
  } else {
    drawLabel(list, button, keyLabel, keyLabel.length > 1 ? WORD_FONT_RATIO : CHARACTER_FONT_RATIO);
  }
}

function drawCircle(list: DrawList, { x, y, radius }: PadButton, style: CircleStyle): void {
  const { fillAlpha, ringAlpha, ringWidth } = style;
  const ringRadius = radius - ringWidth / 2;
  list.drawEllipse(x, y, radius, radius, FILLED, BLACK, fillAlpha);
  list.drawEllipse(x, y, ringRadius, ringRadius, ringWidth, WHITE, ringAlpha);
}

export function drawPad(
  list: DrawList,
  { directionButtons, actionButtons }: PadLayout,
  heldKeyCodes: ReadonlySet<number>,
  keyRoles: GameDefinition['keyRoles'],
): void {
  for (const button of directionButtons) {
    drawCircle(list, button, heldKeyCodes.has(button.keyCode) ? HELD_STYLE : DIRECTION_STYLE);
    drawArrow(list, button, button.direction);
  }
  for (const button of actionButtons) {
    drawCircle(list, button, heldKeyCodes.has(button.keyCode) ? HELD_STYLE : ACTION_STYLE);
    drawActionSymbol(list, button, keyRoles[button.keyCode]);
  }
}
