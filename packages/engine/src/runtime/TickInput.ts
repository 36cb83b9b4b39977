export interface KeyInputEvent {
  type: 'keyDown' | 'keyUp';
  keyCode: number;
}

/** `x` and `y` are in view pixels, from the view's top-left corner. */
export interface PointerInputEvent {
  /** `pointerCancel` ends a touch without a release or a swipe. */
  type: 'pointerDown' | 'pointerMove' | 'pointerUp' | 'pointerCancel';
  pointerId: number;
  x: number;
  y: number;
}

export type InputEvent = KeyInputEvent | PointerInputEvent;

/** What happened since the previous tick, in order. The game remembers what is still held. */
export type TickInput = readonly InputEvent[];
