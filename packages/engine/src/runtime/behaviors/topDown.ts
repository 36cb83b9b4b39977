import type { Point } from '@spritefold/core';

import type { Game } from '../Game';
import { getDirection } from '../geometry/angles';
import type { Instance } from '../instances/Instance';
import { findFreePosition } from '../motion/contactMoves';
import type { Room } from '../rooms/Room';
import { readArrowKeys } from './arrowKeys';
import { faceHorizontally } from './faceHorizontally';
import { findAtOffset, isSolidAtOffset } from './probes';
import { limitLength } from './vectors';

/** The fraction of its size by which an instance may overlap a corner and slide around it. */
const MAX_CORNER_OVERLAP = 0.4;

export const FACING_MODES = ['flip', 'rotate', 'none'] as const;
export type FacingMode = (typeof FACING_MODES)[number];

/** Returns the short sideways move, if any, that clears the corner ahead. `input` is on one axis. */
function findCornerCorrection(room: Room, self: Instance, input: Point): Point | undefined {
  const [solid] = findAtOffset(room, self, input.x, input.y, 'solid');
  if (!solid) return undefined;
  const box = self.getBox();
  const { left, top, right, bottom } = solid.getBox();
  const isVertical = input.x === 0;
  const size = isVertical ? box.right - box.left : box.bottom - box.top;
  const distances = isVertical
    ? [left - box.right, right - box.left]
    : [top - box.bottom, bottom - box.top];
  return distances
    .filter((distance) => Math.abs(distance) <= size * MAX_CORNER_OVERLAP)
    .map((distance) => (isVertical ? { x: distance, y: 0 } : { x: 0, y: distance }))
    .find(({ x, y }) => !isSolidAtOffset(room, self, input.x + x, input.y + y));
}

/** In a corridor that is too narrow for the rotated box, solids would push it through a wall. */
function rotateToDirection(room: Room, self: Instance): void {
  const { imageAngle } = self;
  self.setAngle(self.direction);
  const { halfWidth, halfHeight } = self.getBox();
  const { x, y } = findFreePosition(room, self);
  if (Math.hypot(x - self.x, y - self.y) > Math.hypot(halfWidth, halfHeight))
    self.setAngle(imageAngle);
}

export function moveTopDown(
  { room, keyboard }: Game,
  self: Instance,
  speed: number,
  facingMode: FacingMode,
): void {
  const input = readArrowKeys(keyboard);
  self.blockByAllSolids();
  if (input.x === 0 && input.y === 0) {
    self.setMotion(0, self.direction);
    return;
  }

  self.setMotion(speed, getDirection(input.x, input.y));
  if (facingMode === 'flip') faceHorizontally(self, input.x);
  if (facingMode === 'rotate') rotateToDirection(room, self);

  const isDiagonal = input.x !== 0 && input.y !== 0;
  const correction = isDiagonal ? undefined : findCornerCorrection(room, self, input);
  if (!correction) return;
  const step = limitLength(correction.x, correction.y, Math.abs(speed));
  if (isSolidAtOffset(room, self, step.x, step.y)) return;
  self.setPosition(self.x + step.x, self.y + step.y);
}
