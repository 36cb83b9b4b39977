import { convertToColor } from '../../drawing/paints';
import { type Builtin, defineFunction, defineVariable } from '../definition';
import { BACKGROUND, declareGameNumber, ONLY_INDEX_ZERO } from './parameters';

function declareBackdropNumber(property: 'x' | 'y' | 'horizontalSpeed' | 'verticalSpeed') {
  return { ...ONLY_INDEX_ZERO, ...declareGameNumber((game) => game.room.backdrop, property) };
}

export const BACKGROUND_BUILTINS: readonly Builtin[] = [
  defineVariable({
    name: 'background_color',
    type: 'color',
    scope: 'game',
    get: (game) => game.room.backdrop.color,
    set: (game, _self, color) => (game.room.backdrop.color = convertToColor(color)),
    description: 'The colour behind everything in the room.',
    example: 'background_color = c_navy;',
  }),
  defineVariable({
    name: 'background_index',
    type: 'background',
    scope: 'game',
    ...ONLY_INDEX_ZERO,
    get: (game) => game.room.backdrop.backgroundIndex,
    set: (game, _self, background) => game.room.backdrop.setBackground(background),
    description: 'The background of a 2D room, or -1 for none.',
    example: 'background_index = sky;',
  }),
  defineVariable({
    name: 'background_visible',
    type: 'boolean',
    scope: 'game',
    ...ONLY_INDEX_ZERO,
    get: (game) => game.room.backdrop.isVisible,
    set: (game, _self, isVisible) => (game.room.backdrop.isVisible = isVisible),
    description: 'Whether the room’s background is drawn.',
    example: 'background_visible = false;',
  }),
  defineVariable({
    name: 'background_x',
    ...declareBackdropNumber('x'),
    description: 'How far the room’s background is shifted to the right.',
    example: 'background_x = view_xview / 2;',
  }),
  defineVariable({
    name: 'background_y',
    ...declareBackdropNumber('y'),
    description: 'How far the room’s background is shifted down.',
    example: 'background_y = view_yview / 2;',
  }),
  defineVariable({
    name: 'background_hspeed',
    ...declareBackdropNumber('horizontalSpeed'),
    description: 'How fast the room’s background scrolls to the right, in pixels per tick.',
    example: 'background_hspeed = -2;',
  }),
  defineVariable({
    name: 'background_vspeed',
    ...declareBackdropNumber('verticalSpeed'),
    description: 'How fast the room’s background scrolls down, in pixels per tick.',
    example: 'background_vspeed = 3;',
  }),
  defineFunction({
    name: 'background_exists',
    parameters: [BACKGROUND],
    returns: 'boolean',
    call: (game, _self, background) => background in game.definition.backgrounds,
    description: 'Whether a number stands for one of the game’s backgrounds.',
    example: 'is_valid = background_exists(sky); // 1',
  }),
  defineFunction({
    name: 'background_get_name',
    parameters: [BACKGROUND],
    returns: 'string',
    call: (game, _self, background) => game.resources.getBackground(background).name,
    description: 'Returns the name of a background.',
    example: 'name = background_get_name(sky); // "sky"',
  }),
  defineFunction({
    name: 'background_get_width',
    parameters: [BACKGROUND],
    returns: 'number',
    call: (game, _self, background) => game.resources.getBackgroundFrame(background).width,
    description: 'Returns the width of a background’s picture.',
    example: 'width = background_get_width(sky);',
  }),
  defineFunction({
    name: 'background_get_height',
    parameters: [BACKGROUND],
    returns: 'number',
    call: (game, _self, background) => game.resources.getBackgroundFrame(background).height,
    description: 'Returns the height of a background’s picture.',
    example: 'height = background_get_height(sky);',
  }),
];
