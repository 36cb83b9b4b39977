import { buildAction } from '@spritefold/core/test';

import { listTiles, startActionGame, startWithStep } from '../../../../test/actionGame';
import { startScene } from '../../../../test/scenes';

describe('top-down', () => {
  it('is no faster diagonally', () => {
    const driver = startWithStep('moveTopDown').pressKey('right').pressKey('down').runTicks(1);

    expect(driver.getInstance('player').speed).toBe(3);
  });

  it('keeps its direction after stopping', () => {
    const driver = startWithStep('moveTopDown')
      .pressKey('up')
      .runTicks(1)
      .releaseKey('up')
      .runTicks(2);

    expect(driver.getInstance('player')).toMatchObject({ speed: 0, direction: 90 });
  });

  it('keeps its direction when the side of the room stops it', () => {
    const player = { events: { step: 'move_top_down(3); keep_in_room(true, true);' } };

    const driver = startScene({ player }).pressKey('up').runTicks(1);

    expect(driver.getInstance('player').direction).toBe(90);
  });

  it('does not rotate where its box would no longer fit', () => {
    const step = 'move_top_down(3, "rotate");';
    const driver = startScene({
      player: { spriteId: 'centered', positions: [[200, 48]], events: { step } },
      wall: {
        solid: true,
        positions: [0, 64].map((y) => [0, y]),
        events: { create: 'image_xscale = 20;' },
      },
    });

    driver.pressKey('right').pressKey('up').runTicks(1);

    expect(driver.getInstance('player')).toMatchObject({ y: 48, imageAngle: 0 });
  });

  it('rotates next to a single wall', () => {
    const step = 'move_top_down(3, "rotate");';
    const driver = startScene({
      player: { spriteId: 'centered', positions: [[16, 48]], events: { step } },
      wall: { solid: true },
    });

    driver.pressKey('right').pressKey('up').runTicks(1);

    expect(driver.getInstance('player').imageAngle).toBe(45);
  });

  it('slides into a gap of its own width that it narrowly misses', () => {
    const placements = [
      ['wall', 160, 72],
      ['wall', 160, 136],
    ];

    const driver = startWithStep('moveTopDown', {}, { placements }).pressKey('right').runTicks(40);

    expect(driver.getInstance('player').x).toBeGreaterThan(192);
  });

  it('does not slide along a flat wall', () => {
    const placements = listTiles('wall', 160, 8, 8, true);

    const driver = startWithStep('moveTopDown', {}, { placements }).pressKey('right').runTicks(40);

    expect(driver.getInstance('player')).toMatchObject({ x: 128, y: 96 });
  });
});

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

describe('following a finger', () => {
  it('follows along one axis only', () => {
    const driver = startWithStep('followFinger', { axes: 'horizontal' });

    driver.sendPointer('pointerDown', 316, 300).runTicks(30);

    expect(driver.getInstance('player')).toMatchObject({ x: 300, y: 96 });
  });

  it('stops at the side of the room', () => {
    const driver = startWithStep('followFinger').sendPointer('pointerDown', 0, 112).runTicks(30);

    expect(driver.getInstance('player').x).toBe(0);
  });

  it('stops when the finger lifts', () => {
    const driver = startWithStep('followFinger').tapScreen(600, 112).runTicks(30);

    expect(driver.getInstance('player').x).toBe(112);
  });
});

describe('first-person', () => {
  function startFirstPerson(placements = []) {
    return startWithStep('moveFirstPerson', {}, { room: { is3d: true }, placements });
  }

  it('turns counterclockwise with Left', () => {
    const { direction } = startFirstPerson().pressKey('left').runTicks(40).getInstance('player');

    expect(direction).toBeCloseTo(90);
  });

  it('turns clockwise with a drag to the right', () => {
    const driver = startFirstPerson().sendPointer('pointerDown', 100, 100).runTicks(1);

    driver.sendPointer('pointerMove', 260, 100).runTicks(1);

    expect(driver.getInstance('player').direction).toBe(300);
  });

  it('keeps looking the same way while sliding along a wall', () => {
    const driver = startFirstPerson(listTiles('wall', 0, 64, 12));
    const player = driver.getInstance('player');
    player.setMotion(0, 60);

    driver.pressKey('up').runTicks(30);

    expect(player).toMatchObject({ direction: 60, y: 96 });
    expect(player.x).toBeCloseTo(126);
  });

  it('raises the 3D mode error in a 2D room', () => {
    expect(() => startWithStep('moveFirstPerson').runTicks(1)).toThrow(
      expect.objectContaining({ code: 'requires3dRoom' }),
    );
  });
});
