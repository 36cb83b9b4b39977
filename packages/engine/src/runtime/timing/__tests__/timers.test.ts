import { evaluateInScene, startScene } from '../../../../test/scenes';

const LOG_TICK = 'show_debug_message(round(current_time * 60 / 1000));';

function listFiringTicks(events, tickCount = 10) {
  return startScene({ timer: { events } }).runTicks(tickCount).debugMessages.map(Number);
}

describe('an alarm', () => {
  it('is -1 when idle', () => {
    expect(evaluateInScene('', 'alarm[11]')).toBe(-1);
  });

  it('set to N in Create fires once, in tick N', () => {
    expect(listFiringTicks({ create: 'alarm[3] = 4;', 'alarm:3': LOG_TICK })).toEqual([4]);
  });

  it('counts down each tick and returns to -1', () => {
    const events = { create: 'alarm[0] = 2;', step: 'show_debug_message(alarm[0]);' };

    expect(startScene({ timer: { events } }).runTicks(3).debugMessages).toEqual(['2', '1', '-1']);
  });

  it('repeats when its event sets it again', () => {
    const events = { create: 'alarm[0] = 3;', 'alarm:0': `${LOG_TICK} alarm[0] += 3;` };

    expect(listFiringTicks(events)).toEqual([3, 6, 9]);
  });

  it('fires only at its latest setting', () => {
    expect(listFiringTicks({ create: 'alarm[0] = 2; alarm[0] = 5;', 'alarm:0': LOG_TICK })).toEqual(
      [5],
    );
  });

  it('is cancelled by -1, even from an alarm of the same tick', () => {
    const events = {
      create: 'alarm[1] = 2; alarm[0] = 2;',
      'alarm:0': 'alarm[1] = -1;',
      'alarm:1': LOG_TICK,
    };

    expect(listFiringTicks(events)).toEqual([]);
  });

  it('does not fire again when its event changes the object', () => {
    const driver = startScene({
      egg: { events: { create: 'alarm[0] = 1;', 'alarm:0': 'instance_change(bird, false);' } },
      bird: { positions: [], events: { 'alarm:0': LOG_TICK } },
    });

    expect(driver.runTicks(5).debugMessages).toEqual([]);
  });

  it('fires on time when an earlier alarm of the tick deactivates and activates its instance', () => {
    const create = 'alarm[0] = 1;';
    const driver = startScene({
      first: {
        events: { create, 'alarm:0': 'instance_deactivate_all(true); instance_activate_all();' },
      },
      second: { events: { create, 'alarm:0': 'score += 1;' } },
    });

    const scores = [1, 2].map(() => driver.runTicks(1).game.scoreboard.score);

    expect(scores).toEqual([1, 1]);
  });

  it('fires in the creation order of instances, not in the order of setting', () => {
    const events = { 'alarm:0': 'show_debug_message(object_get_name(object_index));' };
    const room = { startCode: 'second.alarm[0] = 1; first.alarm[0] = 1;' };

    const driver = startScene({ first: { events }, second: { events } }, { room }).runTicks(1);

    expect(driver.debugMessages).toEqual(['first', 'second']);
  });
});

describe('an after block', () => {
  it('runs once after its seconds', () => {
    expect(listFiringTicks({ create: `after (0.1) { ${LOG_TICK} }` })).toEqual([6]);
  });

  it('waits at least one tick', () => {
    expect(listFiringTicks({ create: `after (0) { ${LOG_TICK} }` })).toEqual([1]);
  });

  it('does not run once its instance is destroyed', () => {
    expect(
      listFiringTicks({ create: `after (0.1) { ${LOG_TICK} }`, step: 'instance_destroy();' }),
    ).toEqual([]);
  });
});
