import { isColumnEmpty, isRowEmpty, type PixelBuffer } from '../../services/images/opaquePixels';
import type { GridSettings } from './sheetGrid';

const MIN_SQUARE_LENGTH = 8;

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Returns the most equal cells that `length` divides into without a cut through a figure. */
function countCellsBetweenGaps(length: number, isLineEmpty: (position: number) => boolean): number {
  const isFilled = Array.from({ length }, (_, position) => !isLineEmpty(position));
  const positions = [...isFilled.keys()].filter((position) => isFilled[position]);
  const innerPositions = positions.filter((position) => isFilled[position - 1]);
  const figureCount = positions.length - innerPositions.length;

  for (let cellCount = figureCount; cellCount > 1; cellCount--) {
    if (length % cellCount !== 0) continue;
    const cellLength = length / cellCount;
    if (innerPositions.every((position) => position % cellLength !== 0)) return cellCount;
  }
  return 1;
}

/** Guesses from the transparent gaps between figures, or else assumes the largest square cells. */
export function guessGridSettings(pixels: PixelBuffer): GridSettings {
  const { width, height } = pixels;
  const settings: GridSettings = {
    unit: 'count',
    horizontal: countCellsBetweenGaps(width, (x) => isColumnEmpty(pixels, x)),
    vertical: countCellsBetweenGaps(height, (y) => isRowEmpty(pixels, y)),
    margin: 0,
    spacing: 0,
    skipsEmptyCells: true,
  };
  const hasGaps = settings.horizontal > 1 || settings.vertical > 1;
  const squareLength = getGreatestCommonDivisor(width, height);
  if (hasGaps || squareLength < MIN_SQUARE_LENGTH) return settings;
  return { ...settings, horizontal: width / squareLength, vertical: height / squareLength };
}
