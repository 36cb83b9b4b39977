import type { BuiltinFamily } from '../definition';
import { ACTIVATION_BUILTINS } from './activation';
import { BACKGROUND_BUILTINS } from './backgrounds';
import { COLLISION_FUNCTIONS } from './collisions';
import { COLLISION_VARIABLES } from './collisionVariables';
import { EVENT_BUILTINS } from './events';
import { GAME_BUILTINS } from './game';
import { INSTANCE_BUILTINS } from './instances';
import { KEY_BUILTINS } from './keys';
import { MOTION_FUNCTIONS } from './motion';
import { MOTION_VARIABLES } from './motionVariables';
import { OBJECT_BUILTINS } from './objects';
import { ROOM_BUILTINS } from './rooms';
import { SAVED_VALUE_BUILTINS } from './savedValues';
import { SOUND_BUILTINS } from './sounds';
import { SPRITE_BUILTINS } from './sprites';
import { STEERING_BUILTINS } from './steering';
import { TOUCH_BUILTINS } from './touch';
import { VIEW_BUILTINS } from './views';

export const GAME_FAMILIES: readonly BuiltinFamily[] = [
  { title: 'Motion', builtins: [...MOTION_VARIABLES, ...MOTION_FUNCTIONS, ...STEERING_BUILTINS] },
  { title: 'Instances', builtins: [...INSTANCE_BUILTINS, ...ACTIVATION_BUILTINS] },
  { title: 'Collisions', builtins: [...COLLISION_FUNCTIONS, ...COLLISION_VARIABLES] },
  { title: 'Touch', builtins: TOUCH_BUILTINS },
  { title: 'Keys', builtins: KEY_BUILTINS },
  { title: 'Game', builtins: GAME_BUILTINS },
  { title: 'Saved values', builtins: SAVED_VALUE_BUILTINS },
  { title: 'Alarms and events', builtins: EVENT_BUILTINS },
  { title: 'Sprites', builtins: SPRITE_BUILTINS },
  { title: 'Sound', builtins: SOUND_BUILTINS },
  { title: 'Rooms', builtins: ROOM_BUILTINS },
  { title: 'View', builtins: VIEW_BUILTINS },
  { title: 'Backgrounds', builtins: BACKGROUND_BUILTINS },
  { title: 'Objects', builtins: OBJECT_BUILTINS },
];
