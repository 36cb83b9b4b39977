import { GameError } from './GameError';

export { getVariableKey } from '@spritefold/script';

/** Instances, resources and data structures are numeric handles; `true` is 1. */
export type ScriptValue = number | string | ScriptValue[];

/**
 * A creator's variables, keyed by `getVariableKey`. Generated code trusts their inferred types, so
 * a value may come only from code or from a declaration of that name.
 */
export type VariableTable = Record<string, ScriptValue | undefined>;

export type ScriptValueType = 'number' | 'string' | 'array';

export function createTypeError(value: ScriptValue, expected: ScriptValueType): GameError {
  const actual = Array.isArray(value) ? 'array' : typeof value;
  return new GameError('wrongType', `expected ${expected}, got ${actual}`, { expected, actual });
}

export function requireNumber(value: ScriptValue): number {
  if (typeof value !== 'number') throw createTypeError(value, 'number');
  return value;
}

/** Orders numbers before strings, as the sorting functions do. */
export function compareValues(left: ScriptValue, right: ScriptValue): number {
  if (Array.isArray(left)) throw createTypeError(left, 'number');
  if (Array.isArray(right)) throw createTypeError(right, 'number');
  if (typeof left !== typeof right) return typeof left === 'number' ? -1 : 1;
  return Number(left > right) - Number(left < right);
}
