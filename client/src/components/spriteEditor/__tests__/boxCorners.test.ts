import { BOX_CORNERS, moveCorner } from '../boxCorners';

const BOX = { x: 8, y: 8, width: 16, height: 16 };
const SPRITE_SIZE = { width: 32, height: 32 };
const [TOP_LEFT, TOP_RIGHT, BOTTOM_LEFT] = BOX_CORNERS;

describe('moveCorner', () => {
  it('keeps the opposite corner in place', () => {
    const box = moveCorner(BOX, TOP_RIGHT, { x: 30, y: 2 }, SPRITE_SIZE);

    expect(box).toEqual({ x: 8, y: 2, width: 22, height: 22 });
  });

  it('stops at the edges of the sprite', () => {
    const box = moveCorner(BOX, BOTTOM_LEFT, { x: -9, y: 99 }, SPRITE_SIZE);

    expect(box).toEqual({ x: 0, y: 8, width: 24, height: 24 });
  });

  it('stops one pixel before the opposite corner', () => {
    const box = moveCorner(BOX, TOP_LEFT, { x: 30, y: 30 }, SPRITE_SIZE);

    expect(box).toEqual({ x: 23, y: 23, width: 1, height: 1 });
  });
});
