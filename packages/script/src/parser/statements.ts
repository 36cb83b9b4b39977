import { readBracketedDeclarators, readDeclarators } from './declarations';
import { readExpression } from './expressions';
import { readAssignmentOrCall, readReturn } from './simpleStatements';
import type { Statement, SwitchCase } from './syntaxTree';
import type { TokenStream } from './TokenStream';

/** Reads statements up to one of `endSymbols`, a `#define` line or the end of the source. */
export function readStatements(stream: TokenStream, endSymbols: string[]): Statement[] {
  const statements: Statement[] = [];
  const terminators = [...endSymbols, '#define'];
  while (!stream.isAtEnd() && !terminators.includes(stream.peekSymbol())) {
    if (!stream.accept(';')) statements.push(readStatement(stream));
  }
  return statements;
}

function readBlock(stream: TokenStream): Statement[] {
  const opening = stream.expect('{');
  const body = stream.parseNested(() => readStatements(stream, ['}']));
  stream.expectClosing('}', opening);
  return body;
}

/** Reads a block or a single statement, and the semicolons that may precede `else` or `until`. */
function readBody(stream: TokenStream): Statement[] {
  let body: Statement[] = [];
  if (stream.peekSymbol() === '{') body = readBlock(stream);
  else if (stream.peekSymbol() !== ';') body = [stream.parseNested(() => readStatement(stream))];
  while (stream.peekSymbol() === ';') stream.next();
  return body;
}

/** Returns the keyword that starts the next statement, contextual keywords included. */
function peekStatementKeyword(stream: TokenStream): string {
  const { text } = stream.peek();
  if (text === 'after' && isAtAfterStatement(stream)) return text;
  if ((text === 'enum' || text === 'function') && stream.peek(1).kind === 'identifier') return text;
  return stream.peekSymbol();
}

/** Tells `after (seconds) {` from a call of a script named `after`. */
function isAtAfterStatement(stream: TokenStream): boolean {
  let distance = 1;
  let openCount = 0;
  do {
    const { text } = stream.peek(distance++);
    if (text === '') return false;
    if (text === '(') openCount++;
    if (text === ')') openCount--;
  } while (openCount > 0);
  return distance > 2 && stream.peekSymbol(distance) === '{';
}

function readStatement(stream: TokenStream): Statement {
  const first = stream.peek();
  const keyword = peekStatementKeyword(stream);
  switch (keyword) {
    case '{':
      return { kind: 'block', body: readBlock(stream), start: first.start, end: first.end };
    case 'var':
      stream.next();
      return { kind: 'var', declarators: readDeclarators(stream), ...stream.getRangeFrom(first) };
    case 'if':
      return readIf(stream);
    case 'while': {
      const { subject, ...range } = readHeader(stream);
      return { kind: 'while', condition: subject, body: readLoopBody(stream), ...range };
    }
    case 'repeat':
      return { kind: keyword, ...readHeader(stream), body: readBody(stream) };
    case 'after':
      return {
        kind: keyword,
        ...readHeader(stream),
        body: stream.parseNested(() => readBody(stream)),
      };
    case 'with':
      return { kind: keyword, ...readHeader(stream), body: readLoopBody(stream) };
    case 'do':
      stream.next();
      return readUntil(stream, readBody(stream));
    case 'for':
      return readFor(stream);
    case 'switch':
      return stream.parseNested(() => readSwitch(stream));
    case 'break':
    case 'continue':
      return { kind: keyword, ...stream.getRangeFrom(stream.next()) };
    case 'exit':
      return { kind: 'return', ...stream.getRangeFrom(stream.next()) };
    case 'return':
      return readReturn(stream);
    case 'globalvar':
    case 'enum':
    case 'function':
    case '#macro':
      return { kind: 'block', body: readDeclaration(stream), ...stream.getRangeFrom(first) };
    default:
      return readAssignmentOrCall(stream);
  }
}

/** Reads a keyword and the expression after it. */
function readHeader(stream: TokenStream) {
  const keyword = stream.next();
  return { subject: readExpression(stream), ...stream.getRangeFrom(keyword) };
}

function readIf(stream: TokenStream): Statement {
  const { subject, ...range } = readHeader(stream);
  stream.accept('then');
  const body = readBody(stream);
  const elseBody = stream.accept('else') ? readBody(stream) : [];
  return { kind: 'if', condition: subject, body, elseBody, ...range };
}

/** Reads the body of `while` or `with`. A `do` before it starts a loop only if `until` follows. */
function readLoopBody(stream: TokenStream): Statement[] {
  const hasDo = stream.accept('do');
  const body = readBody(stream);
  return hasDo && stream.peekSymbol() === 'until' ? [readUntil(stream, body)] : body;
}

function readUntil(stream: TokenStream, body: Statement[]): Statement {
  const keyword = stream.expect('until');
  const condition = readExpression(stream);
  return { kind: 'doUntil', body, condition, ...stream.getRangeFrom(keyword) };
}

function readFor(stream: TokenStream): Statement {
  const keyword = stream.next();
  const opening = stream.expect('(');
  const hasInitializer = stream.peekSymbol() !== ';';
  const initializer = hasInitializer ? [stream.parseNested(() => readStatement(stream))] : [];
  stream.accept(';');
  const condition = stream.peekSymbol() === ';' ? undefined : readExpression(stream);
  stream.accept(';');
  const update = stream.peekSymbol() === ')' ? [] : readBody(stream);
  stream.expectClosing(')', opening);
  const range = stream.getRangeFrom(keyword);
  return { kind: 'for', initializer, condition, update, body: readBody(stream), ...range };
}

function readSwitch(stream: TokenStream): Statement {
  const header = readHeader(stream);
  const opening = stream.expect('{');
  const cases: SwitchCase[] = [];
  while (!stream.isAtEnd() && stream.peekSymbol() !== '}') {
    if (stream.peekSymbol() === 'default' && cases.some(({ label }) => !label)) {
      stream.rejectToken('unexpectedToken');
    }
    const isDefault = stream.accept('default');
    if (!isDefault) stream.expect('case');
    const label = isDefault ? undefined : readExpression(stream);
    stream.expect(':');
    const body = stream.parseNested(() => readStatements(stream, ['case', 'default', '}']));
    cases.push({ label, body });
  }
  stream.expectClosing('}', opening);
  return { kind: 'switch', ...header, cases };
}

/** Records a project-wide declaration, and returns the statements that run in its place. */
function readDeclaration(stream: TokenStream): Statement[] {
  const keyword = stream.next().text;
  if (keyword === 'globalvar') {
    return readDeclarators(stream).flatMap(({ value, ...identifier }): Statement[] => {
      stream.declarations.push({ kind: 'globalvar', ...identifier });
      if (!value) return [];
      const target = { kind: 'name', ...identifier } as const;
      return [{ kind: 'assignment', target, value, start: target.start, end: value.end }];
    });
  }

  const identifier = stream.expectIdentifier();
  if (keyword === 'enum') {
    const members = readBracketedDeclarators(stream, '{', '}');
    stream.declarations.push({ kind: 'enum', ...identifier, members });
  } else if (keyword === 'function') {
    const parameters = readBracketedDeclarators(stream, '(', ')');
    const body = readBlock(stream);
    stream.declarations.push({ kind: 'function', ...identifier, parameters, body });
  } else {
    stream.declarations.push({ kind: 'macro', ...identifier, value: readExpression(stream) });
  }
  return [];
}
