import { clampNumber } from '@spritefold/engine/runtime';

const MAX_SEGMENTS_PER_CORNER = 32;

/** A rectangle with elliptical corners. It is an ellipse when the radii are its half sizes. */
export interface RoundedBox {
  centerX: number;
  centerY: number;
  halfWidth: number;
  halfHeight: number;
  radiusX: number;
  radiusY: number;
}

/** Returns how many segments keep a corner of `box` within a third of a pixel of its arc. */
export function countCornerSegments(box: RoundedBox, pixelsPerUnit: number): number {
  const radiusPixels = Math.max(box.radiusX, box.radiusY) * pixelsPerUnit;
  return clampNumber(Math.ceil(Math.sqrt(radiusPixels)), 1, MAX_SEGMENTS_PER_CORNER);
}

/** Returns `box` with its outline moved outward by `distance`. Square corners stay square. */
export function inflateBox(box: RoundedBox, distance: number): RoundedBox {
  const inflateLength = (size: number) => Math.max(size + distance, 0);
  return {
    ...box,
    halfWidth: inflateLength(box.halfWidth),
    halfHeight: inflateLength(box.halfHeight),
    radiusX: box.radiusX === 0 ? 0 : inflateLength(box.radiusX),
    radiusY: box.radiusY === 0 ? 0 : inflateLength(box.radiusY),
  };
}

/** Returns `x, y` for each point of the outline of `box`. The last point repeats the first. */
export function traceOutline(box: RoundedBox, cornerSegmentCount: number): number[] {
  const { centerX, centerY, halfWidth, halfHeight, radiusX, radiusY } = box;
  const points: number[] = [];
  for (let corner = 0; corner < 4; corner++) {
    const middleAngle = ((corner + 0.5) * Math.PI) / 2;
    const arcX = centerX + Math.sign(Math.cos(middleAngle)) * (halfWidth - radiusX);
    const arcY = centerY + Math.sign(Math.sin(middleAngle)) * (halfHeight - radiusY);
    for (let segment = 0; segment <= cornerSegmentCount; segment++) {
      const angle = ((corner + segment / cornerSegmentCount) * Math.PI) / 2;
      points.push(arcX + radiusX * Math.cos(angle), arcY + radiusY * Math.sin(angle));
    }
  }
  return [...points, points[0], points[1]];
}
