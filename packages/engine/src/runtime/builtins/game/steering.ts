import type { QueryTarget } from '../../collisions/queries';
import type { Game } from '../../Game';
import { ALL_INSTANCES } from '../../handles';
import type { Instance } from '../../instances/Instance';
import {
  DEFAULT_STEERING_SETTINGS,
  type SteeringSettings,
  stepAroundObstacles,
  stepStraight,
} from '../../motion/steering';
import type { ScriptState } from '../../script/ScriptState';
import { type Builtin, declareNumbers, defineFunction } from '../definition';
import { OBJECT } from './parameters';

const STEP = declareNumbers('x', 'y', 'step_size');
const CHECK_ALL = { name: 'check_all', type: 'boolean' } as const;

const settingsByRun = new WeakMap<ScriptState, SteeringSettings>();

function takeLinearStep(
  { room }: Game,
  instance: Instance,
  x: number,
  y: number,
  stepSize: number,
  obstacles: QueryTarget,
): boolean {
  return stepStraight({ room, instance, goal: { x, y }, stepSize, obstacles });
}

function takePotentialStep(
  { room, script }: Game,
  instance: Instance,
  x: number,
  y: number,
  stepSize: number,
  obstacles: QueryTarget,
): boolean {
  const settings = settingsByRun.get(script) ?? DEFAULT_STEERING_SETTINGS;
  return stepAroundObstacles({ room, instance, goal: { x, y }, stepSize, obstacles }, settings);
}

export const STEERING_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'mp_linear_step',
    parameters: [...STEP, CHECK_ALL],
    returns: 'boolean',
    call: (game, self, x, y, stepSize, checksAll) =>
      takeLinearStep(game, self, x, y, stepSize, checksAll ? ALL_INSTANCES : 'solid'),
    description:
      'Takes a step straight towards a point, unless a solid (or with check_all, any instance) is in the way. Returns whether it has arrived.',
    example: 'mp_linear_step(mouse_x, mouse_y, 3, false);',
  }),
  defineFunction({
    name: 'mp_linear_step_object',
    parameters: [...STEP, OBJECT],
    returns: 'boolean',
    call: takeLinearStep,
    description: 'Like mp_linear_step, but only one object is in the way.',
    example: 'mp_linear_step_object(mouse_x, mouse_y, 3, wall);',
  }),
  defineFunction({
    name: 'mp_potential_step',
    parameters: [...STEP, CHECK_ALL],
    returns: 'boolean',
    call: (game, self, x, y, stepSize, checksAll) =>
      takePotentialStep(game, self, x, y, stepSize, checksAll ? ALL_INSTANCES : 'solid'),
    description:
      'Takes a step towards a point, steering around solids (or with check_all, any instance). Returns whether it has arrived.',
    example: 'with (enemy) mp_potential_step(player.x, player.y, 2, false);',
  }),
  defineFunction({
    name: 'mp_potential_step_object',
    parameters: [...STEP, OBJECT],
    returns: 'boolean',
    call: takePotentialStep,
    description: 'Like mp_potential_step, but steers around only one object.',
    example: 'mp_potential_step_object(mouse_x, mouse_y, 3, wall);',
  }),
  defineFunction({
    name: 'mp_potential_settings',
    parameters: [
      ...declareNumbers('max_turn', 'turn_step', 'steps_ahead'),
      { name: 'turn_on_spot', type: 'boolean' },
    ],
    returns: 'void',
    call: (game, _self, maxTurnDegrees, stepDegrees, lookAheadStepCount, turnsWhenBlocked) =>
      settingsByRun.set(game.script, {
        maxTurnDegrees,
        searchStepDegrees: Math.max(1, stepDegrees),
        lookAheadStepCount,
        turnsWhenBlocked,
      }),
    description:
      'Sets how sharply mp_potential_step turns and how far it looks ahead. It starts as 30, 10, 3, true.',
    example: 'mp_potential_settings(45, 5, 6, true);',
  }),
];
