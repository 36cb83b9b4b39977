import { buildAction } from '@spritefold/core/test';

import { listTiles, startActionGame, startWithStep } from '../../../../test/actionGame';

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

describe('chase', () => {
  /** Returns the ticks until the player, at column 3 and row 3, touches the enemy `E`. */
  function chaseThroughMaze(rows, scale = 1) {
    const objectIds = { '#': 'wall', E: 'enemy' };
    const placements = rows.flatMap((row, rowIndex) =>
      [...row].map((cell, column) => [objectIds[cell], column * 32, rowIndex * 32]),
    );
    const events = [
      { kind: 'create', actions: [buildAction('setScale', { xScale: scale, yScale: scale })] },
      { kind: 'step', actions: [buildAction('chaseObject', { object: 'enemy', speed: 2.3 })] },
      { kind: 'collision', param: 'enemy', actions: [buildAction('setScore')] },
    ];
    const driver = startActionGame(events, { placements: placements.filter(([id]) => id) });
    return driver.runUntil(() => driver.game.scoreboard.score > 0);
  }

  it.each([1, 0.7, 0.2])('follows corridors one tile wide at scale %d', (scale) => {
    // prettier-ignore
    const rows = [
      '#########',
      '#.....#E#',
      '#.###.#.#',
      '#...#.#.#',
      '#####...#',
      '#########',
    ];
    const routeLength = 16 * 32;

    expect(chaseThroughMaze(rows, scale)).toBeLessThan(routeLength / 2.3);
  });

  it('waits at the wall when there is no way through', () => {
    const placements = [['enemy', 400, 96], ...listTiles('wall', 192, 0, 12, true)];

    const driver = startWithStep('chaseObject', { object: 'enemy' }, { placements }).runTicks(120);

    expect(driver.getInstance('player')).toMatchObject({ x: 160, y: 96 });
  });

  it('stands still when there is nothing to chase', () => {
    const driver = startWithStep('chaseObject', { object: 'enemy' }).runTicks(5);

    expect(driver.getInstance('player')).toMatchObject({ x: 96, y: 96 });
  });
});
