import type { ResourceReference } from '@spritefold/core';

import { formatCount } from '../../text/formatting';

const CONSEQUENCES: Record<ResourceReference['kind'], string> = {
  field: 'Settings that use it will be cleared.',
  instances: 'It will be removed from every room.',
  event: 'Collision events with it will be removed.',
  action: 'Actions that use it will do nothing until you choose another.',
  code: 'Code that names it will need changing.',
};

function describeConsequence(references: readonly ResourceReference[]): string {
  const kinds = new Set(references.map(({ kind }) => kind));
  if (kinds.size === 1) return CONSEQUENCES[references[0].kind];
  return kinds.has('code')
    ? 'It will be removed from all but the code, which will need changing.'
    : 'It will be removed from all of them.';
}

/** Tells the user what deleting a resource with these `references` does. */
export function describeDeletion(references: readonly ResourceReference[]): string {
  if (references.length === 0) return 'Nothing uses it. Undo can bring it back.';
  return `It is used in ${formatCount(references.length, 'place')}. ${describeConsequence(references)}`;
}
