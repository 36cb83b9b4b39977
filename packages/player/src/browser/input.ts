import { type GameDefinition, type GameRunner, getKeyCodeLabel } from '@spritefold/engine/runtime';

const POINTER_EVENT_TYPES = [
  ['pointerdown', 'pointerDown'],
  ['pointermove', 'pointerMove'],
  ['pointerup', 'pointerUp'],
  ['pointercancel', 'pointerCancel'],
] as const;

function hasTouchScreen(): boolean {
  return matchMedia('(pointer: coarse)').matches;
}

function connectPointers(canvas: HTMLCanvasElement, runner: GameRunner): void {
  runner.setPadVisible(hasTouchScreen());
  canvas.addEventListener('pointerdown', ({ pointerId, pointerType }) => {
    canvas.setPointerCapture(pointerId);
    if (pointerType === 'touch') runner.setPadVisible(true);
  });
  for (const [eventName, type] of POINTER_EVENT_TYPES) {
    canvas.addEventListener(eventName, ({ pointerId, clientX, clientY }) => {
      runner.handlePointer({ type, pointerId, x: clientX, y: clientY });
    });
  }
  canvas.addEventListener('contextmenu', (event) => event.preventDefault());
}

/** `keyCode` is the numbering that scripts use, and gives Latin letters on every layout. */
function connectKeyboard(runner: GameRunner, usedKeyCodes: readonly number[]): void {
  const heldKeyCodes = new Set<number>();
  const releaseKey = (keyCode: number) => {
    heldKeyCodes.delete(keyCode);
    runner.handleKey({ type: 'keyUp', keyCode });
  };
  addEventListener('keydown', (event) => {
    const { keyCode } = event;
    if (event.metaKey || event.target instanceof HTMLButtonElement) return;
    // Otherwise the arrow keys and Space scroll the page around an embedded game.
    if (usedKeyCodes.includes(keyCode)) event.preventDefault();
    if (event.repeat) return;
    heldKeyCodes.add(keyCode);
    runner.handleKey({ type: 'keyDown', keyCode });
  });
  addEventListener('keyup', ({ keyCode }) => releaseKey(keyCode));
  addEventListener('blur', () => heldKeyCodes.forEach(releaseKey));
}

/** Passes keyboard, mouse and touch input to `runner`. The pad shows only on a touch screen. */
export function connectInput(
  canvas: HTMLCanvasElement,
  runner: GameRunner,
  usedKeyCodes: readonly number[],
): void {
  connectPointers(canvas, runner);
  connectKeyboard(runner, usedKeyCodes);
}

/** Lists the game's keys for a player who gets no pad; undefined for any other. */
export function formatKeyHint({ usedKeyCodes, keyRoles }: GameDefinition): string | undefined {
  if (hasTouchScreen() || usedKeyCodes.length === 0) return undefined;
  const labels = usedKeyCodes.map((keyCode) => {
    const label = getKeyCodeLabel(keyCode);
    const role = keyRoles[keyCode];
    return role === undefined ? label : `${label} (${role.toLowerCase()})`;
  });
  return `Keys: ${labels.join(', ')}`;
}
