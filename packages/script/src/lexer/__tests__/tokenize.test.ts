import fc from 'fast-check';

import { tokenize } from '../tokenize';

describe('tokenize', () => {
  it.each([
    ['hp_2', 'identifier'],
    ['repeat', 'keyword'],
    ['#define', 'keyword'],
    ['$FF00ff', 'number'],
    ['.5', 'number'],
    ['"a // b"', 'string'],
    ['„a“', 'string'],
    ['"a\n', 'unterminatedString'],
    ['// "a', 'comment'],
    ['/* a\nb */', 'comment'],
    ['/* never closed', 'comment'],
    ['#region Movement', 'comment'],
    ['<<=', 'symbol'],
    ['[?', 'symbol'],
    ['🦊', 'invalid'],
  ])('reads %j as one %s', (text, kind) => {
    expect(tokenize(text)).toEqual([{ kind, text, start: 0, end: text.length }]);
  });

  it('leaves the dot after a number to a member name', () => {
    expect(tokenize('100001.x').map((token) => token.text)).toEqual(['100001', '.', 'x']);
  });

  it('skips the invisible characters of copied text', () => {
    expect(tokenize('\uFEFFa\u00A0\u200B\u200Eb').map((token) => token.text)).toEqual(['a', 'b']);
  });

  it('keeps every character of any text except whitespace', () => {
    const removeWhitespace = (text) => text.replace(/[\s\u200b-\u200f\u2060]/g, '');

    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (source) => {
        const text = tokenize(source)
          .map((token) => token.text)
          .join('');
        expect(removeWhitespace(text)).toBe(removeWhitespace(source));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
