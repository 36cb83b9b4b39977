import type { Painter } from '../../drawing/Painter';
import { clampAlpha, mixColors } from '../../drawing/paints';
import { drawTextLayout, getLayoutWidth, layOutText, type TextLayout } from '../../drawing/text';
import { Font } from '../../drawList';
import { getCosine, getSine } from '../../geometry/angles';
import { clampNumber } from '../../geometry/clampNumber';
import { type Builtin, declareNumbers, defineConstant, defineFunction } from '../definition';
import { ALPHA, FOUR_COLORS, POINT, TEXT } from '../game/parameters';
import { requireOption } from '../requireOption';

const MAX_FONT_SIZE = 512;

const WRAPPING = declareNumbers('line_spacing', 'max_width');
const TRANSFORM = declareNumbers('xscale', 'yscale', 'angle');

// Half of an alignment's value is the anchor that it stands for.
const HORIZONTAL_ALIGNMENTS = [
  { name: 'fa_left', value: 0, description: 'Text starts at its x.' },
  { name: 'fa_center', value: 1, description: 'Text is centred on its x.' },
  { name: 'fa_right', value: 2, description: 'Text ends at its x.' },
];
const VERTICAL_ALIGNMENTS = [
  { name: 'fa_top', value: 0, description: 'Text hangs below its y.' },
  { name: 'fa_middle', value: 1, description: 'Text is centred on its y.' },
  { name: 'fa_bottom', value: 2, description: 'Text stands above its y.' },
];
const FONTS = [
  { name: 'font_regular', value: Font.Regular, description: 'The ordinary font.' },
  { name: 'font_bold', value: Font.Bold, description: 'The bold font.' },
  {
    name: 'font_monospace',
    value: Font.Monospace,
    description: 'The font whose letters all have one width.',
  },
];

function drawTransformedText(
  painter: Painter,
  layout: TextLayout,
  [x, y, scaleX, scaleY, degrees]: number[],
  color = painter.color,
  alpha = painter.alpha,
): void {
  const list = painter.requireTarget();
  const cosine = getCosine(degrees);
  const sine = getSine(degrees);
  list.pushTransform(cosine * scaleX, 0 - sine * scaleX, sine * scaleY, cosine * scaleY, x, y);
  drawTextLayout(painter, layout, 0, 0, color, alpha);
  list.popState();
}

