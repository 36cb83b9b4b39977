import { mat4, type ReadonlyMat4 } from 'gl-matrix';

import { FACE_VERTEX_STRIDE } from '../../drawList';
import type { Bounds } from './bounds';
import type { Face } from './face';
import { type Mesh, UNIT_SQUARE } from './meshes';
import type { Polygon } from './polygon';
import { hashPoint, type Vector } from './vector';

/** A face whose mesh square would cover less than this, in square room pixels, is left out. */
const MIN_SURFACE_AREA = 1e-8;

const HASH_FACTOR = Math.log(Math.PI);

/** Two opposite corners. */
export interface Box {
  readonly x1: number;
  readonly y1: number;
  readonly z1: number;
  readonly x2: number;
  readonly y2: number;
  readonly z2: number;
}

/** The texels at the top left and bottom right of a face. */
export interface TexelRange {
  readonly u1: number;
  readonly v1: number;
  readonly u2: number;
  readonly v2: number;
}

export const UNTEXTURED_RANGE: TexelRange = { u1: 0, v1: 0, u2: 1, v2: 1 };

/**
 * All that determines the faces of a primitive: `mesh` is stretched from corner 1 to corner 2 of
 * the box, and then transformed.
 */
export interface Shape extends Box, TexelRange {
  readonly mesh: Mesh;
  readonly transform: ReadonlyMat4 | undefined;
}

export function createShape(
  mesh: Mesh,
  { x1, y1, z1, x2, y2, z2 }: Box,
  { u1, v1, u2, v2 }: TexelRange,
  transform?: ReadonlyMat4,
): Shape {
  return { mesh, transform, x1, y1, z1, x2, y2, z2, u1, v1, u2, v2 };
}

/** Returns `box` with the smaller coordinates in corner 1. */
export function sortCorners({ x1, y1, z1, x2, y2, z2 }: Box): Box {
  return {
    x1: x1 < x2 ? x1 : x2,
    y1: y1 < y2 ? y1 : y2,
    z1: z1 < z2 ? z1 : z2,
    x2: x1 < x2 ? x2 : x1,
    y2: y1 < y2 ? y2 : y1,
    z2: z1 < z2 ? z2 : z1,
  };
}

export function areShapesEqual(a: Shape, b: Shape): boolean {
  return (
    a.mesh === b.mesh &&
    a.x1 === b.x1 &&
    a.y1 === b.y1 &&
    a.z1 === b.z1 &&
    a.x2 === b.x2 &&
    a.y2 === b.y2 &&
    a.z2 === b.z2 &&
    a.u1 === b.u1 &&
    a.v1 === b.v1 &&
    a.u2 === b.u2 &&
    a.v2 === b.v2 &&
    (a.transform && b.transform
      ? mat4.exactEquals(a.transform, b.transform)
      : a.transform === b.transform)
  );
}

/** Returns a number that is equal for equal shapes, and rarely for different ones. */
export function hashShape({ mesh, x1, y1, z1, x2, y2, z2, transform, u2 }: Shape): number {
  let hash = mesh.faces.length * HASH_FACTOR + u2;
  hash = hash * HASH_FACTOR + hashPoint(x1, y1, z1);
  hash = hash * HASH_FACTOR + hashPoint(x2, y2, z2);
  if (transform) {
    for (let index = 0; index < transform.length; index++) {
      hash = hash * HASH_FACTOR + transform[index];
    }
  }
  return hash;
}

/** Returns the transform from the unit cube to the room. */
function getModelMatrix({ x1, y1, z1, x2, y2, z2, transform }: Shape): ReadonlyMat4 {
  const matrix = [x2 - x1, 0, 0, 0, 0, y2 - y1, 0, 0, 0, 0, z2 - z1, 0, x1, y1, z1, 1];
  return transform ? mat4.multiply(matrix, transform, matrix) : matrix;
}

