import type { InputPhase } from '@spritefold/core';

import type { Game } from '../../Game';
import { ANY_KEY, NO_KEY } from '../../input/Keyboard';
import { getPointerPosition } from '../../input/picking';
import {
  type Builtin,
  defineAlias,
  defineConstant,
  defineFunction,
  defineVariable,
} from '../definition';
import { declareGameNumber } from './parameters';

const ANY_BUTTON = -1;
const NO_BUTTON = 0;
const LEFT_BUTTON = 1;

type ConstantRow = [name: string, value: number, description: string];

const KEY_CONSTANTS: ConstantRow[] = [
  ['vk_left', 37, 'The left arrow key.'],
  ['vk_right', 39, 'The right arrow key.'],
  ['vk_up', 38, 'The up arrow key.'],
  ['vk_down', 40, 'The down arrow key.'],
  ['vk_space', 32, 'The space bar.'],
  ['vk_enter', 13, 'The Enter key.'],
  ['vk_shift', 16, 'The Shift key.'],
  ['vk_control', 17, 'The Control key.'],
  ['vk_alt', 18, 'The Alt key.'],
  ['vk_escape', 27, 'The Escape key.'],
  ['vk_backspace', 8, 'The Backspace key.'],
  ['vk_tab', 9, 'The Tab key.'],
  ['vk_pageup', 33, 'The Page Up key.'],
  ['vk_pagedown', 34, 'The Page Down key.'],
  ['vk_end', 35, 'The End key.'],
  ['vk_home', 36, 'The Home key.'],
  ['vk_insert', 45, 'The Insert key.'],
  ['vk_delete', 46, 'The Delete key.'],
  ['vk_anykey', ANY_KEY, 'Stands for any key.'],
  ['vk_nokey', NO_KEY, 'Stands for no key at all.'],
];

const BUTTON_CONSTANTS: ConstantRow[] = [
  ['mb_left', LEFT_BUTTON, 'A finger on the screen, or the mouse button.'],
  ['mb_right', 2, 'The right mouse button. A touch screen has none, so it is never down.'],
  ['mb_middle', 3, 'The middle mouse button. A touch screen has none, so it is never down.'],
  ['mb_any', ANY_BUTTON, 'Stands for any finger or mouse button.'],
  ['mb_none', NO_BUTTON, 'Stands for no finger or mouse button at all.'],
];

const KEY = { name: 'key', type: 'key' } as const;
const BUTTON = { name: 'button', type: 'number' } as const;

function isButtonInPhase({ touchscreen }: Game, button: number, phase: InputPhase): boolean {
  const hasTouch = touchscreen.hasTouches() && touchscreen.listPositions(phase).length > 0;
  if (button === NO_BUTTON) return !hasTouch;
  return hasTouch && (button === LEFT_BUTTON || button === ANY_BUTTON);
}

const checkKey = defineFunction({
  name: 'keyboard_check',
  parameters: [KEY],
  returns: 'boolean',
  call: (game, _self, key) => game.keyboard.isKeyInPhase(key, 'held'),
  description:
    'Whether a key is down. The keys that a game checks appear on the on-screen pad. For a letter, use ord("A").',
  example: 'if (keyboard_check(vk_left)) x -= 4;',
});

