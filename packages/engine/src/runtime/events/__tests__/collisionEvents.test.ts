import { startScene } from '../../../../test/scenes';

function countCollisions(playerFields, coinFields) {
  const { create = '', ...fields } = playerFields;
  const player = { ...fields, events: { create, 'collision:coin': 'score += 1;' } };
  return startScene({ player, coin: coinFields }).runTicks(1).game.scoreboard.score;
}

describe('overlap', () => {
  it.each([
    ['overlapping by a pixel', {}, { positions: [[31, 31]] }, 1],
    [
      'only touching',
      {},
      {
        positions: [
          [32, 0],
          [0, 32],
        ],
      },
      0,
    ],
    ['without a sprite', {}, { spriteId: undefined, positions: [[8, 8]] }, 0],
    ['invisible', {}, { visible: false }, 1],
    ['outside the collision box', { spriteId: 'narrow' }, { positions: [[12, 0]] }, 0],
    ['outside the mask', { create: 'mask_index = narrow;' }, { positions: [[12, 0]] }, 0],
    ['within the scaled box', { create: 'image_xscale = 2;' }, { positions: [[63, 0]] }, 1],
    [
      'within the mirrored box',
      { spriteId: 'narrow', create: 'image_xscale = -1;' },
      { positions: [[-43, 0]] },
      1,
    ],
    ['within the box turned by 90°', { create: 'image_angle = 90;' }, { positions: [[0, -63]] }, 1],
    [
      'at the tip of the box turned by 45°',
      { spriteId: 'centered', create: 'image_angle = 45;' },
      { positions: [[22, -16]] },
      1,
    ],
    [
      'beside the slope of the box turned by 45°',
      { spriteId: 'centered', create: 'image_angle = 45;' },
      { positions: [[13, 13]] },
      0,
    ],
    ['on the HUD', {}, { isHud: true }, 0],
  ])(
    'is decided correctly for an instance %s',
    (_name, playerFields, coinFields, expectedCount) => {
      expect(countCollisions(playerFields, coinFields)).toBe(expectedCount);
    },
  );
});

describe('phases', () => {
  function listPositions(phase) {
    const events = {
      create: 'hspeed = 20;',
      [`collision:coin:${phase}`]: 'show_debug_message(x);',
    };
    return startScene({ player: { events }, coin: { positions: [[60, 0]] } }).runTicks(10)
      .debugMessages;
  }

  it.each([
    ['enter', ['40']],
    ['stay', ['40', '60', '80']],
    ['exit', ['100']],
  ])('runs %s at x = %j', (phase, expected) => {
    expect(listPositions(phase)).toEqual(expected);
  });

  it('keeps running stay for two idle instances', () => {
    const driver = startScene({
      player: { events: { 'collision:coin:stay': 'score += 1;' } },
      coin: {},
    });

    expect(driver.runTicks(10).game.scoreboard.score).toBe(10);
  });

  it('runs enter when the other instance changes into an object that another event names', () => {
    const events = {
      'collision:mine': 'with (other) instance_change(blast, false);',
      'collision:blast': 'score += 1;',
    };

    const driver = startScene({ player: { events }, mine: {}, blast: { positions: [] } });

    expect(driver.runTicks(5).game.scoreboard.score).toBe(1);
  });

  it('does not run enter again for the same object after the instance has changed', () => {
    const driver = startScene({
      giant: { events: { 'collision:enemy': 'instance_change(dwarf, false);' } },
      dwarf: { positions: [], events: { 'collision:enemy': 'lives -= 1;' } },
      enemy: {},
    });

    expect(driver.runTicks(5).game.scoreboard.lives).toBe(3);
  });

  it('runs exit when the other instance is destroyed', () => {
    const driver = startScene({
      player: { events: { 'collision:coin:exit': 'score += 1;' } },
      coin: {
        events: {
          'collision:player': 'instance_destroy();',
          'collision:player:exit': 'score += 10;',
        },
      },
    });

    expect(driver.runTicks(5).game.scoreboard.score).toBe(1);
  });
});

describe('pairs', () => {
  it('run in creation order', () => {
    const driver = startScene({
      player: { events: { 'collision:coin': 'show_debug_message(other.x);' } },
      coin: {
        positions: [
          [20, 0],
          [-20, 0],
          [5, 0],
        ],
      },
    });

    expect(driver.runTicks(1).debugMessages).toEqual(['20', '-20', '5']);
  });

  it('of the same object run once for each side', () => {
    const ball = {
      positions: [
        [1, 0],
        [2, 0],
      ],
      events: { 'collision:ball': 'show_debug_message([x, other.x]);' },
    };

    expect(startScene({ ball }).runTicks(2).debugMessages).toEqual(['[1, 2]', '[2, 1]']);
  });

  it('run both sides even if the first destroys both', () => {
    const driver = startScene({
      bullet: {
        events: {
          'collision:enemy': 'damage = 5; instance_destroy(); with (other) instance_destroy();',
        },
      },
      enemy: {
        events: { 'collision:bullet': 'var shot = other; score += other.damage + shot.damage;' },
      },
    });

    expect(driver.runTicks(1).game.scoreboard.score).toBe(10);
  });

  it('skip a destroyed instance, so one bullet hits one enemy', () => {
    const driver = startScene({
      bullet: { events: { 'collision:enemy': 'instance_destroy();' } },
      enemy: {
        positions: [
          [0, 0],
          [8, 0],
        ],
        events: { 'collision:bullet': 'instance_destroy();' },
      },
    });

    expect(driver.runTicks(1).listInstances('enemy')).toMatchObject([{ x: 8 }]);
  });

  it('skip an instance that an earlier pair moved away', () => {
    const driver = startScene({
      player: { events: { 'collision:spike': 'lives -= 1; x = 300;' } },
      spike: {
        positions: [
          [0, 0],
          [8, 0],
        ],
      },
    });

    expect(driver.runTicks(1).game.scoreboard.lives).toBe(2);
  });

  it('use the most specific event', () => {
    const driver = startScene({
      player: {
        events: {
          'collision:enemy': 'show_debug_message("enemy");',
          'collision:boss': 'show_debug_message("boss");',
        },
      },
      enemy: { positions: [] },
      boss: { parentId: 'enemy' },
      bat: { parentId: 'enemy' },
    });

    expect(driver.runTicks(1).debugMessages).toEqual(['boss', 'enemy']);
  });
});
