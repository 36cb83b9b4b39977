import type { Point, Size } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';

import type { Bitmap, Pixel } from './bitmap';

export interface Mirroring {
  /** Repeats what is drawn on the left half on the right half, and the reverse. */
  isMirroredX: boolean;
  isMirroredY: boolean;
}

export interface Brush extends Mirroring {
  pixel: Pixel;
  /** The side of the square tip, in pixels. */
  size: number;
}

/** Returns the top-left corners of the square of `size` at `corner`, and of its mirror images. */
export function listMirroredCorners(
  frameSize: Size,
  { isMirroredX, isMirroredY }: Mirroring,
  corner: Point,
  size: number,
): Point[] {
  const x = frameSize.width - size - corner.x;
  const y = frameSize.height - size - corner.y;
  const corners = [corner];
  if (isMirroredX) corners.push({ x, y: corner.y });
  if (isMirroredY) corners.push({ x: corner.x, y });
  if (isMirroredX && isMirroredY) corners.push({ x, y });
  return corners;
}

function fillSquare({ width, height, pixels }: Bitmap, corner: Point, brush: Brush): void {
  const left = clampNumber(corner.x, 0, width);
  const right = clampNumber(corner.x + brush.size, 0, width);
  const bottom = Math.min(corner.y + brush.size, height);
  for (let y = Math.max(corner.y, 0); y < bottom; y++) {
    pixels.fill(brush.pixel, y * width + left, y * width + right);
  }
}

/** Paints the tip of `brush` around each of `points`, which may lie outside the bitmap. */
export function paintPoints(bitmap: Bitmap, brush: Brush, points: readonly Point[]): void {
  const offset = Math.floor((brush.size - 1) / 2);
  for (const { x, y } of points) {
    const corners = listMirroredCorners(
      bitmap,
      brush,
      { x: x - offset, y: y - offset },
      brush.size,
    );
    for (const corner of corners) fillSquare(bitmap, corner, brush);
  }
}
