import { startScene } from '../../../test/scenes';

function startWithStep(step, hostOverrides = {}) {
  return startScene({ player: { events: { step } } }, {}, hostOverrides);
}

describe('show_message', () => {
  it('returns at once and lets the tick finish', () => {
    const driver = startWithStep('show_message("Hi"); hspeed = 4;').runTicks(1);

    expect(driver.game.state).toEqual({ kind: 'message', text: 'Hi' });
    expect(driver.getInstance('player').x).toBe(4);
  });

  it('holds later ticks until it is dismissed', () => {
    const driver = startWithStep('show_message("Hi");').runTicks(5);

    driver.game.dismissMessage();

    expect(driver.runTicks(5).game.tickCount).toBe(2);
  });

  it('shows several messages in order', () => {
    const { game } = startWithStep('show_message("One"); show_message(2);').runTicks(1);

    game.dismissMessage();

    expect(game.state).toEqual({ kind: 'message', text: '2' });
  });

  it('comes before the end screen', () => {
    const { game } = startWithStep('show_message("Bye"); game_end();').runTicks(1);
    const firstKind = game.state.kind;

    game.dismissMessage();

    expect([firstKind, game.state]).toEqual(['message', { kind: 'ended', outcome: 'quit' }]);
  });
});

describe('restarting', () => {
  it('resets score, lives, health and globals', () => {
    const events = {
      create: 'show_debug_message([score, lives, health, global.keys]);',
      step: 'score = 9; lives = 1; health = 5; global.keys = 4; game_restart();',
    };
    const settings = { startScore: 2, globalVariables: [{ name: 'keys', initialValue: 1 }] };

    const driver = startScene({ player: { events } }, { settings }).runTicks(1);

    expect(driver.debugMessages).toEqual(['[2, 3, 100, 1]', '[2, 3, 100, 1]']);
  });

  it('runs again after the game has ended', () => {
    const { game } = startWithStep('game_end();').runTicks(1);

    game.restart();

    expect(game.state.kind).toBe('running');
  });

  it('forgets the keys that were down', () => {
    const driver = startScene({ player: { events: { 'key:right': 'x += 1;' } } });
    driver.pressKey('right').runTicks(1);

    driver.game.restart();

    expect(driver.runTicks(1).getInstance('player').x).toBe(0);
  });

  it('forgets the fingers that were down', () => {
    const driver = startScene({ player: { events: { 'globalTap:held': 'x += 1;' } } });
    driver.sendPointer('pointerDown', 5, 5).runTicks(1);

    driver.game.restart();

    expect(driver.runTicks(1).getInstance('player').x).toBe(0);
  });

  it('gives other random numbers', () => {
    const driver = startScene({
      player: { events: { create: 'show_debug_message(irandom(1000000));' } },
    });

    driver.game.restart();

    expect(new Set(driver.debugMessages).size).toBe(2);
  });
});

describe('saved values', () => {
  it('reach a later run through the host', () => {
    const savedValues = new Map();
    startWithStep('save_value("best", 70);', { savedValues }).runTicks(1);

    const driver = startWithStep('best = load_value("best", 0);', { savedValues }).runTicks(1);

    expect(driver.getVariable('player', 'best')).toBe(70);
  });

  it('are not written again while they are unchanged', () => {
    const savedValues = new Map();
    const setValue = jest.spyOn(savedValues, 'set');

    startWithStep('save_value("best", 70);', { savedValues }).runTicks(10);

    expect(setValue).toHaveBeenCalledTimes(1);
  });
});

describe('a runaway game', () => {
  function expectErrorCode(run, code) {
    expect(run).toThrow(expect.objectContaining({ code }));
  }

  function createFastClock() {
    let timeMs = 0;
    return { getTimeMs: () => (timeMs += 100) };
  }

  it('stops an endless loop after 5 seconds', () => {
    const driver = startWithStep('while (true) {}', createFastClock());

    expectErrorCode(() => driver.runTicks(1), 'infiniteLoop');
  });

  it.each(['room_restart();', 'game_restart();'])('stops %s in a Create event', (create) => {
    expectErrorCode(
      () => startScene({ player: { events: { create } } }, {}, createFastClock()),
      'infiniteLoop',
    );
  });

  it('stops a Create event that creates its own object', () => {
    const cell = { events: { create: 'instance_create(x, y, cell);' } };

    expectErrorCode(() => startScene({ cell }), 'callDepthExceeded');
  });

  it.each(['step', 'draw'])('stops when many %s events together take 5 seconds', (kind) => {
    const cell = { positions: Array(10_000).fill([0, 0]), events: { [kind]: 'age = 1;' } };

    expectErrorCode(() => startScene({ cell }, {}, createFastClock()).runTicks(1), 'infiniteLoop');
  });

  it('stops before a position becomes infinite', () => {
    const driver = startWithStep('hspeed = power(10, 308);');

    expectErrorCode(() => driver.runTicks(2), 'numberTooLarge');
  });

  it.each([false, true])('stops when too many pairs overlap, with solid %s', (solid) => {
    const cell = { solid, positions: Array(700).fill([0, 0]), events: { 'collision:cell': '' } };

    expectErrorCode(() => startScene({ cell }).runTicks(1), 'tooManyCollisions');
  });

  it.each([
    ['tooManyInstances', 'repeat (50000) instance_create(0, 0, player);'],
    ['tooManyTimers', 'repeat (200001) after (1) { x += 1; }'],
    ['tooManyMessages', 'repeat (101) show_message("Hi");'],
    ['tooManySavedValues', 'for (var i = 0; i <= 1000; i++) save_value(string(i), i);'],
  ])('stops with %s', (code, step) => {
    const driver = startWithStep(step, { getTimeMs: () => 0 });

    expectErrorCode(() => driver.runTicks(1), code);
  });

  it('is silenced by its error', () => {
    const { game, host } = startWithStep('sound_play(theme); x = missing;');

    game.runTick([]);

    expect(host.audioCalls.at(-1)).toEqual({ type: 'stop', soundIndex: 1 });
  });
});