export function getShapeBounds(shape: Shape): Bounds {
  const matrix = getModelMatrix(shape);
  const min: Vector = [matrix[12], matrix[13], matrix[14]];
  const max: Vector = [matrix[12], matrix[13], matrix[14]];
  for (let axis = 0; axis < 3; axis++) {
    for (let index = axis; index < 12; index += 4) {
      const extent = matrix[index];
      if (extent < 0) min[axis] += extent;
      else max[axis] += extent;
    }
  }
  return { min, max };
}

function scalePolygon(unitPolygon: Polygon, { u1, v1, u2, v2 }: TexelRange): Polygon {
  const polygon = unitPolygon.slice();
  for (let index = 0; index < polygon.length; index += FACE_VERTEX_STRIDE) {
    polygon[index] = u1 + polygon[index] * (u2 - u1);
    polygon[index + 1] = v1 + polygon[index + 1] * (v2 - v1);
  }
  return polygon;
}

/**
 * Returns the faces of `shape` in the order of its mesh, without those that have no area. A moving
 * primitive needs this in every frame, so the vector arithmetic is written out.
 */
export function createShapeFaces(shape: Shape): Face[] {
  const matrix = getModelMatrix(shape);
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz } = matrix;
  const mirrorSign = mat4.determinant(matrix) < 0 ? -1 : 1;
  const { u1, v1 } = shape;
  const uSize = shape.u2 - u1;
  const vSize = shape.v2 - v1;
  const square = scalePolygon(UNIT_SQUARE, shape);
  const meshFaces = shape.mesh.faces;
  const faces: Face[] = [];

  for (let faceIndex = 0; faceIndex < meshFaces.length; faceIndex++) {
    const { origin, uAxis, vAxis, polygon: unitPolygon } = meshFaces[faceIndex];
    const ux = xx * uAxis[0] + yx * uAxis[1] + zx * uAxis[2];
    const uy = xy * uAxis[0] + yy * uAxis[1] + zy * uAxis[2];
    const uz = xz * uAxis[0] + yz * uAxis[1] + zz * uAxis[2];
    const vx = xx * vAxis[0] + yx * vAxis[1] + zx * vAxis[2];
    const vy = xy * vAxis[0] + yy * vAxis[1] + zy * vAxis[2];
    const vz = xz * vAxis[0] + yz * vAxis[1] + zz * vAxis[2];
    const crossX = uy * vz - uz * vy;
    const crossY = uz * vx - ux * vz;
    const crossZ = ux * vy - uy * vx;
    const area = Math.sqrt(crossX * crossX + crossY * crossY + crossZ * crossZ);
    if (area < MIN_SURFACE_AREA) continue;

    const x = (crossX * mirrorSign) / area;
    const y = (crossY * mirrorSign) / area;
    const z = (crossZ * mirrorSign) / area;
    const cornerX = xx * origin[0] + yx * origin[1] + zx * origin[2] + matrix[12];
    const cornerY = xy * origin[0] + yy * origin[1] + zy * origin[2] + matrix[13];
    const cornerZ = xz * origin[0] + yz * origin[1] + zz * origin[2] + matrix[14];
    const polygon = unitPolygon === UNIT_SQUARE ? square : scalePolygon(unitPolygon, shape);
    const surface = {
      originX: cornerX - (ux * u1) / uSize - (vx * v1) / vSize,
      originY: cornerY - (uy * u1) / uSize - (vy * v1) / vSize,
      originZ: cornerZ - (uz * u1) / uSize - (vz * v1) / vSize,
      uAxisX: ux / uSize,
      uAxisY: uy / uSize,
      uAxisZ: uz / uSize,
      vAxisX: vx / vSize,
      vAxisY: vy / vSize,
      vAxisZ: vz / vSize,
      plane: { x, y, z, offset: x * cornerX + y * cornerY + z * cornerZ },
      litColor: 0,
      litColorKey: 0,
    };
    faces.push({ surface, polygon });
  }
  return faces;
}
