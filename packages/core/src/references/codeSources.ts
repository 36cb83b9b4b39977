import { getActionSources } from '../actions';
import type { Project } from '../model';
import { listActionContexts, locateActionReference } from './actionContexts';
import type { ReferenceSite } from './resourceReference';

export interface CodeSource extends ReferenceSite {
  text: string;
}

/** Returns all script text that the creator typed, including that of disabled actions. */
export function listCodeSources(project: Project): CodeSource[] {
  const actionSources = listActionContexts(project).flatMap((context) =>
    getActionSources(context.action).map(({ text, paramName }) => ({
      ...locateActionReference(project, context, paramName),
      text,
    })),
  );
  const roomSources = project.rooms.map((room): CodeSource => ({
    location: { kind: 'roomStartCode', roomId: room.id },
    holder: { type: 'rooms', resource: room },
    description: 'The room’s start code',
    text: room.startCode,
  }));
  const scriptSources = project.scripts.map((script): CodeSource => ({
    location: { kind: 'script', scriptId: script.id },
    holder: { type: 'scripts', resource: script },
    description: 'The script’s code',
    text: script.code,
  }));
  return [...actionSources, ...roomSources, ...scriptSources];
}
