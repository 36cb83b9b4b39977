import { GameError } from './GameError';
import type { MemoryGuard } from './MemoryGuard';
import type { ScriptState } from './ScriptState';
import { compareValues, type ScriptValue } from './values';

export function createIndexError(index: number, length: number): GameError {
  const message = `index ${index} is outside length ${length}`;
  return new GameError('indexOutOfRange', message, { actual: index, limit: length });
}

/** Sets the length of `array`. New elements are 0. */
export function resizeArray(memory: MemoryGuard, array: ScriptValue[], length: number): void {
  const oldLength = array.length;
  memory.reserveGrowth(length, Math.max(0, length - oldLength));
  // Appending, unlike setting a greater `length`, keeps the array dense.
  for (let index = oldLength; index < length; index++) array[index] = 0;
  if (length < oldLength) array.length = length;
}

export function createArray(memory: MemoryGuard, length: number): ScriptValue[] {
  const array: ScriptValue[] = [];
  memory.reserveContainer(0);
  resizeArray(memory, array, length);
  return array;
}

/** Stores `value` at `index`, whose fraction is dropped, and grows `array` as needed. */
export function storeElement(
  memory: MemoryGuard,
  array: ScriptValue[],
  index: number,
  value: ScriptValue,
): void {
  const wholeIndex = index - (index % 1);
  if (!(wholeIndex >= 0)) throw createIndexError(index, array.length);
  if (wholeIndex >= array.length) resizeArray(memory, array, wholeIndex + 1);
  array[wholeIndex] = typeof value === 'number' ? value : memory.reserveValue(value);
}

export function insertElements(
  memory: MemoryGuard,
  array: ScriptValue[],
  index: number,
  values: ScriptValue[],
): void {
  memory.reserveGrowth(array.length + values.length, values.length);
  values.forEach((value) => memory.reserveValue(value));
  array.splice(index, 0, ...values);
}

export function shuffleElements(script: ScriptState, array: ScriptValue[]): void {
  script.watchdog.recordWork(array.length);
  script.random.shuffle(array);
}

export function sortElements(
  script: ScriptState,
  array: ScriptValue[],
  isAscending: boolean,
): void {
  array.sort((left, right) => {
    script.watchdog.recordWork(1);
    return compareValues(left, right);
  });
  if (!isAscending) array.reverse();
}

export function appendElements(
  memory: MemoryGuard,
  array: ScriptValue[],
  values: ScriptValue[],
): void {
  values.forEach((value) => storeElement(memory, array, array.length, value));
}

/** Returns 0 for an empty array. */
export function getLastElement(array: ScriptValue[]): ScriptValue {
  return array.length > 0 ? array[array.length - 1] : 0;
}
