import type { Point } from '@spritefold/core';

import type { InputEvent, KeyInputEvent, PointerInputEvent, TickInput } from '../TickInput';
import { findPadKeyCodes, findPadZone, type PadZone } from './pad/padHitTest';
import type { PadLayout } from './pad/padLayout';

interface PadTouch {
  zone: PadZone;
  keyCodes: number[];
}

/**
 * Collects the input for the next tick. A touch that begins on the pad holds keys, and any other
 * reaches the game as a pointer. A key is down while the keyboard or any touch holds it.
 */
export class InputRouter {
  padLayout: PadLayout = { directionButtons: [], actionButtons: [] };
  heldKeyCodes: ReadonlySet<number> = new Set();
  private events: InputEvent[] = [];
  private readonly keyboardKeyCodes = new Set<number>();
  private readonly padTouches = new Map<number, PadTouch>();
  private readonly gamePointerIds = new Set<number>();

  constructor(private readonly convertToViewPoint: (point: Point) => Point) {}

  /** `event` is in screen points. A hovering mouse moves without a `pointerDown`. */
  handlePointer(event: PointerInputEvent): void {
    const { type, pointerId } = event;
    if (type === 'pointerDown') this.assignPointer(event);

    const padTouch = this.padTouches.get(pointerId);
    if (padTouch) {
      padTouch.keyCodes = findPadKeyCodes(this.padLayout, padTouch.zone, event);
    } else if (type === 'pointerMove' || this.gamePointerIds.has(pointerId)) {
      this.events.push({ ...event, ...this.convertToViewPoint(event) });
    }

    if (type === 'pointerUp' || type === 'pointerCancel') {
      this.padTouches.delete(pointerId);
      this.gamePointerIds.delete(pointerId);
    }
    this.updateHeldKeys();
  }

  handleKey({ type, keyCode }: KeyInputEvent): void {
    if (type === 'keyDown') this.keyboardKeyCodes.add(keyCode);
    else this.keyboardKeyCodes.delete(keyCode);
    this.updateHeldKeys();
  }

  /** Returns the events since the previous call. */
  takeEvents(): TickInput {
    const { events } = this;
    this.events = [];
    return events;
  }

  /** Prepares for a new game, which starts with the keys that are still held. */
  resetEvents(): void {
    this.events = [];
    this.gamePointerIds.clear();
    this.heldKeyCodes = new Set();
    this.updateHeldKeys();
  }

  private assignPointer(event: PointerInputEvent): void {
    const zone = findPadZone(this.padLayout, event);
    if (zone) this.padTouches.set(event.pointerId, { zone, keyCodes: [] });
    else this.gamePointerIds.add(event.pointerId);
  }

  private updateHeldKeys(): void {
    const padKeyCodes = [...this.padTouches.values()].flatMap((touch) => touch.keyCodes);
    const heldKeyCodes = new Set([...this.keyboardKeyCodes, ...padKeyCodes]);
    for (const keyCode of this.heldKeyCodes) {
      if (!heldKeyCodes.has(keyCode)) this.events.push({ type: 'keyUp', keyCode });
    }
    for (const keyCode of heldKeyCodes) {
      if (!this.heldKeyCodes.has(keyCode)) this.events.push({ type: 'keyDown', keyCode });
    }
    this.heldKeyCodes = heldKeyCodes;
  }
}
