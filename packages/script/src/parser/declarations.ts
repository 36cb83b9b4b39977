import { readExpression } from './expressions';
import type { Declarator } from './syntaxTree';
import type { TokenStream } from './TokenStream';

function readDeclarator(stream: TokenStream): Declarator {
  const identifier = stream.expectIdentifier();
  return stream.accept('=') ? { ...identifier, value: readExpression(stream) } : identifier;
}

/** Classic GML lets spaces separate the names of a declaration: `var i j;`. */
function isAtSpaceSeparatedName(stream: TokenStream): boolean {
  if (stream.peek().kind !== 'identifier' || stream.isAtLineStart()) return false;
  return stream.peek(1).kind === 'identifier' || [',', ';'].includes(stream.peekSymbol(1));
}

/** Reads the list after `var` or `globalvar`. */
export function readDeclarators(stream: TokenStream): Declarator[] {
  const declarators = [readDeclarator(stream)];
  while (stream.accept(',') || isAtSpaceSeparatedName(stream)) {
    if (stream.peekSymbol() === ';') break;
    declarators.push(readDeclarator(stream));
  }
  return declarators;
}

/** Reads an enum's members or a function's parameters, with their brackets. */
export function readBracketedDeclarators(
  stream: TokenStream,
  openingSymbol: string,
  closingSymbol: string,
): Declarator[] {
  const opening = stream.expect(openingSymbol);
  const declarators: Declarator[] = [];
  while (stream.peekSymbol() !== closingSymbol && !stream.isAtEnd()) {
    declarators.push(readDeclarator(stream));
    if (!stream.accept(',')) break;
  }
  stream.expectClosing(closingSymbol, opening);
  return declarators;
}
