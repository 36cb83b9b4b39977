import { type SourceRange, tokenize } from '@spritefold/script';

import { getIndentation, getLinePrefix, getLineSuffix } from './lines';
import type { TextChange } from './textChange';

export const INDENTATION = '  ';

const BLOCK_OPENERS = ['{', 'begin', ':'];

/** Text to insert, split where the caret goes. */
export interface Snippet {
  before: string;
  after?: string;
}

export interface EditedCode {
  code: string;
  caretOffset: number;
}

function replaceRange(
  code: string,
  { start, end }: SourceRange,
  { before, after = '' }: Snippet,
): EditedCode {
  return {
    code: code.slice(0, start) + before + after + code.slice(end),
    caretOffset: start + before.length,
  };
}

/** Replaces `range` with `snippet`, whose later lines get the indentation of the current one. */
export function insertSnippet(
  code: string,
  range: SourceRange,
  { before, after = '' }: Snippet,
): EditedCode {
  const lineBreak = `\n${getIndentation(getLinePrefix(code, range.start))}`;
  return replaceRange(code, range, {
    before: before.replaceAll('\n', lineBreak),
    after: after.replaceAll('\n', lineBreak),
  });
}

function insertLineBreak(code: string, range: SourceRange): EditedCode {
  const lineTokens = tokenize(getLinePrefix(code, range.start));
  const lastToken = lineTokens.findLast(({ kind }) => kind !== 'comment');
  const opensBlock = lastToken !== undefined && BLOCK_OPENERS.includes(lastToken.text);
  if (!opensBlock) return insertSnippet(code, range, { before: '\n' });
  const after = code[range.end] === '}' ? '\n' : '';
  return insertSnippet(code, range, { before: `\n${INDENTATION}`, after });
}

/** Returns the indentation of the line with the last unclosed brace before `offset`, if any. */
function findBlockIndentation(code: string, offset: number): string | undefined {
  let depth = 1;
  for (const { text, start } of tokenize(code.slice(0, offset)).reverse()) {
    if (text === '}') depth++;
    if (text === '{') depth--;
    if (depth === 0) return getIndentation(getLinePrefix(code, start));
  }
  return undefined;
}

function insertClosingBrace(code: string, range: SourceRange): EditedCode {
  const prefix = getLinePrefix(code, range.start);
  const indentation = prefix.trim() === '' ? findBlockIndentation(code, range.start) : undefined;
  const lineRange = { start: range.start - prefix.length, end: range.end };
  return replaceRange(code, lineRange, { before: `${indentation ?? prefix}}` });
}

/** Steps over a parenthesis that a completion inserted, instead of adding a second one. */
function insertClosingParenthesis(code: string, { start, end }: SourceRange): EditedCode {
  const line = getLinePrefix(code, start) + getLineSuffix(code, end);
  const isPresent = code[end] === ')' && line.split('(').length === line.split(')').length;
  return replaceRange(code, { start, end: isPresent ? end + 1 : end }, { before: ')' });
}

/** Applies what was typed or pasted, and indents as an editor for code does. */
export function applyTyping(code: string, change: TextChange): EditedCode {
  switch (change.text) {
    case '\n':
      return insertLineBreak(code, change);
    case '}':
      return insertClosingBrace(code, change);
    case ')':
      return insertClosingParenthesis(code, change);
    default:
      return replaceRange(code, change, { before: change.text });
  }
}