export const INPUT_BUILTINS: readonly Builtin[] = [
  checkKey,
  defineFunction({
    name: 'keyboard_check_pressed',
    parameters: [KEY],
    returns: 'boolean',
    call: (game, _self, key) => game.keyboard.isKeyInPhase(key, 'pressed'),
    description: 'Whether a key went down in this tick.',
    example: 'if (keyboard_check_pressed(vk_space)) vspeed = -10;',
  }),
  defineFunction({
    name: 'keyboard_check_released',
    parameters: [KEY],
    returns: 'boolean',
    call: (game, _self, key) => game.keyboard.isKeyInPhase(key, 'released'),
    description: 'Whether a key was let go in this tick.',
    example: 'if (keyboard_check_released(vk_space)) vspeed /= 2;',
  }),
  defineAlias('keyboard_check_direct', checkKey),
  defineFunction({
    name: 'keyboard_clear',
    parameters: [KEY],
    returns: 'void',
    call: (game, _self, key) => game.keyboard.clearKey(key),
    description: 'Makes a key count as up until it is pressed again.',
    example: 'keyboard_clear(vk_space);',
  }),
  defineVariable({
    name: 'keyboard_key',
    type: 'number',
    scope: 'game',
    get: ({ keyboard }) => [...keyboard.keyCodes.held].pop() ?? NO_KEY,
    description: 'The key that is down now, or 0.',
    example: 'if (keyboard_key == 0) speed = 0;',
  }),
  defineVariable({
    name: 'keyboard_lastkey',
    ...declareGameNumber((game) => game.keyboard, 'lastKeyCode'),
    description: 'The key that was pressed most recently.',
    example: 'if (keyboard_lastkey == vk_left) image_xscale = -1;',
  }),
  defineVariable({
    name: 'mouse_x',
    type: 'number',
    scope: 'game',
    get: (game, self) => getPointerPosition(game, self).x,
    description:
      'The x in the room where a finger is, or last was. For a HUD object it is the x on the screen.',
    example: 'x = mouse_x;',
  }),
  defineVariable({
    name: 'mouse_y',
    type: 'number',
    scope: 'game',
    get: (game, self) => getPointerPosition(game, self).y,
    description:
      'The y in the room where a finger is, or last was. For a HUD object it is the y on the screen.',
    example: 'y = mouse_y;',
  }),
  defineFunction({
    name: 'window_mouse_get_x',
    parameters: [],
    returns: 'number',
    call: (game) => game.touchscreen.position.x,
    description: 'Returns the x on the screen, not in the room, where a finger is or last was.',
    example: 'is_on_left = window_mouse_get_x() < view_wview / 2;',
  }),
  defineFunction({
    name: 'window_mouse_get_y',
    parameters: [],
    returns: 'number',
    call: (game) => game.touchscreen.position.y,
    description: 'Returns the y on the screen, not in the room, where a finger is or last was.',
    example: 'is_at_top = window_mouse_get_y() < view_hview / 2;',
  }),
  defineVariable({
    name: 'mouse_button',
    type: 'number',
    scope: 'game',
    get: (game) => (game.touchscreen.hasTouches() ? LEFT_BUTTON : NO_BUTTON),
    description: 'mb_left while a finger is on the screen, and otherwise mb_none.',
    example: 'if (mouse_button == mb_none) speed = 0;',
  }),
  defineFunction({
    name: 'mouse_check_button',
    parameters: [BUTTON],
    returns: 'boolean',
    call: (game, _self, button) => isButtonInPhase(game, button, 'held'),
    description: 'Whether a finger is on the screen.',
    example: 'if (mouse_check_button(mb_left)) move_towards_point(mouse_x, mouse_y, 4);',
  }),
  defineFunction({
    name: 'mouse_check_button_pressed',
    parameters: [BUTTON],
    returns: 'boolean',
    call: (game, _self, button) => isButtonInPhase(game, button, 'pressed'),
    description: 'Whether a finger touched the screen in this tick.',
    example: 'if (mouse_check_button_pressed(mb_left)) vspeed = -8;',
  }),
  defineFunction({
    name: 'mouse_check_button_released',
    parameters: [BUTTON],
    returns: 'boolean',
    call: (game, _self, button) => isButtonInPhase(game, button, 'released'),
    description: 'Whether a finger left the screen in this tick.',
    example: 'if (mouse_check_button_released(mb_left)) speed = 0;',
  }),
  defineFunction({
    name: 'mouse_clear',
    parameters: [BUTTON],
    returns: 'void',
    call(game, _self, button) {
      if (isButtonInPhase(game, button, 'held')) game.touchscreen.clearTouches();
    },
    description: 'Makes the game ignore the fingers that are on the screen now.',
    example: 'mouse_clear(mb_left);',
  }),
  defineFunction({
    name: 'io_clear',
    parameters: [],
    returns: 'void',
    call({ keyboard, touchscreen }) {
      const { held, released } = keyboard.keyCodes;
      for (const keyCode of [...held, ...released]) keyboard.clearKey(keyCode);
      touchscreen.clearTouches();
    },
    description: 'Makes the game ignore every key and finger that is down now.',
    example: 'io_clear();',
  }),
  ...KEY_CONSTANTS.map(([name, value, description]) =>
    defineConstant({ name, value, description, type: 'key' }),
  ),
  ...BUTTON_CONSTANTS.map(([name, value, description]) =>
    defineConstant({ name, value, description }),
  ),
];
