import { PLANE_TOLERANCE } from './plane';

/**
 * A convex polygon in texel space, as a linked list of its corners in either winding order. Every
 * cut creates two polygons, and Hermes builds such a list several times faster than an array.
 */
export interface Polygon {
  readonly u: number;
  readonly v: number;
  readonly next: Corners;
}

/** The remaining corners of a polygon. */
export type Corners = Polygon | undefined;

/** The sides of a plane on which something has points. */
export enum Side {
  Coplanar,
  Front,
  Back,
  Both,
}

export function createPolygon(...corners: [u: number, v: number][]): Polygon {
  const [[u, v], ...rest] = corners;
  return { u, v, next: rest.length > 0 ? createPolygon(...rest) : undefined };
}

export function countCorners(polygon: Polygon): number {
  let count = 1;
  for (let corner = polygon.next; corner; corner = corner.next) count++;
  return count;
}

/** Returns the sides of the line `a·u + b·v + c = 0` on which `polygon` has corners. */
export function classifyPolygon(polygon: Polygon, a: number, b: number, c: number): Side {
  let hasFront = false;
  let hasBack = false;
  for (let corner: Corners = polygon; corner; corner = corner.next) {
    const distance = a * corner.u + b * corner.v + c;
    if (distance > PLANE_TOLERANCE) hasFront = true;
    else if (distance < -PLANE_TOLERANCE) hasBack = true;
  }
  if (hasFront) return hasBack ? Side.Both : Side.Front;
  return hasBack ? Side.Back : Side.Coplanar;
}

/** Returns the part of `polygon` in which `a·u + b·v + c` is not negative. There must be one. */
export function clipPolygon(polygon: Polygon, a: number, b: number, c: number): Polygon {
  let clipped: Corners;
  let distance = a * polygon.u + b * polygon.v + c;
  for (let corner: Corners = polygon; corner; corner = corner.next) {
    const { u, v } = corner;
    const { u: nextU, v: nextV } = corner.next ?? polygon;
    const nextDistance = a * nextU + b * nextV + c;
    if (distance >= -PLANE_TOLERANCE) clipped = { u, v, next: clipped };
    const crossesLine =
      (distance > PLANE_TOLERANCE && nextDistance < -PLANE_TOLERANCE) ||
      (distance < -PLANE_TOLERANCE && nextDistance > PLANE_TOLERANCE);
    if (crossesLine) {
      const ratio = distance / (distance - nextDistance);
      clipped = { u: u + (nextU - u) * ratio, v: v + (nextV - v) * ratio, next: clipped };
    }
    distance = nextDistance;
  }
  return clipped ?? polygon;
}
