import { type Builtin, defineFunction } from '../definition';
import { OBJECT } from './parameters';

export const OBJECT_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'object_exists',
    parameters: [OBJECT],
    returns: 'boolean',
    call: (game, _self, object) => object in game.definition.objects,
    description: 'Whether a number stands for one of the game’s objects.',
    example: 'is_valid = object_exists(enemy); // 1',
  }),
  defineFunction({
    name: 'object_get_name',
    parameters: [OBJECT],
    returns: 'string',
    call: (game, _self, object) => game.getObjectType(object).definition.name,
    description: 'Returns the name of an object.',
    example: 'name = object_get_name(object_index); // "player"',
  }),
  defineFunction({
    name: 'object_get_sprite',
    parameters: [OBJECT],
    returns: 'sprite',
    call: (game, _self, object) => game.getObjectType(object).definition.spriteIndex,
    description: 'Returns the sprite that an object starts with, or -1.',
    example: 'sprite_index = object_get_sprite(enemy);',
  }),
  defineFunction({
    name: 'object_get_parent',
    parameters: [OBJECT],
    returns: 'object',
    call: (game, _self, object) => game.getObjectType(object).definition.parentIndex,
    description: 'Returns the parent of an object, or -1.',
    example: 'parent = object_get_parent(object_index);',
  }),
  defineFunction({
    name: 'object_get_depth',
    parameters: [OBJECT],
    returns: 'number',
    call: (game, _self, object) => game.getObjectType(object).definition.depth,
    description: 'Returns the depth that an object starts with.',
    example: 'depth = object_get_depth(wall) - 1;',
  }),
  defineFunction({
    name: 'object_get_solid',
    parameters: [OBJECT],
    returns: 'boolean',
    call: (game, _self, object) => game.getObjectType(object).definition.solid,
    description: 'Whether the instances of an object start solid.',
    example: 'solid = object_get_solid(object_index);',
  }),
  defineFunction({
    name: 'object_get_visible',
    parameters: [OBJECT],
    returns: 'boolean',
    call: (game, _self, object) => game.getObjectType(object).definition.visible,
    description: 'Whether the instances of an object start visible.',
    example: 'visible = object_get_visible(object_index);',
  }),
  defineFunction({
    name: 'object_is_ancestor',
    parameters: [OBJECT, { name: 'ancestor', type: 'object' }],
    returns: 'boolean',
    call: (game, _self, object, ancestor) =>
      game.getObjectType(object).lineage.includes(ancestor, 1),
    description:
      'Whether the second object is the parent of the first, or its parent’s parent, and so on.',
    example: 'is_enemy = object_is_ancestor(object_index, enemy); // 0',
  }),
];
