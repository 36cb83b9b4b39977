import { BUILTINS } from '@spritefold/engine';
import type { Token, TokenKind } from '@spritefold/script';

import type { ColorName } from '../../theme';

export const SYNTAX_COLORS = {
  keyword: 'scoreActions',
  function: 'moveActions',
  resource: 'drawActions',
  constant: 'controlActions',
  variable: 'textPrimary',
} satisfies Record<string, ColorName>;

export type NameKind = keyof typeof SYNTAX_COLORS;

const TOKEN_COLORS: Partial<Record<TokenKind, ColorName>> = {
  keyword: SYNTAX_COLORS.keyword,
  number: SYNTAX_COLORS.constant,
  string: 'mainActions',
  unterminatedString: 'mainActions',
  comment: 'textSecondary',
  invalid: 'error',
};

export interface CodeSpan {
  text: string;
  /** Absent for plain text. */
  color?: ColorName;
}

function getTokenColor(
  token: Token,
  isCalled: boolean,
  resourceNames: ReadonlySet<string>,
): ColorName | undefined {
  if (token.kind !== 'identifier') return TOKEN_COLORS[token.kind];
  const builtinKind = BUILTINS.get(token.text)?.kind;
  if (builtinKind === 'variable') return undefined;
  if (resourceNames.has(token.text)) return SYNTAX_COLORS.resource;
  if (builtinKind === 'constant') return SYNTAX_COLORS.constant;
  if (isCalled && token.text === 'after') return SYNTAX_COLORS.keyword;
  return isCalled && builtinKind === 'function' ? SYNTAX_COLORS.function : undefined;
}

/** Splits all of `code` into spans, of which only those at `tokens` can have a colour. */
export function highlightCode(
  code: string,
  tokens: readonly Token[],
  resourceNames: ReadonlySet<string>,
): CodeSpan[] {
  const spans: CodeSpan[] = [];
  let offset = 0;
  tokens.forEach((token, index) => {
    const color = getTokenColor(token, tokens[index + 1]?.text === '(', resourceNames);
    if (!color) return;
    if (token.start > offset) spans.push({ text: code.slice(offset, token.start) });
    spans.push({ text: token.text, color });
    offset = token.end;
  });
  if (offset < code.length) spans.push({ text: code.slice(offset) });
  return spans;
}
