import { tokenize } from '../lexer/tokenize';
import type { Problem } from '../problem';
import { readExpression } from './expressions';
import { readStatements } from './statements';
import type { Expression, Program } from './syntaxTree';
import { ParseError, TokenStream } from './TokenStream';

/** Either a syntax tree or the first syntax error. */
export type ParseResult<Tree> =
  { tree: Tree; problem?: undefined } | { tree?: undefined; problem: Problem };

/**
 * A string that lacks its closing quote ends at the opening quote of the next one, and parsing
 * fails on that later line. Returns the problem at the first string if that is the cause.
 */
function relocateQuoteProblem(source: string, problem: Problem): Problem {
  const tokens = tokenize(source);
  if (tokens[tokens.length - 1]?.kind !== 'unterminatedString') return problem;
  const cause = tokens.find(
    ({ kind, text, end }) =>
      kind === 'string' &&
      text.includes('\n') &&
      end <= problem.start &&
      !source.slice(end, problem.start).includes('\n'),
  );
  if (!cause) return problem;
  return { code: 'unterminatedString', details: {}, start: cause.start, end: cause.end };
}

function runParser<Tree>(source: string, read: (stream: TokenStream) => Tree): ParseResult<Tree> {
  const stream = new TokenStream(source);
  try {
    const tree = read(stream);
    if (!stream.isAtEnd()) stream.rejectToken('unexpectedToken');
    return { tree };
  } catch (error) {
    if (error instanceof ParseError)
      return { problem: relocateQuoteProblem(source, error.problem) };
    throw error;
  }
}

function readProgram(stream: TokenStream): Program {
  const body = readStatements(stream, []);
  while (stream.accept('#define')) {
    const identifier = stream.expectIdentifier();
    const section = readStatements(stream, []);
    stream.declarations.push({ kind: 'define', ...identifier, parameters: [], body: section });
  }
  return { body, declarations: stream.declarations };
}

/** Parses a script, a Code action or room start code. Never throws. */
export function parseProgram(source: string): ParseResult<Program> {
  return runParser(source, readProgram);
}

/**
 * Parses text that must be exactly one expression. It may hold no comment, which could hide the
 * code that the text is inserted into. Never throws.
 */
export function parseExpression(source: string): ParseResult<Expression> {
  return runParser(source, (stream) => {
    const comment = tokenize(source).find((token) => token.kind === 'comment');
    if (comment) stream.reject('unexpectedToken', comment, { name: comment.text });
    return readExpression(stream);
  });
}
