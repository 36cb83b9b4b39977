import { getEdgeScrollSpeed } from '../getEdgeScrollSpeed';

describe('getEdgeScrollSpeed', () => {
  it.each([
    ['up at the top edge', 5, -1],
    ['not at all in the middle', 200, 0],
    ['down at the bottom edge', 395, 1],
  ])('scrolls %s', (_name, pointerY, expectedSign) => {
    expect(Math.sign(getEdgeScrollSpeed(pointerY, 400))).toBe(expectedSign);
  });

  it('scrolls faster nearer to the edge', () => {
    expect(getEdgeScrollSpeed(395, 400)).toBeGreaterThan(getEdgeScrollSpeed(360, 400));
  });

  it('scrolls no faster beyond the edge', () => {
    expect(getEdgeScrollSpeed(600, 400)).toBe(getEdgeScrollSpeed(400, 400));
  });

  it('leaves half of a short list free of scrolling', () => {
    expect([21, 59].map((pointerY) => getEdgeScrollSpeed(pointerY, 80))).toEqual([0, 0]);
  });
});
