import { type CodeLocation, insertAction, type Project, removeAction } from '@spritefold/core';
import { checkProject, type CompileProblem } from '@spritefold/engine';

import { type ActionLocation, findActionAt } from './codeLocations';

function getLocationKey(location: CodeLocation): string {
  if (location.kind === 'action') return `${location.objectId}/${location.actionId}`;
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

/** Returns the first problem of the code at `location`. Problems of other code are ignored. */
export function findFirstProblem(
  project: Project,
  location: CodeLocation,
): CompileProblem | undefined {
  const checkedProject = location.kind === 'action' ? enableAction(project, location) : project;
  const isSelected = (other: CodeLocation) =>
    other.kind === location.kind && getLocationKey(other) === getLocationKey(location);
  return checkProject(checkedProject, isSelected).problems[0];
}
