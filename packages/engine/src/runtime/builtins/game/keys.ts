import { ANY_KEY, FIRST_FUNCTION_KEY, FIRST_NUMPAD_KEY, NO_KEY } from '../../input/Keyboard';
import {
  type Builtin,
  defineAlias,
  defineConstant,
  defineFunction,
  defineVariable,
} from '../definition';
import { declareGameNumber } from './parameters';

type KeyConstant = [name: string, value: number, description: string];

const KEY_CONSTANTS: KeyConstant[] = [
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
  ...Array.from({ length: 10 }, (_, digit): KeyConstant => [
    `vk_numpad${digit}`,
    FIRST_NUMPAD_KEY + digit,
    `The ${digit} of the number pad.`,
  ]),
  ...Array.from({ length: 12 }, (_, index): KeyConstant => [
    `vk_f${index + 1}`,
    FIRST_FUNCTION_KEY + index,
    `The F${index + 1} key.`,
  ]),
  ['vk_anykey', ANY_KEY, 'Stands for any key.'],
  ['vk_nokey', NO_KEY, 'Stands for no key at all.'],
];

const KEY = { name: 'key', type: 'key' } as const;

const checkKey = defineFunction({
  name: 'keyboard_check',
  parameters: [KEY],
  returns: 'boolean',
  call: (game, _self, key) => game.keyboard.isKeyInPhase(key, 'held'),
  description:
    'Whether a key is down. The keys that a game checks appear on the on-screen pad. For a letter, use ord("A").',
  example: 'if (keyboard_check(vk_left)) x -= 4;',
});

export const KEY_BUILTINS: readonly Builtin[] = [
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
  defineFunction({
    name: 'io_clear',
    parameters: [],
    returns: 'void',
    call({ keyboard, touchscreen }) {
      keyboard.clearAllKeys();
      touchscreen.clearTouches();
    },
    description: 'Makes the game ignore every key and finger that is down now.',
    example: 'io_clear();',
  }),
  ...KEY_CONSTANTS.map(([name, value, description]) =>
    defineConstant({ name, value, description, type: 'key' }),
  ),
];
