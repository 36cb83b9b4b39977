import { buildInstance, buildRoom } from '@spritefold/core/test';

import { startScene } from '../../../../test/scenes';

/** The persistent `hero` runs `alarmCode` in tick 1. The second room holds a `ball`. */
function startHero(alarmCode, { create = '', solid = false, ...events } = {}) {
  const hero = {
    solid,
    events: {
      create: `persistent = true; alarm[0] = 1; ${create}`,
      'alarm:0': alarmCode,
      ...events,
    },
  };
  const ball = { positions: [], events: { create: 'hspeed = -50;', 'collision:hero': '' } };
  const instances = [buildInstance({ objectId: 'ball', x: 100, y: 0 })];
  return startScene({ hero, ball }, { otherRooms: [buildRoom({ id: 'second', instances })] });
}

describe('a persistent instance', () => {
  it('keeps its id and variables in the next room', () => {
    const driver = startHero('room_goto_next();', {
      create: 'coins = 7; global.hero_id = id;',
      step: 'score = global.hero_id.coins * room;',
    });

    expect(driver.runTicks(2).game.scoreboard.score).toBe(7);
  });

  it('keeps moving', () => {
    const driver = startHero('room_goto_next();', { create: 'vspeed = 2;' }).runTicks(1);

    expect(driver.runTicks(5).getInstance('hero').y).toBe(10);
  });

  it('keeps counting down its alarms', () => {
    const driver = startHero('room_goto_next();', {
      create: 'alarm[1] = 5;',
      'alarm:1': 'score = 1;',
    });

    expect(driver.runUntil(() => driver.game.scoreboard.score === 1)).toBe(5);
  });

  it('runs an alarm in the next room if the room change skipped it', () => {
    const driver = startHero('score += 1;', { step: 'if (room == 0) room_goto_next();' });

    expect(driver.runTicks(5).game.scoreboard.score).toBe(1);
  });

  it('keeps counting down its cooldowns', () => {
    const driver = startHero('', {
      create: 'after (0.9) { room_goto_next(); }',
      step: 'if (use_cooldown("gun", 1)) score += 1;',
    });

    expect(driver.runUntil(() => driver.game.scoreboard.score === 2)).toBe(61);
  });

  it('gets Room start again, but not Create', () => {
    const driver = startHero('room_goto_next();', {
      create: 'show_debug_message("create");',
      roomStart: 'show_debug_message(room);',
    });

    expect(driver.runTicks(1).debugMessages).toEqual(['create', '0', '1']);
  });

  it('is drawn in the next room', () => {
    const driver = startHero('room_goto_next();', { draw: 'show_debug_message(room);' });

    expect(driver.runTicks(2).debugMessages).toEqual(['1']);
  });

  it('still blocks if it is solid', () => {
    const driver = startHero('room_goto_next();', { solid: true }).runTicks(5);

    expect(driver.getInstance('ball').x).toBe(32);
  });

  it('is not placed a second time when its room starts again', () => {
    expect(startHero('room_restart();').runTicks(2).listInstances('hero')).toHaveLength(1);
  });

  it('does not outlast a restart of the game', () => {
    const driver = startHero('x = 50; game_restart();').runTicks(1);

    expect(driver.listInstances('hero').map(({ x }) => x)).toEqual([0]);
  });
});
