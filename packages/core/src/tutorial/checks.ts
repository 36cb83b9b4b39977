import { findMissingValue } from '../actions';
import {
  type Action,
  type EventSelector,
  type GameEvent,
  type ObjectSelector,
  type Project,
  type TutorialCheck,
} from '../model';
import { containsCode } from './containsCode';
import { selectEvents, selectObjects } from './selectors';

export interface TutorialContext {
  project: Project;
  /** Whether the game has been played since the step began. */
  hasPlayed: boolean;
}

function countInstances(project: Project, selector: ObjectSelector): number {
  const objectIds = selectObjects(project, selector).map((object) => object.id);
  return project.rooms
    .flatMap((room) => room.instances)
    .filter((instance) => objectIds.includes(instance.objectId)).length;
}

function listEvents(project: Project, selector: EventSelector): GameEvent[] {
  return selectObjects(project, selector.object).flatMap((object) =>
    selectEvents(object, selector),
  );
}

function flattenEnabledActions(actions: readonly Action[] = []): Action[] {
  return actions
    .filter((action) => !action.disabled)
    .flatMap((action) => [
      action,
      ...flattenEnabledActions(action.children),
      ...flattenEnabledActions(action.elseChildren),
    ]);
}

/** Leaves out an action that is disabled, is in a disabled block, or lacks a required value. */
function listActiveActions(project: Project, selector: EventSelector): Action[] {
  return listEvents(project, selector)
    .flatMap((event) => flattenEnabledActions(event.actions))
    .filter((action) => !findMissingValue(project, action));
}

export function isTutorialCheckMet(
  check: TutorialCheck,
  { project, hasPlayed }: TutorialContext,
): boolean {
  switch (check.kind) {
    case 'gamePlayed':
      return hasPlayed;
    case 'objectExists':
      return selectObjects(project, check.object).length > 0;
    case 'objectSolid':
      return selectObjects(project, check.object).some((object) => object.solid);
    case 'instancesPlaced':
      return countInstances(project, check.object) >= check.minCount;
    case 'eventExists':
      return listEvents(project, check).length > 0;
    case 'eventHasAction':
      return listActiveActions(project, check).some(({ type }) => type === check.actionType);
    case 'eventHasCode':
      return listActiveActions(project, check).some(
        ({ type, params }) => type === 'runCode' && containsCode(String(params.code), check.code),
      );
    case 'scriptHasCode':
      return project.scripts.some(
        ({ id, code }) => id === check.scriptId && containsCode(code, check.code),
      );
  }
}
