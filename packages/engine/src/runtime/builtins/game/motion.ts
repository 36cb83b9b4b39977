import { wrapAroundRoom } from '../../behaviors/roomBounds';
import { getCosine, getDirection, getSine } from '../../geometry/angles';
import { ALL_INSTANCES } from '../../handles';
import { bounceInstance } from '../../motion/bounce';
import { moveOutside, moveToContact } from '../../motion/contactMoves';
import { moveToRandomPosition } from '../../motion/moveToRandomPosition';
import { type Builtin, declareNumbers, defineFunction } from '../definition';

const SNAP_TOLERANCE = 0.001;

const GRID = declareNumbers('hsnap', 'vsnap');
const RAY = declareNumbers('direction', 'max_distance');
/** Classic GML takes this argument. Here every bounce follows the slope of the surface. */
const ADVANCED = { name: 'advanced', type: 'boolean', isOptional: true } as const;

function snapToGrid(coordinate: number, cellSize: number): number {
  return cellSize > 0 ? Math.round(coordinate / cellSize) * cellSize : coordinate;
}

function isSnapped(coordinate: number, cellSize: number): boolean {
  return Math.abs(coordinate - snapToGrid(coordinate, cellSize)) < SNAP_TOLERANCE;
}

function wrapCoordinate(coordinate: number, roomLength: number, margin: number): number {
  if (coordinate < -margin) return coordinate + roomLength + 2 * margin;
  return coordinate > roomLength + margin ? coordinate - roomLength - 2 * margin : coordinate;
}

export const MOTION_FUNCTIONS: readonly Builtin[] = [
  defineFunction({
    name: 'motion_set',
    parameters: declareNumbers('direction', 'speed'),
    returns: 'void',
    call: (_game, self, direction, speed) => self.setMotion(speed, direction),
    description: 'Sets the direction and the speed.',
    example: 'motion_set(90, 4);\nupward = vspeed; // -4',
  }),
  defineFunction({
    name: 'motion_add',
    parameters: declareNumbers('direction', 'speed'),
    returns: 'void',
    call: (_game, self, direction, speed) =>
      self.setVelocity(
        self.horizontalSpeed + speed * getCosine(direction),
        self.verticalSpeed - speed * getSine(direction),
      ),
    description: 'Adds a push in a direction to the current motion.',
    example: 'motion_add(image_angle, 0.2);',
  }),
  defineFunction({
    name: 'move_towards_point',
    parameters: declareNumbers('x', 'y', 'speed'),
    returns: 'void',
    call: (_game, self, x, y, speed) => self.setMotion(speed, getDirection(x - self.x, y - self.y)),
    description: 'Starts moving towards a point. It does not stop there.',
    example: 'move_towards_point(mouse_x, mouse_y, 3);',
  }),
  defineFunction({
    name: 'move_snap',
    parameters: GRID,
    returns: 'void',
    call: (_game, self, cellWidth, cellHeight) =>
      self.setPosition(snapToGrid(self.x, cellWidth), snapToGrid(self.y, cellHeight)),
    description: 'Jumps to the nearest point of a grid.',
    example: 'move_snap(32, 32);',
  }),
  defineFunction({
    name: 'place_snapped',
    parameters: GRID,
    returns: 'boolean',
    call: (_game, self, cellWidth, cellHeight) =>
      isSnapped(self.x, cellWidth) && isSnapped(self.y, cellHeight),
    description: 'Whether this instance is on a point of a grid.',
    example: 'if (place_snapped(32, 32)) speed = 0;',
  }),
  defineFunction({
    name: 'move_random',
    parameters: GRID,
    returns: 'void',
    call: moveToRandomPosition,
    description: 'Jumps to a random point of a grid that is inside the room and free of solids.',
    example: 'move_random(32, 32);',
  }),
  defineFunction({
    name: 'move_wrap',
    parameters: [
      { name: 'horizontal', type: 'boolean' },
      { name: 'vertical', type: 'boolean' },
      { name: 'margin', type: 'number' },
    ],
    returns: 'void',
    call({ events }, self, wrapsX, wrapsY, margin) {
      // Outside room runs only once, so it cannot wait for the position to pass `margin`.
      if (events.runningEvent?.kind === 'outsideRoom') {
        return wrapAroundRoom(self, { isHorizontal: wrapsX, isVertical: wrapsY });
      }
      const { width, height } = self.group.layer.size;
      self.setPosition(
        wrapsX ? wrapCoordinate(self.x, width, margin) : self.x,
        wrapsY ? wrapCoordinate(self.y, height, margin) : self.y,
      );
    },
    description:
      'Jumps to the opposite side once the position is more than the margin outside the room. In an Outside room event it jumps at once.',
    example: 'move_wrap(true, true, sprite_width / 2);',
  }),
  defineFunction({
    name: 'move_bounce_solid',
    parameters: [ADVANCED],
    returns: 'void',
    call: (game, self) => bounceInstance(game, self, 'solid'),
    description:
      'In a Collision or Room edge event, bounces off what was hit. Elsewhere, bounces off a solid that is just ahead.',
    example: 'move_bounce_solid();',
  }),
  defineFunction({
    name: 'move_bounce_all',
    parameters: [ADVANCED],
    returns: 'void',
    call: (game, self) => bounceInstance(game, self, ALL_INSTANCES),
    description: 'Like move_bounce_solid, but any instance ahead counts.',
    example: 'move_bounce_all();',
  }),
  defineFunction({
    name: 'move_contact_solid',
    parameters: RAY,
    returns: 'void',
    call: (game, self, direction, distance) =>
      moveToContact(game.room, self, direction, distance, 'solid'),
    description:
      'Jumps in a direction until it touches a solid. A distance of 0 or less means 1000.',
    example: 'move_contact_solid(270, 12);',
  }),
  defineFunction({
    name: 'move_contact_all',
    parameters: RAY,
    returns: 'void',
    call: (game, self, direction, distance) =>
      moveToContact(game.room, self, direction, distance, ALL_INSTANCES),
    description: 'Jumps in a direction until it touches any instance.',
    example: 'move_contact_all(direction, speed);',
  }),
  defineFunction({
    name: 'move_outside_solid',
    parameters: RAY,
    returns: 'void',
    call: (game, self, direction, distance) =>
      moveOutside(game.room, self, direction, distance, 'solid'),
    description:
      'Jumps in a direction until it is out of every solid. A distance of 0 or less means 1000.',
    example: 'move_outside_solid(90, 32);',
  }),
  defineFunction({
    name: 'move_outside_all',
    parameters: RAY,
    returns: 'void',
    call: (game, self, direction, distance) =>
      moveOutside(game.room, self, direction, distance, ALL_INSTANCES),
    description: 'Jumps in a direction until it overlaps no other instance.',
    example: 'move_outside_all(90, 32);',
  }),
];
