import { matchesQuery } from '@spritefold/core';
import { type Builtin, BUILTIN_FAMILIES, formatUsage } from '@spritefold/engine';

import { getBuiltinSnippet } from '../editing/completions';
import { type ReferenceEntry, STATEMENT_ENTRIES } from './statementEntries';

export interface ReferenceSection {
  title: string;
  data: readonly ReferenceEntry[];
}

function createEntry(builtin: Builtin): ReferenceEntry {
  const { name, kind, description } = builtin;
  const example = builtin.kind === 'constant' ? undefined : builtin.example;
  return {
    name,
    kind,
    description,
    example,
    usage: formatUsage(builtin),
    snippet: getBuiltinSnippet(builtin),
  };
}

export const REFERENCE_SECTIONS: readonly ReferenceSection[] = [
  { title: 'Basics', data: STATEMENT_ENTRIES },
  ...BUILTIN_FAMILIES.map(({ title, builtins }) => ({
    title,
    data: builtins.filter(({ aliasOf }) => !aliasOf).map(createEntry),
  })),
];

/** Returns the entries that contain every word of `query`: first in their name, then elsewhere. */
export function searchReference(query: string): ReferenceSection[] {
  const entries = REFERENCE_SECTIONS.flatMap((section) => section.data);
  return [
    {
      title: 'Matching names',
      data: entries
        .filter(({ name }) => matchesQuery(name, query))
        .sort((first, second) => first.name.length - second.name.length),
    },
    {
      title: 'Related',
      data: entries.filter(
        ({ name, description }) =>
          !matchesQuery(name, query) && matchesQuery(`${name} ${description}`, query),
      ),
    },
  ].filter((section) => section.data.length > 0);
}
