import type { ReadonlyVec3 } from 'gl-matrix';

/** A point closer to a plane than this, in room pixels, lies in it. */
export const PLANE_TOLERANCE = 1e-4;

/** `x, y, z` is the unit normal, which points to the front side. */
export interface Plane {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly offset: number;
}

/** `normal` must not be zero, but may have any length. */
export function createPlane(normal: ReadonlyVec3, point: ReadonlyVec3): Plane {
  const length = Math.hypot(normal[0], normal[1], normal[2]);
  const x = normal[0] / length;
  const y = normal[1] / length;
  const z = normal[2] / length;
  return { x, y, z, offset: x * point[0] + y * point[1] + z * point[2] };
}

/** Returns the plane whose front side has the larger coordinates along `axis` (0 to 2). */
export function createAxisPlane(axis: number, offset: number): Plane {
  return { x: axis === 0 ? 1 : 0, y: axis === 1 ? 1 : 0, z: axis === 2 ? 1 : 0, offset };
}

export function getSignedDistance(plane: Plane, point: ReadonlyVec3): number {
  return plane.x * point[0] + plane.y * point[1] + plane.z * point[2] - plane.offset;
}

export function flipPlane({ x, y, z, offset }: Plane): Plane {
  return { x: -x, y: -y, z: -z, offset: -offset };
}
