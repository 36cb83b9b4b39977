import type { Rectangle } from '@spritefold/core';

import { getUnion } from '../../editing/geometry';
import type { ImageCodec } from './ImageCodec';
import { findOpaqueBounds } from './opaquePixels';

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
  return rectangles.length > 0 ? rectangles.reduce(getUnion) : undefined;
}
