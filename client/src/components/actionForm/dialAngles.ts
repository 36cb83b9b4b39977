export const DIAL_STEP_DEGREES = 15;

/** Returns the equal angle from 0 up to, but not including, 360. */
export function normalizeAngle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the dial step nearest to a touch at an offset from its centre, with y pointing down. */
export function getDialAngle(offsetX: number, offsetY: number): number {
  const degrees = (Math.atan2(-offsetY, offsetX) * 180) / Math.PI;
  return normalizeAngle(Math.round(degrees / DIAL_STEP_DEGREES) * DIAL_STEP_DEGREES);
}
