import { buildInstance, buildRoom } from '@spritefold/core/test';

import { startScene } from '../../../../test/scenes';

describe('room start', () => {
  it('runs Create events in placement order, the start code, then Room start events', () => {
    const events = { create: 'show_debug_message(x);', roomStart: 'show_debug_message(-x);' };

    const driver = startScene(
      {
        coin: {
          events,
          positions: [
            [2, 0],
            [1, 0],
          ],
        },
      },
      { room: { startCode: 'show_debug_message("code");' } },
    );

    expect(driver.debugMessages).toEqual(['2', '1', 'code', '-2', '-1']);
  });

  it('gives every placed instance its variables before any Create event', () => {
    const driver = startScene({
      player: { events: { create: 'seen = enemy.hp;' } },
      enemy: { variables: [{ name: 'hp', initialValue: 3 }] },
    });

    expect(driver.getVariable('player', 'seen')).toBe(3);
  });

  it('prefers the initial value of a placed instance to that of its object', () => {
    const positions = [[0, 0, [{ name: 'hp', initialValue: 9 }]]];

    const driver = startScene({
      enemy: { positions, variables: [{ name: 'hp', initialValue: 3 }] },
    });

    expect(driver.getVariable('enemy', 'hp')).toBe(9);
  });

  it('skips the Create event of an instance that an earlier one destroyed', () => {
    const driver = startScene({
      player: { events: { create: 'with (coin) instance_destroy();' } },
      coin: { events: { create: 'score = 1;' } },
    });

    expect(driver.game.scoreboard.score).toBe(0);
  });

  it('runs Create once for an instance whose object an earlier one changed', () => {
    const driver = startScene({
      player: { events: { create: 'with (coin) instance_change(gem, true);' } },
      coin: {},
      gem: { positions: [], events: { create: 'score += 1;' } },
    });

    expect(driver.game.scoreboard.score).toBe(1);
  });

  it('does not count the instance that runs the start code', () => {
    const driver = startScene(
      { coin: {} },
      { room: { startCode: 'total = instance_count; score = total;' } },
    );

    expect(driver.game.scoreboard.score).toBe(1);
  });

  it('runs an after block of the start code', () => {
    const driver = startScene({}, { room: { startCode: 'after (0.5) { score = 1; }' } });

    expect(driver.runUntil(() => driver.game.scoreboard.score === 1)).toBe(30);
  });
});

describe('a room change', () => {
  const secondRoom = buildRoom({ id: 'room2', instances: [buildInstance({ objectId: 'sign' })] });

  function startTwoRooms(step, signEvents = {}) {
    return startScene(
      {
        player: {
          positions: [
            [0, 0],
            [64, 0],
          ],
          events: { step },
        },
        sign: { positions: [], events: signEvents },
      },
      { otherRooms: [secondRoom] },
    );
  }

  it('waits for the running event to end, and skips the events after it', () => {
    const driver = startTwoRooms('room_goto(room2); show_debug_message(room_get_name(room));');

    driver.runTicks(1);

    expect(driver.debugMessages).toEqual(['room1']);
    expect(driver.game.room.definition.name).toBe('room2');
  });

  it('carries over globals, score, lives and health', () => {
    const driver = startTwoRooms(
      'global.keys = 1; score = 2; lives = 4; health = 5; room_goto_next();',
      {
        create: 'show_debug_message([global.keys, score, lives, health]);',
      },
    );

    expect(driver.runTicks(1).debugMessages).toEqual(['[1, 2, 4, 5]']);
  });

  it('does not reuse instance ids', () => {
    const driver = startTwoRooms('global.old = id; room_goto_next();', {
      create: 'show_debug_message(instance_exists(global.old));',
    });

    expect(driver.runTicks(1).debugMessages).toEqual(['0']);
  });

  it('ends a pause', () => {
    expect(startTwoRooms('pause_game(); room_goto_next();').runTicks(1).game.room.isPaused).toBe(
      false,
    );
  });

  it('shows a message of the new room once that room is drawn', () => {
    const driver = startTwoRooms('room_goto_next();', { create: 'show_message("Level 2");' });

    expect(driver.runUntil(() => driver.game.state.kind === 'message')).toBe(2);
  });

  it('wins the game when it goes past the last room', () => {
    const driver = startTwoRooms('room_goto_next();', { step: 'room_goto_next();' });

    expect(driver.runTicks(2).game.state).toEqual({ kind: 'ended', outcome: 'won' });
  });

  it('reports a handle that is no room', () => {
    expect(() => startTwoRooms('room_goto(7);').runTicks(1)).toThrow('no room with the number 7');
  });
});

describe('the view', () => {
  const room = {
    width: 2000,
    height: 1000,
    viewSize: { width: 400, height: 200 },
    followObjectId: 'player',
  };

  it.each([
    ['centres the followed instance', [1000, 500], { x: 800, y: 400 }],
    ['stops at the top-left corner of the room', [10, 10], { x: 0, y: 0 }],
    ['stops at the bottom-right corner of the room', [1990, 990], { x: 1600, y: 800 }],
  ])('%s', (_name, position, expected) => {
    expect(
      startScene({ player: { positions: [position] } }, { room }).game.room.view,
    ).toMatchObject(expected);
  });

  it('follows in the same tick as the motion', () => {
    const player = { positions: [[1000, 500]], events: { create: 'hspeed = 5;' } };

    expect(startScene({ player }, { room }).runTicks(1).game.room.view.x).toBe(805);
  });

  it('stays while the instance is within its borders', () => {
    const player = {
      positions: [[1000, 500]],
      events: { create: 'view_hborder[0] = 100; hspeed = 10;' },
    };

    expect(startScene({ player }, { room }).runTicks(11).game.room.view.x).toBe(810);
  });

  it('shakes the picture for the given time without moving the view', () => {
    const driver = startScene({ player: { events: { create: 'shake_camera(8, 0.5);' } } });
    const getOffset = () => driver.listDrawCommands('pushTransform')[0].tx;

    driver.runTicks(1);

    expect(driver.game.room.view.x).toBe(0);
    expect(driver.runUntil(() => getOffset() === 0)).toBe(29);
  });
});
