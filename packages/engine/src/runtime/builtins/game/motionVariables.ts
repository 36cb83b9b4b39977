import { type Builtin, defineVariable } from '../definition';
import { declareField } from './parameters';

export const MOTION_VARIABLES: readonly Builtin[] = [
  defineVariable({
    name: 'x',
    ...declareField('x', 'tracked'),
    description: 'The position across the room, in pixels from the left.',
    example: 'x += 4;',
  }),
  defineVariable({
    name: 'y',
    ...declareField('y', 'tracked'),
    description: 'The position down the room, in pixels from the top.',
    example: 'y -= 4;',
  }),
  defineVariable({
    name: 'z',
    ...declareField('z', 'direct'),
    description: 'The height above the ground in a 3D room.',
    example: 'z = 16;',
  }),
  defineVariable({
    name: 'xprevious',
    ...declareField('previousX', 'tracked'),
    description: 'What x was when this tick began.',
    example: 'x = xprevious;',
  }),
  defineVariable({
    name: 'yprevious',
    ...declareField('previousY', 'tracked'),
    description: 'What y was when this tick began.',
    example: 'y = yprevious;',
  }),
  defineVariable({
    name: 'xstart',
    ...declareField('startX', 'direct'),
    description: 'What x was when this instance was created.',
    example: 'x = xstart;',
  }),
  defineVariable({
    name: 'ystart',
    ...declareField('startY', 'direct'),
    description: 'What y was when this instance was created.',
    example: 'y = ystart;',
  }),
  defineVariable({
    name: 'hspeed',
    ...declareField('horizontalSpeed', 'tracked'),
    description: 'The speed to the right, in pixels per tick. Negative is to the left.',
    example: 'hspeed = -hspeed;',
  }),
  defineVariable({
    name: 'vspeed',
    ...declareField('verticalSpeed', 'tracked'),
    description: 'The speed downwards, in pixels per tick. Negative is upwards.',
    example: 'vspeed = -10;',
  }),
  defineVariable({
    name: 'speed',
    type: 'number',
    scope: 'instance',
    field: 'speed',
    set: (_game, self, speed) => self.setMotion(speed, self.direction),
    description: 'The speed in the current direction, in pixels per tick.',
    example: 'speed = 4;',
  }),
  defineVariable({
    name: 'direction',
    type: 'number',
    scope: 'instance',
    field: 'direction',
    set: (_game, self, direction) => self.setMotion(self.speed, direction),
    description: 'The direction of motion in degrees: 0 is right, 90 up, 180 left and 270 down.',
    example: 'direction = point_direction(x, y, mouse_x, mouse_y);',
  }),
  defineVariable({
    name: 'friction',
    ...declareField('friction', 'direct'),
    description: 'How much speed is lost in each tick.',
    example: 'friction = 0.1;',
  }),
  defineVariable({
    name: 'gravity',
    ...declareField('gravity', 'tracked'),
    description: 'How much speed is gained in each tick, in gravity_direction.',
    example: 'gravity = 0.5;',
  }),
  defineVariable({
    name: 'gravity_direction',
    ...declareField('gravityDirection', 'direct'),
    description: 'The direction in which gravity pulls. It starts as 270, which is down.',
    example: 'gravity_direction = 90;',
  }),
];
