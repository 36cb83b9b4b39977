import type { ReadonlyVec3 } from 'gl-matrix';

import type { Plane } from './plane';
import type { Vector } from './vector';

/** An axis-aligned box. */
export interface Bounds {
  readonly minX: number;
  readonly minY: number;
  readonly minZ: number;
  readonly maxX: number;
  readonly maxY: number;
  readonly maxZ: number;
}

/** `axis` is 0 for x, 1 for y and 2 for z. */
export function getMin(bounds: Bounds, axis: number): number {
  if (axis === 0) return bounds.minX;
  return axis === 1 ? bounds.minY : bounds.minZ;
}

export function getMax(bounds: Bounds, axis: number): number {
  if (axis === 0) return bounds.maxX;
  return axis === 1 ? bounds.maxY : bounds.maxZ;
}

/** `items` must not be empty. */
export function getUnionBounds(items: readonly { bounds: Bounds }[]): Bounds {
  let { minX, minY, minZ, maxX, maxY, maxZ } = items[0].bounds;
  for (let index = 1, count = items.length; index < count; index++) {
    const { bounds } = items[index];
    if (bounds.minX < minX) minX = bounds.minX;
    if (bounds.minY < minY) minY = bounds.minY;
    if (bounds.minZ < minZ) minZ = bounds.minZ;
    if (bounds.maxX > maxX) maxX = bounds.maxX;
    if (bounds.maxY > maxY) maxY = bounds.maxY;
    if (bounds.maxZ > maxZ) maxZ = bounds.maxZ;
  }
  return { minX, minY, minZ, maxX, maxY, maxZ };
}

export function getCenter({ minX, minY, minZ, maxX, maxY, maxZ }: Bounds): Vector {
  return [(minX + maxX) / 2, (minY + maxY) / 2, (minZ + maxZ) / 2];
}

export function getCorners({ minX, minY, minZ, maxX, maxY, maxZ }: Bounds): Vector[] {
  const corners: Vector[] = [];
  for (let bits = 0; bits < 8; bits++) {
    corners.push([bits & 1 ? maxX : minX, bits & 2 ? maxY : minY, bits & 4 ? maxZ : minZ]);
  }
  return corners;
}

export function getSurfaceArea({ minX, minY, minZ, maxX, maxY, maxZ }: Bounds): number {
  const sizeX = maxX - minX;
  const sizeY = maxY - minY;
  const sizeZ = maxZ - minZ;
  return 2 * (sizeX * sizeY + sizeY * sizeZ + sizeZ * sizeX);
}

export function containsPoint(bounds: Bounds, { 0: x, 1: y, 2: z }: ReadonlyVec3): boolean {
  return (
    x >= bounds.minX &&
    x <= bounds.maxX &&
    y >= bounds.minY &&
    y <= bounds.maxY &&
    z >= bounds.minZ &&
    z <= bounds.maxZ
  );
}

/** Returns the smallest signed distance from a plane to a point of `bounds`. */
export function getMinDistance({ x, y, z, offset }: Plane, bounds: Bounds): number {
  return (
    x * (x > 0 ? bounds.minX : bounds.maxX) +
    y * (y > 0 ? bounds.minY : bounds.maxY) +
    z * (z > 0 ? bounds.minZ : bounds.maxZ) -
    offset
  );
}

/** Returns the largest signed distance from a plane to a point of `bounds`. */
export function getMaxDistance({ x, y, z, offset }: Plane, bounds: Bounds): number {
  return (
    x * (x > 0 ? bounds.maxX : bounds.minX) +
    y * (y > 0 ? bounds.maxY : bounds.minY) +
    z * (z > 0 ? bounds.maxZ : bounds.minZ) -
    offset
  );
}
