import { quoteString } from '@spritefold/script';

import type { FormatCall } from '../definition';

const COLOR_CONSTANTS = new Map([
  ['#FFFFFF', 'c_white'],
  ['#000000', 'c_black'],
  ['#FF0000', 'c_red'],
  ['#0000FF', 'c_blue'],
  ['#FFFF00', 'c_yellow'],
]);

const MAX_FRACTION_DIGITS = 20;

/** Returns `value` without exponent notation, which the language does not have. */
export function formatNumberLiteral(value: number): string {
  const text = String(value);
  if (!text.includes('e')) return text;
  return Math.abs(value) < 1 ? value.toFixed(MAX_FRACTION_DIGITS) : BigInt(value).toString();
}

/** `color` is `#RRGGBB`. */
export function formatColor(color: string, formatCall: FormatCall): string {
  const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
  return COLOR_CONSTANTS.get(color.toUpperCase()) ?? formatCall('make_color_rgb', ...channels);
}

/** `keyName` is a name from `KEY_CODES`. */
export function formatKey(keyName: string, formatCall: FormatCall): string {
  return keyName.length === 1 ? formatCall('ord', quoteString(keyName)) : `vk_${keyName}`;
}
