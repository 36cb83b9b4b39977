import { distance } from 'fastest-levenshtein';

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
