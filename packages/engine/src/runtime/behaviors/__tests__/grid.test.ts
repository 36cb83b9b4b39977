import { buildAction } from '@spritefold/core/test';

import { startActionGame, startWithStep } from '../../../../test/actionGame';

describe('grid', () => {
  const GRID_STEP = { kind: 'step', actions: [buildAction('moveOnGrid', { cellSize: 40 })] };

  it('remembers a swipe made during a move', () => {
    const driver = startWithStep('moveOnGrid').swipeScreen('right').runTicks(2);

    driver.swipeScreen('down').runTicks(30);

    expect(driver.getInstance('player')).toMatchObject({ x: 128, y: 128 });
  });

  it('keeps moving while an arrow is held, and stops on a cell', () => {
    const driver = startWithStep('moveOnGrid', { speed: 5 }).pressKey('right').runTicks(40);

    const { x } = driver.releaseKey('right').runTicks(20).getInstance('player');

    expect(x).toBeGreaterThan(160);
    expect(x % 32).toBe(0);
  });

  it.each(['wall', 'crate'])('cannot push a crate into a %s', (obstacle) => {
    const placements = [
      ['crate', 128, 96],
      [obstacle, 160, 96],
    ];
    const driver = startWithStep('moveOnGrid', { pushable: 'crate' }, { placements });

    driver.swipeScreen('right').runTicks(20);

    expect([driver.getInstance('player').x, driver.getInstance('crate').x]).toEqual([96, 128]);
  });

  it('stays in the room', () => {
    const driver = startWithStep('moveOnGrid').pressKey('up').runTicks(120);

    expect(driver.getInstance('player').y).toBe(0);
  });

  it('collides with a solid in the next cell and returns to its own', () => {
    const collision = { kind: 'collision', param: 'wall', actions: [buildAction('setScore')] };
    const driver = startActionGame([GRID_STEP, collision], { placements: [['wall', 136, 96]] });

    driver.swipeScreen('right').runTicks(20);

    expect([driver.game.scoreboard.score, driver.getInstance('player').x]).toEqual([10, 96]);
  });

  it('stays where the event of a solid sends it, one cell away', () => {
    const collision = { kind: 'collision', param: 'wall', actions: [buildAction('jumpToStart')] };
    const driver = startActionGame([GRID_STEP, collision], { placements: [['wall', 176, 96]] });

    driver.swipeScreen('right').runTicks(20).swipeScreen('right').runTicks(20);

    expect(driver.getInstance('player').x).toBe(96);
  });

  it('cancels a move when an event sends it back', () => {
    const collision = { kind: 'collision', param: 'enemy', actions: [buildAction('jumpToStart')] };
    const driver = startActionGame([GRID_STEP, collision], { placements: [['enemy', 136, 96]] });

    driver.swipeScreen('right').runTicks(20);

    expect(driver.getInstance('player').x).toBe(96);
  });
});
