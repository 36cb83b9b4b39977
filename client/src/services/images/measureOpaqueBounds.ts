import type { Rectangle } from '@spritefold/core';

import type { ImageCodec } from './ImageCodec';
import { findOpaqueBounds } from './opaquePixels';

function mergeRectangles(rectangles: readonly Rectangle[]): Rectangle {
  const left = Math.min(...rectangles.map(({ x }) => x));
  const top = Math.min(...rectangles.map(({ y }) => y));
  const right = Math.max(...rectangles.map(({ x, width }) => x + width));
  const bottom = Math.max(...rectangles.map(({ y, height }) => y + height));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Resolves to the smallest rectangle around the opaque pixels of all the images, if they have any. */
export async function measureOpaqueBounds(
  imageCodec: ImageCodec,
  imagePaths: readonly string[],
): Promise<Rectangle | undefined> {
  const rectangles: Rectangle[] = [];
  for (const path of new Set(imagePaths)) {
    const bounds = findOpaqueBounds(await imageCodec.loadPixels(path));
    if (bounds) rectangles.push(bounds);
  }
  return rectangles.length > 0 ? mergeRectangles(rectangles) : undefined;
}
