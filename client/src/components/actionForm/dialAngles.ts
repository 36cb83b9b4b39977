import { getDirection, normalizeDegrees } from '@spritefold/engine';

export const DIAL_STEP_DEGREES = 15;

/** Returns the dial step nearest to a touch at an offset from its centre, with y pointing down. */
export function getDialAngle(offsetX: number, offsetY: number): number {
  const degrees = getDirection(offsetX, offsetY);
  return normalizeDegrees(Math.round(degrees / DIAL_STEP_DEGREES) * DIAL_STEP_DEGREES);
}
