import { findKeywordSuggestion } from '../suggestion';
import { readExpression, readUnary } from './expressions';
import type { BinaryOperator, Statement } from './syntaxTree';
import type { TokenStream } from './TokenStream';

const COMPOUND_OPERATORS: readonly BinaryOperator[] = [
  '+',
  '-',
  '*',
  '/',
  '%',
  '&',
  '|',
  '^',
  '<<',
  '>>',
];

const TARGET_START_SYMBOLS = ['(', '++', '--', 'self', 'other', 'global'];

const EXPRESSION_KEYWORDS = ['self', 'other', 'global', 'true', 'false', 'not'];

export function readAssignmentOrCall(stream: TokenStream): Statement {
  const first = stream.peek();
  if (first.kind !== 'identifier' && !TARGET_START_SYMBOLS.includes(stream.peekSymbol())) {
    stream.rejectToken(stream.isAtEnd() ? 'expectedStatement' : 'unexpectedToken');
  }

  const target = readUnary(stream);
  const range = stream.getRangeFrom(first);
  if (target.kind === 'call') return { kind: 'call', call: target, ...range };
  if (target.kind === 'update') {
    const value = { kind: 'literal', value: 1, ...range } as const;
    return {
      kind: 'assignment',
      target: target.target,
      operator: target.operator,
      value,
      ...range,
    };
  }

  const symbol = stream.peekSymbol();
  const operator = COMPOUND_OPERATORS.find((candidate) => `${candidate}=` === symbol);
  if (!operator && symbol !== '=') {
    if (stream.peek().kind === 'invalid') stream.rejectToken('invalidCharacter');
    const name = stream.getText(range);
    const suggestion = findKeywordSuggestion(name);
    stream.reject('expectedAssignment', range, { name, actual: symbol, suggestion });
  }
  stream.next();
  const value = readExpression(stream);
  return { kind: 'assignment', target, operator, value, ...stream.getRangeFrom(first) };
}

export function readReturn(stream: TokenStream): Statement {
  const keyword = stream.next();
  const { kind, text } = stream.peek();
  const isAtStatement = kind === 'keyword' && !EXPRESSION_KEYWORDS.includes(text);
  const hasValue = !isAtStatement && !['', ';', '}'].includes(text);
  const value = hasValue ? readExpression(stream) : undefined;
  return { kind: 'return', value, ...stream.getRangeFrom(keyword) };
}
