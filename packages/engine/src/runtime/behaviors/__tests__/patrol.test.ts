import { listTiles, startWithStep } from '../../../../test/actionGame';

describe('patrol', () => {
  /** Returns the leftmost and the rightmost point that the box reaches. */
  function measureRoute(params, placements) {
    const driver = startWithStep('patrolArea', { speed: 4, ...params }, { placements });
    const lefts = Array.from(
      { length: 400 },
      () => driver.runTicks(1).getInstance('player').getBox().left,
    );
    return [Math.min(...lefts), Math.max(...lefts) + 32];
  }

  it.each([
    [
      'walls',
      {},
      [
        ['wall', 10, 96],
        ['wall', 301, 96],
      ],
      [42, 301],
    ],
    ['ledges', {}, listTiles('wall', 64, 128, 4), [64, 192]],
    ['the sides of the room', {}, [], [0, 640]],
    ['its distance', { distance: 40 }, [], [56, 168]],
  ])('turns at %s', (_description, params, placements, expectedRoute) => {
    expect(measureRoute(params, placements)).toEqual(expectedRoute);
  });

  it('stands still when both ways are closed', () => {
    expect(measureRoute({}, [['wall', 96, 128]])).toEqual([96, 128]);
  });
});
