import { matchesQuery } from '../text/matchesQuery';
import type { ActionDefinition } from './definition';
import { ACTION_DEFINITIONS } from './registry';

/** Returns 0 for the best kind of match, a higher rank for a weaker one, and -1 for none. */
function rankMatch(definition: ActionDefinition, query: string): number {
  const { label, keywords, description, requires3d } = definition;
  const terms = [label, ...keywords, requires3d ? '3d' : ''].join(' ').toLowerCase();
  const hasWholeWords = ` ${terms} `.includes(` ${query} `);
  return [
    label.toLowerCase() === query,
    hasWholeWords,
    matchesQuery(label, query),
    matchesQuery(terms, query),
    matchesQuery(`${terms} ${description}`, query),
  ].indexOf(true);
}

/** Returns the actions whose label, keywords or description match `query`, best first. */
export function searchActions(query: string): ActionDefinition[] {
  const normalizedQuery = query.trim().toLowerCase();
  return ACTION_DEFINITIONS.map((definition) => ({
    definition,
    rank: rankMatch(definition, normalizedQuery),
  }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ definition }) => definition);
}
