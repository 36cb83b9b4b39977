import type { Rectangle } from '@spritefold/core';

import { Font, LINE_HEIGHT_RATIO, type MeasureText } from '../../drawList';
import { wrapText } from '../../drawing/wrapText';
import { type GameScreen, getSafeArea } from '../screen';

export const DIALOG_PADDING = 20;
export const TITLE_FONT_SIZE = 28;
export const TEXT_FONT_SIZE = 17;
export const TEXT_LINE_HEIGHT = 24;

const TITLE_HEIGHT = TITLE_FONT_SIZE * LINE_HEIGHT_RATIO + 4;
const MAX_CARD_WIDTH = 320;
const SCREEN_MARGIN = 24;
const BUTTON_HEIGHT = 48;
const BUTTON_GAP = 16;

/** Longer text is cut off: nobody would page through it, and wrapping it would stall the game. */
const MAX_TEXT_LENGTH = 4000;

export interface DialogContent {
  title?: string;
  text: string;
  buttonLabel: string;
}

/** One page of a dialog, in screen points. */
export interface DialogLayout {
  card: Rectangle;
  title?: string;
  lines: string[];
  textTop: number;
  button: Rectangle;
  buttonLabel: string;
  isLastPage: boolean;
}

/** Centres a dialog in the safe area. Text that does not fit continues on the next page. */
export function layOutDialog(
  content: DialogContent,
  pageIndex: number,
  screen: GameScreen,
  measureText: MeasureText,
): DialogLayout {
  const area = getSafeArea(screen, SCREEN_MARGIN);
  const width = Math.min(area.width, MAX_CARD_WIDTH);
  const contentWidth = width - 2 * DIALOG_PADDING;
  const titleHeight = content.title ? TITLE_HEIGHT : 0;
  const fixedHeight = 2 * DIALOG_PADDING + titleHeight + BUTTON_GAP + BUTTON_HEIGHT;

  const text = content.text.slice(0, MAX_TEXT_LENGTH);
  const measureLine = (line: string) => measureText(line, TEXT_FONT_SIZE, Font.Regular);
  const allLines = text ? wrapText(text, contentWidth, measureLine) : [];
  const linesPerPage = Math.max(1, Math.floor((area.height - fixedHeight) / TEXT_LINE_HEIGHT));
  const pageEnd = (pageIndex + 1) * linesPerPage;
  const lines = allLines.slice(pageEnd - linesPerPage, pageEnd);
  const isLastPage = pageEnd >= allLines.length;

  const height = fixedHeight + lines.length * TEXT_LINE_HEIGHT;
  const x = area.x + (area.width - width) / 2;
  const y = area.y + (area.height - height) / 2;
  const buttonTop = y + height - DIALOG_PADDING - BUTTON_HEIGHT;
  return {
    card: { x, y, width, height },
    title: content.title,
    lines,
    textTop: y + DIALOG_PADDING + titleHeight,
    button: { x: x + DIALOG_PADDING, y: buttonTop, width: contentWidth, height: BUTTON_HEIGHT },
    buttonLabel: isLastPage ? content.buttonLabel : 'Next',
    isLastPage,
  };
}
