import type { ReadonlyVec3 } from 'gl-matrix';

import { createPolygon, type Polygon } from './polygon';

/**
 * A face in the unit cube, with `u` and `v` from 0 to 1. Seen from outside, `uAxis` points right
 * and `vAxis` down, so that `uAxis × vAxis` is the outward normal.
 */
export interface MeshFace {
  readonly origin: ReadonlyVec3;
  readonly uAxis: ReadonlyVec3;
  readonly vAxis: ReadonlyVec3;
  readonly polygon: Polygon;
}

/** A convex shape that fills the unit cube. An `open` one lacks its end caps. */
export interface Mesh {
  readonly kind: 'closed' | 'open' | 'flat';
  readonly faces: readonly MeshFace[];
}

export const UNIT_SQUARE = createPolygon([0, 0], [1, 0], [1, 1], [0, 1]);

function createSquare(origin: ReadonlyVec3, uAxis: ReadonlyVec3, vAxis: ReadonlyVec3): MeshFace {
  return { origin, uAxis, vAxis, polygon: UNIT_SQUARE };
}

/** Face `2 * axis` is at the low end of `axis`, and face `2 * axis + 1` at its high end. */
export const BLOCK_MESH: Mesh = {
  kind: 'closed',
  faces: [
    createSquare([0, 0, 1], [0, 1, 0], [0, 0, -1]),
    createSquare([1, 1, 1], [0, -1, 0], [0, 0, -1]),
    createSquare([1, 0, 1], [-1, 0, 0], [0, 0, -1]),
    createSquare([0, 1, 1], [1, 0, 0], [0, 0, -1]),
    createSquare([0, 1, 0], [1, 0, 0], [0, -1, 0]),
    createSquare([0, 0, 1], [1, 0, 0], [0, 1, 0]),
  ],
};

/** Rises along x, so that a box with a height makes a ramp. */
export const FLOOR_MESH: Mesh = {
  kind: 'flat',
  faces: [createSquare([0, 0, 0], [1, 0, 1], [0, 1, 0])],
};

/** Stands on the diagonal of its box. */
export const WALL_MESH: Mesh = {
  kind: 'flat',
  faces: [createSquare([0, 0, 1], [1, 1, 0], [0, 0, -1])],
};

/** Its shape faces the camera, so all billboards of a frame are parallel. */
export const BILLBOARD_MESH: Mesh = {
  kind: 'flat',
  faces: [createSquare([0, 0, 0], [1, 0, 0], [0, 1, 0])],
};
