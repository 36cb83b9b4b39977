import { clampNumber } from '../../geometry/clampNumber';
import { checkStringLength } from '../../script/strings';
import { requireNumber, type ScriptValue } from '../../script/values';
import { type BuiltinFamily, declareNumbers, definePureFunction } from '../definition';
import { rejectArgument } from './argumentChecks';

const MAX_CODE_POINT = 0x10ffff;
const MAX_DECIMAL_COUNT = 20;

const VALUE = { name: 'value', type: 'any' } as const;

function parseNumber(value: ScriptValue): number {
  if (typeof value !== 'string') return requireNumber(value);
  const number = Number(value);
  if (Number.isFinite(number)) return number;
  return rejectArgument('value', 'a number written as text', `“${value.slice(0, 40)}”`);
}

function formatNumber(value: number, width: number, decimalCount: number): string {
  checkStringLength(width);
  return value.toFixed(clampNumber(decimalCount, 0, MAX_DECIMAL_COUNT)).padStart(width);
}

function getCharacter(code: number): string {
  if (code < 0 || code > MAX_CODE_POINT) rejectArgument('code', 'the code of a character', code);
  return String.fromCodePoint(Math.round(code));
}

export const CONVERSIONS_FAMILY: BuiltinFamily = {
  title: 'Numbers and text',
  builtins: [
    definePureFunction({
      name: 'string',
      parameters: [{ name: 'value', type: 'text' }],
      returns: 'string',
      description: 'Turns a value into text. A number with decimals keeps two of them.',
      example: 'label = "Time: " + string(1.5); // "Time: 1.50"',
      call: (text) => text,
    }),
    definePureFunction({
      name: 'string_format',
      parameters: declareNumbers('value', 'width', 'decimals'),
      returns: 'string',
      description:
        'Turns a number into text with this many decimals, and spaces in front up to the width.',
      example: 'label = string_format(pi, 6, 3); // " 3.142"',
      call: formatNumber,
    }),
    definePureFunction({
      name: 'real',
      parameters: [VALUE],
      returns: 'number',
      description: 'Turns text into a number. Empty text gives 0.',
      example: 'amount = real("12.5"); // 12.5',
      call: parseNumber,
    }),
    definePureFunction({
      name: 'ord',
      parameters: [{ name: 'text', type: 'string' }],
      returns: 'number',
      description:
        'The code of the first character. For a capital letter or digit it is also its key.',
      example: 'code = ord("A"); // 65',
      call: (text) => text.codePointAt(0) ?? 0,
    }),
    definePureFunction({
      name: 'chr',
      parameters: declareNumbers('code'),
      returns: 'string',
      description: 'The character that has this code.',
      example: 'letter = chr(66); // "B"',
      call: getCharacter,
    }),
    definePureFunction({
      name: 'is_real',
      parameters: [VALUE],
      returns: 'boolean',
      description: 'Whether the value is a number.',
      example: 'answer = is_real("5"); // 0',
      call: (value) => typeof value === 'number',
    }),
    definePureFunction({
      name: 'is_string',
      parameters: [VALUE],
      returns: 'boolean',
      description: 'Whether the value is text.',
      example: 'answer = is_string("5"); // 1',
      call: (value) => typeof value === 'string',
    }),
    definePureFunction({
      name: 'is_array',
      parameters: [VALUE],
      returns: 'boolean',
      description: 'Whether the value is an array.',
      example: 'answer = is_array([1, 2]); // 1',
      call: Array.isArray,
    }),
  ],
};
