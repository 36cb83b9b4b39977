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
    min: [area.x, area.y, 0],
    max: [area.x + area.width, area.y + area.height, height],
  });

  /** Returns the coordinates of the eye at which two opposite frustum planes touch the corners. */
  function fitAxis(axis: ReadonlyVec3, tangent: number) {
    const getReach = (sign: number) =>
      Math.max(
        ...corners.map(
          (corner) => sign * vec3.dot(corner, axis) - tangent * vec3.dot(corner, forward),
        ),
      );
    return {
      alongAxis: (getReach(1) - getReach(-1)) / 2,
      alongForward: -(getReach(1) + getReach(-1)) / 2 / tangent,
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
