import { isPixelOpaque, type PixelBuffer } from '../../services/images/opaquePixels';
import type { GridSettings } from './sheetGrid';

const MIN_CELL_LENGTH = 8;
const MAX_CELL_COUNT = 64;
/** Frames in a tightly packed sheet touch, so a cell boundary may cross opaque pixels. */
const MAX_BOUNDARY_PAIR_RATIO = 0.25;

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** One direction of a sheet: `position` runs along `length`, and `offset` across it. */
interface SheetAxis {
  length: number;
  crossLength: number;
  isOpaque: (position: number, offset: number) => boolean;
}

/** Counts the pairs of opaque pixels that a boundary just before `position` would separate. */
function countSeparatedPairs({ crossLength, isOpaque }: SheetAxis, position: number): number {
  let pairCount = 0;
  for (let offset = 0; offset < crossLength; offset++) {
    if (isOpaque(position - 1, offset) && isOpaque(position, offset)) pairCount++;
  }
  return pairCount;
}

/** Returns the highest count of equal cells whose boundaries are far less opaque than their centres. */
function guessCellCount(axis: SheetAxis): number {
  for (let cellCount = MAX_CELL_COUNT; cellCount > 1; cellCount--) {
    const cellLength = axis.length / cellCount;
    if (!Number.isInteger(cellLength) || cellLength < MIN_CELL_LENGTH) continue;

    const boundaries = Array.from(
      { length: cellCount - 1 },
      (_, index) => (index + 1) * cellLength,
    );
    const separatesFrames = boundaries.every((boundary) => {
      const middlePairCount = countSeparatedPairs(axis, boundary - Math.floor(cellLength / 2));
      return countSeparatedPairs(axis, boundary) < middlePairCount * MAX_BOUNDARY_PAIR_RATIO;
    });
    if (separatesFrames) return cellCount;
  }
  return 1;
}

/** Guesses from the transparent gaps between frames, or else assumes the largest square cells. */
export function guessGridSettings(pixels: PixelBuffer): GridSettings {
  const { width, height } = pixels;
  const settings: GridSettings = {
    unit: 'count',
    horizontal: guessCellCount({
      length: width,
      crossLength: height,
      isOpaque: (x, y) => isPixelOpaque(pixels, x, y),
    }),
    vertical: guessCellCount({
      length: height,
      crossLength: width,
      isOpaque: (y, x) => isPixelOpaque(pixels, x, y),
    }),
    margin: 0,
    spacing: 0,
    skipsEmptyCells: true,
  };
  const hasGaps = settings.horizontal > 1 || settings.vertical > 1;
  const squareLength = getGreatestCommonDivisor(width, height);
  if (hasGaps || squareLength < MIN_CELL_LENGTH) return settings;
  return { ...settings, horizontal: width / squareLength, vertical: height / squareLength };
}
