import fc from 'fast-check';

import { formatRows, parseRows } from '../../../../test/pixelRows';
import { convertToPixel } from '../pixelColors';
import { Stroke } from '../Stroke';
import { DRAWING_TOOLS } from '../tools';

const BRUSH = { pixel: convertToPixel('#000000'), size: 1, isMirroredX: false, isMirroredY: false };

function createBlankRows(width, height) {
  return Array(height).fill('.'.repeat(width));
}

/** `path` is like `'0,0 2,1'`. The stroke is rendered after each point, as during a drag. */
function drawPath(toolName, rows, path, brushFields = {}) {
  const points = path.split(' ').map((text) => {
    const [x, y] = text.split(',').map(Number);
    return { x, y };
  });
  const source = parseRows(rows);
  const stroke = new Stroke(DRAWING_TOOLS[toolName], { ...BRUSH, ...brushFields }, points[0]);
  for (const point of points) {
    stroke.addPoint(point);
    stroke.applyTo(source);
  }
  return formatRows(stroke.applyTo(source));
}

describe('pencil', () => {
  it('joins the points of a fast stroke', () => {
    expect(drawPath('pencil', createBlankRows(4, 3), '0,0 3,0 1,2')).toEqual([
      '####',
      '..#.',
      '.#..',
    ]);
  });

  it('does not wrap around when it leaves the frame', () => {
    expect(drawPath('pencil', createBlankRows(3, 3), '2,1 5,1 5,-4 -3,-4 -3,2')).toEqual([
      '...',
      '..#',
      '...',
    ]);
  });

  it('clips a large brush at the edge', () => {
    expect(drawPath('pencil', createBlankRows(4, 4), '3,0', { size: 4 })).toEqual([
      '..##',
      '..##',
      '..##',
      '....',
    ]);
  });

  it.each([
    [{ isMirroredX: true }, ['#...#', '.....', '.....']],
    [{ isMirroredY: true }, ['#....', '.....', '#....']],
    [{ isMirroredX: true, isMirroredY: true }, ['#...#', '.....', '#...#']],
    [{ isMirroredX: true, size: 2 }, ['##.##', '##.##', '.....']],
  ])('mirrors with the brush %j', (brushFields, expectedRows) => {
    expect(drawPath('pencil', createBlankRows(5, 3), '0,0', brushFields)).toEqual(expectedRows);
  });
});

it('erases to transparent', () => {
  expect(drawPath('eraser', ['rrr'], '0,0 1,0')).toEqual(['..r']);
});

it('draws a line only to where the finger ends', () => {
  expect(drawPath('line', createBlankRows(3, 3), '0,0 2,0 2,2')).toEqual(['#..', '.#.', '..#']);
});

it.each(['0,0 3,2', '3,2 0,0', '3,0 0,2'])('outlines the rectangle dragged along %s', (path) => {
  expect(drawPath('rectangle', createBlankRows(4, 3), path)).toEqual(['####', '#..#', '####']);
});

describe('ellipse', () => {
  function drawEllipse(width, height) {
    return drawPath('ellipse', createBlankRows(width, height), `0,0 ${width - 1},${height - 1}`);
  }

  it.each([
    [1, 1, ['#']],
    [4, 1, ['####']],
    [3, 3, ['.#.', '#.#', '.#.']],
    [4, 4, ['.##.', '#..#', '#..#', '.##.']],
    [5, 5, ['.###.', '#...#', '#...#', '#...#', '.###.']],
  ])('draws %d × %d', (width, height, expectedRows) => {
    expect(drawEllipse(width, height)).toEqual(expectedRows);
  });

  it('holds a fill inside its outline at any size', () => {
    const length = fc.integer({ min: 3, max: 60 });
    fc.assert(
      fc.property(length, length, (width, height) => {
        const rows = drawPath('fill', drawEllipse(width, height), `${width >> 1},${height >> 1}`, {
          pixel: convertToPixel('#FF0000'),
        });
        const border = [rows[0], rows.at(-1), ...rows.map((row) => row[0] + row.at(-1))];
        expect(border.join('')).not.toContain('r');
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('fill', () => {
  it('follows an area around corners', () => {
    expect(drawPath('fill', ['.r...r.', '.r.r.r.', '...r.r.'], '0,0')).toEqual([
      '#r###r.',
      '#r#r#r.',
      '###r#r.',
    ]);
  });

  it('does not leak through a diagonal gap', () => {
    expect(drawPath('fill', ['.r', 'r.'], '0,0')).toEqual(['#r', 'r.']);
  });

  it('does not wrap from the end of a row to the next', () => {
    expect(drawPath('fill', ['r.', '.r'], '1,0')).toEqual(['r#', '.r']);
  });

  it('ignores a point outside the frame', () => {
    expect(drawPath('fill', ['..', '..'], '2,0')).toEqual(['..', '..']);
  });

  it('terminates on an area that already has the colour', () => {
    expect(drawPath('fill', ['##', '##'], '0,0')).toEqual(['##', '##']);
  });

  it('also fills the mirrored area', () => {
    expect(drawPath('fill', ['.r.r.'], '0,0', { isMirroredX: true })).toEqual(['#r.r#']);
  });
});
