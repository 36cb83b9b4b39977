import { isBoolean, isNumber, isString } from 'class-validator';

import {
  type ActionStructure,
  findActionDefinition,
  getActionResourceReferences,
} from '../actions';
import { type Action, MAX_ACTION_NESTING_DEPTH, type Project } from '../model';
import { ValidationError } from './ValidationError';
import {
  assertId,
  assertWithinLimit,
  formatValue,
  requireResource,
  runWithErrorPrefix,
} from './values';

/** `depth` is 1 for an action in an event's own list. */
export function assertActionDepth(depth: number): void {
  assertWithinLimit('actionsTooDeep', 'action depth', depth, MAX_ACTION_NESTING_DEPTH);
}

/** A parameter that is absent or unsuitable is not an error: `getParameterValue` gives its default. */
function hasValidFieldTypes({ params, relative, appliesTo, disabled = false }: Action): boolean {
  return (
    isBoolean(relative) &&
    isBoolean(disabled) &&
    isString(appliesTo) &&
    Object.values(params).every((value) => isString(value) || isNumber(value) || isBoolean(value))
  );
}

function hasValidBranches(action: Action, structure: ActionStructure): boolean {
  if (action.elseChildren?.length) return structure === 'condition';
  return !action.children?.length || structure !== 'statement';
}

function assertValidAction(project: Project, action: Action): void {
  assertId(action.id);
  const definition = findActionDefinition(action.type);
  if (!definition) {
    throw new ValidationError(
      'unknownAction',
      `action type ${formatValue(action.type)} is unknown`,
    );
  }
  if (!hasValidFieldTypes(action)) {
    throw new ValidationError('invalidData', `action "${action.id}" has a field of the wrong type`);
  }
  if (!hasValidBranches(action, definition.structure)) {
    throw new ValidationError(
      'invalidActionPosition',
      `action "${action.id}" has a branch that a ${definition.structure} cannot hold`,
    );
  }
  for (const { resourceType, resourceId, paramName } of getActionResourceReferences(action)) {
    runWithErrorPrefix(`${paramName ?? 'appliesTo'} of action "${action.id}"`, () =>
      requireResource(project, resourceType, resourceId),
    );
  }
}

export function assertValidActions(project: Project, actions: readonly Action[], depth = 1): void {
  for (const action of actions) {
    assertActionDepth(depth);
    assertValidAction(project, action);
    assertValidActions(project, action.children ?? [], depth + 1);
    assertValidActions(project, action.elseChildren ?? [], depth + 1);
  }
}
