import { findSuggestion, getSourceLine, type Site } from '@spritefold/script';

import type { GameError, SourceOrigin } from './GameError';

export interface MappedSource {
  origin: SourceOrigin;
  text: string;
}

/** What a compiled game keeps to explain its errors. */
export interface SourceMap {
  sources: MappedSource[];
  sites: Site[];
  /** The names that "did you mean" may offer for an unset variable. */
  knownNames: string[];
}

function removeGlobalPrefix(name: string): string {
  return name.replace('global.', '');
}

/** Prefers the same name with or without `global.` to a similar name. */
function findVariableSuggestion(name: string, knownNames: string[]): string | undefined {
  const candidates = knownNames.filter((candidate) => candidate !== name);
  const bareCandidates = candidates.map(removeGlobalPrefix);
  const bareName = removeGlobalPrefix(name);
  const match = bareCandidates.includes(bareName)
    ? bareName
    : findSuggestion(bareName, bareCandidates);
  return match && candidates[bareCandidates.indexOf(match)];
}

/** Sets `error.sites`, and the suggestion for an unset variable. */
export function resolveErrorSites(error: GameError, sourceMap: SourceMap): void {
  error.sites = [...new Set(error.siteIds)].map((siteId) => {
    const [sourceId, start, end] = sourceMap.sites[siteId];
    const { origin, text } = sourceMap.sources[sourceId];
    return { ...origin, ...getSourceLine(text, { start, end }) };
  });
  if (error.code === 'unsetVariable' && error.details.name) {
    error.details.suggestion = findVariableSuggestion(error.details.name, sourceMap.knownNames);
  }
}
