import { listTiles, startWithStep } from '../../../../test/actionGame';
import { startScene } from '../../../../test/scenes';

describe('chase', () => {
  // prettier-ignore
  const MAZE = [
    '#########',
    '#.....#T#',
    '#.###.#.#',
    '#..C#.#.#',
    '#####...#',
    '#########',
  ];
  const MAZE_ROUTE_TILE_COUNT = 16;
  const SPEED = 2.3;

  /** Returns the ticks until the chaser `C` touches the target `T`. Sizes are in pixels. */
  function chaseThroughMaze(rows, { tileSize, chaserSize, targetSize = tileSize, offset = 0 }) {
    const buildTiles = (symbol, size, events = {}) => ({
      spriteId: 'centered',
      positions: rows.flatMap((row, rowIndex) =>
        [...row.matchAll(symbol)].map(({ index }) =>
          [index, rowIndex].map((tileIndex) => offset + (tileIndex + 0.5) * tileSize),
        ),
      ),
      events: { create: `image_xscale = ${size / 32}; image_yscale = image_xscale;`, ...events },
    });
    const driver = startScene({
      wall: { ...buildTiles('#', tileSize), solid: true },
      target: buildTiles('T', targetSize),
      chaser: buildTiles('C', chaserSize, {
        step: `chase_object(target, ${SPEED});`,
        'collision:target': 'score = 1;',
      }),
    });
    return driver.runUntil(() => driver.game.scoreboard.score > 0);
  }

  it.each([
    { tileSize: 32, chaserSize: 32 },
    { tileSize: 32, chaserSize: 22.4 },
    { tileSize: 32, chaserSize: 6.4, targetSize: 4 },
    { tileSize: 32, chaserSize: 32, offset: 5 },
    { tileSize: 16, chaserSize: 14 },
    { tileSize: 24, chaserSize: 24 },
    { tileSize: 50, chaserSize: 48 },
  ])('follows corridors one tile wide with %j', (sizes) => {
    const routeLength = MAZE_ROUTE_TILE_COUNT * sizes.tileSize;

    expect(chaseThroughMaze(MAZE, sizes)).toBeLessThan(routeLength / SPEED);
  });

  it('takes the shorter way around a wall', () => {
    const rows = ['.....', '..#..', 'C.#.T', '..#..', '..#..', '..#..', '.....'];
    const shorterRouteLength = 8 * 32;

    expect(chaseThroughMaze(rows, { tileSize: 32, chaserSize: 32 })).toBeLessThan(
      shorterRouteLength / SPEED,
    );
  });

  it('goes around a wall to a target that has no sprite', () => {
    const driver = startScene({
      chaser: { positions: [[0, 100]], events: { step: 'chase_object(marker, 4);' } },
      wall: { solid: true, positions: [[100, 100]] },
      marker: { spriteId: undefined, positions: [[216, 116]] },
    });

    expect(driver.runTicks(100).getInstance('chaser').getBox()).toMatchObject({
      left: 200,
      top: 100,
    });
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
