import { type Token, tokenize } from '@spritefold/script';

import type { Project } from '../model';
import { listCodeSources } from './codeSources';

export interface VariableMention extends Token {
  isGlobal: boolean;
}

function listCodeTokens(text: string): Token[] {
  return tokenize(text).filter(({ kind }) => kind !== 'comment');
}

/** Returns the names that `globalvar` statements in `text` declare. */
function listGlobalvarNames(text: string): string[] {
  const tokens = listCodeTokens(text);
  const nameTokens: Token[] = [];
  tokens.forEach((token, index) => {
    const previousText = tokens[index - 1]?.text;
    const continuesList = previousText === ',' && nameTokens.includes(tokens[index - 2]);
    if (previousText === 'globalvar' || continuesList) nameTokens.push(token);
  });
  return nameTokens.map((token) => token.text);
}

/** Returns whether a `globalvar` statement makes `name` a global variable without its prefix. */
export function isGlobalvarName(project: Project, name: string): boolean {
  return listCodeSources(project).some(({ text }) => listGlobalvarNames(text).includes(name));
}

/**
 * Returns the identifiers in `text` that equal `name` and are not called. It reads only tokens, so
 * that it also covers code with syntax errors.
 */
export function findVariableMentions(text: string, name: string): VariableMention[] {
  if (!text.includes(name)) return [];
  const tokens = listCodeTokens(text);
  return tokens.flatMap((token, index) => {
    if (token.text !== name || tokens[index + 1]?.text === '(') return [];
    const isGlobal = tokens[index - 1]?.text === '.' && tokens[index - 2]?.text === 'global';
    return [{ ...token, isGlobal }];
  });
}
