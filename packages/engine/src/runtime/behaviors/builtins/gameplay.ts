import { type Builtin, declareNumbers, defineFunction } from '../../builtins/definition';
import { OBJECT, POINT, SPRITE } from '../../builtins/game/parameters';
import { createPlacement } from '../../drawing/images';
import { drawPlacedImage } from '../../drawing/sprites';
import { WHITE } from '../../drawList';
import { createInstance, runCreateEvent } from '../../instances/lifecycle';
import { moveToRandomPosition } from '../../motion/moveToRandomPosition';
import { startCooldown } from '../cooldown';

/** More would not fit on a screen. */
const MAX_DRAWN_LIFE_COUNT = 100;

export const GAMEPLAY_BUILTINS: Builtin[] = [
  defineFunction({
    name: 'launch_instance',
    parameters: [...POINT, OBJECT, ...declareNumbers('direction', 'speed')],
    returns: 'number',
    call(game, self, x, y, object, direction, speed) {
      const instance = createInstance(game, object, x, y, self);
      instance.setMotion(speed, direction);
      return instance.id;
    },
    description: 'Creates an instance, sets it moving, and returns it.',
    example: 'launch_instance(x, y, bullet, 90, 8);',
  }),
  defineFunction({
    name: 'scatter_instance',
    parameters: [OBJECT],
    returns: 'number',
    call(game, self, object) {
      const instance = game.room.instances.add(game.getObjectType(object), 0, 0);
      moveToRandomPosition(game, instance, 1, 1);
      instance.startX = instance.previousX = instance.x;
      instance.startY = instance.previousY = instance.y;
      runCreateEvent(game, instance, self);
      return instance.id;
    },
    description: 'Creates an instance at a random position that is free of solids, and returns it.',
    example: 'repeat (10) scatter_instance(coin);',
  }),
  defineFunction({
    name: 'shuffle_positions',
    parameters: [OBJECT],
    returns: 'void',
    call({ room, script }, _self, object) {
      const instances = room.instances.listActive(object);
      const positions = instances.map(({ x, y }) => ({ x, y }));
      script.random.shuffle(positions);
      positions.forEach(({ x, y }, index) => instances[index].setPosition(x, y));
    },
    description: 'Swaps the positions of all instances of an object at random.',
    example: 'shuffle_positions(coin);',
  }),
  defineFunction({
    name: 'use_cooldown',
    parameters: [{ name: 'name', type: 'text' }, ...declareNumbers('seconds')],
    returns: 'boolean',
    call: (_game, self, name, seconds) => startCooldown(self, name, seconds),
    description:
      'Returns true, and then false until the time has passed. Each instance has its own timer for each name.',
    example: 'if (use_cooldown("gun", 0.25)) instance_create(x, y, bullet);',
  }),
  defineFunction({
    name: 'draw_lives',
    parameters: [SPRITE, ...POINT],
    returns: 'void',
    call({ painter, resources, scoreboard }, _self, spriteIndex, x, y) {
      const list = painter.requireTarget();
      const sprite = resources.findSprite(spriteIndex);
      if (!sprite) return;
      const { frames, width, originX, originY } = sprite;
      for (let index = 0; index < Math.min(scoreboard.lives, MAX_DRAWN_LIFE_COUNT); index++) {
        const placement = createPlacement(x + index * width, y, 1, 1, 0, WHITE, painter.alpha);
        drawPlacedImage(list, frames[0].textureIndex, originX, originY, placement);
      }
    },
    description: 'Draws a row of sprites, one for each life.',
    example: 'draw_lives(hero, 32, 32);',
  }),
];
