import { evaluateInScene, startScene } from '../../../../test/scenes';

describe('instance_destroy', () => {
  it('runs the Destroy event at once, then finishes the running event', () => {
    const events = {
      step: 'instance_destroy(); show_debug_message("rest");',
      destroy: 'show_debug_message("destroy");',
    };

    expect(startScene({ coin: { events } }).runTicks(2).debugMessages).toEqual(['destroy', 'rest']);
  });

  it('runs the Destroy event only once', () => {
    const events = {
      create: 'instance_destroy(); instance_destroy();',
      destroy: 'score += 1; instance_destroy();',
    };

    expect(startScene({ coin: { events } }).game.scoreboard.score).toBe(1);
  });

  it('skips the later events of the tick', () => {
    const driver = startScene({
      player: { events: { step: 'with (coin) instance_destroy();' } },
      coin: { events: { step: 'score += 1;', draw: 'score += 1;' } },
    });

    expect(driver.runTicks(1).game.scoreboard.score).toBe(0);
  });

  it('lets a with statement visit every instance while they are destroyed', () => {
    const coin = { positions: Array(20).fill([0, 0]) };

    expect(
      evaluateInScene(
        'with (coin) { score += 1; instance_destroy(); }',
        '[score, instance_number(coin)]',
        { coin },
      ),
    ).toEqual([20, 0]);
  });
});

describe('instance_change', () => {
  function startChange(runsEvents) {
    return startScene({
      egg: {
        events: {
          create: 'age = 7; hspeed = 1;',
          step: `instance_change(bird, ${runsEvents});`,
          destroy: 'show_debug_message("destroy");',
        },
      },
      bird: {
        spriteId: 'walk',
        positions: [],
        variables: [
          { name: 'age', initialValue: 0 },
          { name: 'wings', initialValue: 2 },
        ],
        events: { create: 'show_debug_message("create");', step: 'score += 1;' },
      },
    });
  }

  it('adds the variables that only the new object declares', () => {
    expect(startChange(false).runTicks(1).getVariable('bird', 'wings')).toBe(2);
  });

  it('keeps variables and motion', () => {
    const driver = startChange(false).runTicks(3);

    expect([driver.getVariable('bird', 'age'), driver.getInstance('bird').x]).toEqual([7, 3]);
  });

  it('switches to the events of the new object', () => {
    const driver = startChange(false).runTicks(3);

    expect([driver.game.scoreboard.score, driver.listInstances('egg')]).toEqual([2, []]);
  });

  it('drops the mask of the old object', () => {
    const code = 'mask_index = narrow; instance_change(coin, false);';

    expect(evaluateInScene(code, 'bbox_left', { coin: {} })).toBe(0);
  });

  it('draws an instance once after it has been a HUD object within a tick', () => {
    const step = 'instance_change(button, false); instance_change(coin, false);';

    const driver = startScene({
      coin: { events: { step } },
      button: { isHud: true, positions: [] },
    });

    expect(driver.runTicks(3).listDrawCommands('drawImage')).toHaveLength(1);
  });

  it.each([
    [true, ['destroy', 'create']],
    [false, []],
  ])('with run_events %s runs %j', (runsEvents, expected) => {
    expect(startChange(runsEvents).runTicks(1).debugMessages).toEqual(expected);
  });
});

it.each(['hp', 'alarm[3]', 'xstart', 'persistent', 'hspeed', 'image_index', 'depth'])(
  'instance_copy copies %s',
  (variable) => {
    expect(evaluateInScene(`${variable} = 1;`, `instance_copy(false).${variable}`)).toBe(1);
  },
);

describe('a deactivated instance', () => {
  function startDeactivated(enemyEvents) {
    return startScene({
      enemy: { events: enemyEvents },
      player: {
        spriteId: undefined,
        events: {
          create: 'instance_deactivate_all(true);',
          'key:enter': 'instance_activate_all();',
        },
      },
    });
  }

  it('neither runs nor is drawn', () => {
    const driver = startDeactivated({ step: 'score += 1;' }).runTicks(3);

    expect([driver.game.scoreboard.score, driver.listDrawCommands('drawImage')]).toEqual([0, []]);
  });

  it('continues its motion and alarm once activated', () => {
    const driver = startDeactivated({
      create: 'hspeed = 2; alarm[0] = 3;',
      'alarm:0': 'show_debug_message(x);',
    });

    driver.runTicks(10).pressKey('enter').runTicks(5);

    expect(driver.debugMessages).toEqual(['4']);
  });
});

describe('a parent', () => {
  const enemy = {
    positions: [],
    variables: [{ name: 'hp', initialValue: 2 }],
    events: { step: 'show_debug_message("enemy");' },
  };

  it('gives a child the events that it does not define', () => {
    expect(startScene({ enemy, bat: { parentId: 'enemy' } }).runTicks(1).debugMessages).toEqual([
      'enemy',
    ]);
  });

  it('gives a child its declared variables', () => {
    expect(startScene({ enemy, bat: { parentId: 'enemy' } }).getVariable('bat', 'hp')).toBe(2);
  });

  it('has its event replaced by that of the child', () => {
    const bat = { parentId: 'enemy', events: { step: 'show_debug_message("bat");' } };

    expect(startScene({ enemy, bat }).runTicks(1).debugMessages).toEqual(['bat']);
  });

  it('has its event run by event_inherited, through every level', () => {
    const driver = startScene({
      enemy,
      bat: {
        parentId: 'enemy',
        positions: [],
        events: { step: 'event_inherited(); show_debug_message("bat");' },
      },
      boss: {
        parentId: 'bat',
        events: { step: 'instance_create(0, 0, spark); event_inherited();' },
      },
      spark: { positions: [], events: { create: 'x = 1;' } },
    });

    expect(driver.runTicks(1).debugMessages).toEqual(['enemy', 'bat']);
  });

  it.each([
    'instance_number(enemy)',
    'place_meeting(x, y, enemy)',
    'enemy.hp == 2',
    'instance_nearest(x, y, enemy) == bat.id',
  ])('includes its descendants in %s', (expression) => {
    expect(evaluateInScene('', expression, { enemy, bat: { parentId: 'enemy' } })).toBe(1);
  });
});
