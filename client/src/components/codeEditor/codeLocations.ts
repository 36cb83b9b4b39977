import {
  type Action,
  type CodeLocation,
  describeEvent,
  findAction,
  findEvent,
  findResource,
  type GameEvent,
  type Project,
  updateAction,
  updateResource,
} from '@spritefold/core';

export type ActionLocation = CodeLocation & { kind: 'action' };

function findEventAt(
  project: Project,
  { objectId, eventKey }: ActionLocation,
): GameEvent | undefined {
  return findEvent(findResource(project, 'objects', objectId)?.events ?? [], eventKey);
}

export function findActionAt(project: Project, location: ActionLocation): Action | undefined {
  return findAction(findEventAt(project, location)?.actions ?? [], location.actionId);
}

/** Returns the text at `location`; undefined if its script, room or action no longer exists. */
export function readCode(project: Project, location: CodeLocation): string | undefined {
  switch (location.kind) {
    case 'script':
      return findResource(project, 'scripts', location.scriptId)?.code;
    case 'roomStartCode':
      return findResource(project, 'rooms', location.roomId)?.startCode;
    case 'action': {
      const action = findActionAt(project, location);
      return action && String(action.params.code ?? '');
    }
  }
}

export function writeCode(project: Project, location: CodeLocation, code: string): Project {
  switch (location.kind) {
    case 'script':
      return updateResource(project, 'scripts', location.scriptId, { code });
    case 'roomStartCode':
      return updateResource(project, 'rooms', location.roomId, { startCode: code });
    case 'action':
      return updateAction(project, location.objectId, location.actionId, { params: { code } });
  }
}

/** Returns the header texts for code that is part of a room or an object. */
export function describeLocation(
  project: Project,
  location: Exclude<CodeLocation, { kind: 'script' }>,
): { title: string; subtitle: string } {
  if (location.kind === 'roomStartCode') {
    return {
      title: findResource(project, 'rooms', location.roomId)?.name ?? '',
      subtitle: 'Start code',
    };
  }
  const event = findEventAt(project, location);
  return {
    title: findResource(project, 'objects', location.objectId)?.name ?? '',
    subtitle: event ? `Code · ${describeEvent(project, event).label}` : 'Code',
  };
}
