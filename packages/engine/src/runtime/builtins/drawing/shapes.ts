import { clampAlpha, convertToColor, mixColors } from '../../drawing/paints';
import {
  drawArrow,
  drawBar,
  drawEllipse,
  drawLine,
  drawPoint,
  drawRectangle,
  drawTriangle,
  fillScreen,
  getCircleCorners,
} from '../../drawing/shapes';
import { BLACK } from '../../drawList';
import { type Builtin, declareNumbers, defineFunction } from '../definition';
import { ALPHA, COLOR, CORNERS, FOUR_COLORS, POINT, TWO_COLORS } from '../game/parameters';

const ROUNDED_CORNER_RADIUS = 8;

const OUTLINE = { name: 'outline', type: 'boolean' } as const;
const WIDTH = { name: 'width', type: 'number' } as const;
const CIRCLE = declareNumbers('x', 'y', 'radius');
const TRIANGLE = [...CORNERS, ...declareNumbers('x3', 'y3')] as const;

export const SHAPE_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'draw_rectangle',
    parameters: [...CORNERS, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, isOutline) =>
      drawRectangle(painter, { x1, y1, x2, y2 }, isOutline, painter.color),
    description: 'Draws a rectangle between two corners, filled or as an outline.',
    example: 'draw_rectangle(10, 10, 110, 40, false);',
  }),
  defineFunction({
    name: 'draw_rectangle_color',
    parameters: [...CORNERS, ...FOUR_COLORS, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, color1, color2, color3, color4, isOutline) =>
      drawRectangle(
        painter,
        { x1, y1, x2, y2 },
        isOutline,
        mixColors(color1, color2, color3, color4),
      ),
    description: 'Draws a rectangle in a mix of four colours.',
    example: 'draw_rectangle_color(10, 10, 110, 40, c_red, c_red, c_red, c_red, false);',
  }),
  defineFunction({
    name: 'draw_roundrect',
    parameters: [...CORNERS, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, isOutline) =>
      drawRectangle(painter, { x1, y1, x2, y2 }, isOutline, painter.color, ROUNDED_CORNER_RADIUS),
    description: 'Draws a rectangle with rounded corners.',
    example: 'draw_roundrect(10, 10, 110, 40, false);',
  }),
  defineFunction({
    name: 'draw_roundrect_ext',
    parameters: [...CORNERS, ...declareNumbers('xradius', 'yradius'), OUTLINE],
    returns: 'void',
    call({ painter }, _self, x1, y1, x2, y2, radiusX, radiusY, isOutline) {
      const radius = Math.max(0, Math.min(radiusX, radiusY));
      drawRectangle(painter, { x1, y1, x2, y2 }, isOutline, painter.color, radius);
    },
    description: 'Draws a rectangle whose corners are rounded by the smaller radius.',
    example: 'draw_roundrect_ext(10, 10, 110, 40, 12, 12, false);',
  }),
  defineFunction({
    name: 'draw_roundrect_color',
    parameters: [...CORNERS, ...TWO_COLORS, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, color1, color2, isOutline) =>
      drawRectangle(
        painter,
        { x1, y1, x2, y2 },
        isOutline,
        mixColors(color1, color2),
        ROUNDED_CORNER_RADIUS,
      ),
    description: 'Draws a rectangle with rounded corners in a mix of two colours.',
    example: 'draw_roundrect_color(10, 10, 110, 40, c_blue, c_blue, false);',
  }),
  defineFunction({
    name: 'draw_circle',
    parameters: [...CIRCLE, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x, y, radius, isOutline) =>
      drawEllipse(painter, getCircleCorners(x, y, radius), isOutline, painter.color),
    description: 'Draws a circle, filled or as an outline.',
    example: 'draw_circle(x, y, 24, true);',
  }),
  defineFunction({
    name: 'draw_circle_color',
    parameters: [...CIRCLE, ...TWO_COLORS, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x, y, radius, color1, color2, isOutline) =>
      drawEllipse(painter, getCircleCorners(x, y, radius), isOutline, mixColors(color1, color2)),
    description: 'Draws a circle in a mix of two colours.',
    example: 'draw_circle_color(x, y, 24, c_yellow, c_yellow, false);',
  }),
  defineFunction({
    name: 'draw_ellipse',
    parameters: [...CORNERS, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, isOutline) =>
      drawEllipse(painter, { x1, y1, x2, y2 }, isOutline, painter.color),
    description: 'Draws the ellipse that fits between two corners.',
    example: 'draw_ellipse(x - 16, y + 12, x + 16, y + 20, false);',
  }),
  defineFunction({
    name: 'draw_ellipse_color',
    parameters: [...CORNERS, ...TWO_COLORS, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, color1, color2, isOutline) =>
      drawEllipse(painter, { x1, y1, x2, y2 }, isOutline, mixColors(color1, color2)),
    description: 'Draws an ellipse in a mix of two colours.',
    example: 'draw_ellipse_color(10, 10, 110, 40, c_gray, c_gray, false);',
  }),
  defineFunction({
    name: 'draw_triangle',
    parameters: [...TRIANGLE, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, x3, y3, isOutline) =>
      drawTriangle(painter, [x1, y1, x2, y2, x3, y3], isOutline, painter.color),
    description: 'Draws a triangle, filled or as an outline.',
    example: 'draw_triangle(50, 10, 90, 70, 10, 70, false);',
  }),
  defineFunction({
    name: 'draw_triangle_color',
    parameters: [...TRIANGLE, ...TWO_COLORS, { name: 'color3', type: 'color' }, OUTLINE],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, x3, y3, color1, color2, color3, isOutline) =>
      drawTriangle(painter, [x1, y1, x2, y2, x3, y3], isOutline, mixColors(color1, color2, color3)),
    description: 'Draws a triangle in a mix of three colours.',
    example: 'draw_triangle_color(50, 10, 90, 70, 10, 70, c_lime, c_lime, c_lime, false);',
  }),
  defineFunction({
    name: 'draw_line',
    parameters: CORNERS,
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2) =>
      drawLine(painter, { x1, y1, x2, y2 }, 1, painter.color),
    description: 'Draws a line between two points.',
    example: 'draw_line(x, y, mouse_x, mouse_y);',
  }),
  defineFunction({
    name: 'draw_line_color',
    parameters: [...CORNERS, ...TWO_COLORS],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, color1, color2) =>
      drawLine(painter, { x1, y1, x2, y2 }, 1, mixColors(color1, color2)),
    description: 'Draws a line in a mix of two colours.',
    example: 'draw_line_color(x, y, mouse_x, mouse_y, c_red, c_red);',
  }),
  defineFunction({
    name: 'draw_line_width',
    parameters: [...CORNERS, WIDTH],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, width) =>
      drawLine(painter, { x1, y1, x2, y2 }, width, painter.color),
    description: 'Draws a line of a given thickness.',
    example: 'draw_line_width(x, y, mouse_x, mouse_y, 4);',
  }),
  defineFunction({
    name: 'draw_line_width_color',
    parameters: [...CORNERS, WIDTH, ...TWO_COLORS],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, width, color1, color2) =>
      drawLine(painter, { x1, y1, x2, y2 }, width, mixColors(color1, color2)),
    description: 'Draws a line of a given thickness in a mix of two colours.',
    example: 'draw_line_width_color(x, y, mouse_x, mouse_y, 4, c_red, c_red);',
  }),
  defineFunction({
    name: 'draw_arrow',
    parameters: [...CORNERS, { name: 'size', type: 'number' }],
    returns: 'void',
    call: ({ painter }, _self, x1, y1, x2, y2, size) =>
      drawArrow(painter, { x1, y1, x2, y2 }, size),
    description: 'Draws a line with an arrowhead at its second point.',
    example: 'draw_arrow(x, y, x + 40, y, 12);',
  }),
  defineFunction({
    name: 'draw_point',
    parameters: POINT,
    returns: 'void',
    call: ({ painter }, _self, x, y) => drawPoint(painter, x, y, painter.color),
    description: 'Draws one pixel.',
    example: 'draw_point(x, y);',
  }),
  defineFunction({
    name: 'draw_point_color',
    parameters: [...POINT, COLOR],
    returns: 'void',
    call: ({ painter }, _self, x, y, color) => drawPoint(painter, x, y, convertToColor(color)),
    description: 'Draws one pixel in a colour.',
    example: 'draw_point_color(x, y, c_white);',
  }),
  defineFunction({
    name: 'draw_clear',
    parameters: [COLOR],
    returns: 'void',
    call: ({ painter }, _self, color) => fillScreen(painter, convertToColor(color), 1),
    description: 'Fills the whole screen with a colour.',
    example: 'draw_clear(c_black);',
  }),
  defineFunction({
    name: 'draw_clear_alpha',
    parameters: [COLOR, ALPHA],
    returns: 'void',
    call: ({ painter }, _self, color, alpha) =>
      fillScreen(painter, convertToColor(color), clampAlpha(alpha)),
    description: 'Covers the whole screen with a see-through colour.',
    example: 'draw_clear_alpha(c_black, 0.5);',
  }),
  defineFunction({
    name: 'draw_healthbar',
    parameters: [
      ...CORNERS,
      { name: 'amount', type: 'number' },
      { name: 'back_color', type: 'color' },
      { name: 'min_color', type: 'color' },
      { name: 'max_color', type: 'color' },
      { name: 'direction', type: 'number' },
      { name: 'show_back', type: 'boolean' },
      { name: 'show_border', type: 'boolean' },
    ],
    returns: 'void',
    call({ painter }, _self, x1, y1, x2, y2, amount, ...style) {
      const [backColor, minColor, maxColor, direction, showsBack, showsBorder] = style;
      const corners = {
        x1: Math.min(x1, x2),
        y1: Math.min(y1, y2),
        x2: Math.max(x1, x2),
        y2: Math.max(y1, y2),
      };
      if (showsBack) drawRectangle(painter, corners, false, convertToColor(backColor));
      drawBar(painter, corners, amount / 100, direction, minColor, maxColor);
      if (showsBorder) drawRectangle(painter, corners, true, BLACK);
    },
    description:
      'Draws a bar that is from 0 to 100 full. It grows from the left (direction 0), right (1), top (2) or bottom (3).',
    example: 'draw_healthbar(10, 10, 110, 20, health, c_black, c_red, c_lime, 0, true, true);',
  }),
];
