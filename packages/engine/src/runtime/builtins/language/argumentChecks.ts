import { GameError } from '../../script/GameError';

/** `expected` is in the user's words, such as "0 or more". */
export function rejectArgument(name: string, expected: string, actual: number | string): never {
  const message = `${name} ${actual} is not ${expected}`;
  throw new GameError('invalidArgument', message, { name, expected, actual });
}

export function requireNonNegative(name: string, value: number): number {
  return value < 0 ? rejectArgument(name, '0 or more', value) : value;
}

/** Returns `value` without its fraction, as the size of an array or grid. */
export function requireSize(name: string, value: number): number {
  return Math.trunc(requireNonNegative(name, value));
}
