import type { Point } from '@spritefold/core';

import { BLACK, type DrawList, FILLED, Font, LINE_HEIGHT_RATIO, WHITE } from '../../drawList';
import { getPadLabel } from './padKeys';
import type { PadButton, PadLayout } from './padLayout';

const IDLE_STYLE = { fillAlpha: 0.42, ringAlpha: 0.7, ringWidth: 2 };
const HELD_STYLE = { fillAlpha: 0.7, ringAlpha: 1, ringWidth: 3 };

const ARROW_HALF_WIDTH = 3.5;
const ARROW_STROKE_WIDTH = 3;

/** Font sizes as a multiple of the button's radius. */
const WORD_FONT_RATIO = 0.42;
const CHARACTER_FONT_RATIO = 0.62;

function drawArrow(list: DrawList, center: Point, { x, y }: Point): void {
  const tipX = ARROW_HALF_WIDTH;
  // Each stroke runs half its width past the tip, which makes a mitred corner.
  const overlap = (ARROW_STROKE_WIDTH / 2) * Math.SQRT1_2;
  list.pushTransform(x, y, -y, x, center.x, center.y);
  list.drawLine(-tipX, -2 * tipX, tipX + overlap, overlap, ARROW_STROKE_WIDTH, WHITE, 1);
  list.drawLine(-tipX, 2 * tipX, tipX + overlap, -overlap, ARROW_STROKE_WIDTH, WHITE, 1);
  list.popState();
}

function drawLabel(list: DrawList, { x, y, radius, keyCode }: PadButton): void {
  const label = getPadLabel(keyCode);
  const fontSize = Math.round(radius * (label.length > 1 ? WORD_FONT_RATIO : CHARACTER_FONT_RATIO));
  const top = y - (fontSize * LINE_HEIGHT_RATIO) / 2;
  list.drawText(label, x, top, 0.5, fontSize, Font.Bold, WHITE, 1);
}

export function drawPad(
  list: DrawList,
  layout: PadLayout,
  heldKeyCodes: ReadonlySet<number>,
): void {
  for (const button of [...layout.directionButtons, ...layout.actionButtons]) {
    const { x, y, radius, keyCode, direction } = button;
    const { fillAlpha, ringAlpha, ringWidth } = heldKeyCodes.has(keyCode) ? HELD_STYLE : IDLE_STYLE;
    const ringRadius = radius - ringWidth / 2;
    list.drawEllipse(x, y, radius, radius, FILLED, BLACK, fillAlpha);
    list.drawEllipse(x, y, ringRadius, ringRadius, ringWidth, WHITE, ringAlpha);
    if (direction) drawArrow(list, button, direction);
    else drawLabel(list, button);
  }
}
