import { GameError } from './GameError';

const TWO_TO_THE_32 = 2 ** 32;

export function createOverflowError(): GameError {
  return new GameError('numberTooLarge', 'number is not finite');
}

export function requireFinite(value: number): number {
  if (!Number.isFinite(value)) throw createOverflowError();
  return value;
}

/** Rounds to the nearest integer, and a tie to the even one. */
export function roundToEven(value: number): number {
  const rounded = Math.round(value);
  return rounded - value === 0.5 && rounded % 2 !== 0 ? rounded - 1 : rounded;
}

type Operation = (left: number, right: number) => number;

/** Extends a 32-bit operation to 53 bits by applying it to the high and low words. */
function widenOperation(operation: Operation): Operation {
  return (left, right) => {
    const leftInteger = roundToEven(left);
    const rightInteger = roundToEven(right);
    const highWord = operation(
      Math.floor(leftInteger / TWO_TO_THE_32),
      Math.floor(rightInteger / TWO_TO_THE_32),
    );
    return highWord * TWO_TO_THE_32 + (operation(leftInteger, rightInteger) >>> 0);
  };
}

export const applyAnd = widenOperation((left, right) => left & right);
export const applyOr = widenOperation((left, right) => left | right);
export const applyXor = widenOperation((left, right) => left ^ right);

export function invertBits(value: number): number {
  return -roundToEven(value) - 1;
}

export function shiftLeft(value: number, bitCount: number): number {
  return Math.floor(roundToEven(value) * 2 ** roundToEven(bitCount));
}

export function shiftRight(value: number, bitCount: number): number {
  return shiftLeft(value, -bitCount);
}
