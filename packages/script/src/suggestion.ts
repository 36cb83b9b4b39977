import { distance } from 'fastest-levenshtein';

import { KEYWORDS } from './lexer/token';

/** Maps the keywords of other languages to their equivalents. */
const FOREIGN_KEYWORDS: ReadonlyMap<string, string> = new Map([
  ['let', 'var'],
  ['const', 'var'],
  ['local', 'var'],
  ['int', 'var'],
  ['float', 'var'],
  ['elif', 'else if'],
  ['elseif', 'else if'],
]);

/** Returns the keyword that `name` spells with capitals, or as another language does. */
export function findKeywordSuggestion(name: string): string | undefined {
  const lowerCaseName = name.toLowerCase();
  const isCapitalizedKeyword = lowerCaseName !== name && KEYWORDS.has(lowerCaseName);
  return isCapitalizedKeyword ? lowerCaseName : FOREIGN_KEYWORDS.get(lowerCaseName);
}

/** Returns the candidate that `name` most likely misspells, or undefined if none is close. */
export function findSuggestion(name: string, candidates: Iterable<string>): string | undefined {
  const maxDistance = Math.min(3, Math.floor((name.length + 1) / 3));
  let suggestion: string | undefined;
  let smallestDistance = name.length < 3 ? 1 : maxDistance + 1;
  for (const candidate of candidates) {
    if (candidate === name || Math.abs(candidate.length - name.length) > maxDistance) continue;
    const editDistance = distance(name.toLowerCase(), candidate.toLowerCase());
    if (editDistance < smallestDistance) {
      suggestion = candidate;
      smallestDistance = editDistance;
    }
  }
  return suggestion;
}
