import { type Bounds, getMaxDistance, getMinDistance } from '../geometry/bounds';
import { classifyFace, clipFace, type Face } from '../geometry/face';
import type { Plane } from '../geometry/plane';
import { Side } from '../geometry/polygon';

/** Planes whose fronts enclose what a camera sees. Bit `i` of a clip mask selects plane `i`. */
export type Frustum = readonly Plane[];

/** The result of `cullBounds` for a box of which nothing is visible. */
export const OUTSIDE = -1;

export function getFullMask(frustum: Frustum): number {
  return (1 << frustum.length) - 1;
}

/** Returns the planes of `clipMask` that cross `bounds`, or `OUTSIDE`. */
export function cullBounds(frustum: Frustum, bounds: Bounds, clipMask: number): number {
  let crossingMask = 0;
  for (let index = 0, bit = 1; bit <= clipMask; index++, bit <<= 1) {
    if ((clipMask & bit) === 0 || getMinDistance(frustum[index], bounds) >= 0) continue;
    if (getMaxDistance(frustum[index], bounds) < 0) return OUTSIDE;
    crossingMask |= bit;
  }
  return crossingMask;
}

/**
 * Returns the part of `face` inside the planes of `clipMask`. The near plane keeps the perspective
 * divisor positive, and the side planes keep the view coordinates small.
 */
export function clipToFrustum(frustum: Frustum, face: Face, clipMask: number): Face | undefined {
  let clipped = face;
  for (let index = 0, bit = 1; bit <= clipMask; index++, bit <<= 1) {
    if ((clipMask & bit) === 0) continue;
    const side = classifyFace(clipped, frustum[index]);
    if (side === Side.Both) clipped = clipFace(clipped, frustum[index]);
    else if (side !== Side.Front) return undefined;
  }
  return clipped;
}
