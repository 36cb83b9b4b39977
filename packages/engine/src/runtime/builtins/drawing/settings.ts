import { clampAlpha, convertToColor } from '../../drawing/paints';
import { BlendMode } from '../../drawList';
import { type Builtin, declareNumbers, defineConstant, defineFunction } from '../definition';
import { ALPHA, COLOR } from '../game/parameters';
import { requireOption } from '../requireOption';

const BLEND_MODES = [
  { name: 'bm_normal', value: BlendMode.Normal, description: 'Draws over what is behind.' },
  {
    name: 'bm_add',
    value: BlendMode.Add,
    description: 'Adds light to what is behind, as a glow does.',
  },
  {
    name: 'bm_multiply',
    value: BlendMode.Multiply,
    description: 'Darkens what is behind, as a shadow does.',
  },
  {
    name: 'bm_max',
    value: BlendMode.Screen,
    description: 'Lightens what is behind, more softly than bm_add.',
  },
];

export const DRAW_SETTING_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'draw_set_color',
    parameters: [COLOR],
    returns: 'void',
    call({ painter }, _self, color) {
      painter.color = convertToColor(color);
      painter.isColorSet = true;
    },
    description:
      'Sets the colour of the shapes and text that are drawn from now on. It starts as black.',
    example: 'draw_set_color(c_red);',
  }),
  defineFunction({
    name: 'draw_get_color',
    parameters: [],
    returns: 'color',
    call: (game) => game.painter.color,
    description: 'Returns the drawing colour.',
    example: 'old_color = draw_get_color();',
  }),
  defineFunction({
    name: 'draw_set_alpha',
    parameters: [ALPHA],
    returns: 'void',
    call: (game, _self, alpha) => (game.painter.alpha = clampAlpha(alpha)),
    description: 'Sets the opacity of what is drawn from now on, from 0 (invisible) to 1.',
    example: 'draw_set_alpha(0.5);',
  }),
  defineFunction({
    name: 'draw_get_alpha',
    parameters: [],
    returns: 'number',
    call: (game) => game.painter.alpha,
    description: 'Returns the drawing opacity.',
    example: 'old_alpha = draw_get_alpha(); // 1',
  }),
  defineFunction({
    name: 'draw_set_blend_mode',
    parameters: declareNumbers('mode'),
    returns: 'void',
    call: (game, _self, mode) =>
      game.painter.setBlendMode(requireOption(BLEND_MODES, mode, 'mode').value),
    description:
      'Sets how drawing mixes with what is behind it. Set it back to bm_normal afterwards.',
    example: 'draw_set_blend_mode(bm_add);\ndraw_self();\ndraw_set_blend_mode(bm_normal);',
  }),
  ...BLEND_MODES.map(defineConstant),
];
