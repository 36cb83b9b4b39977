import { evaluateInScene } from '../../../test/scenes';

it.each([
  ['instance_create(0, 0, 99);', 'object'],
  ['sprite_index = 99;', 'sprite'],
  ['mask_index = 99;', 'sprite'],
  ['sound_play(99);', 'sound'],
  ['background_index = 99;', 'background'],
])('reports the invalid handle in %s', (code, typeName) => {
  expect(() => evaluateInScene(code, '0')).toThrow(`no ${typeName} with the number 99`);
});
