import { startScene } from '../../../test/scenes';

function logEvents(...keys) {
  return Object.fromEntries(keys.map((key) => [key, `show_debug_message("${key}");`]));
}

describe('a tick', () => {
  it('runs its events in the documented order', () => {
    const keys = ['key:space', 'step', 'alarm:0', 'roomEdge', 'collision:coin', 'draw', 'drawHud'];
    const events = { ...logEvents(...keys.toReversed()), create: 'alarm[0] = 1; hspeed = -1;' };
    const driver = startScene({ player: { events }, coin: {} });

    driver.pressKey('space').runTicks(1);

    expect(driver.debugMessages).toEqual(keys);
  });

  it('runs Step events in creation order across objects', () => {
    const events = { step: 'show_debug_message(x);' };
    const startCode =
      'instance_create(1, 0, a); instance_create(2, 0, b); instance_create(3, 0, a);';
    const driver = startScene(
      { a: { events, positions: [] }, b: { events, positions: [] } },
      { room: { startCode } },
    );

    expect(driver.runTicks(1).debugMessages).toEqual(['1', '2', '3']);
  });

  it('gives an instance created in a Step event its first Step in the next tick', () => {
    const driver = startScene({ cell: { events: { step: 'instance_create(0, 0, cell);' } } });

    expect(driver.runTicks(3).listInstances('cell')).toHaveLength(8);
  });

  it('gives the same run for the same seed', () => {
    const objects = { player: { events: { step: 'x += random(10);' } } };
    const [firstX, secondX] = [7, 7].map(
      (seed) => startScene(objects, {}, { seed }).runTicks(5).getInstance('player').x,
    );

    expect(firstX).toBe(secondX);
  });
});

describe('pause_game', () => {
  function startPausedScene(playerEvents) {
    return startScene({
      player: { spriteId: 'walk', events: playerEvents },
      menu: {
        isHud: true,
        events: { create: 'pause_game(); hspeed = 1;', 'key:enter': 'resume_game();' },
      },
    });
  }

  it('runs no event of the world except drawing', () => {
    const events = {
      ...logEvents('step', 'key:space', 'alarm:0', 'globalTap', 'draw'),
      create: 'alarm[0] = 1;',
    };

    const driver = startPausedScene(events).pressKey('space').tapScreen(5, 5).runTicks(1);

    expect(driver.debugMessages).toEqual(['draw']);
  });

  it('freezes motion and animation', () => {
    const player = startPausedScene({ create: 'hspeed = 2;' }).runTicks(10).getInstance('player');

    expect([player.x, player.animation.getPosition()]).toEqual([0, 0]);
  });

  it('keeps HUD objects moving', () => {
    expect(startPausedScene({}).runTicks(10).getInstance('menu').x).toBe(10);
  });

  it('delivers the release of a key that was down before it, on resuming', () => {
    const driver = startScene({
      player: { events: logEvents('key:left:released', 'key:space:released') },
      menu: { isHud: true, events: { tap: 'pause_game();', 'key:enter': 'resume_game();' } },
    });
    driver.pressKey('left').tapScreen(5, 5).runTicks(1);
    driver.releaseKey('left').pressKey('space').runTicks(1).releaseKey('space').runTicks(1);

    driver.pressKey('enter').runTicks(3);

    expect(driver.debugMessages).toEqual(['key:left:released']);
  });

  it('resumes alarms where they stopped', () => {
    const driver = startPausedScene({ create: 'alarm[0] = 5;', ...logEvents('alarm:0') });
    driver.runTicks(20).pressKey('enter').runTicks(1);

    expect(driver.runUntil(() => driver.debugMessages.length > 0)).toBe(5);
  });
});

describe('losing the last life', () => {
  const settings = { startLives: 1 };

  it('ends the game when no instance has the event', () => {
    const driver = startScene(
      { player: { events: { step: 'lives -= 1; room_restart();' } } },
      { settings },
    );

    expect(driver.runTicks(1).game.state).toEqual({ kind: 'ended', outcome: 'lost' });
  });

  it('runs the event once instead of ending the game', () => {
    const events = { step: 'lives -= 1;', ...logEvents('livesDepleted') };

    const driver = startScene({ player: { events } }, { settings }).runTicks(3);

    expect(driver.debugMessages).toEqual(['livesDepleted']);
    expect(driver.game.state.kind).toBe('running');
  });

  it('does not count if the life is given back in the same tick', () => {
    const driver = startScene({ player: { events: { step: 'lives = 0; lives = 3;' } } });

    expect(driver.runTicks(1).game.state.kind).toBe('running');
  });

  it('does not happen to a game that starts with no lives', () => {
    const driver = startScene({ player: {} }, { settings: { startLives: 0 } });

    expect(driver.runTicks(2).game.state.kind).toBe('running');
  });
});
