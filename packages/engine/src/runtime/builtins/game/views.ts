import type { Game } from '../../Game';
import { clampNumber } from '../../geometry/clampNumber';
import {
  type Builtin,
  declareNumbers,
  defineAlias,
  defineConstant,
  defineFunction,
  defineVariable,
} from '../definition';
import { declareGameNumber, ONLY_INDEX_ZERO } from './parameters';

const MAX_VIEW_SIZE = 32_768;

function declareViewNumber(
  property: 'x' | 'y' | 'width' | 'height' | 'horizontalBorder' | 'verticalBorder' | 'followHandle',
) {
  return { ...ONLY_INDEX_ZERO, ...declareGameNumber((game) => game.room.view, property) };
}

function setViewSize(game: Game, property: 'width' | 'height', size: number): void {
  game.room.view[property] = clampNumber(size, 1, MAX_VIEW_SIZE);
}

/** A game knows the screen only in view pixels, so all the classic names give the view's size. */
function defineScreenSizeGetters(dimension: 'width' | 'height'): Builtin[] {
  const getter = defineFunction({
    name: `display_get_gui_${dimension}`,
    parameters: [],
    returns: 'number',
    call: (game) => game.room.view[dimension],
    description: `Returns the ${dimension} of the screen in a Draw HUD event.`,
    example: `middle = display_get_gui_${dimension}() / 2;`,
  });
  return [
    getter,
    defineAlias(`display_get_${dimension}`, getter),
    defineAlias(`window_get_${dimension}`, getter),
  ];
}

/** Classic code also assigns these to size its window, which the phone decides here. */
function definePortSize(name: string, dimension: 'width' | 'height'): Builtin {
  return defineVariable({
    name,
    ...declareViewNumber(dimension),
    set: () => undefined,
    description: `The ${dimension} of the screen in a Draw HUD event. Setting it changes nothing, because a game always fits the screen.`,
    example: `middle = ${name} / 2;`,
  });
}

export const VIEW_BUILTINS: readonly Builtin[] = [
  defineVariable({
    name: 'view_xview',
    ...declareViewNumber('x'),
    description: 'The x in the room of the left edge of the screen.',
    example: 'view_xview += 2;',
  }),
  defineVariable({
    name: 'view_yview',
    ...declareViewNumber('y'),
    description: 'The y in the room of the top edge of the screen.',
    example: 'draw_text(view_xview + 8, view_yview + 8, score);',
  }),
  defineVariable({
    name: 'view_wview',
    ...declareViewNumber('width'),
    set: (game, _self, width) => setViewSize(game, 'width', width),
    description:
      'The width of the part of the room that is on the screen. Make it smaller to zoom in.',
    example: 'view_wview = 320;\nview_hview = 180;',
  }),
  defineVariable({
    name: 'view_hview',
    ...declareViewNumber('height'),
    set: (game, _self, height) => setViewSize(game, 'height', height),
    description: 'The height of the part of the room that is on the screen.',
    example: 'bottom = view_yview + view_hview;',
  }),
  definePortSize('view_wport', 'width'),
  definePortSize('view_hport', 'height'),
  defineVariable({
    name: 'view_object',
    ...declareViewNumber('followHandle'),
    type: 'object',
    description: 'The object or instance that the view follows. Set it to noone to stop following.',
    example: 'view_object = player;',
  }),
  defineVariable({
    name: 'view_hborder',
    ...declareViewNumber('horizontalBorder'),
    description:
      'How near the followed instance gets to the sides before the view scrolls. At first it stays in the middle.',
    example: 'view_hborder = 160;',
  }),
  defineVariable({
    name: 'view_vborder',
    ...declareViewNumber('verticalBorder'),
    description:
      'How near the followed instance gets to the top or bottom before the view scrolls.',
    example: 'view_vborder = 80;',
  }),
  defineConstant({
    name: 'view_current',
    value: 0,
    description: 'The number of the view, as in view_xview[view_current]. It is always 0.',
  }),
  ...defineScreenSizeGetters('width'),
  ...defineScreenSizeGetters('height'),
  defineFunction({
    name: 'shake_camera',
    parameters: declareNumbers('strength', 'seconds'),
    returns: 'void',
    call: (game, _self, strength, seconds) =>
      game.room.view.startShake(strength, seconds * game.ticksPerSecond),
    description: 'Shakes the picture by up to a number of pixels, fading out over the time.',
    example: 'shake_camera(6, 0.3);',
  }),
];
