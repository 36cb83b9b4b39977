import { type Bounds, getSweptBounds } from './Box';
import { clampNumber } from './clampNumber';

/** In pixels along the shorter axis. Smaller segments would cost more queries than they save. */
const SEGMENT_SIZE = 128;
const MAX_SEGMENT_COUNT = 64;

/**
 * Returns areas that together cover a move of `bounds` by `deltaX, deltaY`, from start to end. For
 * a long diagonal they hold far fewer instances than its one bounding rectangle does.
 */
export function listPathBounds(bounds: Bounds, deltaX: number, deltaY: number): Bounds[] {
  const shorterDelta = Math.min(Math.abs(deltaX), Math.abs(deltaY));
  const segmentCount = clampNumber(Math.ceil(shorterDelta / SEGMENT_SIZE), 1, MAX_SEGMENT_COUNT);
  const stepX = deltaX / segmentCount;
  const stepY = deltaY / segmentCount;
  const { left, top, right, bottom } = getSweptBounds(bounds, stepX, stepY);
  const segments: Bounds[] = [];
  for (let index = 0; index < segmentCount; index++) {
    const x = index * stepX;
    const y = index * stepY;
    segments.push({ left: left + x, top: top + y, right: right + x, bottom: bottom + y });
  }
  return segments;
}
