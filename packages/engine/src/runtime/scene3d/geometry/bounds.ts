import type { ReadonlyVec3 } from 'gl-matrix';

import type { Plane } from './plane';
import type { Vector } from './vector';

/** An axis-aligned box. */
export interface Bounds {
  readonly min: Vector;
  readonly max: Vector;
}

export function getUnionBounds(items: readonly { bounds: Bounds }[]): Bounds {
  const min: Vector = [Infinity, Infinity, Infinity];
  const max: Vector = [-Infinity, -Infinity, -Infinity];
  for (let index = 0, count = items.length; index < count; index++) {
    const { min: itemMin, max: itemMax } = items[index].bounds;
    for (let axis = 0; axis < 3; axis++) {
      if (itemMin[axis] < min[axis]) min[axis] = itemMin[axis];
      if (itemMax[axis] > max[axis]) max[axis] = itemMax[axis];
    }
  }
  return { min, max };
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
