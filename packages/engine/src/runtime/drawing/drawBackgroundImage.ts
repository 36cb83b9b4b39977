import type { Point, Size } from '@spritefold/core';

import { type DrawTarget, WHITE } from '../drawList';
import type { BackgroundDefinition, FrameDefinition } from '../GameDefinition';
import type { Bounds } from '../geometry/Box';

/** Draws a room's background, in room coordinates, where it shows within `bounds`. */
export function drawBackgroundImage(
  list: DrawTarget,
  { textureIndex, width, height }: FrameDefinition,
  { tile, fitsHeight }: Pick<BackgroundDefinition, 'tile' | 'fitsHeight'>,
  roomSize: Size,
  bounds: Bounds,
  scroll: Point = { x: 0, y: 0 },
): void {
  const repeatsVertically = tile && !fitsHeight;
  const scaleY = repeatsVertically ? 1 : roomSize.height / height;
  const scaleX = tile ? scaleY : roomSize.width / width;

  // A stretched image repeats only once it scrolls, since repeating blends its opposite edges.
  if (!tile && scroll.x === 0 && scroll.y === 0) {
    list.drawTransformedImage(textureIndex, scaleX, 0, 0, scaleY, 0, 0, WHITE, 1);
    return;
  }
  const top = repeatsVertically ? bounds.top : 0;
  const bottom = repeatsVertically ? bounds.bottom : roomSize.height;
  list.pushTransform(scaleX, 0, 0, scaleY, 0, 0);
  list.drawTiledImage(
    textureIndex,
    bounds.left / scaleX,
    top / scaleY,
    (bounds.right - bounds.left) / scaleX,
    (bottom - top) / scaleY,
    (scroll.x / scaleX) % width,
    (scroll.y / scaleY) % height,
    WHITE,
    1,
  );
  list.popState();
}
