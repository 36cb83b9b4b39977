import { ALL_INSTANCES, NO_INSTANCE } from '../../handles';
import { findFurthest, findNearest } from '../../instances/findNearest';
import type { Instance } from '../../instances/Instance';
import {
  changeInstance,
  copyInstance,
  createInstance,
  destroyInstance,
  runCreateEvent,
} from '../../instances/lifecycle';
import { type Builtin, defineFunction, defineVariable } from '../definition';
import { OBJECT, POINT } from './parameters';

function getInstanceHandle(instance: Instance | undefined): number {
  return instance === undefined ? NO_INSTANCE : instance.id;
}

export const INSTANCE_BUILTINS: readonly Builtin[] = [
  defineVariable({
    name: 'id',
    type: 'number',
    scope: 'instance',
    field: 'id',
    description: 'The number that identifies this instance.',
    example: 'shot = instance_create(x, y, bullet);\nshot.owner = id;',
  }),
  defineVariable({
    name: 'object_index',
    type: 'object',
    scope: 'instance',
    get: (_game, self) => self.type.index,
    description: 'The object that this is an instance of.',
    example: 'is_player = object_index == player; // 1',
  }),
  defineVariable({
    name: 'solid',
    type: 'boolean',
    scope: 'instance',
    get: (_game, self) => self.isSolid,
    set: (_game, self, isSolid) => self.setSolid(isSolid),
    description: 'Whether this instance blocks others, like a wall.',
    example: 'wall.solid = false;',
  }),
  defineVariable({
    name: 'visible',
    type: 'boolean',
    scope: 'instance',
    get: (_game, self) => self.isVisible,
    set: (_game, self, isVisible) => self.setVisible(isVisible),
    description:
      'Whether this instance is drawn. A hidden one still collides, but cannot be tapped.',
    example: 'visible = !visible;',
  }),
  defineVariable({
    name: 'persistent',
    type: 'boolean',
    scope: 'instance',
    get: (_game, self) => self.isPersistent,
    set: (_game, self, isPersistent) => (self.isPersistent = isPersistent),
    description:
      'Whether this instance stays, with its position and variables, when the room changes or restarts.',
    example: 'persistent = true;',
  }),
  defineVariable({
    name: 'depth',
    type: 'number',
    scope: 'instance',
    field: 'depth',
    set: (_game, self, depth) => self.setDepth(depth),
    description: 'An instance with a lower depth is drawn in front of one with a higher depth.',
    example: 'depth = -y;',
  }),
  defineVariable({
    name: 'instance_count',
    type: 'number',
    scope: 'game',
    get: (game) => game.room.instances.count(ALL_INSTANCES),
    description: 'The number of instances in the room.',
    example: 'draw_text(8, 8, instance_count);',
  }),
  defineFunction({
    name: 'instance_create',
    parameters: [...POINT, OBJECT],
    returns: 'number',
    call: (game, self, x, y, object) => createInstance(game, object, x, y, self).id,
    description: 'Creates an instance, runs its Create event and returns its id.',
    example: 'shot = instance_create(x, y, bullet);\nshot.vspeed = -8;',
  }),
  defineFunction({
    name: 'instance_create_depth',
    parameters: [...POINT, { name: 'depth', type: 'number' }, OBJECT],
    returns: 'number',
    call(game, self, x, y, depth, object) {
      const instance = game.room.instances.add(game.getObjectType(object), x, y);
      instance.setDepth(depth);
      runCreateEvent(game, instance, self);
      return instance.id;
    },
    description: 'Creates an instance at a depth and returns its id.',
    example: 'instance_create_depth(x, y, depth - 1, coin);',
  }),
  defineFunction({
    name: 'instance_destroy',
    parameters: [
      { ...OBJECT, isOptional: true },
      { name: 'run_event', type: 'boolean', isOptional: true },
    ],
    returns: 'void',
    call(game, self, object, runsEvent) {
      if (object === undefined) return destroyInstance(game, self, runsEvent);
      for (const instance of game.room.instances.listActive(object)) {
        destroyInstance(game, instance, runsEvent);
      }
    },
    description:
      'Destroys this instance, or the ones that you name. The rest of the event still runs.',
    example: 'with (coin) instance_destroy();',
  }),
  defineFunction({
    name: 'instance_change',
    parameters: [OBJECT, { name: 'run_events', type: 'boolean' }],
    returns: 'void',
    call: changeInstance,
    description:
      'Turns this instance into another object. It can run the old Destroy event and the new Create event.',
    example: 'with (enemy) instance_change(coin, true);',
  }),
  defineFunction({
    name: 'instance_copy',
    parameters: [{ name: 'run_event', type: 'boolean' }],
    returns: 'number',
    call: (game, self, runsCreateEvent) => copyInstance(game, self, runsCreateEvent).id,
    description:
      'Copies this instance with its variables and alarms, and returns the id of the copy. It can run the Create event.',
    example: 'with (enemy) instance_copy(false);',
  }),
  defineFunction({
    name: 'instance_exists',
    parameters: [OBJECT],
    returns: 'boolean',
    call: (game, _self, object) => game.room.instances.count(object) > 0,
    description: 'Whether an instance, or any instance of an object, is in the room.',
    example: 'if (!instance_exists(enemy)) room_goto_next();',
  }),
  defineFunction({
    name: 'instance_number',
    parameters: [OBJECT],
    returns: 'number',
    call: (game, _self, object) => game.room.instances.count(object),
    description: 'Counts the instances of an object.',
    example: 'coins_left = instance_number(coin); // 1',
  }),
  defineFunction({
    name: 'instance_find',
    parameters: [OBJECT, { name: 'index', type: 'number' }],
    returns: 'number',
    call: (game, _self, object, index) =>
      getInstanceHandle(game.room.instances.findAt(object, Math.floor(index))),
    description: 'Returns one instance of an object, counting from 0 for the oldest, or noone.',
    example: 'target = instance_find(enemy, irandom(instance_number(enemy) - 1));',
  }),
  defineFunction({
    name: 'instance_nearest',
    parameters: [...POINT, OBJECT],
    returns: 'number',
    call: (game, _self, x, y, object) =>
      getInstanceHandle(findNearest(game.room.instances, object, x, y)),
    description: 'Returns the instance of an object that is nearest to a point, or noone.',
    example: 'target = instance_nearest(x, y, enemy);',
  }),
  defineFunction({
    name: 'instance_furthest',
    parameters: [...POINT, OBJECT],
    returns: 'number',
    call: (game, _self, x, y, object) =>
      getInstanceHandle(findFurthest(game.room.instances, object, x, y)),
    description: 'Returns the instance of an object that is furthest from a point, or noone.',
    example: 'target = instance_furthest(x, y, enemy);',
  }),
];
