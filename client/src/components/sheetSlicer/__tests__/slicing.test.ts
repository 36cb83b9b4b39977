import { decodePng, encodePng } from '../../../../test/mediaFiles';
import { guessGridSettings } from '../guessGridSettings';
import { convertUnit } from '../sheetGrid';
import { planSlices } from '../slicePlan';

const SETTINGS = {
  unit: 'count',
  horizontal: 1,
  vertical: 1,
  margin: 0,
  spacing: 0,
  skipsEmptyCells: true,
};

function buildPixels(width, height, isOpaque = () => true) {
  return decodePng(encodePng(width, height, (x, y) => [0, 0, 0, isOpaque(x, y) ? 255 : 0]));
}

function planSheet(pixels, settings, retainedFrameCount = 0) {
  return planSlices({ pixels, retainedFrameCount }, { ...SETTINGS, ...settings });
}

function describeUsedCells(pixels, settings) {
  return planSheet(pixels, settings).usedCells.map(
    ({ x, y, width, height }) => `${width}×${height} at ${x},${y}`,
  );
}

describe('planSlices', () => {
  it.each([
    { unit: 'count', horizontal: 2, vertical: 2 },
    { unit: 'pixels', horizontal: 8, vertical: 4 },
  ])('lists cells row by row, around margin and spacing, for the unit $unit', (settings) => {
    expect(describeUsedCells(buildPixels(20, 12), { ...settings, margin: 1, spacing: 2 })).toEqual([
      '8×4 at 1,1',
      '8×4 at 11,1',
      '8×4 at 1,7',
      '8×4 at 11,7',
    ]);
  });

  it('leaves out a cell that extends past the sheet', () => {
    const settings = { unit: 'pixels', horizontal: 8, vertical: 8 };

    expect(describeUsedCells(buildPixels(15, 8), settings)).toEqual(['8×8 at 0,0']);
  });

  it('keeps the last cell of a sheet that has a margin only at the top and left', () => {
    const settings = { unit: 'pixels', horizontal: 8, vertical: 8, margin: 2 };

    expect(describeUsedCells(buildPixels(18, 10), settings)).toEqual(['8×8 at 2,2', '8×8 at 10,2']);
  });

  it.each([
    [true, ['8×8 at 8,0']],
    [false, ['8×8 at 0,0', '8×8 at 8,0']],
  ])('with skipsEmptyCells %s uses %j', (skipsEmptyCells, expectedCells) => {
    const pixels = buildPixels(16, 8, (x) => x === 8);

    expect(describeUsedCells(pixels, { horizontal: 2, skipsEmptyCells })).toEqual(expectedCells);
  });

  it('uses only the chosen row', () => {
    expect(describeUsedCells(buildPixels(8, 24), { vertical: 3, rowIndex: 1 })).toEqual([
      '8×8 at 0,8',
    ]);
  });

  it.each([
    [{ horizontal: 16, vertical: 16 }, 0, undefined],
    [
      { horizontal: 16, vertical: 16 },
      1,
      'That makes 257 frames. A sprite can have up to 256 frames.',
    ],
    [{ horizontal: 128, vertical: 128 }, 0, 'That grid has too many cells. Make them larger.'],
    [{ horizontal: 129 }, 0, 'That grid doesn’t fit in the picture.'],
    [{ margin: 64 }, 0, 'That grid doesn’t fit in the picture.'],
  ])(
    'for %j and %i retained frames has the problem %p',
    (settings, retainedFrameCount, problem) => {
      expect(planSheet(buildPixels(128, 128), settings, retainedFrameCount).problem).toBe(problem);
    },
  );
});

describe('convertUnit', () => {
  it('describes the same grid by its cell size', () => {
    const settings = { ...SETTINGS, horizontal: 4, vertical: 2 };

    expect(convertUnit({ width: 64, height: 48 }, settings, 'pixels')).toMatchObject({
      horizontal: 16,
      vertical: 24,
    });
  });
});

describe('guessGridSettings', () => {
  it.each([
    [
      'frames with gaps between them',
      buildPixels(48, 48, (x, y) => x % 16 > 2 && y % 24 > 2),
      [3, 2],
    ],
    ['frames that have two parts', buildPixels(48, 10, (x) => x % 16 > 0 && x % 16 !== 13), [3, 1]],
    ['frames that touch', buildPixels(48, 10, (x, y) => y === 0 || x % 16 > 2), [3, 1]],
    [
      'small frames in large cells',
      buildPixels(96, 10, (x) => Math.abs((x % 48) - 24) < 5),
      [2, 1],
    ],
    ['an opaque strip', buildPixels(80, 16), [5, 1]],
    ['an opaque sheet', buildPixels(128, 96), [4, 3]],
    ['a photo', buildPixels(101, 67), [1, 1]],
  ])('finds the columns and rows of %s', (_description, pixels, expectedCounts) => {
    const { horizontal, vertical } = guessGridSettings(pixels);

    expect([horizontal, vertical]).toEqual(expectedCounts);
  });
});
