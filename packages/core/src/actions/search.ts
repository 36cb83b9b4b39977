import { matchesQuery } from '../text/matchesQuery';
import type { ActionDefinition } from './definition';
import { ACTION_DEFINITIONS } from './registry';

/** Returns the texts to search, from the most to the least relevant. Each includes the previous. */
function listSearchTexts({ label, keywords, description, requires3d }: ActionDefinition): string[] {
  const terms = [label, ...keywords, requires3d ? '3d' : ''].join(' ');
  return [label, terms, `${terms} ${description}`];
}

/** Returns the actions that match every word of `query`: by label, then keyword, then description. */
export function searchActions(query: string): ActionDefinition[] {
  return ACTION_DEFINITIONS.map((definition) => ({
    definition,
    rank: listSearchTexts(definition).findIndex((text) => matchesQuery(text, query)),
  }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ definition }) => definition);
}
