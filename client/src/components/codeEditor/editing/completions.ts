import { getResources, listCodeSources, type Project, RESOURCE_TYPES } from '@spritefold/core';
import { type Builtin, BUILTINS } from '@spritefold/engine';
import { KEYWORDS, type SourceRange, type Token } from '@spritefold/script';

import type { NameKind } from '../../code/highlighting';
import type { Snippet } from './typing';

const MAX_COMPLETION_COUNT = 20;
const ASSIGNED_NAME_PATTERN = /\b(global\.)?[A-Za-z_]\w*(?= *=[^=])/g;

export interface Completion {
  name: string;
  kind: NameKind;
  snippet: Snippet;
}

export interface CompletionList {
  /** The unfinished word that a completion replaces. */
  range: SourceRange;
  completions: Completion[];
}

export function getBuiltinSnippet(builtin: Builtin): Snippet {
  const { name } = builtin;
  if (builtin.kind !== 'function') return { before: name };
  return builtin.parameters.length > 0
    ? { before: `${name}(`, after: ')' }
    : { before: `${name}()` };
}

export function createCompletions(kind: NameKind, names: readonly string[]): Completion[] {
  return names.map((name) => ({ name, kind, snippet: { before: name } }));
}

const KEYWORD_COMPLETIONS = createCompletions('keyword', [...KEYWORDS, 'after', 'enum']);
const ARGUMENT_COMPLETIONS = createCompletions('variable', ['argument0', 'argument1', 'argument2']);
const BUILTIN_COMPLETIONS = [...BUILTINS.values()]
  .filter((builtin) => !builtin.aliasOf)
  .map((builtin): Completion => ({
    name: builtin.name,
    kind: builtin.kind,
    snippet: getBuiltinSnippet(builtin),
  }));

/** Returns the variables that a project declares or assigns, each global as `global.name`. */
export function listVariableNames(project: Project): string[] {
  const names = [
    ...project.objects.flatMap((object) => object.variables.map(({ name }) => name)),
    ...project.settings.globalVariables.map(({ name }) => `global.${name}`),
    ...listCodeSources(project).flatMap(({ text }) => text.match(ASSIGNED_NAME_PATTERN) ?? []),
  ];
  return [...new Set(names)];
}

/** `owner` is the token before a dot that precedes the word. Earlier candidates rank higher. */
function listCandidates(
  project: Project,
  variableNames: readonly string[],
  owner: string | undefined,
): Completion[] {
  if (owner === 'global') {
    const globalNames = variableNames.filter((name) => name.startsWith('global.'));
    return createCompletions(
      'variable',
      globalNames.map((name) => name.replace('global.', '')),
    );
  }

  const ownerType = RESOURCE_TYPES.find((type) => type === owner);
  const resourceNames = (ownerType ? [ownerType] : RESOURCE_TYPES).flatMap((type) =>
    getResources(project, type).map(({ name }) => name),
  );
  const resources = createCompletions('resource', resourceNames);
  if (ownerType) return resources;

  const variables = createCompletions(
    'variable',
    variableNames.filter((name) => !BUILTINS.has(name)),
  );
  if (owner)
    return [...variables, ...BUILTIN_COMPLETIONS.filter(({ kind }) => kind === 'variable')];
  return [
    ...resources,
    ...variables,
    ...KEYWORD_COMPLETIONS,
    ...BUILTIN_COMPLETIONS,
    ...ARGUMENT_COMPLETIONS,
  ];
}

/** Names that start with `word` precede those that have a later part which does. */
function rankCandidates(candidates: Completion[], word: string): Completion[] {
  const query = word.toLowerCase();
  const matches = new Map<string, Completion>();
  for (const candidate of [
    ...candidates.filter(({ name }) => name.toLowerCase().startsWith(query)),
    ...candidates.filter(
      ({ name }) => query.length > 1 && name.toLowerCase().includes(`_${query}`),
    ),
  ]) {
    if (!matches.has(candidate.name) && candidate.snippet.before !== word)
      matches.set(candidate.name, candidate);
  }
  return [...matches.values()].slice(0, MAX_COMPLETION_COUNT);
}

function listUsedNames(tokens: readonly Token[]): string[] {
  return tokens.flatMap(({ kind, text }, index) => {
    if (kind !== 'identifier') return [];
    return tokens[index - 2]?.text === 'global' ? `global.${text}` : text;
  });
}

/** Returns the completions at `caretOffset`; undefined unless a word or a dot ends there. */
export function findCompletions(
  project: Project,
  variableNames: readonly string[],
  precedingTokens: readonly Token[],
  caretOffset: number,
): CompletionList | undefined {
  const lastToken = precedingTokens.at(-1);
  if (lastToken?.end !== caretOffset) return undefined;
  const isWord = lastToken.kind === 'identifier' || lastToken.kind === 'keyword';
  if (!isWord && lastToken.text !== '.') return undefined;

  const word = isWord ? lastToken.text : '';
  const earlierTokens = isWord ? precedingTokens.slice(0, -1) : precedingTokens;
  const owner = earlierTokens.at(-1)?.text === '.' ? earlierTokens.at(-2)?.text : undefined;
  const names = [...listUsedNames(earlierTokens).reverse(), ...variableNames];
  return {
    range: { start: caretOffset - word.length, end: caretOffset },
    completions: rankCandidates(listCandidates(project, names, owner), word),
  };
}
