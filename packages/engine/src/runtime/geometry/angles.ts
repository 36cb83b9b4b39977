const RADIANS_PER_DEGREE = Math.PI / 180;
const QUARTER_TURN_COSINES = [1, 0, -1, 0];

/** Exact at multiples of 90°, so that motion along one axis never drifts along the other. */
export function getCosine(degrees: number): number {
  if (degrees % 90 === 0) return QUARTER_TURN_COSINES[(degrees / 90) & 3];
  return Math.cos(degrees * RADIANS_PER_DEGREE);
}

/** Exact at multiples of 90°. */
export function getSine(degrees: number): number {
  if (degrees % 90 === 0) return QUARTER_TURN_COSINES[(degrees / 90 - 1) & 3];
  return Math.sin(degrees * RADIANS_PER_DEGREE);
}

/** Returns the equivalent angle from 0 up to, but not including, 360. */
export function normalizeDegrees(degrees: number): number {
  return degrees >= 0 && degrees < 360 ? degrees : ((degrees % 360) + 360) % 360;
}

/** Returns the direction of a vector on the screen: 0 is right and 90 is up. */
export function getDirection(deltaX: number, deltaY: number): number {
  // Subtracting from 0 and adding 0 turn -0, for which atan2 gives another angle, into 0.
  return normalizeDegrees(Math.atan2(0 - deltaY, deltaX + 0) / RADIANS_PER_DEGREE);
}
