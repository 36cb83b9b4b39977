import { isPixelOpaque, type PixelBuffer } from '../../services/images/opaquePixels';
import type { GridSettings } from './sheetGrid';

const MIN_CELL_LENGTH = 8;
const MAX_CELL_COUNT = 64;
/** Figures in a tightly packed sheet touch, so a cut may cross a few pixels. */
const MAX_CUT_RATIO = 0.25;

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** One direction of a sheet: `position` runs along `length`, and `offset` across it. */
interface SheetAxis {
  length: number;
  breadth: number;
  isOpaque: (position: number, offset: number) => boolean;
}

/** Counts the pairs of opaque pixels that a cut just before `position` would separate. */
function countSeparatedPairs({ breadth, isOpaque }: SheetAxis, position: number): number {
  let pairCount = 0;
  for (let offset = 0; offset < breadth; offset++) {
    if (isOpaque(position - 1, offset) && isOpaque(position, offset)) pairCount++;
  }
  return pairCount;
}

/** Returns the most equal cells in which every figure is far thinner at the cut than in the middle. */
function guessCellCount(axis: SheetAxis): number {
  for (let cellCount = MAX_CELL_COUNT; cellCount > 1; cellCount--) {
    const cellLength = axis.length / cellCount;
    if (!Number.isInteger(cellLength) || cellLength < MIN_CELL_LENGTH) continue;

    const cuts = Array.from({ length: cellCount - 1 }, (_, index) => (index + 1) * cellLength);
    const separatesFigures = cuts.every((cut) => {
      const middlePairCount = countSeparatedPairs(axis, cut - Math.floor(cellLength / 2));
      return countSeparatedPairs(axis, cut) < middlePairCount * MAX_CUT_RATIO;
    });
    if (separatesFigures) return cellCount;
  }
  return 1;
}

/** Guesses from the transparent gaps between figures, or else assumes the largest square cells. */
export function guessGridSettings(pixels: PixelBuffer): GridSettings {
  const { width, height } = pixels;
  const settings: GridSettings = {
    unit: 'count',
    horizontal: guessCellCount({
      length: width,
      breadth: height,
      isOpaque: (x, y) => isPixelOpaque(pixels, x, y),
    }),
    vertical: guessCellCount({
      length: height,
      breadth: width,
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
