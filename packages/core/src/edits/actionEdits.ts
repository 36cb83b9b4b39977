import isEqual from 'fast-deep-equal';
import { current, produce } from 'immer';

import {
  type Action,
  findAction,
  flattenActions,
  type GameObject,
  getEventKey,
  type Project,
} from '../model';
import { ValidationError } from '../validation';
import { requireResource } from '../validation/values';
import { cloneAction } from './clones';
import { requireEvent } from './eventEdits';
import { replaceResource } from './replaceResource';

export type ActionBranch = 'children' | 'elseChildren';

/** A gap in an action list: before the action at `index`, or at the end if `index` is its length. */
export interface ActionPosition {
  eventKey: string;
  /** The block that holds the list. Absent for the event's own list. */
  parent?: { actionId: string; branch: ActionBranch };
  index: number;
}

export type ActionChanges = Partial<Pick<Action, 'params' | 'relative' | 'appliesTo' | 'disabled'>>;

const BRANCHES: readonly ActionBranch[] = ['children', 'elseChildren'];

/** Returns the gap just before the action, or undefined if `object` has no such action. */
export function findActionPosition(
  object: GameObject,
  actionId: string,
): ActionPosition | undefined {
  const findIndex = (actions: Action[] = []) => actions.findIndex(({ id }) => id === actionId);
  for (const event of object.events) {
    const eventKey = getEventKey(event);
    const topLevelIndex = findIndex(event.actions);
    if (topLevelIndex >= 0) return { eventKey, index: topLevelIndex };
    for (const block of flattenActions(event.actions)) {
      for (const branch of BRANCHES) {
        const index = findIndex(block[branch]);
        if (index >= 0) return { eventKey, parent: { actionId: block.id, branch }, index };
      }
    }
  }
  return undefined;
}

function requireActionPosition(object: GameObject, actionId: string): ActionPosition {
  const position = findActionPosition(object, actionId);
  if (!position) {
    throw new ValidationError('notFound', `object "${object.id}" has no action "${actionId}"`);
  }
  return position;
}

/** Returns the mutable list that holds the action. Searches a snapshot, as drafts are slow to read. */
function locateAction(draft: GameObject, actionId: string): { list: Action[]; index: number } {
  const position = requireActionPosition(current(draft), actionId);
  return { list: getActionList(draft, position), index: position.index };
}

/** Returns the mutable list at `position`, creating it if it is a branch that is still absent. */
function getActionList(draft: GameObject, { eventKey, parent }: ActionPosition): Action[] {
  if (!parent) return requireEvent(draft, eventKey).actions;
  const { list, index } = locateAction(draft, parent.actionId);
  return (list[index][parent.branch] ??= []);
}

function editObject(
  project: Project,
  objectId: string,
  recipe: (draft: GameObject) => void,
): Project {
  const previous = requireResource(project, 'objects', objectId);
  const object = produce(previous, recipe);
  return isEqual(object, previous)
    ? project
    : replaceResource(project, 'objects', previous, object);
}

/** To paste an action, insert the result of `cloneAction`. */
export function insertAction(
  project: Project,
  objectId: string,
  position: ActionPosition,
  action: Action,
): Project {
  return editObject(project, objectId, (draft) => {
    getActionList(draft, position).splice(position.index, 0, action);
  });
}

/** `position` is a gap in the lists as they are before the move. It may be in another event. */
export function moveAction(
  project: Project,
  objectId: string,
  actionId: string,
  position: ActionPosition,
): Project {
  return editObject(project, objectId, (draft) => {
    const source = locateAction(draft, actionId);
    const action = current(source.list[source.index]);
    if (findAction([action], position.parent?.actionId)) {
      throw new ValidationError('invalidActionPosition', `position is inside action "${actionId}"`);
    }
    const targetList = getActionList(draft, position);
    const isGapShifted = targetList === source.list && position.index > source.index;
    source.list.splice(source.index, 1);
    targetList.splice(isGapShifted ? position.index - 1 : position.index, 0, action);
  });
}

/** `changes.params` is merged into the action's parameters. */
export function updateAction(
  project: Project,
  objectId: string,
  actionId: string,
  changes: ActionChanges,
): Project {
  return editObject(project, objectId, (draft) => {
    const { list, index } = locateAction(draft, actionId);
    const action = list[index];
    const { params, ...otherChanges } = changes;
    Object.assign(action, otherChanges);
    Object.assign(action.params, params);
    if (!action.disabled) delete action.disabled;
  });
}

/** Removes the action with everything inside it. */
export function removeAction(project: Project, objectId: string, actionId: string): Project {
  return editObject(project, objectId, (draft) => {
    const { list, index } = locateAction(draft, actionId);
    list.splice(index, 1);
  });
}

/** Inserts a copy with new ids after the action. */
export function duplicateAction(project: Project, objectId: string, actionId: string): Project {
  return editObject(project, objectId, (draft) => {
    const { list, index } = locateAction(draft, actionId);
    list.splice(index + 1, 0, cloneAction(current(list[index])));
  });
}
