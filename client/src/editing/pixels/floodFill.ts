import type { Point } from '@spritefold/core';

import { type Bitmap, getPixel, type Pixel } from './bitmap';

/** Sets to `pixel` the area of one colour around `start`. It does not pass through diagonal gaps. */
export function floodFill(bitmap: Bitmap, start: Point, pixel: Pixel): void {
  const { width, pixels } = bitmap;
  const replacedPixel = getPixel(bitmap, start);
  if (replacedPixel === undefined || replacedPixel === pixel) return;
  const seedIndices = [start.y * width + start.x];

  /** Adds one seed for each run of `replacedPixel` in a range of one row. */
  function addSeeds(startIndex: number, endIndex: number): void {
    if (startIndex < 0 || endIndex > pixels.length) return;
    let isInRun = false;
    for (let index = startIndex; index < endIndex; index++) {
      const isMatch = pixels[index] === replacedPixel;
      if (isMatch && !isInRun) seedIndices.push(index);
      isInRun = isMatch;
    }
  }

  for (let index = seedIndices.pop(); index !== undefined; index = seedIndices.pop()) {
    if (pixels[index] !== replacedPixel) continue;
    const rowStartIndex = index - (index % width);
    let startIndex = index;
    let endIndex = index + 1;
    while (startIndex > rowStartIndex && pixels[startIndex - 1] === replacedPixel) startIndex--;
    while (endIndex < rowStartIndex + width && pixels[endIndex] === replacedPixel) endIndex++;
    pixels.fill(pixel, startIndex, endIndex);
    addSeeds(startIndex - width, endIndex - width);
    addSeeds(startIndex + width, endIndex + width);
  }
}
