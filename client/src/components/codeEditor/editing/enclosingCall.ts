import { BUILTINS } from '@spritefold/engine';
import type { FunctionSignature, Token } from '@spritefold/script';

export interface EnclosingCall {
  signature: FunctionSignature;
  argumentIndex: number;
}

const STATEMENT_BOUNDARIES = [';', '{', '}'];

/** Returns the innermost call of a built-in that is still open after `precedingTokens`. */
export function findEnclosingCall(precedingTokens: readonly Token[]): EnclosingCall | undefined {
  let depth = 0;
  let argumentIndex = 0;
  for (let index = precedingTokens.length - 1; index > 0; index--) {
    const { text } = precedingTokens[index];
    if (STATEMENT_BOUNDARIES.includes(text)) break;
    if (text === ')' || text === ']') depth++;
    if (text === '(' || text.startsWith('[')) depth--;
    if (text === ',' && depth === 0) argumentIndex++;
    if (depth >= 0) continue;

    const signature = BUILTINS.get(precedingTokens[index - 1].text);
    if (text === '(' && signature?.kind === 'function') return { signature, argumentIndex };
    depth = argumentIndex = 0;
  }
  return undefined;
}
