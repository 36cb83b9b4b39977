import { GameError } from './GameError';
import type { ScriptValue } from './values';

const MAX_STRING_LENGTH = 1_000_000;

/** Deeper arrays, and so arrays that contain themselves, are shown as `[...]`. */
const MAX_FORMAT_DEPTH = 8;

/** Call this before building a string of `length` characters. */
export function checkStringLength(length: number): void {
  if (length <= MAX_STRING_LENGTH) return;
  const message = `length ${length} exceeds MAX_STRING_LENGTH ${MAX_STRING_LENGTH}`;
  throw new GameError('stringTooLong', message, { limit: MAX_STRING_LENGTH });
}

function formatArray(array: ScriptValue[], depth: number): string {
  if (depth >= MAX_FORMAT_DEPTH) return '[...]';
  let length = 0;
  const elements = array.map((element) => {
    const text = Array.isArray(element) ? formatArray(element, depth + 1) : formatValue(element);
    length += text.length + 2;
    checkStringLength(length);
    return text;
  });
  return `[${elements.join(', ')}]`;
}

/** Implements `string()`: a fraction has two decimal places. */
export function formatValue(value: ScriptValue): string {
  if (typeof value === 'string') return value;
  if (typeof value === 'object') return formatArray(value, 0);
  return value % 1 === 0 ? String(value) : value.toFixed(2);
}
