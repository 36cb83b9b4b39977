import type { InputPhase } from '@spritefold/core';

import type { Game } from '../../Game';
import { getPointerPosition } from '../../input/picking';
import { type Builtin, defineConstant, defineFunction, defineVariable } from '../definition';

const ANY_BUTTON = -1;
const NO_BUTTON = 0;
const LEFT_BUTTON = 1;

const BUTTON_CONSTANTS: [name: string, value: number, description: string][] = [
  ['mb_left', LEFT_BUTTON, 'A finger on the screen, or the mouse button.'],
  ['mb_right', 2, 'The right mouse button. A touch screen has none, so it is never down.'],
  ['mb_middle', 3, 'The middle mouse button. A touch screen has none, so it is never down.'],
  ['mb_any', ANY_BUTTON, 'Stands for any finger or mouse button.'],
  ['mb_none', NO_BUTTON, 'Stands for no finger or mouse button at all.'],
];

const BUTTON = { name: 'button', type: 'number' } as const;
const FINGER = { name: 'finger', type: 'number' } as const;

function doesButtonMatch(button: number, hasTouch: boolean): boolean {
  if (button === NO_BUTTON) return !hasTouch;
  return hasTouch && (button === LEFT_BUTTON || button === ANY_BUTTON);
}

function isButtonInPhase({ touchscreen }: Game, button: number, phase: InputPhase): boolean {
  return doesButtonMatch(
    button,
    touchscreen.hasTouches() && touchscreen.listPositions(phase).length > 0,
  );
}

function defineFingerCheck(name: string, phase: InputPhase, condition: string): Builtin {
  return defineFunction({
    name,
    parameters: [FINGER, BUTTON],
    returns: 'boolean',
    call: (game, _self, finger, button) =>
      doesButtonMatch(button, game.touchscreen.isFingerInPhase(finger, phase)),
    description: `Whether one finger ${condition}. The first finger is 0, and the second is 1.`,
    example: `if (${name}(1, mb_left)) vspeed = -8;`,
  });
}

function defineFingerCoordinate(axis: 'x' | 'y'): Builtin {
  return defineFunction({
    name: `device_mouse_${axis}`,
    parameters: [FINGER],
    returns: 'number',
    call: (game, self, finger) =>
      getPointerPosition(game, self, game.touchscreen.findFingerPosition(finger))[axis],
    description: `Like mouse_${axis}, for one finger. The first finger is 0, and the second is 1.`,
    example: `${axis} = device_mouse_${axis}(1);`,
  });
}

export const TOUCH_BUILTINS: readonly Builtin[] = [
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
    get: (game) => (isButtonInPhase(game, LEFT_BUTTON, 'held') ? LEFT_BUTTON : NO_BUTTON),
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
  defineFingerCheck('device_mouse_check_button', 'held', 'is on the screen'),
  defineFingerCheck(
    'device_mouse_check_button_pressed',
    'pressed',
    'touched the screen in this tick',
  ),
  defineFingerCheck(
    'device_mouse_check_button_released',
    'released',
    'left the screen in this tick',
  ),
  defineFingerCoordinate('x'),
  defineFingerCoordinate('y'),
  ...BUTTON_CONSTANTS.map(([name, value, description]) =>
    defineConstant({ name, value, description }),
  ),
];
