import type { Size } from '@spritefold/core';
import { glMatrix, type ReadonlyVec3, vec3 } from 'gl-matrix';

import { createPlane, type Plane } from '../geometry/plane';
import { createVector } from '../geometry/vector';
import type { Frustum } from './frustum';

/** The frustum reaches this many pixels beyond the view, so that camera shake shows no edge. */
export const VIEW_MARGIN = 32;

const MIN_VECTOR_LENGTH = 1e-6;
const DOWN: ReadonlyVec3 = [0, 0, -1];

/** Tried in order when the requested up vector is zero or parallel to the viewing direction. */
const FALLBACK_UP_VECTORS: readonly ReadonlyVec3[] = [
  [0, 0, 1],
  [0, -1, 0],
];

/** Three perpendicular unit vectors. */
export interface Orientation {
  readonly forward: ReadonlyVec3;
  readonly right: ReadonlyVec3;
  readonly up: ReadonlyVec3;
}

export interface Lens {
  /** The tangents of half the horizontal and half the vertical field of view. */
  readonly tangentX: number;
  readonly tangentY: number;
  readonly near: number;
  readonly far: number;
}

/**
 * The rows of the projection matrix have the form of planes: a point's signed distances from
 * `xPlane`, `yPlane` and `depthPlane` are `x·w`, `y·w` and `w`, with `x, y` in view pixels.
 */
export interface Camera extends Orientation {
  readonly eye: ReadonlyVec3;
  readonly xPlane: Plane;
  readonly yPlane: Plane;
  readonly depthPlane: Plane;
  readonly frustum: Frustum;
}

/** A zero `direction` looks straight down, which shows the room as the room editor does. */
export function getOrientation(direction: ReadonlyVec3, requestedUp: ReadonlyVec3): Orientation {
  const isZero = vec3.length(direction) < MIN_VECTOR_LENGTH;
  const forward = vec3.normalize(createVector(), isZero ? DOWN : direction);
  const right = createVector();
  for (const up of [requestedUp, ...FALLBACK_UP_VECTORS]) {
    if (vec3.length(vec3.cross(right, up, forward)) >= MIN_VECTOR_LENGTH) break;
  }
  vec3.normalize(right, right);
  return { forward, right, up: vec3.cross(createVector(), forward, right) };
}

/** `fieldOfView` is in degrees. */
export function getHalfAngleTangent(fieldOfView: number): number {
  return Math.tan(glMatrix.toRadian(fieldOfView / 2));
}

export function createCamera(
  eye: ReadonlyVec3,
  { forward, right, up }: Orientation,
  { tangentX, tangentY, near, far }: Lens,
  view: Size,
): Camera {
  function combineAxes(forwardFactor: number, axis: ReadonlyVec3, axisFactor: number) {
    const sum = vec3.scale(createVector(), forward, forwardFactor);
    return vec3.scaleAndAdd(sum, sum, axis, axisFactor);
  }

  function createRow(row: ReadonlyVec3): Plane {
    return { x: row[0], y: row[1], z: row[2], offset: vec3.dot(row, eye) };
  }

  const halfWidth = view.width / 2;
  const halfHeight = view.height / 2;
  const slopeX = tangentX * (1 + VIEW_MARGIN / halfWidth);
  const slopeY = tangentY * (1 + VIEW_MARGIN / halfHeight);
  const depthPlane = createRow(forward);
  const { x, y, z, offset } = depthPlane;
  return {
    eye,
    forward,
    right,
    up,
    xPlane: createRow(combineAxes(halfWidth, right, halfWidth / tangentX)),
    yPlane: createRow(combineAxes(halfHeight, up, -halfHeight / tangentY)),
    depthPlane,
    frustum: [
      { x, y, z, offset: offset + near },
      { x: -x, y: -y, z: -z, offset: -offset - far },
      createPlane(combineAxes(slopeX, right, 1), eye),
      createPlane(combineAxes(slopeX, right, -1), eye),
      createPlane(combineAxes(slopeY, up, 1), eye),
      createPlane(combineAxes(slopeY, up, -1), eye),
    ],
  };
}
