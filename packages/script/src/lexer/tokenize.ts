import { findStringEnd, isQuote } from './literals';
import { KEYWORDS, type Token, type TokenKind } from './token';

// Includes the zero-width spaces and direction marks that text copied from web pages contains.
const WHITESPACE_PATTERN = /[\s\u200b-\u200f\u2060]*/y;

/** The most frequent kinds come first, so the symbol pattern must exclude `//` and `.5`. */
const TOKEN_PATTERNS: readonly { kind: TokenKind; pattern: RegExp }[] = [
  {
    kind: 'symbol',
    pattern:
      /[(){}\],;?~—–−]|\[[|?#@]?|\.(?!\d)|<<=?|>>=?|<>|([-+&|^])\1|(?!\/\/)[-+*/%&|^<>=!:]=?/y,
  },
  { kind: 'identifier', pattern: /[A-Za-z_]\w*/y },
  { kind: 'number', pattern: /(?:\$|0x)[\dA-Fa-f]+|\d+(?:\.(?![A-Za-z_])\d*)?|\.\d+/y },
  { kind: 'comment', pattern: /(?:\/\/|#(?:end)?region\b)[^\r\n]*/y },
  { kind: 'keyword', pattern: /#(?:define|macro)\b/y },
];

/** Returns the offset after the match of the sticky `pattern` at `start`, or `start` if none. */
function findMatchEnd(pattern: RegExp, source: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(source) ? pattern.lastIndex : start;
}

function createToken(kind: TokenKind, source: string, start: number, end: number): Token {
  const text = source.slice(start, end);
  const isKeyword = kind === 'identifier' && KEYWORDS.has(text);
  return { kind: isKeyword ? 'keyword' : kind, text, start, end };
}

function readToken(source: string, start: number, canEscapeQuote: boolean): Token {
  if (source.startsWith('/*', start)) {
    // As in classic GML, a comment that is never closed runs to the end of the source.
    const closingOffset = source.indexOf('*/', start + 2);
    const end = closingOffset < 0 ? source.length : closingOffset + 2;
    return createToken('comment', source, start, end);
  }
  for (const { kind, pattern } of TOKEN_PATTERNS) {
    const end = findMatchEnd(pattern, source, start);
    if (end > start) return createToken(kind, source, start, end);
  }
  if (isQuote(source[start])) {
    const end = findStringEnd(source, start, canEscapeQuote);
    return createToken(end ? 'string' : 'unterminatedString', source, start, end ?? source.length);
  }
  const [character] = source.slice(start, start + 2);
  return createToken('invalid', source, start, start + character.length);
}

function readTokens(source: string, canEscapeQuote: boolean): Token[] {
  const tokens: Token[] = [];
  let offset = findMatchEnd(WHITESPACE_PATTERN, source, 0);
  while (offset < source.length) {
    const token = readToken(source, offset, canEscapeQuote);
    tokens.push(token);
    offset = findMatchEnd(WHITESPACE_PATTERN, source, token.end);
  }
  return tokens;
}

function isMalformed({ kind }: Token): boolean {
  return kind === 'invalid' || kind === 'unterminatedString';
}

/** Splits any text into tokens, comments included and whitespace excluded. Never throws. */
export function tokenize(source: string): Token[] {
  const tokens = readTokens(source, true);
  if (!source.includes('\\"') || !tokens.some(isMalformed)) return tokens;

  // Classic GML has no escapes, so "\" is a whole string there. That reading applies only to a
  // source that is malformed otherwise, so it changes the meaning of no valid code.
  const classicTokens = readTokens(source, false);
  return classicTokens.some(isMalformed) ? tokens : classicTokens;
}
