import {
  type Action,
  type CodeLocation,
  describeEvent,
  findAction,
  findEvent,
  findResource,
  type GameEvent,
  insertAction,
  type Project,
  removeAction,
  updateAction,
  updateResource,
} from '@spritefold/core';
import { checkProject, type CompileProblem } from '@spritefold/engine';

type ActionLocation = CodeLocation & { kind: 'action' };

function findEventAt(
  project: Project,
  { objectId, eventKey }: ActionLocation,
): GameEvent | undefined {
  return findEvent(findResource(project, 'objects', objectId)?.events ?? [], eventKey);
}

function findActionAt(project: Project, location: ActionLocation): Action | undefined {
  return findAction(findEventAt(project, location)?.actions ?? [], location.actionId);
}

/** Returns the text at `location`; undefined if what held it no longer exists. */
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

function getHolderId(location: CodeLocation): string {
  if (location.kind === 'action') return location.actionId;
  return location.kind === 'script' ? location.scriptId : location.roomId;
}

/** The compiler skips an action that is turned off or inside one that is, so this moves it out. */
function enableAction(project: Project, location: ActionLocation): Project {
  const action = findActionAt(project, location);
  if (!action) return project;
  const withoutAction = removeAction(project, location.objectId, action.id);
  return insertAction(
    withoutAction,
    location.objectId,
    { eventKey: location.eventKey, index: 0 },
    { ...action, disabled: false, appliesTo: 'self' },
  );
}

/** Returns the first problem of the code at `location`, whatever is wrong elsewhere. */
export function findFirstProblem(
  project: Project,
  location: CodeLocation,
): CompileProblem | undefined {
  const checkedProject = location.kind === 'action' ? enableAction(project, location) : project;
  const isSelected = (other: CodeLocation) =>
    other.kind === location.kind && getHolderId(other) === getHolderId(location);
  return checkProject(checkedProject, isSelected).problems[0];
}
