import type { Point } from '@spritefold/core';

import type { RoomDefinition } from '../GameDefinition';
import type { Bounds } from '../geometry/Box';

/** The short side of a phone's screen, in points. */
const REFERENCE_SCREEN_SIZE = 360;

// Radians per tick. Their ratio is not simple, so the shake does not visibly repeat.
const SHAKE_FREQUENCY_X = 2.3;
const SHAKE_FREQUENCY_Y = 1.7;

/** Returns the view position along one axis that keeps `target` at least `border` from its edges. */
function followAlongAxis(
  position: number,
  target: number,
  border: number,
  viewLength: number,
  roomLength: number,
): number {
  const margin = Math.min(border, viewLength / 2);
  const followed = Math.min(target - margin, Math.max(target + margin - viewLength, position));
  return Math.max(0, Math.min(roomLength - viewLength, followed));
}

/** The rectangle of the room that is on the screen. */
export class View {
  x = 0;
  y = 0;
  width: number;
  height: number;
  /** An object or an instance id. */
  followHandle: number;
  /** A border of half the view or more keeps the followed instance in the centre. */
  horizontalBorder: number;
  verticalBorder: number;
  private shakeStrength = 0;
  private shakeTickCount = 1;
  private remainingShakeTicks = 0;
  private shakePhase = 0;

  constructor(private readonly room: RoomDefinition) {
    this.width = room.viewSize.width;
    this.height = room.viewSize.height;
    this.horizontalBorder = room.width;
    this.verticalBorder = room.height;
    this.followHandle = room.followObjectIndex;
  }

  /** Returns roughly how many view pixels make one point on a phone's screen. */
  getPointSize(): number {
    return Math.min(this.width, this.height) / REFERENCE_SCREEN_SIZE;
  }

  /** Returns the visible part of the room, displaced by the shake. */
  getVisibleBounds(): Bounds {
    const amplitude = this.getShakeAmplitude();
    const left = this.x + amplitude * Math.cos(this.shakePhase * SHAKE_FREQUENCY_X);
    const top = this.y + amplitude * Math.sin(this.shakePhase * SHAKE_FREQUENCY_Y);
    return { left, top, right: left + this.width, bottom: top + this.height };
  }

  /** Scrolls to `target` without leaving the room. */
  followTarget(target: Point): void {
    const { room } = this;
    this.x = followAlongAxis(this.x, target.x, this.horizontalBorder, this.width, room.width);
    this.y = followAlongAxis(this.y, target.y, this.verticalBorder, this.height, room.height);
  }

  /** Starts a shake that fades out, unless a stronger one is running. */
  startShake(strength: number, tickCount: number): void {
    if (tickCount <= 0 || strength < this.getShakeAmplitude()) return;
    this.shakeStrength = strength;
    this.shakeTickCount = this.remainingShakeTicks = Math.ceil(tickCount);
  }

  advanceShake(): void {
    this.shakePhase++;
    if (this.remainingShakeTicks > 0) this.remainingShakeTicks--;
  }

  private getShakeAmplitude(): number {
    return (this.shakeStrength * this.remainingShakeTicks) / this.shakeTickCount;
  }
}
