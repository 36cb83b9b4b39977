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

/** Sets `error.sites`, and the suggestion for an unset variable. */
export function resolveErrorSites(error: GameError, sourceMap: SourceMap): void {
  error.sites = [...new Set(error.siteIds)].map((siteId) => {
    const [sourceId, start, end] = sourceMap.sites[siteId];
    const { origin, text } = sourceMap.sources[sourceId];
    return { ...origin, ...getSourceLine(text, { start, end }) };
  });
  if (error.code === 'unsetVariable' && error.details.name) {
    error.details.suggestion = findSuggestion(error.details.name, sourceMap.knownNames);
  }
}
