import type { BuiltinSignatures } from '@spritefold/script';

import { getActionSources } from '../actions';
import type { Project, Resource } from '../model';
import { findNameMentions, type NameMention } from '../references/codeMentions';
import { requireResourceById } from '../validation/values';
import { mapEventActions } from './mapActions';
import { renameResource, updateResource } from './resourceEdits';

function replaceMentions(
  text: string,
  mentions: readonly NameMention[],
  getReplacement: (mention: NameMention) => string,
): string {
  let result = '';
  let offset = 0;
  for (const mention of mentions) {
    result += text.slice(offset, mention.start) + getReplacement(mention);
    offset = mention.end;
  }
  return result + text.slice(offset);
}

/** Applies `rewriteText` to every source that `listCodeSources` returns. */
function rewriteCode(
  project: Project,
  rewriteText: (text: string, holder: Resource) => string,
): Project {
  let result = project;
  for (const object of project.objects) {
    const events = mapEventActions(object.events, (action) => {
      const params = { ...action.params };
      for (const { paramName, text } of getActionSources(action)) {
        const newText = rewriteText(text, object);
        if (newText !== text) params[paramName] = newText;
      }
      return { params };
    });
    result = updateResource(result, 'objects', object.id, { events });
  }
  for (const room of project.rooms) {
    const startCode = rewriteText(room.startCode, room);
    result = updateResource(result, 'rooms', room.id, { startCode });
  }
  for (const script of project.scripts) {
    const code = rewriteText(script.code, script);
    result = updateResource(result, 'scripts', script.id, { code });
  }
  return result;
}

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
