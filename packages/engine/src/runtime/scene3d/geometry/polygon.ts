import { FACE_VERTEX_STRIDE } from '../../drawList';
import { PLANE_TOLERANCE } from './plane';

/**
 * A convex polygon as `u, v, 0` for each corner. That is the layout of `DrawTarget.drawFace`, so a
 * face without fog is drawn without a copy.
 */
export type Polygon = readonly number[];

/** The sides of a plane on which something has points. */
export enum Side {
  Coplanar = 0,
  Front = 1,
  Back = 2,
  Both = 3,
}

/** Returns the sides of the line `a·u + b·v + c = 0` on which `polygon` has corners. */
export function classifyPolygon(polygon: Polygon, a: number, b: number, c: number): Side {
  let side = Side.Coplanar;
  for (let index = 0; index < polygon.length; index += FACE_VERTEX_STRIDE) {
    const distance = a * polygon[index] + b * polygon[index + 1] + c;
    if (distance > PLANE_TOLERANCE) side |= Side.Front;
    else if (distance < -PLANE_TOLERANCE) side |= Side.Back;
  }
  return side;
}

/** Returns the part of `polygon` in which `a·u + b·v + c` is not negative. */
export function clipPolygon(polygon: Polygon, a: number, b: number, c: number): Polygon {
  const clipped: number[] = [];
  const lastIndex = polygon.length - FACE_VERTEX_STRIDE;
  let previousU = polygon[lastIndex];
  let previousV = polygon[lastIndex + 1];
  let previousDistance = a * previousU + b * previousV + c;
  for (let index = 0; index <= lastIndex; index += FACE_VERTEX_STRIDE) {
    const u = polygon[index];
    const v = polygon[index + 1];
    const distance = a * u + b * v + c;
    const crossesLine =
      (distance > PLANE_TOLERANCE && previousDistance < -PLANE_TOLERANCE) ||
      (distance < -PLANE_TOLERANCE && previousDistance > PLANE_TOLERANCE);
    if (crossesLine) {
      const ratio = previousDistance / (previousDistance - distance);
      clipped.push(previousU + (u - previousU) * ratio, previousV + (v - previousV) * ratio, 0);
    }
    if (distance >= -PLANE_TOLERANCE) clipped.push(u, v, 0);
    previousU = u;
    previousV = v;
    previousDistance = distance;
  }
  return clipped;
}
