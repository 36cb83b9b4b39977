import type { BuiltinSignatures } from '@spritefold/script';

import type { Project, Resource } from '../model';
import { findNameMentions, type NameMention } from '../references/codeMentions';
import { requireResourceById } from '../validation/values';
import { renameResource } from './resourceEdits';
import { replaceMentions, rewriteCode } from './rewriteCode';

/**
 * Renames the resource and the names in code that refer to it. Where the bare new name would mean
 * something else, the code gets the qualified one, such as `objects.score`. A name that may mean
 * another resource stays as it is. `builtins` is the engine's `BUILTINS`.
 */
export function renameResourceAndMentions(
  project: Project,
  id: string,
  name: string,
  builtins: BuiltinSignatures,
): Project {
  const renamedProject = renameResource(project, id, name);
  const qualifiedName = `${requireResourceById(project, id).type}.${name}`;

  function findCertainMentions(version: Project, text: string, holder: Resource): NameMention[] {
    const target = requireResourceById(version, id);
    return findNameMentions(version, target, text, holder, builtins).filter(
      (mention) => !mention.isAmbiguous,
    );
  }

  return rewriteCode(renamedProject, (text, holder) => {
    const mentions = findCertainMentions(project, text, holder);
    if (mentions.length === 0) return text;
    const bareText = replaceMentions(text, mentions, () => name);
    const isMeaningKept =
      findCertainMentions(renamedProject, bareText, holder).length === mentions.length;
    if (isMeaningKept) return bareText;
    return replaceMentions(text, mentions, ({ isQualified }) =>
      isQualified ? name : qualifiedName,
    );
  });
}
