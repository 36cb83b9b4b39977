import { type Color, FACE_VERTEX_STRIDE } from '../../drawList';
import { classifyPolygon, clipPolygon, type Polygon, Side } from '../geometry/polygon';

/** In room pixels. It keeps a fog whose end is not beyond its start from dividing by zero. */
const MIN_FOG_RANGE = 0.01;

/** Thickens linearly with depth, from none at `start` to opaque at `end`. */
export interface Fog {
  readonly color: Color;
  readonly start: number;
  readonly end: number;
}

export function createFog(color: Color, start: number, end: number): Fog {
  return { color, start, end: Math.max(end, start + MIN_FOG_RANGE) };
}

/**
 * Cuts `polygon`, whose depth is `a·u + b·v + c`, where the fog starts and ends, so that the fog is
 * linear across each part.
 */
export function splitAtFogLimits(
  fog: Fog,
  polygon: Polygon,
  a: number,
  b: number,
  c: number,
): Polygon[] {
  const parts: Polygon[] = [];
  let remainder = polygon;
  for (const depth of [fog.start, fog.end]) {
    if (classifyPolygon(remainder, a, b, c - depth) !== Side.Both) continue;
    parts.push(clipPolygon(remainder, -a, -b, depth - c));
    remainder = clipPolygon(remainder, a, b, c - depth);
  }
  return [...parts, remainder];
}

/**
 * Writes `u, v, fog` for each corner of `polygon`, whose depth is `a·u + b·v + c`, to `output`.
 * Returns whether the fog is linear across the polygon.
 */
export function writeFoggedVertices(
  fog: Fog,
  polygon: Polygon,
  a: number,
  b: number,
  c: number,
  output: number[],
): boolean {
  const { start, end } = fog;
  const length = polygon.length;
  let clearCount = 0;
  let opaqueCount = 0;
  for (let index = 0; index < length; index += FACE_VERTEX_STRIDE) {
    const u = polygon[index];
    const v = polygon[index + 1];
    const depth = a * u + b * v + c;
    output[index] = u;
    output[index + 1] = v;
    if (depth <= start) {
      output[index + 2] = 0;
      clearCount++;
    } else if (depth >= end) {
      output[index + 2] = 1;
      opaqueCount++;
    } else {
      output[index + 2] = (depth - start) / (end - start);
    }
  }
  const cornerCount = length / FACE_VERTEX_STRIDE;
  return (
    clearCount === cornerCount || opaqueCount === cornerCount || clearCount + opaqueCount === 0
  );
}
