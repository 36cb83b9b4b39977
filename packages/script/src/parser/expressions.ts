import { decodeNumber, decodeString } from '../lexer/literals';
import type { BinaryOperator, Collection, Expression, UnaryOperator } from './syntaxTree';
import type { TokenStream } from './TokenStream';

/** Loosest first. */
const PRECEDENCE_LEVELS: readonly BinaryOperator[][] = [
  ['||'],
  ['^^'],
  ['&&'],
  ['==', '!=', '<', '<=', '>', '>='],
  ['&', '|', '^'],
  ['<<', '>>'],
  ['+', '-'],
  ['*', '/', 'div', '%'],
];

const BINARY_OPERATORS = new Map<string, { operator: BinaryOperator; precedence: number }>(
  PRECEDENCE_LEVELS.flatMap((operators, precedence) =>
    operators.map((operator) => [operator, { operator, precedence }] as const),
  ),
);

const UNARY_OPERATORS: readonly UnaryOperator[] = ['-', '+', '!', '~'];

const COLLECTIONS = new Map<string, { collection: Collection; indexCounts: number[] }>([
  ['[', { collection: 'array', indexCounts: [1, 2] }],
  ['[@', { collection: 'array', indexCounts: [1, 2] }],
  ['[|', { collection: 'list', indexCounts: [1] }],
  ['[?', { collection: 'map', indexCounts: [1] }],
  ['[#', { collection: 'grid', indexCounts: [2] }],
]);

const MISSPELLED_OPERATORS: ReadonlyMap<string, string> = new Map([
  ['=>', '>='],
  ['=<', '<='],
  ['===', '=='],
  ['!==', '!='],
]);

const CALL_QUALIFIERS = ['scripts', 'builtins'];

export function readExpression(stream: TokenStream): Expression {
  return stream.parseNested(() => {
    const condition = readBinary(stream, 0);
    if (!stream.accept('?')) return condition;
    const whenTrue = readExpression(stream);
    stream.expect(':');
    const whenFalse = readExpression(stream);
    const range = stream.getRangeFrom(condition);
    return { kind: 'conditional', condition, whenTrue, whenFalse, ...range };
  });
}

function readBinary(stream: TokenStream, minPrecedence: number): Expression {
  const first = stream.peek();
  let left = readUnary(stream);
  for (;;) {
    const symbol = stream.peekSymbol();
    const entry = BINARY_OPERATORS.get(symbol === '=' ? '==' : symbol);
    if (!entry || entry.precedence < minPrecedence) return left;
    stream.next();
    const right = stream.parseNested(() => readBinary(stream, entry.precedence + 1));
    left = { kind: 'binary', operator: entry.operator, left, right, ...stream.getRangeFrom(first) };
    stream.increaseDepth();
  }
}

function peekUpdateOperator(stream: TokenStream): '+' | '-' | undefined {
  const symbol = stream.peekSymbol();
  if (symbol === '++') return '+';
  return symbol === '--' ? '-' : undefined;
}

/** Reads an operand: everything that binds tighter than a binary operator. */
export function readUnary(stream: TokenStream): Expression {
  const first = stream.peek();
  const symbol = stream.peekSymbol();
  const operator = UNARY_OPERATORS.find((candidate) => candidate === symbol);
  if (operator) {
    stream.next();
    const operand = stream.parseNested(() => readUnary(stream));
    return { kind: 'unary', operator, operand, ...stream.getRangeFrom(first) };
  }

  const prefix = peekUpdateOperator(stream);
  if (prefix) stream.next();
  const target = readSelectors(stream, readPrimary(stream));
  const postfix = prefix || stream.isAtLineStart() ? undefined : peekUpdateOperator(stream);
  // In `if (done) ++count`, the operator belongs to the next statement.
  const hasPostfix = postfix && stream.peekSymbol(-1) !== ')' && target.kind !== 'literal';
  if (hasPostfix) stream.next();

  const updateOperator = hasPostfix ? postfix : prefix;
  if (!updateOperator) return target;
  const range = stream.getRangeFrom(first);
  return { kind: 'update', operator: updateOperator, isPrefix: !hasPostfix, target, ...range };
}

/** Reads the `.name` and `[index]` selectors that follow `owner`. */
function readSelectors(stream: TokenStream, owner: Expression): Expression {
  const selection = stream.accept('.') ? readMember(stream, owner) : readIndex(stream, owner);
  return selection ? stream.parseNested(() => readSelectors(stream, selection)) : owner;
}

