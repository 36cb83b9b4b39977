// Phone keyboards replace straight quotes with curly ones, and the pair depends on the locale.
const DOUBLE_QUOTES = '"“”„';
const SINGLE_QUOTES = "'‘’‚";

const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', t: '\t', '"': '"', '\\': '\\' };

export function isQuote(character: string): boolean {
  return DOUBLE_QUOTES.includes(character) || SINGLE_QUOTES.includes(character);
}

/** A straight quote is closed only by itself, so curly quotes inside it stay text. */
function getClosingQuotes(openingQuote: string): string {
  if (openingQuote === '"' || openingQuote === "'") return openingQuote;
  return DOUBLE_QUOTES.includes(openingQuote) ? DOUBLE_QUOTES : SINGLE_QUOTES;
}

/** Returns the offset after the string that opens at `start`; undefined if it is unterminated. */
export function findStringEnd(
  source: string,
  start: number,
  canEscapeQuote: boolean,
): number | undefined {
  const closingQuotes = getClosingQuotes(source[start]);
  const hasEscapes = canEscapeQuote && DOUBLE_QUOTES.includes(source[start]);
  for (let offset = start + 1; offset < source.length; offset++) {
    const character = source[offset];
    if (closingQuotes.includes(character)) return offset + 1;
    if (hasEscapes && character === '\\' && source[offset + 1] in ESCAPED_CHARACTERS) offset++;
  }
  return undefined;
}

/** Returns the value of a `string` token. */
export function decodeString(literal: string): string {
  const content = literal.slice(1, -1);
  if (!DOUBLE_QUOTES.includes(literal[0])) return content;
  return content.replace(/\\([nt"\\])/g, (_match, key: string) => ESCAPED_CHARACTERS[key]);
}

/** Returns a string literal whose value is `text`. */
export function quoteString(text: string): string {
  return `"${text.replace(/["\\]/g, '\\$&').replace(/\n/g, '\\n')}"`;
}

/** Returns the value of a `number` token. */
export function decodeNumber(literal: string): number {
  return Number(literal.replace('$', '0x'));
}
