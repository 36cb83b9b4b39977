import type { Rectangle } from '@spritefold/core';
import { type ReadonlyVec3, vec3 } from 'gl-matrix';

import { getCorners } from '../geometry/bounds';
import { createVector } from '../geometry/vector';
import type { Lens, Orientation } from './camera';

/** The fraction of the view that the area may span. */
const FILL_RATIO = 0.95;

/** Returns the position nearest to `area` from which all of it is in view, up to `height`. */
export function findOverviewEye(
  area: Rectangle,
  height: number,
  { forward, right, up }: Orientation,
  lens: Lens,
): ReadonlyVec3 {
  const corners = getCorners({
    minX: area.x,
    minY: area.y,
    minZ: 0,
    maxX: area.x + area.width,
    maxY: area.y + area.height,
    maxZ: height,
  });

  /** Returns the coordinates of the eye at which two opposite frustum planes touch the corners. */
  function fitAxis(axis: ReadonlyVec3, tangent: number) {
    const getExtent = (sign: number) =>
      Math.max(
        ...corners.map(
          (corner) => sign * vec3.dot(corner, axis) - tangent * vec3.dot(corner, forward),
        ),
      );
    return {
      alongAxis: (getExtent(1) - getExtent(-1)) / 2,
      alongForward: -(getExtent(1) + getExtent(-1)) / 2 / tangent,
    };
  }

  const horizontal = fitAxis(right, lens.tangentX * FILL_RATIO);
  const vertical = fitAxis(up, lens.tangentY * FILL_RATIO);
  const eye = createVector();
  vec3.scaleAndAdd(eye, eye, right, horizontal.alongAxis);
  vec3.scaleAndAdd(eye, eye, up, vertical.alongAxis);
  return vec3.scaleAndAdd(
    eye,
    eye,
    forward,
    Math.min(horizontal.alongForward, vertical.alongForward),
  );
}
