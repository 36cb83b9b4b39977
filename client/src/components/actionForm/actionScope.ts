import { type Action, findAction, type GameEvent, getActionDefinition } from '@spritefold/core';

/** The objects that `self` and `other` stand for. */
export interface ActionScope {
  selfObjectId: string;
  /** Absent where there is no other instance. */
  otherObjectId?: string;
}

function narrowScope(
  scope: ActionScope,
  actions: readonly Action[],
  actionId: string,
): ActionScope {
  const block = actions.find((action) => findAction([action], actionId));
  if (!block || block.id === actionId) return scope;
  const innerScope =
    block.type === 'iterateInstances'
      ? { selfObjectId: String(block.params.object), otherObjectId: scope.selfObjectId }
      : scope;
  const children = [...(block.children ?? []), ...(block.elseChildren ?? [])];
  return narrowScope(innerScope, children, actionId);
}

/** Returns the scope around an action of `event`, which belongs to the object `objectId`. */
export function getActionScope(objectId: string, event: GameEvent, actionId: string): ActionScope {
  const otherObjectId = event.kind === 'collision' ? event.param : undefined;
  return narrowScope({ selfObjectId: objectId, otherObjectId }, event.actions, actionId);
}

/** Returns the id of the object that `action` applies to. */
export function getSubjectObjectId(action: Action, scope: ActionScope): string | undefined {
  const { supportsAppliesTo } = getActionDefinition(action.type);
  if (!supportsAppliesTo || action.appliesTo === 'self') return scope.selfObjectId;
  return action.appliesTo === 'other' ? scope.otherObjectId : action.appliesTo;
}
