import { type SourceRange, type Token, tokenize } from '@spritefold/script';

import { getLinePrefix } from './lines';
import { findTextChange } from './textChange';

/**
 * Gives the tokens of a part of a long text that is being edited. Lexing must start at the top,
 * where a comment or string may open, so the tokens above the edited line are kept.
 */
export class TokenCache {
  private code = '';
  /** A prefix of the tokens of `code`. The last one may be cut short. */
  private readonly tokens: Token[] = [];

  /** Returns the tokens that overlap `range`. */
  getTokens(code: string, range: SourceRange): Token[] {
    const changeStart = findTextChange(this.code, code).start;
    this.code = code;
    this.discardFrom(changeStart - getLinePrefix(code, changeStart).length);
    this.extendTo(range.end);

    const firstIndex = this.tokens.findLastIndex((token) => token.end <= range.start) + 1;
    const lastIndex = this.tokens.findLastIndex((token) => token.start < range.end);
    return this.tokens.slice(firstIndex, lastIndex + 1);
  }

  private discardFrom(offset: number): void {
    this.tokens.pop();
    this.tokens.length = this.tokens.findLastIndex((token) => token.end < offset) + 1;
  }

  private extendTo(endOffset: number): void {
    const offset = this.tokens.at(-1)?.end ?? 0;
    for (const token of tokenize(this.code.slice(offset, endOffset))) {
      token.start += offset;
      token.end += offset;
      this.tokens.push(token);
    }
  }
}
