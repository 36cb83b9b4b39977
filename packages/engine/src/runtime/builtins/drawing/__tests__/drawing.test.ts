import { startScene } from '../../../../../test/scenes';
import { BlendMode } from '../../../drawList';

/** Returns the commands of `code`, without the frame's background and view transform. */
function listCommands(code) {
  return startScene({ player: { events: { draw: code } } })
    .runTicks(1)
    .listDrawCommands()
    .slice(2, -1);
}

it.each([
  ['draw_sprite(centered, 0, 50, 60);', [{ type: 'drawImage', textureIndex: 1, x: 34, y: 44 }]],
  ['draw_sprite(walk, 4, 0, 0);', [{ textureIndex: 3 }]],
  ['image_index = 2; draw_sprite(walk, -1, 0, 0);', [{ textureIndex: 4 }]],
  ['draw_sprite(-1, 0, 0, 0);', []],
  [
    'draw_sprite_ext(centered, 0, 50, 60, -1, 1, 0, -1, 2);',
    [{ a: -1, tx: 66, color: 0xffffff, alpha: 1 }],
  ],
  ['draw_sprite_stretched(centered, 0, 5, 6, 64, 16);', [{ a: 2, d: 0.5, tx: 5, ty: 6 }]],
  [
    'draw_sprite_part(square, 0, 24, -4, 16, 16, 5, 6);',
    [
      { tx: 5, ty: 6 },
      { sourceX: 24, sourceY: 0, width: 8, height: 12, x: 0, y: 4 },
      { type: 'popState' },
    ],
  ],
  [
    'draw_background_tiled(sky, 5, 6);',
    [{ a: 1 }, { width: 640, height: 360, originX: 5, originY: 6 }, { type: 'popState' }],
  ],
  [
    'draw_set_color(c_blue); draw_set_alpha(0.5); draw_rectangle(30, 40, 10, 10, false);',
    [{ x: 10, y: 10, width: 20, height: 30, strokeWidth: 0, color: 0xff0000, alpha: 0.5 }],
  ],
  [
    'draw_circle(10, 20, 5, true);',
    [{ centerX: 10, centerY: 20, radiusX: 5, radiusY: 5, strokeWidth: 1 }],
  ],
  [
    'draw_line_width_color(1, 2, 3, 4, 5, c_black, c_white);',
    [{ x1: 1, y2: 4, strokeWidth: 5, color: 0x808080 }],
  ],
  ['draw_triangle(0, 0, 4, 0, 0, 4, false);', [{ points: [0, 0, 4, 0, 0, 4] }]],
  [
    'draw_healthbar(0, 0, 200, 10, 25, 0, c_red, c_red, 1, false, false);',
    [{ x: 150, width: 50, color: 255 }],
  ],
  [
    'draw_healthbar(0, 0, 200, 10, 150, 0, c_red, c_lime, 0, true, true);',
    [{ width: 200 }, { width: 200, color: 0x00ff00 }, { strokeWidth: 1 }],
  ],
  [
    'draw_primitive_begin(pr_trianglefan); for (i = 0; i < 4; i++) draw_vertex(i, i * i); draw_primitive_end();',
    [{ points: [0, 0, 1, 1, 2, 4] }, { points: [0, 0, 2, 4, 3, 9] }],
  ],
  [
    'draw_primitive_begin(pr_linelist); for (i = 0; i < 5; i++) draw_vertex(i, 0); draw_primitive_end();',
    [
      { x1: 0, x2: 1 },
      { x1: 2, x2: 3 },
    ],
  ],
  ['draw_healthbar(200, 10, 0, 0, 25, 0, c_red, c_red, 0, false, false);', [{ x: 0, width: 50 }]],
  [
    'lives = 2; draw_set_alpha(0.5); draw_lives(centered, 20, 20);',
    [
      { tx: 4, alpha: 0.5 },
      { tx: 36, alpha: 0.5 },
    ],
  ],
  ['draw_text(5, 6, 1.5);', [{ text: '1.50', x: 5, y: 6 }]],
  [
    'draw_text(0, 0, "#1\\n你好");',
    [
      { text: '#1', y: 0 },
      { text: '你好', y: 20 },
    ],
  ],
  [
    'draw_set_halign(fa_right); draw_set_valign(fa_middle); draw_set_font_size(32); draw_text(0, 100, "A");',
    [{ anchorX: 1, y: 80, fontSize: 32 }],
  ],
  [
    'draw_text_ext(0, 0, "one two three", 30, 60);',
    [
      { text: 'one two', y: 0 },
      { text: 'three', y: 30 },
    ],
  ],
])('records %s', (code, expected) => {
  expect(listCommands(code)).toMatchObject(expected);
});

it('restores the blend mode that a Draw event leaves changed', () => {
  expect(listCommands('draw_set_blend_mode(bm_add);')).toMatchObject([
    { blendMode: BlendMode.Add },
    { blendMode: BlendMode.Normal },
  ]);
});

it.each([
  'draw_self();',
  'draw_text(0, 0, "A");',
  'draw_circle(0, 0, 1, false);',
  'draw_sprite(square, 0, 0, 0);',
])('rejects %s in a Step event', (step) => {
  expect(() => startScene({ player: { events: { step } } }).runTicks(1)).toThrow(
    'Drawing only works in a Draw event',
  );
});
