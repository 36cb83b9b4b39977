import { type Action, generateId } from '../model';
import { ACTION_GROUPS, type ActionDefinition, type ActionGroup } from './definition';
import { CODE_ACTIONS } from './definitions/code';
import { CONDITION_ACTIONS } from './definitions/conditions';
import type { UngroupedDefinition } from './definitions/defineAction';
import { INSTANCE_ACTIONS } from './definitions/instances';
import { MOTION_ACTIONS } from './definitions/motion';

const DEFINITIONS_BY_GROUP: Record<ActionGroup, UngroupedDefinition[]> = {
  move: MOTION_ACTIONS,
  main: INSTANCE_ACTIONS,
  control: CONDITION_ACTIONS,
  score: [],
  draw: [],
  code: CODE_ACTIONS,
};

/** Every action, in palette order. */
export const ACTION_DEFINITIONS: readonly ActionDefinition[] = ACTION_GROUPS.flatMap((group) =>
  DEFINITIONS_BY_GROUP[group].map((definition) => ({ ...definition, group })),
);

const DEFINITIONS_BY_TYPE = new Map(
  ACTION_DEFINITIONS.map((definition) => [definition.type, definition]),
);

export function findActionDefinition(type: string): ActionDefinition | undefined {
  return DEFINITIONS_BY_TYPE.get(type);
}

/** Throws for an unknown `type`, which a validated project does not contain. */
export function getActionDefinition(type: string): ActionDefinition {
  const definition = findActionDefinition(type);
  if (!definition) throw new Error(`Unknown action type "${type}"`);
  return definition;
}

/** Returns a new action of `type` with `params` over its parameters' defaults. */
export function createAction(type: string, params: Action['params'] = {}): Action {
  const { parameters, structure } = getActionDefinition(type);
  const defaults = Object.fromEntries(
    parameters.map(({ name, defaultValue }) => [name, defaultValue]),
  );
  return {
    id: generateId(),
    type,
    params: { ...defaults, ...params },
    relative: false,
    appliesTo: 'self',
    ...(structure !== 'statement' && { children: [] }),
  };
}
