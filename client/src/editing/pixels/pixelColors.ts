import type { Point } from '@spritefold/core';
import { colord } from 'colord';

import { type Bitmap, getPixel, type Pixel, TRANSPARENT_PIXEL } from './bitmap';

const MAX_FRAME_COLOR_COUNT = 24;

/** Returns the opaque pixel of the `#RRGGBB` colour `color`. */
export function convertToPixel(color: string): Pixel {
  const { r, g, b } = colord(color).toRgb();
  return new Uint32Array(Uint8Array.of(r, g, b, 255).buffer)[0];
}

function convertToColor(pixel: Pixel): string {
  const [r, g, b] = new Uint8Array(Uint32Array.of(pixel).buffer);
  return colord({ r, g, b }).toHex().toUpperCase();
}

/** Returns `#RRGGBB`; undefined for a transparent pixel, and outside the bitmap. */
export function findColorAt(bitmap: Bitmap, point: Point): string | undefined {
  const pixel = getPixel(bitmap, point) ?? TRANSPARENT_PIXEL;
  return pixel === TRANSPARENT_PIXEL ? undefined : convertToColor(pixel);
}

/** Returns the most used colours of `bitmap` as `#RRGGBB`, in descending order of use. */
export function listFrameColors(bitmap: Bitmap): string[] {
  const countsByPixel = new Map<Pixel, number>();
  bitmap.pixels.forEach((pixel) => countsByPixel.set(pixel, (countsByPixel.get(pixel) ?? 0) + 1));
  countsByPixel.delete(TRANSPARENT_PIXEL);
  const colors = [...countsByPixel]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_FRAME_COLOR_COUNT)
    .map(([pixel]) => convertToColor(pixel));
  return [...new Set(colors)];
}
