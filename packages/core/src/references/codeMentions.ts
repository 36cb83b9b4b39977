import {
  type BuiltinSignatures,
  findResourceMentions,
  type ResourceMention,
} from '@spritefold/script';

import {
  findResourceById,
  listObjectVariables,
  type Project,
  type Resource,
  type TypedResource,
} from '../model';
import { listCodeSources } from './codeSources';
import type { ResourceReference } from './resourceReference';

export interface NameMention extends ResourceMention {
  /** True if the name may equally mean a resource of another type. */
  isAmbiguous: boolean;
}

/** In an object's code its declared variables hide resources, exactly as built-in variables do. */
function addDeclaredVariables(
  project: Project,
  holder: Resource,
  builtins: BuiltinSignatures,
): BuiltinSignatures {
  if (!('variables' in holder)) return builtins;
  const signatures = new Map(builtins);
  for (const { name } of listObjectVariables(project, holder)) {
    signatures.set(name, { kind: 'variable', name, type: 'any', scope: 'instance' });
  }
  return signatures;
}

/** Returns the names that refer to `target` in `text`, which is code that `holder` contains. */
export function findNameMentions(
  project: Project,
  target: TypedResource,
  text: string,
  holder: Resource,
  builtins: BuiltinSignatures,
): NameMention[] {
  const { name } = target.resource;
  if (!text.includes(name)) return [];
  const signatures = addDeclaredVariables(project, holder, builtins);
  const mentions = findResourceMentions(text, project, signatures).filter(
    (item) => item.name === name,
  );
  const ambiguousOffsets = new Set(
    mentions.filter(({ qualifier }) => qualifier !== target.type).map(({ start }) => start),
  );
  return mentions
    .filter(({ qualifier }) => qualifier === target.type)
    .map((mention) => ({ ...mention, isAmbiguous: ambiguousOffsets.has(mention.start) }));
}

/**
 * Returns each script, room start code and action parameter that names the resource, its own
 * included. `builtins` is the engine's `BUILTINS`, whose parameter types decide what a name means
 * when resources of two types share it.
 */
export function findCodeMentions(
  project: Project,
  resourceId: string,
  builtins: BuiltinSignatures,
): ResourceReference[] {
  const target = findResourceById(project, resourceId);
  if (!target) return [];
  return listCodeSources(project)
    .filter(
      ({ text, holder }) =>
        findNameMentions(project, target, text, holder.resource, builtins).length > 0,
    )
    .map(({ text, ...reference }) => ({ kind: 'code', ...reference }));
}
