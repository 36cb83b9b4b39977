import { type Builtin, defineVariable } from '../definition';

export const COLLISION_VARIABLES: readonly Builtin[] = [
  defineVariable({
    name: 'bbox_left',
    type: 'number',
    scope: 'instance',
    get: (_game, self) => self.getBox().left,
    description: 'The x of the leftmost pixel of the collision box.',
    example: 'if (bbox_left < 0) hspeed = 2;',
  }),
  defineVariable({
    name: 'bbox_top',
    type: 'number',
    scope: 'instance',
    get: (_game, self) => self.getBox().top,
    description: 'The y of the top pixel of the collision box.',
    example: 'draw_text(x, bbox_top - 20, "Hello");',
  }),
  defineVariable({
    name: 'bbox_right',
    type: 'number',
    scope: 'instance',
    get(_game, self) {
      const { left, right } = self.getBox();
      return Math.max(left, right - 1);
    },
    description: 'The x of the rightmost pixel of the collision box.',
    example: 'draw_rectangle(bbox_left, bbox_top, bbox_right, bbox_bottom, true);',
  }),
  defineVariable({
    name: 'bbox_bottom',
    type: 'number',
    scope: 'instance',
    get(_game, self) {
      const { top, bottom } = self.getBox();
      return Math.max(top, bottom - 1);
    },
    description: 'The y of the bottom pixel of the collision box.',
    example: 'has_floor = position_meeting(x, bbox_bottom + 1, wall);',
  }),
  defineVariable({
    name: 'mask_index',
    type: 'sprite',
    scope: 'instance',
    field: 'maskIndex',
    set: (game, self, sprite) => self.setMask(game.resources.toSpriteIndex(sprite)),
    description:
      'The sprite whose collision box this instance uses, or -1 for that of its own sprite.',
    example: 'mask_index = hero;',
  }),
];
