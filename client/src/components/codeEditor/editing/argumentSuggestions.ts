import { getResources, type Project, RESOURCE_TYPES } from '@spritefold/core';
import { BUILTINS } from '@spritefold/engine';
import { getParameter, RESOURCE_VALUE_TYPES } from '@spritefold/script';

import { type Completion, createCompletions } from './completions';
import type { EnclosingCall } from './enclosingCall';

const MAX_SUGGESTION_COUNT = 30;

const VARIABLES_BY_PARAMETER: [namePattern: RegExp, variableNames: string[]][] = [
  [/^x/, ['x', 'mouse_x', 'room_width']],
  [/^y/, ['y', 'mouse_y', 'room_height']],
  [/^direction$/, ['direction', 'image_angle']],
  [/^speed$/, ['speed']],
];

/** Returns likely values for the argument of `call` that is about to be typed. */
export function suggestArguments(project: Project, call: EnclosingCall): Completion[] {
  const parameter = getParameter(call.signature, call.argumentIndex);
  if (!parameter) return [];
  if (parameter.type === 'boolean') return createCompletions('keyword', ['true', 'false']);

  if (parameter.type === 'key' || parameter.type === 'color') {
    const constants = [...BUILTINS.values()].filter(
      (builtin) =>
        builtin.kind === 'constant' && builtin.type === parameter.type && !builtin.aliasOf,
    );
    return createCompletions(
      'constant',
      constants.slice(0, MAX_SUGGESTION_COUNT).map(({ name }) => name),
    );
  }

  const resourceType = RESOURCE_TYPES.find((type) => RESOURCE_VALUE_TYPES[type] === parameter.type);
  if (resourceType) {
    const resources = getResources(project, resourceType).slice(0, MAX_SUGGESTION_COUNT);
    return createCompletions(
      'resource',
      resources.map(({ name }) => name),
    );
  }

  const [, names = []] =
    VARIABLES_BY_PARAMETER.find(([pattern]) => pattern.test(parameter.name)) ?? [];
  return createCompletions('variable', names);
}
