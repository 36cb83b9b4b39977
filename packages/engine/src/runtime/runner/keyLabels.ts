import { FIRST_FUNCTION_KEY, FIRST_NUMPAD_KEY } from '../input/Keyboard';

export const ENTER_KEY_CODE = 13;
export const SPACE_KEY_CODE = 32;

const KEY_LABELS = new Map<number, string>([
  [8, 'Back'],
  [9, 'Tab'],
  [ENTER_KEY_CODE, 'Enter'],
  [16, 'Shift'],
  [17, 'Ctrl'],
  [18, 'Alt'],
  [27, 'Esc'],
  [SPACE_KEY_CODE, 'Space'],
  [37, 'Left'],
  [38, 'Up'],
  [39, 'Right'],
  [40, 'Down'],
  ...Array.from({ length: 10 }, (_, digit) => [FIRST_NUMPAD_KEY + digit, `N${digit}`] as const),
  ...Array.from(
    { length: 12 },
    (_, index) => [FIRST_FUNCTION_KEY + index, `F${index + 1}`] as const,
  ),
]);

export function getKeyCodeLabel(keyCode: number): string {
  const character = String.fromCharCode(keyCode);
  return KEY_LABELS.get(keyCode) ?? (/[0-9A-Z]/.test(character) ? character : `#${keyCode}`);
}
