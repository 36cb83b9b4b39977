import type { Point, Size } from '@spritefold/core';

/** The longest side of a frame that the pixel editor opens. Every stroke saves the whole frame. */
export const MAX_DRAWING_SIZE = 256;

/** The bytes red, green, blue and alpha, read as one little-endian integer. */
export type Pixel = number;

export const TRANSPARENT_PIXEL: Pixel = 0;

export interface Bitmap extends Size {
  /** Row by row, with alpha not premultiplied. */
  pixels: Uint32Array;
}

export function isDrawableSize({ width, height }: Size): boolean {
  return width <= MAX_DRAWING_SIZE && height <= MAX_DRAWING_SIZE;
}

export function createBitmap({ width, height }: Size): Bitmap {
  return { width, height, pixels: new Uint32Array(width * height) };
}

export function copyBitmap(bitmap: Bitmap): Bitmap {
  return { ...bitmap, pixels: bitmap.pixels.slice() };
}

/** The bitmaps must have the same size. */
export function hasSamePixels(first: Bitmap, second: Bitmap): boolean {
  return first.pixels.every((pixel, index) => pixel === second.pixels[index]);
}

/** Returns undefined outside the bitmap. */
export function getPixel({ width, height, pixels }: Bitmap, { x, y }: Point): Pixel | undefined {
  return x >= 0 && x < width && y >= 0 && y < height ? pixels[y * width + x] : undefined;
}
