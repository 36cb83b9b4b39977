import { type Color, DrawList, FILLED, parseHexColor } from '../drawList';

/** The heart is drawn on a square grid with this many pixels on a side. */
const GRID_SIZE = 13;

type PixelRectangle = [x: number, y: number, width: number, height: number];

/** Overlapping rectangles, back to front, so that no seams show at any scale. */
// prettier-ignore
const LAYERS: [Color, PixelRectangle[]][] = [
  [parseHexColor('#2B2433'), [
    [2, 1, 3, 8], [8, 1, 3, 8], [1, 2, 5, 6], [7, 2, 5, 6], [0, 3, 13, 4],
    [3, 4, 7, 6], [4, 4, 5, 7], [5, 4, 3, 8], [6, 4, 1, 9],
  ]],
  [parseHexColor('#E04A3A'), [
    [2, 2, 3, 6], [8, 2, 3, 6], [1, 3, 5, 4], [7, 3, 5, 4],
    [3, 4, 7, 5], [4, 4, 5, 6], [5, 4, 3, 7], [6, 4, 1, 8],
  ]],
  [parseHexColor('#FFF4E6'), [[3, 3, 1, 2]]],
];

function recordHeart(): DrawList {
  const list = new DrawList();
  for (const [color, rectangles] of LAYERS) {
    for (const rectangle of rectangles) list.drawRectangle(...rectangle, 0, FILLED, color, 1);
  }
  return list;
}

const HEART = recordHeart();

/** Draws a pixel-art heart in the square of side `size` whose top-left corner is `x, y`. */
export function drawHeart(list: DrawList, x: number, y: number, size: number): void {
  list.pushTransform(size / GRID_SIZE, 0, 0, size / GRID_SIZE, x, y);
  list.drawNestedList(HEART);
  list.popState();
}
