import { roundToEven } from '../../script/numbers';
import { checkStringLength } from '../../script/strings';
import { type BuiltinFamily, declareNumbers, definePureFunction } from '../definition';

const TEXT = { name: 'text', type: 'text' } as const;
const PART = { name: 'part', type: 'text' } as const;
const REPLACEMENT = { name: 'replacement', type: 'text' } as const;

/** Converts a position, which starts at 1, to an offset. A smaller position means the start. */
function getOffset(position: number): number {
  return Math.max(roundToEven(position) - 1, 0);
}

function getCount(count: number): number {
  return Math.max(roundToEven(count), 0);
}

function spliceText(text: string, offset: number, deleteCount: number, insertion: string): string {
  checkStringLength(text.length - deleteCount + insertion.length);
  return text.slice(0, offset) + insertion + text.slice(offset + deleteCount);
}

function splitText(text: string, separator: string): string[] {
  return separator === '' ? [text] : text.split(separator);
}

function findPosition(part: string, text: string): number {
  return part === '' ? 0 : text.indexOf(part) + 1;
}

function replaceFirst(text: string, part: string, replacement: string): string {
  const position = findPosition(part, text);
  return position === 0 ? text : spliceText(text, position - 1, part.length, replacement);
}

function replaceAll(text: string, part: string, replacement: string): string {
  const segments = splitText(text, part);
  checkStringLength(text.length + (segments.length - 1) * (replacement.length - part.length));
  return segments.join(replacement);
}

function repeatText(text: string, count: number): string {
  checkStringLength(text.length * getCount(count));
  return text && text.repeat(getCount(count));
}

export const STRINGS_FAMILY: BuiltinFamily = {
  title: 'Text',
  builtins: [
    definePureFunction({
      name: 'string_length',
      parameters: [TEXT],
      returns: 'number',
      description: 'The number of characters.',
      example: 'size = string_length("fox"); // 3',
      call: (text) => text.length,
    }),
    definePureFunction({
      name: 'string_char_at',
      parameters: [TEXT, ...declareNumbers('position')],
      returns: 'string',
      description: 'The character at a position. The first is at 1.',
      example: 'letter = string_char_at("fox", 1); // "f"',
      call: (text, position) => text.charAt(getOffset(position)),
    }),
    definePureFunction({
      name: 'string_ord_at',
      parameters: [TEXT, ...declareNumbers('position')],
      returns: 'number',
      description: 'The code of the character at a position, or -1 past the end.',
      example: 'code = string_ord_at("ABC", 2); // 66',
      call: (text, position) => text.codePointAt(getOffset(position)) ?? -1,
    }),
    definePureFunction({
      name: 'string_pos',
      parameters: [PART, TEXT],
      returns: 'number',
      description: 'The position at which a part first appears in the text, or 0 if it does not.',
      example: 'position = string_pos("o", "fox"); // 2',
      call: findPosition,
    }),
    definePureFunction({
      name: 'string_count',
      parameters: [PART, TEXT],
      returns: 'number',
      description: 'How many times a part appears in the text.',
      example: 'count = string_count("a", "banana"); // 3',
      call: (part, text) => splitText(text, part).length - 1,
    }),
    definePureFunction({
      name: 'string_copy',
      parameters: [TEXT, ...declareNumbers('position', 'count')],
      returns: 'string',
      description: 'A number of characters, starting at a position.',
      example: 'word = string_copy("red fox", 5, 3); // "fox"',
      call: (text, position, count) =>
        text.slice(getOffset(position), getOffset(position) + getCount(count)),
    }),
    definePureFunction({
      name: 'string_delete',
      parameters: [TEXT, ...declareNumbers('position', 'count')],
      returns: 'string',
      description: 'The text without a number of characters, starting at a position.',
      example: 'word = string_delete("red fox", 1, 4); // "fox"',
      call: (text, position, count) =>
        roundToEven(position) < 1
          ? text
          : spliceText(text, getOffset(position), getCount(count), ''),
    }),
    definePureFunction({
      name: 'string_insert',
      parameters: [PART, TEXT, ...declareNumbers('position')],
      returns: 'string',
      description: 'The text with a part put in at a position.',
      example: 'word = string_insert("l", "sime", 2); // "slime"',
      call: (part, text, position) => spliceText(text, getOffset(position), 0, part),
    }),
    definePureFunction({
      name: 'string_replace',
      parameters: [TEXT, PART, REPLACEMENT],
      returns: 'string',
      description: 'The text with a part replaced where it first appears.',
      example: 'word = string_replace("a-b-c", "-", "+"); // "a+b-c"',
      call: replaceFirst,
    }),
    definePureFunction({
      name: 'string_replace_all',
      parameters: [TEXT, PART, REPLACEMENT],
      returns: 'string',
      description: 'The text with a part replaced everywhere.',
      example: 'word = string_replace_all("a-b-c", "-", "+"); // "a+b+c"',
      call: replaceAll,
    }),
    definePureFunction({
      name: 'string_repeat',
      parameters: [TEXT, ...declareNumbers('count')],
      returns: 'string',
      description: 'The text several times in a row.',
      example: 'stars = string_repeat("*", 3); // "***"',
      call: repeatText,
    }),
    definePureFunction({
      name: 'string_upper',
      parameters: [TEXT],
      returns: 'string',
      description: 'The text in capital letters.',
      example: 'word = string_upper("Fox"); // "FOX"',
      call: (text) => text.toUpperCase(),
    }),
    definePureFunction({
      name: 'string_lower',
      parameters: [TEXT],
      returns: 'string',
      description: 'The text in small letters.',
      example: 'word = string_lower("Fox"); // "fox"',
      call: (text) => text.toLowerCase(),
    }),
    definePureFunction({
      name: 'string_trim',
      parameters: [TEXT],
      returns: 'string',
      description: 'The text without spaces at its start and end.',
      example: 'word = string_trim("  fox "); // "fox"',
      call: (text) => text.trim(),
    }),
    definePureFunction({
      name: 'string_letters',
      parameters: [TEXT],
      returns: 'string',
      description: 'Only the letters A to Z of the text.',
      example: 'word = string_letters("Level 2!"); // "Level"',
      call: (text) => text.replace(/[^A-Za-z]/g, ''),
    }),
    definePureFunction({
      name: 'string_digits',
      parameters: [TEXT],
      returns: 'string',
      description: 'Only the digits of the text.',
      example: 'digits = string_digits("Level 2!"); // "2"',
      call: (text) => text.replace(/\D/g, ''),
    }),
    definePureFunction({
      name: 'string_lettersdigits',
      parameters: [TEXT],
      returns: 'string',
      description: 'Only the letters A to Z and the digits of the text.',
      example: 'word = string_lettersdigits("Level 2!"); // "Level2"',
      call: (text) => text.replace(/[^A-Za-z\d]/g, ''),
    }),
  ],
};
