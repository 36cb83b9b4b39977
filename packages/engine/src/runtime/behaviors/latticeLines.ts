const MAX_LINE_SPACING = 32;
/** Bounds the cost of a field among many obstacles that are not on a common grid. */
const MAX_GAP_COUNT = 160;

export interface Interval {
  readonly start: number;
  readonly end: number;
}

function sortUniqueNumbers(numbers: readonly number[]): number[] {
  return [...new Set(numbers)].sort((first, second) => first - second);
}

/** Returns the middle of each gap: an end of an obstacle whose next boundary is a start. */
function listGapCenters(range: Interval, obstacles: readonly Interval[]): number[] {
  const ends = sortUniqueNumbers([range.start, ...obstacles.map(({ end }) => end)]);
  const starts = sortUniqueNumbers([range.end, ...obstacles.map(({ start }) => start)]);
  const centers: number[] = [];
  let passedEndCount = 0;
  for (const start of starts) {
    const previousCount = passedEndCount;
    while (ends[passedEndCount] <= start) passedEndCount++;
    if (passedEndCount > previousCount) centers.push((ends[passedEndCount - 1] + start) / 2);
  }
  const stride = Math.ceil(centers.length / MAX_GAP_COUNT);
  return centers.filter((_center, index) => index % stride === 0);
}

/**
 * Returns the ascending coordinates of a lattice along one axis, within `range`. A line runs
 * through each gap between `obstacles`, so a corridor has one at any tile size and offset.
 */
export function listLatticeLines(
  range: Interval,
  obstacles: readonly Interval[],
  requiredLines: readonly number[],
): number[] {
  const mainLines = sortUniqueNumbers([
    range.start,
    range.end,
    ...requiredLines,
    ...listGapCenters(range, obstacles),
  ]).filter((line) => line >= range.start && line <= range.end);

  return mainLines.flatMap((line, lineIndex) => {
    const distanceToNext = (mainLines[lineIndex + 1] ?? line) - line;
    const count = Math.max(1, Math.ceil(distanceToNext / MAX_LINE_SPACING));
    return Array.from({ length: count }, (_, index) => line + (distanceToNext * index) / count);
  });
}
