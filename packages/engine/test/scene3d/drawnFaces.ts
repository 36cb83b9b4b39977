import { listDrawCommands } from '../drawCommands';

function projectCorners({ matrix, vertices }) {
  const corners = [];
  for (let index = 0; index < vertices.length; index += 3) {
    const [u, v, fog] = vertices.slice(index);
    const [x, y, depth] = [0, 3, 6].map(
      (row) => matrix[row] * u + matrix[row + 1] * v + matrix[row + 2],
    );
    corners.push({ x: x / depth, y: y / depth, depth, u, v, fog });
  }
  return corners;
}

/** Returns the `drawFace` commands of `drawList`, each with its `corners` in view pixels. */
export function listFaces(drawList) {
  return listDrawCommands(drawList)
    .filter((command) => command.type === 'drawFace')
    .map((command) => ({ ...command, corners: projectCorners(command) }));
}

function containsPoint(corners, x, y) {
  let isInside = false;
  let previous = corners[corners.length - 1];
  for (const corner of corners) {
    if (corner.y > y !== previous.y > y) {
      const ratio = (y - corner.y) / (previous.y - corner.y);
      if (x < corner.x + (previous.x - corner.x) * ratio) isInside = !isInside;
    }
    previous = corner;
  }
  return isInside;
}

/** Returns the last of `faces` that covers a point of the view. */
export function findTopFace(faces, x, y) {
  return faces.findLast((face) => containsPoint(face.corners, x, y));
}

/** Fills `faces` in order, as a back end does. Returns the `color` at each pixel, or 0. */
export function paintFaces(faces, width, height) {
  const colors = new Array(width * height).fill(0);
  for (const { corners, color } of faces) {
    const left = Math.max(0, Math.floor(Math.min(...corners.map(({ x }) => x))));
    const top = Math.max(0, Math.floor(Math.min(...corners.map(({ y }) => y))));
    const right = Math.min(width, Math.max(...corners.map(({ x }) => x)));
    const bottom = Math.min(height, Math.max(...corners.map(({ y }) => y)));
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        if (containsPoint(corners, x + 0.5, y + 0.5)) colors[y * width + x] = color;
      }
    }
  }
  return colors;
}

/** Returns the smallest and the largest value of one property of the corners of `faces`. */
export function getCornerRange(faces, property) {
  const values = faces.flatMap((face) => face.corners.map((corner) => corner[property]));
  return [Math.min(...values), Math.max(...values)].map((value) => Number(value.toFixed(3)) + 0);
}
