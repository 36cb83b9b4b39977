import { clampAlpha, convertToColor } from '../../drawing/paints';
import { addVertex, PrimitiveKind } from '../../drawing/primitives';
import { type Builtin, declareNumbers, defineConstant, defineFunction } from '../definition';
import { ALPHA, COLOR, POINT } from '../game/parameters';
import { requireOption } from '../requireOption';

const PRIMITIVE_KINDS = [
  { name: 'pr_pointlist', value: PrimitiveKind.PointList, description: 'Each vertex is a point.' },
  {
    name: 'pr_linelist',
    value: PrimitiveKind.LineList,
    description: 'Every two vertices make a line.',
  },
  {
    name: 'pr_linestrip',
    value: PrimitiveKind.LineStrip,
    description: 'One line runs through all the vertices.',
  },
  {
    name: 'pr_trianglelist',
    value: PrimitiveKind.TriangleList,
    description: 'Every three vertices make a triangle.',
  },
  {
    name: 'pr_trianglestrip',
    value: PrimitiveKind.TriangleStrip,
    description: 'Each vertex makes a triangle with the two before it.',
  },
  {
    name: 'pr_trianglefan',
    value: PrimitiveKind.TriangleFan,
    description: 'Each vertex makes a triangle with the one before it and the first.',
  },
];

const EXAMPLE = [
  'draw_primitive_begin(pr_linestrip);',
  'for (var i = 0; i < 20; i++) draw_vertex(i * 8, 50 + 10 * sin(i));',
  'draw_primitive_end();',
].join('\n');

export const PRIMITIVE_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'draw_primitive_begin',
    parameters: declareNumbers('kind'),
    returns: 'void',
    call({ painter }, _self, kind) {
      painter.primitive = {
        kind: requireOption(PRIMITIVE_KINDS, kind, 'kind').value,
        vertices: [],
      };
    },
    description: 'Starts a shape of your own, made of points, lines or triangles.',
    example: EXAMPLE,
  }),
  defineFunction({
    name: 'draw_vertex',
    parameters: POINT,
    returns: 'void',
    call: ({ painter }, _self, x, y) => addVertex(painter, { x, y }, painter.color, painter.alpha),
    description: 'Adds a corner to the shape that draw_primitive_begin started.',
    example: EXAMPLE,
  }),
  defineFunction({
    name: 'draw_vertex_color',
    parameters: [...POINT, COLOR, ALPHA],
    returns: 'void',
    call: ({ painter }, _self, x, y, color, alpha) =>
      addVertex(painter, { x, y }, convertToColor(color), clampAlpha(alpha)),
    description:
      'Adds a corner with a colour. A line or triangle has the colour of its last corner.',
    example:
      'draw_primitive_begin(pr_pointlist);\ndraw_vertex_color(x, y, c_red, 1);\ndraw_primitive_end();',
  }),
  defineFunction({
    name: 'draw_primitive_end',
    parameters: [],
    returns: 'void',
    call: ({ painter }) => (painter.primitive = undefined),
    description: 'Ends the shape that draw_primitive_begin started.',
    example: EXAMPLE,
  }),
  ...PRIMITIVE_KINDS.map(defineConstant),
];
