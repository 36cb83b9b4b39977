import { vec3 } from 'gl-matrix';

import { createShapeFaces } from '../../src/runtime/scene3d/geometry/shapeFaces';

const NEAR_DISTANCE = 0.1;
const HALF_ANGLE_TANGENT = Math.tan(Math.PI / 6);

/** Of two faces whose depths differ by less than this, the later one wins. */
const DEPTH_TOLERANCE = 1e-6;

function getWorldCorners({ surface, polygon }) {
  const corners = [];
  for (let corner = polygon; corner; corner = corner.next) {
    const { u, v } = corner;
    corners.push([
      surface.originX + u * surface.uAxisX + v * surface.vAxisX,
      surface.originY + u * surface.uAxisY + v * surface.vAxisY,
      surface.originZ + u * surface.uAxisZ + v * surface.vAxisZ,
    ]);
  }
  return corners;
}

/** Returns a function that maps a point to `x·depth, y·depth, depth`, with `x, y` in pixels. */
function createProjection({ from, to, up }, width, height) {
  const forward = vec3.normalize([], vec3.subtract([], to, from));
  const right = vec3.normalize([], vec3.cross([], up, forward));
  const down = vec3.cross([], right, forward);
  const focalLength = height / 2 / HALF_ANGLE_TANGENT;
  return (point) => {
    const offset = vec3.subtract([], point, from);
    const depth = vec3.dot(offset, forward);
    return [
      vec3.dot(offset, right) * focalLength + (depth * width) / 2,
      vec3.dot(offset, down) * focalLength + (depth * height) / 2,
      depth,
    ];
  };
}

function getPixelRange(corners, axis, size) {
  if (corners.some((corner) => corner[2] < NEAR_DISTANCE)) return [0, size];
  const coordinates = corners.map((corner) => corner[axis] / corner[2]);
  return [
    Math.max(0, Math.floor(Math.min(...coordinates))),
    Math.min(size, Math.ceil(Math.max(...coordinates))),
  ];
}

/**
 * Returns the `color` of the nearest of `primitives` at each pixel, or 0. It tests each pixel's ray
 * against whole faces, so it shares no projection, culling, clipping or ordering with the engine.
 */
export function rasterizeWithZBuffer(primitives, camera, width, height) {
  const projectPoint = createProjection(camera, width, height);
  const colors = new Array(width * height).fill(0);
  const depths = new Array(width * height).fill(Infinity);

  function fillFace(corners, color) {
    const edges = corners.map((corner, index) => vec3.cross([], corners.at(index - 1), corner));
    const normal = edges.reduce((sum, edge) => vec3.add([], sum, edge));
    const volume = vec3.dot(normal, corners[0]);
    const [left, right] = getPixelRange(corners, 0, width);
    const [top, bottom] = getPixelRange(corners, 1, height);
    for (let y = top + 0.5; y < bottom; y++) {
      for (let x = left + 0.5; x < right; x++) {
        if (edges.some((edge) => (edge[0] * x + edge[1] * y + edge[2]) * volume < 0)) continue;
        const depth = volume / (normal[0] * x + normal[1] * y + normal[2]);
        const index = (y - 0.5) * width + x - 0.5;
        if (depth >= NEAR_DISTANCE && depth < depths[index] + DEPTH_TOLERANCE) {
          depths[index] = depth;
          colors[index] = color;
        }
      }
    }
  }

  for (const { shape, color } of primitives) {
    for (const face of createShapeFaces(shape)) {
      const corners = getWorldCorners(face).map(projectPoint);
      if (corners.some((corner) => corner[2] > 0)) fillFace(corners, color);
    }
  }
  return colors;
}
