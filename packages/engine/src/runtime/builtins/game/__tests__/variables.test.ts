import { evaluateInScene, startScene } from '../../../../../test/scenes';

it.each([
  ['sprite_index = centered; image_xscale = -2;', '[sprite_width, sprite_xoffset]', [-64, -32]],
  ['sprite_index = -4;', '[sprite_index, sprite_width, image_number]', [-1, 0, 0]],
  ['image_angle = 90;', '[bbox_left, bbox_top, bbox_right, bbox_bottom]', [0, -32, 31, -1]],
  ['sprite_index = walk; image_single = 2;', '[image_index, image_speed]', [2, 0]],
  ['sprite_index = walk; image_single = 2; image_single = -1;', 'image_speed * fps', 10],
  ['animate_movement(noone, noone);', '[sprite_index, mask_index]', [-1, -1]],
  ['room_speed = 1000;', '[room_speed, fps]', [120, 120]],
  ['room_speed = 50;', 'delta_time', 20_000],
  ['view_wview = -5;', 'view_wview', 1],
  ['view_wport = 100;', 'view_wport', 640],
  ['background_color = -1;', 'background_color == c_white', 1],
  ['alarm_set(2, 7);', 'alarm[2]', 7],
])('after %s gives %s as %j', (code, expression, expected) => {
  expect(evaluateInScene(code, expression)).toEqual(expected);
});

it.each([
  'image_xscale = power(10, 308); width = sprite_width;',
  'image_yscale = power(10, 308); top = bbox_top;',
  'background_hspeed = power(10, 308); scroll = background_x;',
])('stops %s before a variable is infinite', (step) => {
  expect(() => startScene({ player: { events: { step } } }).runTicks(3)).toThrow(
    expect.objectContaining({ code: 'numberTooLarge' }),
  );
});
