import { getScene3d } from '../../builtins/d3d/getScene3d';
import { type Builtin, declareNumbers, defineFunction } from '../../builtins/definition';
import { OBJECT } from '../../builtins/game/parameters';
import { rejectArgument, requireNonNegative } from '../../builtins/language/argumentChecks';
import { NO_INSTANCE } from '../../handles';
import { ARROW_KEY_CODES, HORIZONTAL_KEY_CODES, VERTICAL_KEY_CODES } from '../arrowKeys';
import { moveFirstPerson } from '../firstPerson';
import { followFinger } from '../followFinger';
import { moveOnGrid } from '../grid';
import { climbLadder } from '../ladder';
import { movePlatformer } from '../platformer';
import { FACING_MODES, type FacingMode, moveTopDown } from '../topDown';
import { AXES, SPEED } from './parameters';

const DEFAULT_CLIMB_SPEED = 2.5;

function requireFacingMode(facing: string): FacingMode {
  const mode = FACING_MODES.find((candidate) => candidate === facing);
  return mode ?? rejectArgument('facing', '"flip", "rotate" or "none"', facing);
}

export const CONTROL_BUILTINS: Builtin[] = [
  defineFunction({
    name: 'move_platformer',
    parameters: [
      ...declareNumbers('speed', 'jump_height', 'gravity'),
      { name: 'jump_key', type: 'key', keyRole: 'Jump' },
      { name: 'air_jump_count', type: 'number', isOptional: true },
    ],
    returns: 'boolean',
    usedKeys: HORIZONTAL_KEY_CODES,
    call: (game, self, speed, jumpHeight, gravity, jumpKeyCode, airJumpCount = 0) =>
      movePlatformer(game, self, { speed, jumpHeight, gravity, jumpKeyCode, airJumpCount }),
    description:
      'Call this in the Step event to run with Left and Right and to jump. Holding the key jumps higher, and a press slightly early or late still counts. Returns true when a jump starts.',
    example: 'if (move_platformer(4, 104, 0.55, vk_space)) sound_play(jump);',
  }),
  defineFunction({
    name: 'climb_ladder',
    parameters: [OBJECT, { ...SPEED, isOptional: true }],
    returns: 'void',
    usedKeys: VERTICAL_KEY_CODES,
    call: (game, self, ladder, speed = DEFAULT_CLIMB_SPEED) =>
      climbLadder(game, self, ladder, speed),
    description:
      'Call this after move_platformer to climb an object with Up and Down, and to stand on its top.',
    example: 'move_platformer(4, 104, 0.55, vk_space);\nclimb_ladder(wall);',
  }),
  defineFunction({
    name: 'move_top_down',
    parameters: [SPEED, { name: 'facing', type: 'string', isOptional: true }],
    returns: 'void',
    usedKeys: ARROW_KEY_CODES,
    call: (game, self, speed, facing = 'none') =>
      moveTopDown(game, self, speed, requireFacingMode(facing)),
    description:
      'Call this in the Step event to walk in eight directions with the arrows. The sprite can "flip" or "rotate" to face the way it goes.',
    example: 'move_top_down(3, "flip");',
  }),
  defineFunction({
    name: 'move_on_grid',
    parameters: [
      ...declareNumbers('cell_size', 'speed'),
      { name: 'pushable', type: 'object', isOptional: true },
    ],
    returns: 'void',
    usedKeys: ARROW_KEY_CODES,
    call: (game, self, cellSize, speed, pushableHandle = NO_INSTANCE) =>
      moveOnGrid(game, self, {
        cellSize: requireNonNegative('cell_size', cellSize),
        speed: requireNonNegative('speed', speed),
        pushableHandle,
      }),
    description:
      'Call this in the Step event to move one cell for each arrow press or swipe. An instance of the pushable object moves along if the cell behind it is free.',
    example: 'move_on_grid(32, 4, coin);',
  }),
  defineFunction({
    name: 'follow_finger',
    parameters: [...AXES, SPEED],
    returns: 'void',
    call: (game, self, isHorizontal, isVertical, speed) =>
      followFinger(game, self, { isHorizontal, isVertical }, speed),
    description: 'Call this in the Step event to move toward a finger while it is on the screen.',
    example: 'follow_finger(true, false, 16);',
  }),
  defineFunction({
    name: 'move_first_person',
    parameters: declareNumbers('speed', 'turn_speed', 'eye_height'),
    returns: 'void',
    usedKeys: ARROW_KEY_CODES,
    call(game, self, speed, turnSpeed, eyeHeight) {
      getScene3d(game).setCamera({ kind: 'firstPerson', instance: self, eyeHeight });
      moveFirstPerson(game, self, speed, turnSpeed);
    },
    description:
      'Call this in the Step event of a 3D room to see through the eyes of this instance. Up and Down walk; Left, Right and dragging a finger turn.',
    example: 'move_first_person(2, 2.5, 18);\nd3d_set_fog(true, c_black, 32, 320);',
  }),
];
