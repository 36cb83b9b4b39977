import type { Rectangle } from '@spritefold/core';

import type { FrameDefinition } from '../GameDefinition';
import type { Painter } from './Painter';
import { clampAlpha, convertToColor } from './paints';
import { drawPlacedImage, type ImagePlacement } from './sprites';

/** A frame of a sprite, or a background. The functions here draw nothing for `undefined`. */
export interface Image {
  readonly frame: FrameDefinition;
  readonly originX: number;
  readonly originY: number;
}

export function createPlacement(
  x: number,
  y: number,
  imageXScale: number,
  imageYScale: number,
  imageAngle: number,
  imageBlend: number,
  imageAlpha: number,
): ImagePlacement {
  return { x, y, imageXScale, imageYScale, imageAngle, imageBlend, imageAlpha };
}

export function drawImage(
  painter: Painter,
  image: Image | undefined,
  placement: ImagePlacement,
): void {
  const list = painter.requireTarget();
  if (image === undefined) return;
  drawPlacedImage(list, image.frame.textureIndex, image.originX, image.originY, placement);
}

/** Ignores the origin. */
export function drawStretchedImage(
  painter: Painter,
  image: Image | undefined,
  { x, y, width, height }: Rectangle,
  color: number,
  alpha: number,
): void {
  const list = painter.requireTarget();
  if (image === undefined) return;
  const { frame } = image;
  const placement = createPlacement(
    x,
    y,
    width / frame.width,
    height / frame.height,
    0,
    color,
    alpha,
  );
  drawPlacedImage(list, frame.textureIndex, 0, 0, placement);
}

/** Draws as much of `part` as lies inside the image. Ignores the origin and the angle. */
export function drawImagePart(
  painter: Painter,
  image: Image | undefined,
  part: Rectangle,
  { x, y, imageXScale, imageYScale, imageBlend, imageAlpha }: ImagePlacement,
): void {
  const list = painter.requireTarget();
  if (image === undefined) return;
  const { frame } = image;
  const left = Math.max(0, part.x);
  const top = Math.max(0, part.y);
  const width = Math.min(frame.width, part.x + part.width) - left;
  const height = Math.min(frame.height, part.y + part.height) - top;
  if (width <= 0 || height <= 0) return;
  list.pushTransform(imageXScale, 0, 0, imageYScale, x, y);
  list.drawImageRegion(
    frame.textureIndex,
    left,
    top,
    width,
    height,
    left - part.x,
    top - part.y,
    convertToColor(imageBlend),
    clampAlpha(imageAlpha),
  );
  list.popState();
}

/** Fills the screen with copies of the image. Ignores the angle and the signs of the scales. */
export function drawTiledImage(
  painter: Painter,
  image: Image | undefined,
  placement: ImagePlacement,
): void {
  const list = painter.requireTarget();
  const scaleX = Math.abs(placement.imageXScale);
  const scaleY = Math.abs(placement.imageYScale);
  if (image === undefined || scaleX === 0 || scaleY === 0) return;
  const { left, top, right, bottom } = painter.visibleBounds;
  list.pushTransform(scaleX, 0, 0, scaleY, left, top);
  list.drawTiledImage(
    image.frame.textureIndex,
    0,
    0,
    (right - left) / scaleX,
    (bottom - top) / scaleY,
    (placement.x - left) / scaleX - image.originX,
    (placement.y - top) / scaleY - image.originY,
    convertToColor(placement.imageBlend),
    clampAlpha(placement.imageAlpha),
  );
  list.popState();
}
