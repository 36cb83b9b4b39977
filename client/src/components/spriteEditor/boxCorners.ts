import type { Point, Rectangle, Size } from '@spritefold/core';

interface BoxCorner {
  label: string;
  isRight: boolean;
  isBottom: boolean;
}

export const BOX_CORNERS: readonly BoxCorner[] = [
  { label: 'Top left corner', isRight: false, isBottom: false },
  { label: 'Top right corner', isRight: true, isBottom: false },
  { label: 'Bottom left corner', isRight: false, isBottom: true },
  { label: 'Bottom right corner', isRight: true, isBottom: true },
];

export function getCornerPoint(box: Rectangle, { isRight, isBottom }: BoxCorner): Point {
  return { x: box.x + (isRight ? box.width : 0), y: box.y + (isBottom ? box.height : 0) };
}

/** The corner stops at the edge of the sprite, and one pixel before the opposite corner. */
export function moveCorner(
  box: Rectangle,
  corner: BoxCorner,
  point: Point,
  spriteSize: Size,
): Rectangle {
  let left = box.x;
  let top = box.y;
  let right = box.x + box.width;
  let bottom = box.y + box.height;
  if (corner.isRight) right = Math.max(left + 1, Math.min(point.x, spriteSize.width));
  else left = Math.min(right - 1, Math.max(point.x, 0));
  if (corner.isBottom) bottom = Math.max(top + 1, Math.min(point.y, spriteSize.height));
  else top = Math.min(bottom - 1, Math.max(point.y, 0));
  return { x: left, y: top, width: right - left, height: bottom - top };
}
