import type { Point } from '@spritefold/core';

import { getCenter, getDistance, spanCorners } from './geometry';

const DEFAULT_DRAG_THRESHOLD = 8;
export const HOLD_DURATION_MS = 500;

export interface TouchListener {
  /** A finger that moves less than this many points is still a tap or a long press. */
  readonly dragThreshold?: number;
  /** The first finger has landed. One of the gestures below follows. */
  onPress?(point: Point): void;
  onTap(point: Point): void;
  /** A finger has rested. Lifting it makes a long press; anything else cancels it. */
  onHold?(point: Point): void;
  onLongPress(point: Point): void;
  onDragStart?(point: Point): void;
  onDragMove(from: Point, to: Point): void;
  onDragEnd(): void;
  onPinch(from: Point, to: Point, zoomFactor: number): void;
  /** The hold or drag in progress must have no effect. */
  onCancel(): void;
  /** The last finger has left. */
  onIdle(): void;
}

type Phase = 'idle' | 'pressed' | 'held' | 'dragging' | 'pinching';

/** Turns pointer events into gestures. Once a second finger lands, the touch is only a pinch. */
export class TouchRecognizer {
  private phase: Phase = 'idle';
  private readonly pointers = new Map<number, Point>();
  private holdTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly listener: TouchListener) {}

  pressPointer(pointerId: number, point: Point): void {
    this.pointers.set(pointerId, point);
    if (this.pointers.size > 1) {
      this.enterPhase('pinching');
      this.listener.onCancel();
      return;
    }
    this.enterPhase('pressed');
    this.listener.onPress?.(point);
    this.holdTimer = setTimeout(() => {
      this.enterPhase('held');
      this.listener.onHold?.(point);
    }, HOLD_DURATION_MS);
  }

  movePointer(pointerId: number, point: Point): void {
    const previousPoint = this.pointers.get(pointerId);
    if (!previousPoint) return;
    if (this.phase === 'pinching') {
      this.movePinchPointer(pointerId, point);
      return;
    }
    if (this.phase !== 'dragging') {
      const { dragThreshold = DEFAULT_DRAG_THRESHOLD } = this.listener;
      if (getDistance(previousPoint, point) < dragThreshold) return;
      this.enterPhase('dragging');
      this.listener.onDragStart?.(previousPoint);
    }
    this.pointers.set(pointerId, point);
    this.listener.onDragMove(previousPoint, point);
  }

  releasePointer(pointerId: number): void {
    const point = this.pointers.get(pointerId);
    this.pointers.delete(pointerId);
    if (!point || this.pointers.size > 0) return;

    const endedPhase = this.phase;
    this.enterPhase('idle');
    if (endedPhase === 'pressed') this.listener.onTap(point);
    if (endedPhase === 'held') this.listener.onLongPress(point);
    if (endedPhase === 'dragging') this.listener.onDragEnd();
    this.listener.onIdle();
  }

  cancelPointers(): void {
    if (this.phase === 'idle') return;
    this.pointers.clear();
    this.enterPhase('idle');
    this.listener.onCancel();
    this.listener.onIdle();
  }

  private enterPhase(phase: Phase): void {
    clearTimeout(this.holdTimer);
    this.phase = phase;
  }

  private movePinchPointer(pointerId: number, point: Point): void {
    const before = this.measurePinch();
    this.pointers.set(pointerId, point);
    const after = this.measurePinch();
    this.listener.onPinch(before.center, after.center, after.span / before.span);
  }

  /** With one finger left, the span is constant, so the pinch only pans. */
  private measurePinch(): { center: Point; span: number } {
    const [first, second = first] = this.pointers.values();
    return {
      center: getCenter(spanCorners(first, second)),
      span: Math.max(1, getDistance(first, second)),
    };
  }
}
