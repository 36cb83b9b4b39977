import type { Rectangle, Size } from '@spritefold/core';

const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;

/** Fainter pixels are invisible: the fringe that soft brushes and lossy compression leave. */
const MIN_OPAQUE_ALPHA = 8;

export interface PixelBuffer extends Size {
  /** Red, green, blue and alpha from 0 to 255, row by row. */
  data: ArrayLike<number>;
}

export function isPixelOpaque({ data, width }: PixelBuffer, x: number, y: number): boolean {
  return data[(y * width + x) * BYTES_PER_PIXEL + ALPHA_OFFSET] >= MIN_OPAQUE_ALPHA;
}

/** `region` must lie inside `pixels`. It makes no call per pixel, since it scans whole sheets. */
export function hasOpaquePixel({ data, width }: PixelBuffer, region: Rectangle): boolean {
  for (let y = region.y; y < region.y + region.height; y++) {
    const rowStart = (y * width + region.x) * BYTES_PER_PIXEL;
    const rowEnd = rowStart + region.width * BYTES_PER_PIXEL;
    for (let offset = rowStart + ALPHA_OFFSET; offset < rowEnd; offset += BYTES_PER_PIXEL) {
      if (data[offset] >= MIN_OPAQUE_ALPHA) return true;
    }
  }
  return false;
}

function isRowEmpty(pixels: PixelBuffer, y: number): boolean {
  return !hasOpaquePixel(pixels, { x: 0, y, width: pixels.width, height: 1 });
}

function isColumnEmpty(pixels: PixelBuffer, x: number): boolean {
  return !hasOpaquePixel(pixels, { x, y: 0, width: 1, height: pixels.height });
}

/** Returns the smallest rectangle around the opaque pixels; undefined if there are none. */
export function findOpaqueBounds(pixels: PixelBuffer): Rectangle | undefined {
  let top = 0;
  while (top < pixels.height && isRowEmpty(pixels, top)) top++;
  if (top === pixels.height) return undefined;

  let bottom = pixels.height;
  while (isRowEmpty(pixels, bottom - 1)) bottom--;
  let left = 0;
  while (isColumnEmpty(pixels, left)) left++;
  let right = pixels.width;
  while (isColumnEmpty(pixels, right - 1)) right--;
  return { x: left, y: top, width: right - left, height: bottom - top };
}
