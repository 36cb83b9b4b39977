import { tokenize } from '@spritefold/script';

import { highlightCode, SYNTAX_COLORS } from '../highlighting';

function getSpans(code) {
  return highlightCode(code, tokenize(code), new Set(['fox']));
}

describe('highlightCode', () => {
  it.each([
    ['if (a) {}', 'if', SYNTAX_COLORS.keyword],
    ['a = fox;', 'fox', SYNTAX_COLORS.resource],
    ['a = c_red;', 'c_red', SYNTAX_COLORS.constant],
    ['power = power(a, b);', 'power', SYNTAX_COLORS.function],
  ])('colours only one word of %s', (code, text, color) => {
    expect(getSpans(code).filter((span) => span.color)).toEqual([{ text, color }]);
  });

  it('keeps every character of unfinished code', () => {
    const code = '  if (fox\t§ 1 // note\n"open ';

    expect(
      getSpans(code)
        .map((span) => span.text)
        .join(''),
    ).toBe(code);
  });
});
