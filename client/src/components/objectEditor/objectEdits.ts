import {
  type Action,
  type ActionPosition,
  addEvent,
  cloneAction,
  createAction,
  createInitialActions,
  type EventTrigger,
  findAction,
  findActionPosition,
  findEvent,
  findResource,
  flattenActions,
  type GameEvent,
  getActionDefinition,
  getActionResourceReferences,
  getEventKey,
  insertAction,
  listInheritedEvents,
  moveAction,
  type Project,
  removeAction,
  updateResource,
} from '@spritefold/core';

import type { ListPosition } from '../actionDrag';
import type { BranchReference } from '../actionList';

// Each edit here combines several of core's, so that they are one undo step.

function listEvents(project: Project, objectId: string): GameEvent[] {
  return findResource(project, 'objects', objectId)?.events ?? [];
}

function findObjectEvent(
  project: Project,
  objectId: string,
  trigger: EventTrigger,
): GameEvent | undefined {
  return findEvent(listEvents(project, objectId), getEventKey(trigger));
}

function inheritsEvent(project: Project, objectId: string, trigger: EventTrigger): boolean {
  const object = findResource(project, 'objects', objectId);
  const inherited = object ? listInheritedEvents(project, object) : [];
  return inherited.some(({ item }) => getEventKey(item) === getEventKey(trigger));
}

/** Returns the end of `parent`, or of `actions` if there is no such branch. */
function getEndPosition(actions: readonly Action[], parent?: BranchReference): ListPosition {
  const block = findAction(actions, parent?.actionId);
  const list =
    parent?.branch === 'elseChildren' ? block?.elseChildren : block && (block.children ?? []);
  return list ? { parent, index: list.length } : { index: actions.length };
}

/**
 * Returns the event for the first action of an object. Undefined if the creator must choose, since
 * in Create an action such as Next room or Score would run as soon as the game starts.
 */
export function getDefaultTrigger(type: string): EventTrigger | undefined {
  const { eventRequirement, structure, group } = getActionDefinition(type);
  if (eventRequirement) return { kind: eventRequirement.eventKinds[0] };
  if (structure === 'condition') return { kind: 'step' };
  return group === 'main' || group === 'score' ? undefined : { kind: 'create' };
}

/** Returns a new action of `type`, with the defaults that depend on the object `objectId`. */
export function createObjectAction(project: Project, objectId: string, type: string): Action {
  const idleSprite = findResource(project, 'objects', objectId)?.spriteId ?? '';
  return createAction(type, type === 'animateMovement' ? { idleSprite } : {});
}

/**
 * Adds the event unless the object has it. One that it inherits keeps the parent's behaviour.
 * `incomingAction` is about to be added to the event, and replaces an initial action of its type.
 */
export function ensureEvent(
  project: Project,
  objectId: string,
  trigger: EventTrigger,
  incomingAction?: Action,
): Project {
  if (findObjectEvent(project, objectId, trigger)) return project;
  const initialActions = inheritsEvent(project, objectId, trigger)
    ? [createAction('callParentEvent')]
    : createInitialActions(trigger.kind);
  const actions = initialActions.filter(({ type }) => type !== incomingAction?.type);
  return addEvent(project, objectId, trigger, actions);
}

/** Without `index`, it stands for the end of `parent`, or of the event. */
export interface ActionDestination extends Partial<ListPosition> {
  trigger: EventTrigger;
}

function resolvePosition(
  project: Project,
  objectId: string,
  { trigger, parent, index }: ActionDestination,
): ActionPosition {
  const eventKey = getEventKey(trigger);
  if (index !== undefined) return { eventKey, parent, index };
  const actions = findObjectEvent(project, objectId, trigger)?.actions ?? [];
  return { eventKey, ...getEndPosition(actions, parent) };
}

/** Adds the destination's event if the object lacks it. */
export function insertActions(
  project: Project,
  objectId: string,
  destination: ActionDestination,
  actions: readonly Action[],
): Project {
  let result = ensureEvent(project, objectId, destination.trigger, actions[0]);
  const position = resolvePosition(result, objectId, destination);
  actions.forEach((action, offset) => {
    result = insertAction(
      result,
      objectId,
      { ...position, index: position.index + offset },
      action,
    );
  });
  return result;
}

/** Adds the destination's event if the object lacks it. */
export function relocateAction(
  project: Project,
  objectId: string,
  action: Action,
  destination: ActionDestination,
): Project {
  const result = ensureEvent(project, objectId, destination.trigger, action);
  return moveAction(result, objectId, action.id, resolvePosition(result, objectId, destination));
}

/** Gives `condition` an empty Otherwise branch, or removes its branch with the actions in it. */
export function setOtherwiseBranch(
  project: Project,
  objectId: string,
  condition: Action,
  hasOtherwise: boolean,
): Project {
  const object = findResource(project, 'objects', objectId);
  const position = object && findActionPosition(object, condition.id);
  if (!position) return project;
  const { elseChildren = [], ...fields } = condition;
  const replacement = hasOtherwise ? { ...fields, elseChildren } : fields;
  return insertAction(
    removeAction(project, objectId, condition.id),
    objectId,
    position,
    replacement,
  );
}

export function replaceEventActions(
  project: Project,
  objectId: string,
  eventKey: string,
  actions: Action[],
): Project {
  const events = listEvents(project, objectId).map((event) =>
    getEventKey(event) === eventKey ? { ...event, actions } : event,
  );
  return updateResource(project, 'objects', objectId, { events });
}

/** Returns copies with new ids, in which a resource that `project` lacks is left to be chosen. */
export function cloneForPasting(project: Project, actions: readonly Action[]): Action[] {
  const clones = actions.map(cloneAction);
  for (const clone of flattenActions(clones)) {
    for (const { resourceType, resourceId, paramName } of getActionResourceReferences(clone)) {
      if (findResource(project, resourceType, resourceId)) continue;
      if (paramName === undefined) clone.appliesTo = '';
      else clone.params = { ...clone.params, [paramName]: '' };
    }
  }
  return clones;
}
