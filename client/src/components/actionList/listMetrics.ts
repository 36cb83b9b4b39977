import { SCREEN_PADDING } from '../../theme';
import type { ActiveDrag } from '../actionDrag';

export const CARD_HEIGHT = 48;
export const ROW_SPACING = 6;
/** The height of a row whose sentence fits on one line, and of the gap that a drag opens. */
export const ROW_HEIGHT = CARD_HEIGHT + ROW_SPACING;

const WIDE_INDENT = 28;
const NARROW_INDENT = 8;
const WIDE_INDENT_COUNT = 2;

/** Returns the left edge of a card inside `depth` blocks. Deep levels indent less, so all fit. */
export function getCardLeft(depth: number): number {
  'worklet';
  const wideCount = Math.min(depth, WIDE_INDENT_COUNT);
  return SCREEN_PADDING + wideCount * WIDE_INDENT + (depth - wideCount) * NARROW_INDENT;
}

/** Returns the finger's distance from the top of the dragged card. */
export function getGrabOffset(drag: ActiveDrag): number {
  return drag.isNew ? CARD_HEIGHT * 0.75 : drag.grabOffsetY;
}
