import type { CodeLocation } from '@spritefold/core';
import {
  getSourceLine,
  parseExpression,
  parseProgram,
  type SourceDeclaration,
  type SourceProblem,
  type StatementOf,
} from '@spritefold/script';

import { type ErrorDescription, getErrorMessage } from '../runtime/script/errorMessages';
import type { ErrorSite, SourceOrigin } from '../runtime/script/GameError';
import type { MappedSource } from '../runtime/script/sourceMap';

const DECLARATION_PATTERN = /globalvar|enum|function|#define|#macro/;

type Fragment = StatementOf<'fragment'>;

/** A fault in a project's code that is found before it runs. It always has a site. */
export type CompileProblem = ErrorDescription & ErrorSite;

/** The separately parsed texts of a project. A text's index is its source id. */
export class SourceSet {
  readonly sources: MappedSource[] = [];
  readonly declarations: SourceDeclaration[] = [];
  readonly syntaxProblems: SourceProblem[] = [];

  constructor(private readonly isSelected: (location: CodeLocation) => boolean) {}

  /** A text that `isSelected` rejects is parsed only if it may declare something. */
  isNeeded(location: CodeLocation, text: string): boolean {
    return this.isSelected(location) || DECLARATION_PATTERN.test(text);
  }

  /** After a syntax error, the fragment is empty. */
  addProgram(origin: SourceOrigin, text: string): Fragment {
    const sourceId = this.sources.push({ origin, text }) - 1;
    const { tree, problem } = parseProgram(this.isNeeded(origin.location, text) ? text : '');
    if (problem) this.syntaxProblems.push({ ...problem, sourceId });
    tree?.declarations.forEach((declaration) =>
      this.declarations.push({ ...declaration, sourceId }),
    );
    return { kind: 'fragment', sourceId, body: tree?.body ?? [], start: 0, end: 0 };
  }

  /** Returns whether `text` is exactly one expression, and records the problem if it is not. */
  validateExpression(origin: SourceOrigin, text: string): boolean {
    const { problem } = parseExpression(text);
    if (!problem) return true;
    this.syntaxProblems.push({ ...problem, sourceId: this.sources.push({ origin, text }) - 1 });
    return false;
  }

  describeProblem(problem: SourceProblem): CompileProblem {
    const { origin, text } = this.sources[problem.sourceId];
    const { code, details } = problem;
    return {
      ...origin,
      ...getSourceLine(text, problem),
      code,
      message: getErrorMessage(code, details),
    };
  }
}
