import { type Action, generateId } from '../model';
import { ACTION_GROUPS, type ActionDefinition, type ActionGroup } from './definition';
import { APPEARANCE_ACTIONS } from './definitions/appearance';
import { BEHAVIOR_ACTIONS } from './definitions/behaviors';
import { CODE_ACTIONS } from './definitions/code';
import { CONDITION_ACTIONS } from './definitions/conditions';
import { CONTROL_FLOW_ACTIONS } from './definitions/controlFlow';
import type { UngroupedDefinition } from './definitions/defineAction';
import { DRAWING_ACTIONS } from './definitions/drawing';
import { DRAWING_3D_ACTIONS } from './definitions/drawing3d';
import { EFFECT_ACTIONS } from './definitions/effects';
import { GAME_FLOW_ACTIONS } from './definitions/gameFlow';
import { INSTANCE_ACTIONS } from './definitions/instances';
import { MOTION_ACTIONS } from './definitions/motion';
import { POSITION_ACTIONS } from './definitions/position';
import { SCORE_ACTIONS } from './definitions/score';
import { SPEED_ACTIONS } from './definitions/speed';
import { TEXT_ACTIONS } from './definitions/text';
import { VARIABLE_ACTIONS } from './definitions/variables';

/** The Main actions that most games need, which the palette shows first. */
const COMMON_MAIN_TYPES = [
  'createInstance',
  'destroyInstance',
  'playSound',
  'goToNextRoom',
  'restartRoom',
  'endGame',
  'createMovingInstance',
  'setSprite',
  'burstParticles',
  'showMessage',
];

function moveToFront(types: string[], definitions: UngroupedDefinition[]): UngroupedDefinition[] {
  return [
    ...types.flatMap((type) => definitions.filter((definition) => definition.type === type)),
    ...definitions.filter(({ type }) => !types.includes(type)),
  ];
}

const DEFINITIONS_BY_GROUP: Record<ActionGroup, UngroupedDefinition[]> = {
  move: [...MOTION_ACTIONS, ...BEHAVIOR_ACTIONS, ...POSITION_ACTIONS, ...SPEED_ACTIONS],
  main: moveToFront(COMMON_MAIN_TYPES, [
    ...GAME_FLOW_ACTIONS,
    ...INSTANCE_ACTIONS,
    ...APPEARANCE_ACTIONS,
    ...EFFECT_ACTIONS,
  ]),
  control: [...VARIABLE_ACTIONS, ...CONDITION_ACTIONS, ...CONTROL_FLOW_ACTIONS],
  score: SCORE_ACTIONS,
  draw: [...DRAWING_ACTIONS, ...TEXT_ACTIONS, ...DRAWING_3D_ACTIONS],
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
  const { parameters, structure, isRelativeByDefault } = getActionDefinition(type);
  const defaults = Object.fromEntries(
    parameters.map(({ name, defaultValue }) => [name, defaultValue]),
  );
  return {
    id: generateId(),
    type,
    params: { ...defaults, ...params },
    relative: isRelativeByDefault,
    appliesTo: 'self',
    ...(structure !== 'statement' && { children: [] }),
  };
}
