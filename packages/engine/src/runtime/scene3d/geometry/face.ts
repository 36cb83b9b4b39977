import type { Bounds } from './bounds';
import type { Plane } from './plane';
import {
  classifyPolygon,
  clipPolygon,
  type Corners,
  countCorners,
  type Polygon,
  type Side,
} from './polygon';
import type { Vector } from './vector';

/**
 * Maps texel `u, v` to the point `origin + u·uAxis + v·vAxis`. The vectors are stored as separate
 * numbers, which on Hermes halves the cost of creating and of drawing a face.
 */
export interface Surface {
  readonly originX: number;
  readonly originY: number;
  readonly originZ: number;
  readonly uAxisX: number;
  readonly uAxisY: number;
  readonly uAxisZ: number;
  readonly vAxisX: number;
  readonly vAxisY: number;
  readonly vAxisZ: number;
  /** Its front is the outside of the primitive. */
  readonly plane: Plane;
  /** A cache that belongs to `Lighting`. */
  litColor: number;
  litColorKey: number;
}

/** The parts of a split face share its surface, so that their textures line up exactly. */
export interface Face {
  readonly surface: Surface;
  readonly polygon: Polygon;
}

/** Calls `operation` with the line in which `plane` cuts the texel space of `face`. */
function applyPlane<Result>(
  { surface, polygon }: Face,
  { x, y, z, offset }: Plane,
  operation: (polygon: Polygon, a: number, b: number, c: number) => Result,
): Result {
  return operation(
    polygon,
    x * surface.uAxisX + y * surface.uAxisY + z * surface.uAxisZ,
    x * surface.vAxisX + y * surface.vAxisY + z * surface.vAxisZ,
    x * surface.originX + y * surface.originY + z * surface.originZ - offset,
  );
}

export function classifyFace(face: Face, plane: Plane): Side {
  return applyPlane(face, plane, classifyPolygon);
}

/** Returns the part of `face` in front of `plane`, which must cross it. */
export function clipFace(face: Face, plane: Plane): Face {
  return { surface: face.surface, polygon: applyPlane(face, plane, clipPolygon) };
}

/** Every cut calls this twice, so it keeps the limits in local variables. */
export function getFaceBounds(faces: readonly Face[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let minZ = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let maxZ = -Infinity;
  for (let faceIndex = 0; faceIndex < faces.length; faceIndex++) {
    const { surface, polygon } = faces[faceIndex];
    const { originX, originY, originZ, uAxisX, uAxisY, uAxisZ, vAxisX, vAxisY, vAxisZ } = surface;
    for (let corner: Corners = polygon; corner; corner = corner.next) {
      const { u, v } = corner;
      const x = originX + u * uAxisX + v * vAxisX;
      const y = originY + u * uAxisY + v * vAxisY;
      const z = originZ + u * uAxisZ + v * vAxisZ;
      if (x < minX) minX = x;
      if (y < minY) minY = y;
      if (z < minZ) minZ = z;
      if (x > maxX) maxX = x;
      if (y > maxY) maxY = y;
      if (z > maxZ) maxZ = z;
    }
  }
  return { minX, minY, minZ, maxX, maxY, maxZ };
}

/** Returns the mean of the corners of `face`. */
export function getFaceCenter({ surface, polygon }: Face): Vector {
  const cornerCount = countCorners(polygon);
  let u = 0;
  let v = 0;
  for (let corner: Corners = polygon; corner; corner = corner.next) {
    u += corner.u / cornerCount;
    v += corner.v / cornerCount;
  }
  return [
    surface.originX + u * surface.uAxisX + v * surface.vAxisX,
    surface.originY + u * surface.uAxisY + v * surface.vAxisY,
    surface.originZ + u * surface.uAxisZ + v * surface.vAxisZ,
  ];
}
