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

function isAtDeclarationEnd(stream: TokenStream): boolean {
  if (stream.isAtEnd() || stream.peekSymbol() === ';') return true;
  return stream.isAtLineStart() && stream.peek().kind !== 'identifier';
}

/** Reads the list after `var` or `globalvar`, which may be empty or end with a comma. */
export function readDeclarators(stream: TokenStream): Declarator[] {
  const declarators: Declarator[] = [];
  while (!isAtDeclarationEnd(stream)) {
    declarators.push(readDeclarator(stream));
    if (!stream.accept(',') && !isAtSpaceSeparatedName(stream)) break;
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