function readMember(stream: TokenStream, owner: Expression): Expression {
  // A keyword is allowed here, so that `sprites.repeat` can name a resource.
  const { kind, text, start, end } = stream.peek();
  if (kind !== 'identifier' && (kind !== 'keyword' || text.startsWith('#'))) {
    stream.rejectToken('expectedName');
  }
  stream.next();
  const member = { name: text, start, end };
  const isQualifier = owner.kind === 'name' && CALL_QUALIFIERS.includes(owner.name);
  if (!isQualifier || stream.peekSymbol() !== '(') {
    return { kind: 'member', owner, member, ...stream.getRangeFrom(owner) };
  }
  const callArguments = readList(stream, ')');
  const range = stream.getRangeFrom(owner);
  return {
    kind: 'call',
    qualifier: owner.name,
    callee: member,
    arguments: callArguments,
    ...range,
  };
}

function readIndex(stream: TokenStream, owner: Expression): Expression | undefined {
  const entry = COLLECTIONS.get(stream.peekSymbol());
  if (!entry) return undefined;
  const opening = stream.next();
  // In classic GML, `a[]` means `a`.
  if (opening.text === '[' && stream.accept(']')) return owner;
  const indices = [readListItem(stream)];
  const hasSecondIndex = entry.indexCounts.includes(2) && stream.peekSymbol() === ',';
  if (hasSecondIndex || !entry.indexCounts.includes(1)) {
    stream.expect(',');
    indices.push(readListItem(stream));
  }
  stream.expectClosing(']', opening);
  const range = stream.getRangeFrom(owner);
  return { kind: 'index', owner, collection: entry.collection, indices, ...range };
}

/** A list is a nesting level of its own, which keeps nested `map` calls within Hermes' limit. */
function readListItem(stream: TokenStream): Expression {
  return stream.parseNested(() => readExpression(stream));
}

/** Reads an opening bracket and comma-separated expressions. A trailing comma is allowed. */
function readList(stream: TokenStream, closingSymbol: string): Expression[] {
  const opening = stream.next();
  const expressions: Expression[] = [];
  while (stream.peekSymbol() !== closingSymbol && !stream.isAtEnd()) {
    expressions.push(readListItem(stream));
    if (!stream.accept(',')) break;
  }
  const isAtOperand = stream.peekSymbol() === '';
  stream.expectClosing(
    closingSymbol,
    opening,
    isAtOperand ? 'expectedSeparator' : 'expectedSymbol',
  );
  return expressions;
}

function readNameOrCall(stream: TokenStream): Expression {
  const identifier = stream.expectIdentifier();
  if (stream.peekSymbol() !== '(') return { kind: 'name', ...identifier };
  const callArguments = readList(stream, ')');
  const range = stream.getRangeFrom(identifier);
  return { kind: 'call', callee: identifier, arguments: callArguments, ...range };
}

function readLiteral(stream: TokenStream, value: number | string): Expression {
  if (value === Infinity) stream.rejectToken('numberTooLarge');
  const { start, end } = stream.next();
  return { kind: 'literal', value, start, end };
}

function readPrimary(stream: TokenStream): Expression {
  const token = stream.peek();
  if (token.kind === 'identifier') return readNameOrCall(stream);
  if (token.kind === 'number') return readLiteral(stream, decodeNumber(token.text));
  if (token.kind === 'string') return readLiteral(stream, decodeString(token.text));

  switch (stream.peekSymbol()) {
    case 'true':
      return readLiteral(stream, 1);
    case 'false':
      return readLiteral(stream, 0);
    case 'self':
    case 'other':
    case 'global':
      return { kind: 'name', name: stream.next().text, ...stream.getRangeFrom(token) };
    case '[':
      return { kind: 'array', elements: readList(stream, ']'), ...stream.getRangeFrom(token) };
    case '(': {
      stream.next();
      const expression = readExpression(stream);
      stream.expectClosing(')', token);
      return expression;
    }
    default:
      return rejectMissingExpression(stream);
  }
}

function rejectMissingExpression(stream: TokenStream): never {
  const precedingText = stream.peek(-1).text;
  const suggestion = MISSPELLED_OPERATORS.get(precedingText + stream.peek().text);
  const details = { precedingText, suggestion };
  // After `x =` and a line break, the fault is on the unfinished line and not on the next one.
  if (stream.peekSymbol() !== '' && stream.isAtLineStart()) {
    stream.reject('expectedExpression', stream.peek(-1), details);
  }
  return stream.rejectToken('expectedExpression', details);
}
