import type { SpriteDefinition } from '../../GameDefinition';
import { createOverflowError } from '../../script/numbers';
import { type Builtin, defineFunction, defineVariable } from '../definition';
import { declareField, SPRITE } from './parameters';

/** Up to this, the size of a scaled sprite and its square are finite. */
const MAX_SCALE = 1e150;

function requireScale(scale: number): number {
  if (scale > MAX_SCALE || scale < -MAX_SCALE) throw createOverflowError();
  return scale;
}

function defineSpriteGetter(
  property: string,
  description: string,
  getValue: (sprite: SpriteDefinition) => number,
): Builtin {
  return defineFunction({
    name: `sprite_get_${property}`,
    parameters: [SPRITE],
    returns: 'number',
    call: (game, _self, sprite) => getValue(game.resources.getSprite(sprite)),
    description,
    example: `value = sprite_get_${property}(hero);`,
  });
}

export const SPRITE_BUILTINS: readonly Builtin[] = [
  defineVariable({
    name: 'sprite_index',
    type: 'sprite',
    scope: 'instance',
    field: 'spriteIndex',
    set: (game, self, sprite) => self.setSprite(game.resources.toSpriteIndex(sprite)),
    description: 'The sprite of this instance, or -1 for none.',
    example: 'sprite_index = hero;',
  }),
  defineVariable({
    name: 'image_index',
    type: 'number',
    scope: 'instance',
    get: (_game, self) => self.animation.getPosition(),
    set: (_game, self, position) => self.animation.setPosition(position),
    description: 'The frame that is shown, counting from 0. Between frames it has a fraction.',
    example: 'image_index = 0;',
  }),
  defineVariable({
    name: 'image_speed',
    type: 'number',
    scope: 'instance',
    get: (game, self) => self.animation.getSpeed(game.ticksPerSecond),
    set: (_game, self, framesPerTick) => self.animation.setSpeed(framesPerTick),
    description:
      'How many frames the animation advances in each tick. Until you set it, the sprite plays at its own speed.',
    example: 'image_speed = 12 / room_speed;',
  }),
  defineVariable({
    name: 'image_single',
    type: 'number',
    scope: 'instance',
    get: (game, { animation }) =>
      animation.getSpeed(game.ticksPerSecond) === 0 ? animation.getPosition() : -1,
    set(_game, { animation }, position) {
      animation.setSpeed(position < 0 ? undefined : 0);
      if (position >= 0) animation.setPosition(position);
    },
    description:
      'Stops the animation on one frame. Set it to -1 to play at the sprite’s own speed.',
    example: 'image_single = 0;',
  }),
  defineVariable({
    name: 'image_number',
    type: 'number',
    scope: 'instance',
    get: (_game, self) => self.sprite?.frames.length ?? 0,
    description: 'The number of frames in this instance’s sprite.',
    example: 'image_index = irandom(image_number - 1);',
  }),
  defineVariable({
    name: 'image_xscale',
    type: 'number',
    scope: 'instance',
    field: 'imageXScale',
    set: (_game, self, scale) => self.setScale(requireScale(scale), self.imageYScale),
    description:
      'Stretches the sprite and its collision box sideways. 1 is normal, and -1 is mirrored.',
    example: 'image_xscale = -1;',
  }),
  defineVariable({
    name: 'image_yscale',
    type: 'number',
    scope: 'instance',
    field: 'imageYScale',
    set: (_game, self, scale) => self.setScale(self.imageXScale, requireScale(scale)),
    description:
      'Stretches the sprite and its collision box in height. 1 is normal, and -1 is upside down.',
    example: 'image_yscale = 2;',
  }),
  defineVariable({
    name: 'image_angle',
    type: 'number',
    scope: 'instance',
    field: 'imageAngle',
    set: (_game, self, degrees) => self.setAngle(degrees),
    description: 'Turns the sprite and its collision box anticlockwise, in degrees.',
    example: 'image_angle = direction;',
  }),
  defineVariable({
    name: 'image_alpha',
    ...declareField('imageAlpha', 'direct'),
    description: 'The opacity of the sprite, from 0 (invisible) to 1.',
    example: 'image_alpha = 0.5;',
  }),
  defineVariable({
    name: 'image_blend',
    ...declareField('imageBlend', 'direct'),
    type: 'color',
    description: 'The colour that tints the sprite. c_white leaves it as it is.',
    example: 'image_blend = c_red;',
  }),
  defineVariable({
    name: 'sprite_width',
    type: 'number',
    scope: 'instance',
    get: (_game, self) => (self.sprite?.width ?? 0) * self.imageXScale,
    description: 'The width of the sprite, times image_xscale.',
    example: 'x += sprite_width;',
  }),
  defineVariable({
    name: 'sprite_height',
    type: 'number',
    scope: 'instance',
    get: (_game, self) => (self.sprite?.height ?? 0) * self.imageYScale,
    description: 'The height of the sprite, times image_yscale.',
    example: 'y += sprite_height;',
  }),
  defineVariable({
    name: 'sprite_xoffset',
    type: 'number',
    scope: 'instance',
    get: (_game, self) => (self.sprite?.originX ?? 0) * self.imageXScale,
    description: 'The x of the sprite’s origin, times image_xscale.',
    example: 'left = x - sprite_xoffset;',
  }),
  defineVariable({
    name: 'sprite_yoffset',
    type: 'number',
    scope: 'instance',
    get: (_game, self) => (self.sprite?.originY ?? 0) * self.imageYScale,
    description: 'The y of the sprite’s origin, times image_yscale.',
    example: 'top = y - sprite_yoffset;',
  }),
  defineFunction({
    name: 'sprite_exists',
    parameters: [SPRITE],
    returns: 'boolean',
    call: (game, _self, sprite) => sprite in game.definition.sprites,
    description: 'Whether a number stands for one of the game’s sprites.',
    example: 'is_valid = sprite_exists(hero); // 1',
  }),
  defineFunction({
    name: 'sprite_get_name',
    parameters: [SPRITE],
    returns: 'string',
    call: (game, _self, sprite) => game.resources.getSprite(sprite).name,
    description: 'Returns the name of a sprite.',
    example: 'name = sprite_get_name(hero); // "hero"',
  }),
  defineSpriteGetter(
    'number',
    'Returns the number of frames in a sprite.',
    (sprite) => sprite.frames.length,
  ),
  defineSpriteGetter('speed', 'Returns a sprite’s frames per second.', (sprite) => sprite.animFps),
  defineSpriteGetter('width', 'Returns the width of a sprite.', (sprite) => sprite.width),
  defineSpriteGetter('height', 'Returns the height of a sprite.', (sprite) => sprite.height),
  defineSpriteGetter('xoffset', 'Returns the x of a sprite’s origin.', (sprite) => sprite.originX),
  defineSpriteGetter('yoffset', 'Returns the y of a sprite’s origin.', (sprite) => sprite.originY),
  defineSpriteGetter(
    'bbox_left',
    'Returns the x of the leftmost pixel of a sprite’s collision box.',
    ({ collisionBox }) => collisionBox.x,
  ),
  defineSpriteGetter(
    'bbox_top',
    'Returns the y of the top pixel of a sprite’s collision box.',
    ({ collisionBox }) => collisionBox.y,
  ),
  defineSpriteGetter(
    'bbox_right',
    'Returns the x of the rightmost pixel of a sprite’s collision box.',
    ({ collisionBox }) => collisionBox.x + collisionBox.width - 1,
  ),
  defineSpriteGetter(
    'bbox_bottom',
    'Returns the y of the bottom pixel of a sprite’s collision box.',
    ({ collisionBox }) => collisionBox.y + collisionBox.height - 1,
  ),
];
