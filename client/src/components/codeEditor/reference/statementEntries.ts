import type { Completion } from '../editing/completions';

/** An item of the function list. */
export interface ReferenceEntry extends Completion {
  /** How it is written. It starts with `name`. */
  usage: string;
  description: string;
  example?: string;
}

function defineBlockEntry(
  name: string,
  subject: string,
  texts: Pick<ReferenceEntry, 'description' | 'example'>,
): ReferenceEntry {
  return {
    name,
    kind: 'keyword',
    usage: `${name} (${subject}) { … }`,
    snippet: { before: `${name} (`, after: ') {\n  \n}' },
    ...texts,
  };
}

export const STATEMENT_ENTRIES: readonly ReferenceEntry[] = [
  defineBlockEntry('if', 'condition', {
    description: 'Runs code only when something is true. Code after else runs when it is not.',
    example: 'if (score >= 100) {\n  room_goto_next();\n} else {\n  score += 10;\n}',
  }),
  {
    name: 'var',
    kind: 'keyword',
    usage: 'var name = value;',
    snippet: { before: 'var ' },
    description:
      'Makes a variable that lasts until this code ends. Without var, a variable belongs to the instance.',
    example: 'var gap = room_width - x;',
  },
  defineBlockEntry('with', 'object', {
    description:
      'Runs code on every instance of an object. Inside, other is the instance that started it.',
    example: 'with (enemy) {\n  instance_destroy();\n}',
  }),
  defineBlockEntry('repeat', 'count', {
    description: 'Runs code a number of times.',
    example: 'repeat (5) {\n  instance_create(random(320), 0, coin);\n}',
  }),
  {
    name: 'for',
    kind: 'keyword',
    usage: 'for (start; condition; step) { … }',
    snippet: { before: 'for (var i = 0; i < ', after: '; i++) {\n  \n}' },
    description: 'Runs code again and again while it counts.',
    example: 'for (var i = 0; i < 10; i++) {\n  instance_create(i * 32, 0, wall);\n}',
  },
  defineBlockEntry('while', 'condition', {
    description: 'Runs code again and again for as long as something is true.',
    example: 'while (!place_free(x, y)) {\n  y -= 1;\n}',
  }),
  {
    name: 'switch',
    kind: 'keyword',
    usage: 'switch (value) { case …: }',
    snippet: { before: 'switch (', after: ') {\n  case 0:\n    break;\n}' },
    description: 'Jumps to the case that matches a value, and runs until break.',
    example: 'switch (state) {\n  case "run": speed = 4; break;\n  default: speed = 0;\n}',
  },
  defineBlockEntry('after', 'seconds', {
    description: 'Runs code later. The code below it carries on at once.',
    example: 'after (2) {\n  instance_destroy();\n}',
  }),
  {
    name: 'global',
    kind: 'keyword',
    usage: 'global.name',
    snippet: { before: 'global.' },
    description: 'A variable that the whole game shares, in every room.',
    example: 'global.coins = 0;',
  },
];
