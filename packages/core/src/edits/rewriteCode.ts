import type { SourceRange } from '@spritefold/script';

import { getActionSources } from '../actions';
import type { Project, Resource } from '../model';
import { mapEventActions } from './mapActions';
import { updateResource } from './resourceEdits';

export function replaceMentions<Mention extends SourceRange>(
  text: string,
  mentions: readonly Mention[],
  getReplacement: (mention: Mention) => string,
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
export function rewriteCode(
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
