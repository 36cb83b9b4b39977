import type { Color } from '../../drawList';
import { type Bounds, getMaxDistance, getMinDistance } from '../geometry/bounds';
import { classifyFace, clipFace, type Face } from '../geometry/face';
import { flipPlane, type Plane } from '../geometry/plane';
import { Side } from '../geometry/polygon';

/** In room pixels. It keeps a fog whose end is not beyond its start from dividing by zero. */
const MIN_FOG_RANGE = 0.01;

/** Increases linearly with depth, from none at `start` to opaque at `end`. */
export interface Fog {
  readonly color: Color;
  readonly start: number;
  readonly end: number;
}

export function createFog(color: Color, start: number, end: number): Fog {
  return { color, start, end: Math.max(end, start + MIN_FOG_RANGE) };
}

/** Whether the fog starts or ends within `bounds`. */
export function doesSpanFogLimit(bounds: Bounds, { start, end }: Fog, depthPlane: Plane): boolean {
  const minDepth = getMinDistance(depthPlane, bounds);
  return minDepth < end && getMaxDistance(depthPlane, bounds) > (minDepth < start ? start : end);
}

/** Cuts `face` where the fog starts and ends, so that the fog is linear across each part. */
export function splitAtFogLimits(face: Face, fog: Fog, { x, y, z, offset }: Plane): Face[] {
  const parts: Face[] = [];
  let remainder = face;
  for (const depth of [fog.start, fog.end]) {
    const plane = { x, y, z, offset: offset + depth };
    if (classifyFace(remainder, plane) !== Side.Both) continue;
    parts.push(clipFace(remainder, flipPlane(plane)));
    remainder = clipFace(remainder, plane);
  }
  parts.push(remainder);
  return parts;
}
