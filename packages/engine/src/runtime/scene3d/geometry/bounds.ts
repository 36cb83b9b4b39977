import type { ReadonlyVec3 } from 'gl-matrix';

import type { Plane } from './plane';
import type { Vector } from './vector';

/** An axis-aligned box. */
export interface Bounds {
  readonly min: Vector;
  readonly max: Vector;
}

export function createEmptyBounds(): Bounds {
  return { min: [Infinity, Infinity, Infinity], max: [-Infinity, -Infinity, -Infinity] };
}

export function extendBounds({ min, max }: Bounds, x: number, y: number, z: number): void {
  if (x < min[0]) min[0] = x;
  if (x > max[0]) max[0] = x;
  if (y < min[1]) min[1] = y;
  if (y > max[1]) max[1] = y;
  if (z < min[2]) min[2] = z;
  if (z > max[2]) max[2] = z;
}

export function getUnionBounds(items: readonly { bounds: Bounds }[]): Bounds {
  const union = createEmptyBounds();
  for (let index = 0; index < items.length; index++) {
    const { min, max } = items[index].bounds;
    extendBounds(union, min[0], min[1], min[2]);
    extendBounds(union, max[0], max[1], max[2]);
  }
  return union;
}

export function getCenter({ min, max }: Bounds): Vector {
  return [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2, (min[2] + max[2]) / 2];
}

export function getCorners({ min, max }: Bounds): Vector[] {
  const corners: Vector[] = [];
  for (let bits = 0; bits < 8; bits++) {
    corners.push([(bits & 1 ? max : min)[0], (bits & 2 ? max : min)[1], (bits & 4 ? max : min)[2]]);
  }
  return corners;
}

export function getSurfaceArea({ min, max }: Bounds): number {
  const sizeX = max[0] - min[0];
  const sizeY = max[1] - min[1];
  const sizeZ = max[2] - min[2];
  return 2 * (sizeX * sizeY + sizeY * sizeZ + sizeZ * sizeX);
}

export function containsPoint({ min, max }: Bounds, point: ReadonlyVec3): boolean {
  for (let axis = 0; axis < 3; axis++) {
    if (point[axis] < min[axis] || point[axis] > max[axis]) return false;
  }
  return true;
}

/** Returns the smallest signed distance from `plane` to a point of `bounds`. */
export function getMinDistance({ x, y, z, offset }: Plane, { min, max }: Bounds): number {
  return (
    x * (x > 0 ? min : max)[0] + y * (y > 0 ? min : max)[1] + z * (z > 0 ? min : max)[2] - offset
  );
}

/** Returns the largest signed distance from `plane` to a point of `bounds`. */
export function getMaxDistance({ x, y, z, offset }: Plane, { min, max }: Bounds): number {
  return (
    x * (x > 0 ? max : min)[0] + y * (y > 0 ? max : min)[1] + z * (z > 0 ? max : min)[2] - offset
  );
}
