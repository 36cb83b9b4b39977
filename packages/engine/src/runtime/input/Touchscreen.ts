import type { InputPhase, Point, SwipeDirection } from '@spritefold/core';

import type { PointerInputEvent } from '../TickInput';

/** In points on the screen. */
const SWIPE_DISTANCE = 24;

export type Swipe = Exclude<SwipeDirection, 'any'>;

/** One touch, in view pixels. */
interface Touch extends Point {
  readonly pointerId: number;
  /** The lowest number, from 0, that no other touch had when this one began. */
  readonly fingerIndex: number;
  readonly start: Point;
  isPressed: boolean;
  isReleased: boolean;
  hasSwiped: boolean;
}

function isInPhase({ isPressed, isReleased }: Touch, phase: InputPhase): boolean {
  if (phase === 'held') return isPressed || !isReleased;
  return phase === 'pressed' ? isPressed : isReleased;
}

function getSwipe(deltaX: number, deltaY: number): Swipe {
  if (Math.abs(deltaX) > Math.abs(deltaY)) return deltaX > 0 ? 'right' : 'left';
  return deltaY > 0 ? 'down' : 'up';
}

/** The fingers, or the mouse, as one tick sees them. */
export class Touchscreen {
  /** The latest position of any pointer, in view pixels. It remains after a release. */
  position: Point = { x: 0, y: 0 };
  /** The swipes of this tick. A touch swipes once, as soon as it has moved far enough. */
  swipes: Swipe[] = [];
  /** Includes the touches that ended in this tick. */
  private touches: Touch[] = [];

  startTick(): void {
    if (this.swipes.length > 0) this.swipes = [];
    if (!this.hasTouches()) return;
    this.touches = this.touches.filter((touch) => !touch.isReleased);
    for (const touch of this.touches) touch.isPressed = false;
  }

  /** `pointSize` is the number of view pixels in one point on the screen. */
  applyEvent({ type, pointerId, x, y }: PointerInputEvent, pointSize: number): void {
    const touch = this.touches.find((other) => other.pointerId === pointerId && !other.isReleased);
    if (type === 'pointerDown' || type === 'pointerCancel') {
      this.touches = this.touches.filter((other) => other !== touch);
    }
    if (type === 'pointerCancel') return;

    this.position = { x, y };
    if (type === 'pointerDown') {
      let fingerIndex = 0;
      while (this.findFingerPosition(fingerIndex)) fingerIndex++;
      const flags = { isPressed: true, isReleased: false, hasSwiped: false };
      this.touches.push({ pointerId, fingerIndex, x, y, start: { x, y }, ...flags });
    } else if (touch !== undefined) {
      Object.assign(touch, { x, y, isReleased: type === 'pointerUp' });
      this.detectSwipe(touch, SWIPE_DISTANCE * pointSize);
    }
  }

  hasTouches(): boolean {
    return this.touches.length > 0;
  }

  /** Returns the position of each touch in `phase`. One shorter than a tick is in all three. */
  listPositions(phase: InputPhase): readonly Point[] {
    const touches = this.touches.filter((touch) => isInPhase(touch, phase));
    return phase === 'pressed' ? touches.map((touch) => touch.start) : touches;
  }

  /** Returns the position of a numbered finger, if it is on the screen or left it in this tick. */
  findFingerPosition(fingerIndex: number): Point | undefined {
    return this.touches.find((touch) => touch.fingerIndex === fingerIndex);
  }

  isFingerInPhase(fingerIndex: number, phase: InputPhase): boolean {
    return this.touches.some(
      (touch) => touch.fingerIndex === fingerIndex && isInPhase(touch, phase),
    );
  }

  /** Ignores the current touches from now on. */
  clearTouches(): void {
    this.touches = [];
  }

  private detectSwipe(touch: Touch, minDistance: number): void {
    const deltaX = touch.x - touch.start.x;
    const deltaY = touch.y - touch.start.y;
    if (touch.hasSwiped || Math.hypot(deltaX, deltaY) < minDistance) return;
    touch.hasSwiped = true;
    this.swipes.push(getSwipe(deltaX, deltaY));
  }
}
