import {
  type Action,
  type ActionCode,
  type CodeLocation,
  describeEvent,
  flattenActions,
  type GameEvent,
  type GameObject,
  generateActionsCode,
  getActionLabel,
  getActionSources,
  getEventKey,
  type Project,
} from '@spritefold/core';
import type { Statement } from '@spritefold/script';

import type { SourceOrigin } from '../runtime/script/GameError';
import type { SourceSet } from './SourceSet';

/**
 * Returns the syntax tree of an event. Each action is parsed on its own, so that an error has its
 * location and unfinished text cannot spill into the next action.
 */
export function parseEvent(
  sourceSet: SourceSet,
  project: Project,
  object: GameObject,
  event: GameEvent,
): Statement[] {
  const eventKey = getEventKey(event);
  const actions = flattenActions(event.actions);
  // Only the text of a Code action can hold a declaration.
  const isNeeded = actions.some((action) =>
    sourceSet.isNeeded(getLocation(action), String(action.params.code ?? '')),
  );
  if (!isNeeded) return [];

  const eventLabel = describeEvent(project, event).label;
  const actionNumbers = new Map(actions.map((action, index) => [action, index + 1]));

  function getLocation(action: Action, paramName?: string): CodeLocation {
    return { kind: 'action', objectId: object.id, eventKey, actionId: action.id, paramName };
  }

  function getOrigin(action: Action, paramName?: string): SourceOrigin {
    return {
      location: getLocation(action, paramName),
      objectName: object.name,
      eventLabel,
      actionNumber: actionNumbers.get(action),
      actionLabel: getActionLabel(action),
    };
  }

  function parseAction(node: ActionCode): Statement[] {
    const { action } = node;
    const sources = getActionSources(action);
    const hasValidExpressions = sources
      .filter(({ kind }) => kind === 'expression')
      .every(({ paramName, text }) =>
        sourceSet.validateExpression(getOrigin(action, paramName), text),
      );
    if (!hasValidExpressions) return [];

    if (node.kind === 'statements') {
      const codeParamName = sources.find(({ kind }) => kind === 'statements')?.paramName;
      return [sourceSet.addProgram(getOrigin(action, codeParamName), node.code)];
    }
    const fragment = sourceSet.addProgram(getOrigin(action), `${node.header} {}`);
    for (const header of fragment.body) {
      if ('body' in header) header.body = node.body.flatMap(parseAction);
      if (header.kind === 'if') header.elseBody = node.elseBody.flatMap(parseAction);
    }
    return [fragment];
  }

  return generateActionsCode(project, event.actions).flatMap(parseAction);
}
