import { getCosine, getSine } from '../../geometry/angles';

/**
 * Room coordinates: x points right and y down in the room editor, and z up from the ground, which
 * makes them left-handed. gl-matrix is given plain arrays, since its own have single precision.
 */
export type Vector = [x: number, y: number, z: number];

/** Returns a unit vector. Both angles are in degrees; `elevation` is measured from the ground. */
export function getUnitVector(direction: number, elevation: number): Vector {
  const horizontalLength = getCosine(elevation);
  return [
    getCosine(direction) * horizontalLength,
    -getSine(direction) * horizontalLength,
    getSine(elevation),
  ];
}

/** Returns a zero vector, for use as the output argument of a gl-matrix function. */
export function createVector(): Vector {
  return [0, 0, 0];
}

/** Returns a number that is equal for equal points, and almost never for different ones. */
export function hashPoint(x: number, y: number, z: number): number {
  // With irrational factors, no two points of a grid have the same sum.
  return x + y * 1.414213562373 + z * 1.732050807569;
}
