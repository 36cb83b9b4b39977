import type { InputPhase, Point } from '@spritefold/core';

import type { Keyboard } from '../input/Keyboard';

export const HORIZONTAL_KEY_CODES = [37, 39] as const;
export const VERTICAL_KEY_CODES = [38, 40] as const;
export const ARROW_KEY_CODES = [...HORIZONTAL_KEY_CODES, ...VERTICAL_KEY_CODES];

/** Returns -1, 0 or 1 for each axis; right and down are positive. */
export function readArrowKeys(keyboard: Keyboard, phase: InputPhase = 'held'): Point {
  const readAxis = ([negativeKeyCode, positiveKeyCode]: readonly [number, number]) =>
    Number(keyboard.isKeyInPhase(positiveKeyCode, phase)) -
    Number(keyboard.isKeyInPhase(negativeKeyCode, phase));
  return { x: readAxis(HORIZONTAL_KEY_CODES), y: readAxis(VERTICAL_KEY_CODES) };
}
