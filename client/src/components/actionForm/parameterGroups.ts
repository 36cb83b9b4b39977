import type { ActionParameter } from '@spritefold/core';

const PICKER_KINDS: readonly ActionParameter['kind'][] = ['resource', 'variable', 'key'];

/** Returns whether the control of `parameter` is a row that opens a picker. */
export function isPickerParameter(parameter: ActionParameter): boolean {
  return PICKER_KINDS.includes(parameter.kind);
}

function belongsToGroup(group: readonly ActionParameter[], parameter: ActionParameter): boolean {
  const [first] = group;
  if (isPickerParameter(first)) return isPickerParameter(parameter);
  if (group.length > 1 || parameter.kind !== 'number' || parameter.range) return false;
  const isCoordinatePair = first.name.startsWith('x') && parameter.name.startsWith('y');
  return first.kind === 'direction' || isCoordinatePair;
}

/**
 * Groups the parameters whose controls sit together: consecutive pickers in one card, x beside y,
 * and the number that follows a direction beside its dial.
 */
export function groupParameters(parameters: readonly ActionParameter[]): ActionParameter[][] {
  const groups: ActionParameter[][] = [];
  for (const parameter of parameters) {
    const lastGroup = groups.at(-1);
    if (lastGroup && belongsToGroup(lastGroup, parameter)) lastGroup.push(parameter);
    else groups.push([parameter]);
  }
  return groups;
}
