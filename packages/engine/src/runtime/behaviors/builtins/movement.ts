import { type Builtin, declareNumbers, defineFunction } from '../../builtins/definition';
import { OBJECT } from '../../builtins/game/parameters';
import { getDirection } from '../../geometry/angles';
import { findNearest } from '../../instances/findNearest';
import type { Instance } from '../../instances/Instance';
import type { Room } from '../../rooms/Room';
import { chaseInstance } from '../chase';
import { animateMovement } from '../movementAnimation';
import { patrolHorizontally, patrolVertically } from '../patrol';
import { isGrounded } from '../platformer';
import { keepInRoom, wrapAroundRoom } from '../roomBounds';
import { AXES, SPEED } from './parameters';

const PATROL_PARAMETERS = [SPEED, { name: 'distance', type: 'number', isOptional: true }] as const;

function findNearestOther(room: Room, self: Instance, handle: number): Instance | undefined {
  return findNearest(room.instances, handle, self.x, self.y, self);
}

export const MOVEMENT_BUILTINS: Builtin[] = [
  defineFunction({
    name: 'patrol_horizontally',
    parameters: PATROL_PARAMETERS,
    returns: 'void',
    call: ({ room }, self, speed, distance = 0) => patrolHorizontally(room, self, speed, distance),
    description:
      'Call this in the Step event to go right and left, turning at solids, ledges, the sides of the room, and at a distance from the start if one is given.',
    example: 'patrol_horizontally(1, 64);',
  }),
  defineFunction({
    name: 'patrol_vertically',
    parameters: PATROL_PARAMETERS,
    returns: 'void',
    call: ({ room }, self, speed, distance = 0) => patrolVertically(room, self, speed, distance),
    description: 'Like patrol_horizontally, but goes down and up.',
    example: 'patrol_vertically(1, 64);',
  }),
  defineFunction({
    name: 'chase_object',
    parameters: [OBJECT, SPEED],
    returns: 'void',
    call: ({ room }, self, object, speed) =>
      chaseInstance(self, findNearestOther(room, self, object), speed),
    description:
      'Call this in the Step event to move around solids to the nearest instance of an object. Beyond 1,000 pixels, or with no way through, it heads straight for it.',
    example: 'chase_object(enemy, 1.5);',
  }),
  defineFunction({
    name: 'move_towards_object',
    parameters: [OBJECT, SPEED],
    returns: 'void',
    call({ room }, self, object, speed) {
      const target = findNearestOther(room, self, object);
      if (target) self.setMotion(speed, getDirection(target.x - self.x, target.y - self.y));
    },
    description: 'Starts moving straight at the nearest instance of an object, if there is one.',
    example: 'move_towards_object(enemy, 3);',
  }),
  defineFunction({
    name: 'jump_to_object',
    parameters: [OBJECT, ...declareNumbers('x_offset', 'y_offset')],
    returns: 'void',
    call({ room }, self, object, offsetX, offsetY) {
      const target = findNearestOther(room, self, object);
      if (target) self.setPosition(target.x + offsetX, target.y + offsetY);
    },
    description: 'Jumps to an offset from the nearest instance of an object, if there is one.',
    example: 'jump_to_object(enemy, 0, -32);',
  }),
  defineFunction({
    name: 'keep_in_room',
    parameters: AXES,
    returns: 'void',
    call: (_game, self, isHorizontal, isVertical) => keepInRoom(self, { isHorizontal, isVertical }),
    description:
      'Call this in the Step event, after setting the speed, to stop at the sides of the room.',
    example: 'keep_in_room(true, true);',
  }),
  defineFunction({
    name: 'wrap_around_room',
    parameters: AXES,
    returns: 'void',
    call: (_game, self, isHorizontal, isVertical) =>
      wrapAroundRoom(self, { isHorizontal, isVertical }),
    description: 'Jumps to just outside the opposite side if the instance has fully left the room.',
    example: 'wrap_around_room(true, true);',
  }),
  defineFunction({
    name: 'is_on_ground',
    parameters: [],
    returns: 'boolean',
    call: ({ room }, self) => isGrounded(room, self),
    description: 'Returns whether this instance is standing on a solid or is on a ladder.',
    example: 'if (is_on_ground()) vspeed = -10;',
  }),
  defineFunction({
    name: 'animate_movement',
    parameters: [
      { name: 'idle_sprite', type: 'sprite' },
      { name: 'moving_sprite', type: 'sprite' },
      { name: 'airborne_sprite', type: 'sprite', isOptional: true },
    ],
    returns: 'void',
    call: ({ room }, self, idle, moving, airborne) =>
      animateMovement(room, self, { idle, moving, airborne }),
    description:
      'Call this in the Step event, after moving, to show the sprite that matches standing, moving or being in the air.',
    example: 'animate_movement(hero, hero);',
  }),
];
