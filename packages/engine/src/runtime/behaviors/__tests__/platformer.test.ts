import { listTiles, startWithStep } from '../../../../test/actionGame';

const FLOOR = listTiles('wall', 0, 128, 20);

function startPlatformer(placements, params = {}) {
  const driver = startWithStep('movePlatformer', params, { placements }).runTicks(1);
  return { driver, player: driver.getInstance('player') };
}

/** Returns how far above its start the player gets within a second. */
function measureRise(driver) {
  const ys = Array.from({ length: 60 }, () => driver.runTicks(1).getInstance('player').y);
  return 96 - Math.min(...ys);
}

describe('jumping', () => {
  it.each([0.3, 0.55, 1.2])('reaches the jump height under gravity %d', (gravity) => {
    const { driver } = startPlatformer(FLOOR, { jumpHeight: 80, gravity });

    expect(measureRise(driver.pressKey('space'))).toBeCloseTo(80, 0);
  });

  it('jumps lower when the key is released early', () => {
    const { driver } = startPlatformer(FLOOR, { jumpHeight: 100 });

    driver.pressKey('space').runTicks(3).releaseKey('space');

    expect(measureRise(driver)).toBeLessThan(60);
  });

  it('does not cut short a launch that is not its own jump', () => {
    const { driver, player } = startPlatformer(FLOOR, { gravity: 1 });

    player.setVelocity(0, -11);

    expect(measureRise(driver)).toBe(55);
  });

  it.each([
    [5, true],
    [10, false],
  ])('%d ticks after leaving a ledge, jumps: %s', (tickCount, expectsJump) => {
    const { driver, player } = startPlatformer([['wall', 96, 128]]);
    driver.pressKey('right').runUntil(() => player.x >= 128);

    driver.runTicks(tickCount).pressKey('space').runTicks(1);

    expect(player.verticalSpeed < 0).toBe(expectsJump);
  });

  it('jumps on landing when the key was pressed just before', () => {
    const { driver, player } = startPlatformer(listTiles('wall', 0, 256, 9));
    driver.runUntil(() => player.y > 190);

    driver.pressKey('space').runTicks(8);

    expect(player.verticalSpeed).toBeLessThan(0);
  });

  it.each([0, 1])('allows %d jumps in the air', (airJumpCount) => {
    const { driver } = startPlatformer(FLOOR, { airJumpCount, jumpSound: 'beep' });

    for (let press = 0; press < 3; press++)
      driver.releaseKey('space').pressKey('space').runTicks(3);

    const playCalls = driver.host.audioCalls.filter(({ type }) => type === 'play');
    expect(playCalls).toHaveLength(1 + airJumpCount);
  });

  it('passes up through a one-way platform and lands on it', () => {
    const { driver, player } = startPlatformer([...FLOOR, ['plank', 96, 60]]);

    driver.pressKey('space').runTicks(60);

    expect(player.y).toBe(28);
  });
});

describe('running', () => {
  it('stops within a tenth of a second', () => {
    const { driver, player } = startPlatformer(FLOOR);

    driver.pressKey('right').runTicks(20).releaseKey('right').runTicks(6);

    expect(player.horizontalSpeed).toBe(0);
  });

  it('turns around in place although the origin is off centre', () => {
    const { driver, player } = startPlatformer([...FLOOR, ['wall', 64, 96]]);

    driver.pressKey('left').runTicks(1);

    expect([player.imageXScale, player.getBox().left, player.y]).toEqual([-1, 96, 96]);
  });

  it('puts only Left, Right and the jump key on the pad', () => {
    const { driver } = startPlatformer(FLOOR);

    expect(new Set(driver.game.definition.usedKeyCodes)).toEqual(new Set([37, 39, 32]));
  });
});

describe('ladders', () => {
  function startAtLadder() {
    return startPlatformer([...FLOOR, ...listTiles('ladder', 100, 32, 3, true)], {
      ladder: 'ladder',
    });
  }

  it('hangs on when Up is released', () => {
    const { driver, player } = startAtLadder();

    driver.pressKey('up').runTicks(10).releaseKey('up').runTicks(30);

    expect(player.y).toBeLessThan(72);
    expect(player.verticalSpeed).toBe(0);
  });

  it('lines up with the ladder while climbing', () => {
    const { driver, player } = startAtLadder();

    driver.pressKey('up').runTicks(10);

    expect(player.x).toBe(100);
  });

  it('stands on the top', () => {
    const { driver, player } = startAtLadder();

    driver.pressKey('up').runTicks(90);

    expect([player.getBox().bottom, player.verticalSpeed]).toEqual([32, 0]);
  });

  it('climbs down from the top to the floor', () => {
    const { driver, player } = startAtLadder();

    driver.pressKey('up').runTicks(90).releaseKey('up').pressKey('down').runTicks(60);

    expect(player.y).toBe(96);
  });

  it.each([
    ['a one-way platform', listTiles('plank', 64, 128, 3)],
    [
      'a hole that it is not lined up with',
      [
        ['wall', 74, 128],
        ['wall', 138, 128],
      ],
    ],
  ])('climbs down through %s', (_description, upperFloor) => {
    const placements = [
      ...upperFloor,
      ...listTiles('ladder', 106, 128, 3, true),
      ['wall', 106, 224],
    ];
    const { driver, player } = startPlatformer(placements, { ladder: 'ladder' });

    driver.pressKey('down').runTicks(60);

    expect(player.y).toBe(192);
  });

  it('stays on a one-way platform at the foot of the ladder', () => {
    const placements = [
      ['plank', 96, 128],
      ['ladder', 96, 96],
    ];
    const { driver, player } = startPlatformer(placements, { ladder: 'ladder' });

    driver.pressKey('down').runTicks(10);

    expect(player.y).toBe(96);
  });

  it('jumps off although Up is still held', () => {
    const { driver, player } = startAtLadder();

    driver.pressKey('up').runTicks(15).pressKey('space').runTicks(2);

    expect(player.verticalSpeed).toBeLessThan(-8);
  });
});
