import type { Token } from '../lexer/token';
import { tokenize } from '../lexer/tokenize';
import type { Problem, ProblemDetails, SourceRange, SyntaxProblemCode } from '../problem';
import type { Declaration, Identifier } from './syntaxTree';

const MAX_NESTING_DEPTH = 200;

const CANONICAL_SYMBOLS: ReadonlyMap<string, string> = new Map([
  ['begin', '{'],
  ['end', '}'],
  ['and', '&&'],
  ['or', '||'],
  ['xor', '^^'],
  ['not', '!'],
  ['mod', '%'],
  ['<>', '!='],
  [':=', '='],
  // Phone keyboards and web pages substitute these dashes.
  ['—', '--'],
  ['–', '-'],
  ['−', '-'],
]);

/** Unwinds the parser to its entry point, which returns `problem`. */
export class ParseError extends Error {
  constructor(readonly problem: Problem) {
    super(`${problem.code} at offset ${problem.start}`);
  }
}

/** The parser's state: a cursor over the tokens of one source, without its comments. */
export class TokenStream {
  readonly declarations: Declaration[] = [];
  private readonly tokens: Token[];
  private readonly endToken: Token;
  private index = 0;
  private depth = 0;

  constructor(private readonly source: string) {
    this.tokens = tokenize(source).filter((token) => token.kind !== 'comment');
    const end = this.tokens[this.tokens.length - 1]?.end ?? 0;
    this.endToken = { kind: 'symbol', text: '', start: end, end };
  }

  isAtEnd(): boolean {
    return this.index >= this.tokens.length;
  }

  peek(distance = 0): Token {
    return this.tokens[this.index + distance] ?? this.endToken;
  }

  /** Returns the canonical spelling of a keyword or symbol, and '' for any other token. */
  peekSymbol(distance = 0): string {
    const { kind, text } = this.peek(distance);
    if (kind !== 'keyword' && kind !== 'symbol') return '';
    return CANONICAL_SYMBOLS.get(text) ?? text;
  }

  isAtLineStart(distance = 0): boolean {
    const gap = this.source.slice(this.peek(distance - 1).end, this.peek(distance).start);
    return /[\r\n]/.test(gap);
  }

  next(): Token {
    const token = this.peek();
    this.index++;
    return token;
  }

  /** Consumes the next token if it is `symbol`. */
  accept(symbol: string): boolean {
    const isMatch = this.peekSymbol() === symbol;
    if (isMatch) this.index++;
    return isMatch;
  }

  expect(symbol: string): Token {
    if (this.peekSymbol() !== symbol) this.rejectToken('expectedSymbol', { expected: symbol });
    return this.next();
  }

  /**
   * Consumes the bracket that closes `opening`. If the line ends without it, the problem is at
   * `opening`; otherwise it is `code`, at the next token.
   */
  expectClosing(symbol: string, opening: Token, code: SyntaxProblemCode = 'expectedSymbol'): void {
    if (this.accept(symbol)) return;
    if (this.isAtEnd() || this.isAtLineStart()) {
      this.reject('unclosedBracket', opening, { name: opening.text, expected: symbol });
    }
    this.rejectToken(code, { expected: symbol });
  }

  expectIdentifier(): Identifier {
    if (this.peek().kind !== 'identifier') this.rejectToken('expectedName');
    const { text, start, end } = this.next();
    return { name: text, start, end };
  }

  /** Returns the range from the start of `first` to the end of the last consumed token. */
  getRangeFrom(first: SourceRange): SourceRange {
    return { start: first.start, end: this.peek(-1).end };
  }

  getText({ start, end }: SourceRange): string {
    return this.source.slice(start, end);
  }

  /** Runs `parse` one nesting level deeper. The limit protects the stack of every later stage. */
  parseNested<Node>(parse: () => Node): Node {
    const outerDepth = this.depth;
    this.increaseDepth();
    const node = parse();
    this.depth = outerDepth;
    return node;
  }

  /** Adds a nesting level that lasts until the enclosing `parseNested` returns. */
  increaseDepth(): void {
    this.depth++;
    if (this.depth > MAX_NESTING_DEPTH) {
      this.reject('nestingTooDeep', this.peek());
    }
  }

  /** Fails at the next token, with `code` unless a more specific cause is known. */
  rejectToken(code: SyntaxProblemCode, details: ProblemDetails = {}): never {
    const token = this.peek();
    if (token.kind === 'invalid') this.reject('invalidCharacter', token, { name: token.text });
    if (token.kind === 'unterminatedString') this.reject('unterminatedString', token);
    // `end = 1` closes a block before it fails, so the keyword may be the previous token.
    const distance = code === 'unexpectedToken' && token.text === '=' ? -1 : 0;
    const target = this.peek(distance);
    if (target.kind === 'keyword' && this.peek(distance + 1).text === '=') {
      this.reject('reservedName', target, { name: target.text });
    }
    this.reject(code, token, { ...details, name: token.text });
  }

  reject(code: SyntaxProblemCode, range: SourceRange, details: ProblemDetails = {}): never {
    throw new ParseError({ code, details, start: range.start, end: range.end });
  }
}
