import { type Color, FILLED } from '../drawList';
import { clampNumber } from '../geometry/clampNumber';
import type { Painter } from './Painter';
import { interpolateColors } from './paints';

/** Two opposite corners, in any order, or the two ends of a line. */
interface Corners {
  readonly x1: number;
  readonly y1: number;
  readonly x2: number;
  readonly y2: number;
}

const OUTLINE_WIDTH = 1;

export function getCircleCorners(x: number, y: number, radius: number): Corners {
  return { x1: x - radius, y1: y - radius, x2: x + radius, y2: y + radius };
}

export function drawRectangle(
  painter: Painter,
  { x1, y1, x2, y2 }: Corners,
  isOutline: boolean,
  color: Color,
  maxCornerRadius = 0,
): void {
  const list = painter.requireTarget();
  const left = Math.min(x1, x2);
  const top = Math.min(y1, y2);
  const width = Math.abs(x2 - x1);
  const height = Math.abs(y2 - y1);
  const radius = Math.min(maxCornerRadius, width / 2, height / 2);
  const strokeWidth = isOutline ? OUTLINE_WIDTH : FILLED;
  list.drawRectangle(left, top, width, height, radius, strokeWidth, color, painter.alpha);
}

export function drawPoint(painter: Painter, x: number, y: number, color: Color): void {
  painter.requireTarget().drawRectangle(x, y, 1, 1, 0, FILLED, color, painter.alpha);
}

export function drawEllipse(
  painter: Painter,
  { x1, y1, x2, y2 }: Corners,
  isOutline: boolean,
  color: Color,
): void {
  const list = painter.requireTarget();
  const centerX = (x1 + x2) / 2;
  const centerY = (y1 + y2) / 2;
  const radiusX = Math.abs(x2 - centerX);
  const radiusY = Math.abs(y2 - centerY);
  const strokeWidth = isOutline ? OUTLINE_WIDTH : FILLED;
  list.drawEllipse(centerX, centerY, radiusX, radiusY, strokeWidth, color, painter.alpha);
}

export function drawLine(painter: Painter, ends: Corners, width: number, color: Color): void {
  const list = painter.requireTarget();
  if (width > 0) list.drawLine(ends.x1, ends.y1, ends.x2, ends.y2, width, color, painter.alpha);
}

/** `points` holds `x, y` for each corner. */
export function drawTriangle(
  painter: Painter,
  points: readonly number[],
  isOutline: boolean,
  color: Color,
): void {
  if (!isOutline) return painter.requireTarget().drawPolygon(points, color, painter.alpha);
  const [x1, y1, x2, y2, x3, y3] = points;
  drawLine(painter, { x1, y1, x2, y2 }, OUTLINE_WIDTH, color);
  drawLine(painter, { x1: x2, y1: y2, x2: x3, y2: y3 }, OUTLINE_WIDTH, color);
  drawLine(painter, { x1: x3, y1: y3, x2: x1, y2: y1 }, OUTLINE_WIDTH, color);
}

export function drawArrow(painter: Painter, ends: Corners, headLength: number): void {
  const { x1, y1, x2, y2 } = ends;
  drawLine(painter, ends, OUTLINE_WIDTH, painter.color);
  const length = Math.hypot(x2 - x1, y2 - y1);
  if (length === 0) return;
  const fraction = Math.min(1, headLength / length);
  const headX = (x2 - x1) * fraction;
  const headY = (y2 - y1) * fraction;
  const leftCorner = [x2 - headX + headY / 3, y2 - headY - headX / 3];
  const rightCorner = [x2 - headX - headY / 3, y2 - headY + headX / 3];
  drawTriangle(painter, [x2, y2, ...leftCorner, ...rightCorner], false, painter.color);
}

/** Fills `fraction` of a rectangle, from its left (`side` 0), right (1), top (2) or bottom (3). */
export function drawBar(
  painter: Painter,
  corners: Corners,
  fraction: number,
  side: number,
  emptyColor: Color,
  fullColor: Color,
): void {
  const { x1, y1, x2, y2 } = corners;
  const filledFraction = clampNumber(fraction, 0, 1);
  const width = (x2 - x1) * filledFraction;
  const height = (y2 - y1) * filledFraction;
  const movingEdges = [
    { x2: x1 + width },
    { x1: x2 - width },
    { y2: y1 + height },
    { y1: y2 - height },
  ];
  const color = interpolateColors(emptyColor, fullColor, filledFraction);
  drawRectangle(painter, { ...corners, ...(movingEdges[side] ?? movingEdges[0]) }, false, color);
}

export function fillScreen(painter: Painter, color: Color, alpha: number): void {
  const { left, top, right, bottom } = painter.visibleBounds;
  const list = painter.requireTarget();
  list.drawRectangle(left, top, right - left, bottom - top, 0, FILLED, color, alpha);
}