export const TEXT_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'draw_text',
    parameters: [...POINT, TEXT],
    returns: 'void',
    call: (game, _self, x, y, text) => drawTextLayout(game.painter, layOutText(game, text), x, y),
    description: 'Draws text or a number. "\\n" starts a new line.',
    example: 'draw_text(8, 8, "Score: " + string(score));',
  }),
  defineFunction({
    name: 'draw_text_ext',
    parameters: [...POINT, TEXT, ...WRAPPING],
    returns: 'void',
    call: (game, _self, x, y, text, spacing, width) =>
      drawTextLayout(game.painter, layOutText(game, text, spacing, width), x, y),
    description:
      'Draws text, breaking its lines to fit a width. Use -1 for the normal spacing, or for any width.',
    example: 'draw_text_ext(8, 8, "Find the key and open the door.", -1, 120);',
  }),
  defineFunction({
    name: 'draw_text_color',
    parameters: [...POINT, TEXT, ...FOUR_COLORS, ALPHA],
    returns: 'void',
    call(game, _self, x, y, text, color1, color2, color3, color4, alpha) {
      const color = mixColors(color1, color2, color3, color4);
      drawTextLayout(game.painter, layOutText(game, text), x, y, color, clampAlpha(alpha));
    },
    description: 'Draws text in a mix of four colours.',
    example: 'draw_text_color(8, 8, "Ouch!", c_red, c_red, c_red, c_red, 1);',
  }),
  defineFunction({
    name: 'draw_text_ext_color',
    parameters: [...POINT, TEXT, ...WRAPPING, ...FOUR_COLORS, ALPHA],
    returns: 'void',
    call(game, _self, x, y, text, spacing, width, color1, color2, color3, color4, alpha) {
      const layout = layOutText(game, text, spacing, width);
      const color = mixColors(color1, color2, color3, color4);
      drawTextLayout(game.painter, layout, x, y, color, clampAlpha(alpha));
    },
    description: 'Draws text to fit a width, in a mix of four colours.',
    example: 'draw_text_ext_color(8, 8, "Mind the gap", -1, 60, c_red, c_red, c_red, c_red, 1);',
  }),
  defineFunction({
    name: 'draw_text_transformed',
    parameters: [...POINT, TEXT, ...TRANSFORM],
    returns: 'void',
    call: (game, _self, x, y, text, ...transform) =>
      drawTransformedText(game.painter, layOutText(game, text), [x, y, ...transform]),
    description: 'Draws text scaled and turned.',
    example: 'draw_text_transformed(100, 100, "Wow!", 2, 2, 15);',
  }),
  defineFunction({
    name: 'draw_text_ext_transformed',
    parameters: [...POINT, TEXT, ...WRAPPING, ...TRANSFORM],
    returns: 'void',
    call: (game, _self, x, y, text, spacing, width, ...transform) =>
      drawTransformedText(game.painter, layOutText(game, text, spacing, width), [
        x,
        y,
        ...transform,
      ]),
    description: 'Draws text to fit a width, then scaled and turned.',
    example: 'draw_text_ext_transformed(100, 100, "Level complete", -1, 80, 2, 2, 0);',
  }),
  defineFunction({
    name: 'draw_text_transformed_color',
    parameters: [...POINT, TEXT, ...TRANSFORM, ...FOUR_COLORS, ALPHA],
    returns: 'void',
    call(game, _self, x, y, text, scaleX, scaleY, degrees, color1, color2, color3, color4, alpha) {
      const color = mixColors(color1, color2, color3, color4);
      const transform = [x, y, scaleX, scaleY, degrees];
      drawTransformedText(
        game.painter,
        layOutText(game, text),
        transform,
        color,
        clampAlpha(alpha),
      );
    },
    description: 'Draws text scaled and turned, in a mix of four colours.',
    example:
      'draw_text_transformed_color(100, 100, "Wow!", 2, 2, 15, c_red, c_red, c_red, c_red, 1);',
  }),
  defineFunction({
    name: 'draw_set_font_size',
    parameters: declareNumbers('size'),
    returns: 'void',
    call: ({ painter }, _self, size) => (painter.fontSize = clampNumber(size, 1, MAX_FONT_SIZE)),
    description: 'Sets the size of text in pixels, from 1 to 512. It starts as 16.',
    example: 'draw_set_font_size(32);',
  }),
  defineFunction({
    name: 'draw_set_font',
    parameters: declareNumbers('font'),
    returns: 'void',
    call({ painter }, _self, font) {
      painter.font = font < 0 ? Font.Regular : requireOption(FONTS, font, 'font').value;
    },
    description: 'Sets the font to font_regular, font_bold or font_monospace.',
    example: 'draw_set_font(font_bold);',
  }),
  defineFunction({
    name: 'draw_set_halign',
    parameters: declareNumbers('alignment'),
    returns: 'void',
    call({ painter }, _self, alignment) {
      painter.textAnchorX = requireOption(HORIZONTAL_ALIGNMENTS, alignment, 'alignment').value / 2;
    },
    description: 'Aligns text with fa_left, fa_center or fa_right.',
    example: 'draw_set_halign(fa_center);',
  }),
  defineFunction({
    name: 'draw_set_valign',
    parameters: declareNumbers('alignment'),
    returns: 'void',
    call({ painter }, _self, alignment) {
      painter.textAnchorY = requireOption(VERTICAL_ALIGNMENTS, alignment, 'alignment').value / 2;
    },
    description: 'Aligns text with fa_top, fa_middle or fa_bottom.',
    example: 'draw_set_valign(fa_middle);',
  }),
  defineFunction({
    name: 'string_width',
    parameters: [TEXT],
    returns: 'number',
    call: (game, _self, text) => getLayoutWidth(game, layOutText(game, text)),
    description: 'Returns how wide draw_text would draw a text.',
    example: 'width = string_width("Game over");',
  }),
  defineFunction({
    name: 'string_height',
    parameters: [TEXT],
    returns: 'number',
    call: (game, _self, text) => layOutText(game, text).height,
    description: 'Returns how high draw_text would draw a text.',
    example: 'height = string_height("Game\\nover"); // 40',
  }),
  defineFunction({
    name: 'string_width_ext',
    parameters: [TEXT, ...WRAPPING],
    returns: 'number',
    call: (game, _self, text, spacing, width) =>
      getLayoutWidth(game, layOutText(game, text, spacing, width)),
    description: 'Returns how wide draw_text_ext would draw a text.',
    example: 'width = string_width_ext("Find the key and open the door.", -1, 120);',
  }),
  defineFunction({
    name: 'string_height_ext',
    parameters: [TEXT, ...WRAPPING],
    returns: 'number',
    call: (game, _self, text, spacing, width) => layOutText(game, text, spacing, width).height,
    description: 'Returns how high draw_text_ext would draw a text.',
    example: 'height = string_height_ext("Find the key and open the door.", -1, 120);',
  }),
  ...[...HORIZONTAL_ALIGNMENTS, ...VERTICAL_ALIGNMENTS, ...FONTS].map(defineConstant),
];
