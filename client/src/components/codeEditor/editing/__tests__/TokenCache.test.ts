import { tokenize } from '@spritefold/script';
import fc from 'fast-check';

import { TokenCache } from '../TokenCache';

describe('TokenCache', () => {
  it('returns only the tokens of the range', () => {
    const tokens = new TokenCache().getTokens('a\nb\nc\n', { start: 2, end: 4 });

    expect(tokens.map((token) => token.text)).toEqual(['b']);
  });

  it('gives the tokens of a fresh lexer after any edits and scrolling', () => {
    const text = fc.constantFrom('a', '1', '.', ' ', '\n', '"', '/', '*', '/*', '*/', '=', '');
    const edit = fc.record({
      position: fc.nat(),
      deleteCount: fc.nat(1),
      text,
      viewEnd: fc.nat(20),
    });

    fc.assert(
      fc.property(fc.array(edit, { minLength: 30 }), (edits) => {
        const cache = new TokenCache();
        let code = 'a = 1;\nb = "2";\n/* c */\n';
        for (const { position, deleteCount, text, viewEnd } of edits) {
          const offset = position % (code.length + 1);
          code = code.slice(0, offset) + text + code.slice(offset + deleteCount);
          const lineEnd = code.indexOf('\n', viewEnd);
          cache.getTokens(code, { start: 0, end: lineEnd < 0 ? code.length : lineEnd });
        }
        expect(cache.getTokens(code, { start: 0, end: code.length })).toEqual(tokenize(code));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
