import type { InputPhase } from '@spritefold/core';

import type { KeyInputEvent } from '../TickInput';

export const NO_KEY = 0;
export const ANY_KEY = 1;
export const FIRST_NUMPAD_KEY = 96;
export const FIRST_FUNCTION_KEY = 112;

/** The keys of the pad and of a real keyboard, as one tick sees them. */
export class Keyboard {
  /** A key that went down and up within the tick is in all three sets. */
  readonly keyCodes: Record<InputPhase, Set<number>> = {
    pressed: new Set(),
    held: new Set(),
    released: new Set(),
  };
  lastKeyCode = NO_KEY;
  private readonly downKeyCodes = new Set<number>();
  private hasTransitions = false;

  startTick(): void {
    if (!this.hasTransitions) return;
    this.hasTransitions = false;
    this.keyCodes.pressed.clear();
    this.keyCodes.released.clear();
    this.keyCodes.held = new Set(this.downKeyCodes);
  }

  applyEvent({ type, keyCode }: KeyInputEvent): void {
    this.hasTransitions = true;
    if (type === 'keyUp') {
      if (this.downKeyCodes.delete(keyCode)) this.keyCodes.released.add(keyCode);
      if (!this.keyCodes.pressed.has(keyCode)) this.keyCodes.held.delete(keyCode);
    } else if (!this.downKeyCodes.has(keyCode)) {
      this.downKeyCodes.add(keyCode);
      this.keyCodes.pressed.add(keyCode);
      this.keyCodes.held.add(keyCode);
      this.lastKeyCode = keyCode;
    }
  }

  /** `keyCode` may also be `ANY_KEY` or `NO_KEY`. */
  isKeyInPhase(keyCode: number, phase: InputPhase): boolean {
    const keyCodes = this.keyCodes[phase];
    if (keyCode === ANY_KEY) return keyCodes.size > 0;
    if (keyCode === NO_KEY) return keyCodes.size === 0;
    return keyCodes.has(keyCode);
  }

  /** Whether the key is down after all of the tick's input events. */
  isKeyDown(keyCode: number): boolean {
    return this.downKeyCodes.has(keyCode);
  }

  /** Leaves out a key that was released and pressed again within the tick. */
  listKeysDownBeforeTick(): number[] {
    const { pressed, held, released } = this.keyCodes;
    return [...held, ...released].filter((keyCode) => !pressed.has(keyCode));
  }

  /** Treats the key as up until it is pressed again. */
  clearKey(keyCode: number): void {
    this.downKeyCodes.delete(keyCode);
    for (const keyCodes of Object.values(this.keyCodes)) keyCodes.delete(keyCode);
  }

  clearAllKeys(): void {
    this.downKeyCodes.clear();
    for (const keyCodes of Object.values(this.keyCodes)) keyCodes.clear();
  }
}
