import { mat4, type ReadonlyMat4 } from 'gl-matrix';

import type { Bounds } from './bounds';
import type { Mesh } from './meshes';
import { hashPoint } from './vector';

const IDENTITY: ReadonlyMat4 = mat4.identity([]);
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
 * All that determines the faces of a primitive. It maps the point `x, y, z` of the unit cube, which
 * `mesh` fills, to `origin + x·xAxis + y·yAxis + z·zAxis`. As in `Surface`, the vectors are stored
 * as separate numbers.
 */
export interface Shape {
  readonly mesh: Mesh;
  readonly texels: TexelRange;
  readonly originX: number;
  readonly originY: number;
  readonly originZ: number;
  readonly xAxisX: number;
  readonly xAxisY: number;
  readonly xAxisZ: number;
  readonly yAxisX: number;
  readonly yAxisY: number;
  readonly yAxisZ: number;
  readonly zAxisX: number;
  readonly zAxisY: number;
  readonly zAxisZ: number;
}

/** Stretches `mesh` from corner 1 to corner 2 of a box, and then applies `transform`. */
export function createShape(
  mesh: Mesh,
  { x1, y1, z1, x2, y2, z2 }: Box,
  texels: TexelRange,
  transform = IDENTITY,
): Shape {
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz } = transform;
  return {
    mesh,
    texels,
    originX: xx * x1 + yx * y1 + zx * z1 + transform[12],
    originY: xy * x1 + yy * y1 + zy * z1 + transform[13],
    originZ: xz * x1 + yz * y1 + zz * z1 + transform[14],
    xAxisX: xx * (x2 - x1),
    xAxisY: xy * (x2 - x1),
    xAxisZ: xz * (x2 - x1),
    yAxisX: yx * (y2 - y1),
    yAxisY: yy * (y2 - y1),
    yAxisZ: yz * (y2 - y1),
    zAxisX: zx * (z2 - z1),
    zAxisY: zy * (z2 - z1),
    zAxisZ: zz * (z2 - z1),
  };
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

function areTexelRangesEqual(a: TexelRange, b: TexelRange): boolean {
  return a.u1 === b.u1 && a.v1 === b.v1 && a.u2 === b.u2 && a.v2 === b.v2;
}

export function areShapesEqual(a: Shape, b: Shape): boolean {
  if (a === b) return true;
  return (
    a.mesh === b.mesh &&
    a.originX === b.originX &&
    a.originY === b.originY &&
    a.originZ === b.originZ &&
    a.xAxisX === b.xAxisX &&
    a.xAxisY === b.xAxisY &&
    a.xAxisZ === b.xAxisZ &&
    a.yAxisX === b.yAxisX &&
    a.yAxisY === b.yAxisY &&
    a.yAxisZ === b.yAxisZ &&
    a.zAxisX === b.zAxisX &&
    a.zAxisY === b.zAxisY &&
    a.zAxisZ === b.zAxisZ &&
    areTexelRangesEqual(a.texels, b.texels)
  );
}

/** Returns a number that is equal for equal shapes, and rarely for different ones. */
export function hashShape(shape: Shape): number {
  let hash = shape.mesh.faces.length * HASH_FACTOR + shape.texels.u2;
  hash = hash * HASH_FACTOR + hashPoint(shape.originX, shape.originY, shape.originZ);
  hash = hash * HASH_FACTOR + hashPoint(shape.xAxisX, shape.xAxisY, shape.xAxisZ);
  hash = hash * HASH_FACTOR + hashPoint(shape.yAxisX, shape.yAxisY, shape.yAxisZ);
  return hash * HASH_FACTOR + hashPoint(shape.zAxisX, shape.zAxisY, shape.zAxisZ);
}

/** Returns the volume to which `shape` maps the unit cube, negated if it mirrors the cube. */
export function getSignedVolume(shape: Shape): number {
  const { yAxisX, yAxisY, yAxisZ, zAxisX, zAxisY, zAxisZ } = shape;
  return (
    shape.xAxisX * (yAxisY * zAxisZ - yAxisZ * zAxisY) +
    shape.xAxisY * (yAxisZ * zAxisX - yAxisX * zAxisZ) +
    shape.xAxisZ * (yAxisX * zAxisY - yAxisY * zAxisX)
  );
}

function sumNegative(a: number, b: number, c: number): number {
  return (a > 0 ? 0 : a) + (b > 0 ? 0 : b) + (c > 0 ? 0 : c);
}

function sumPositive(a: number, b: number, c: number): number {
  return (a < 0 ? 0 : a) + (b < 0 ? 0 : b) + (c < 0 ? 0 : c);
}

export function getShapeBounds(shape: Shape): Bounds {
  const { originX, originY, originZ } = shape;
  const { xAxisX, xAxisY, xAxisZ, yAxisX, yAxisY, yAxisZ, zAxisX, zAxisY, zAxisZ } = shape;
  return {
    minX: originX + sumNegative(xAxisX, yAxisX, zAxisX),
    minY: originY + sumNegative(xAxisY, yAxisY, zAxisY),
    minZ: originZ + sumNegative(xAxisZ, yAxisZ, zAxisZ),
    maxX: originX + sumPositive(xAxisX, yAxisX, zAxisX),
    maxY: originY + sumPositive(xAxisY, yAxisY, zAxisY),
    maxZ: originZ + sumPositive(xAxisZ, yAxisZ, zAxisZ),
  };
}
