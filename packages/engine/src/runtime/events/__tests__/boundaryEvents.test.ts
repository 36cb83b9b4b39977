import { startScene } from '../../../../test/scenes';

function runBall(position, events, tickCount = 20) {
  return startScene({ ball: { positions: [position], events } }).runTicks(tickCount);
}

describe('Outside room', () => {
  const outsideRoom = 'show_debug_message(x);';

  it('fires once, when the box has fully left', () => {
    expect(runBall([8, 0], { create: 'hspeed = -8;', outsideRoom }).debugMessages).toEqual(['-32']);
  });

  it('does not fire for an instance that starts outside and comes in', () => {
    expect(runBall([-100, 0], { create: 'hspeed = 8;', outsideRoom }).debugMessages).toEqual([]);
  });

  it('does not fire for an instance that moves outside in its Create event', () => {
    expect(runBall([0, 0], { create: 'y = -100;', outsideRoom }).debugMessages).toEqual([]);
  });

  it.each([0, 16, 100])('lets move_wrap wrap with a margin of %d', (margin) => {
    const events = { create: 'hspeed = 8;', outsideRoom: `move_wrap(true, true, ${margin});` };

    expect(runBall([632, 0], events, 6).getInstance('ball').x).toBe(8);
  });

  it('fires again for a wrapped instance that passes a corner without coming back in', () => {
    const events = { create: 'hspeed = 4; vspeed = 4;', outsideRoom: 'move_wrap(true, true, 0);' };

    expect(runBall([636, 352], events, 10).getInstance('ball')).toMatchObject({ x: 4, y: 0 });
  });

  it('does not fire again for an instance that its event sends back from far outside', () => {
    const events = { create: 'vspeed = 4;', outsideRoom: 'score += 1; y = -60;' };

    expect(runBall([0, 358], events).game.scoreboard.score).toBe(1);
  });

  it('does not fire again when the instance passes a second side', () => {
    const events = { create: 'hspeed = 4; vspeed = 4;', outsideRoom };

    expect(runBall([636, 340], events).debugMessages).toEqual(['640']);
  });

  it('fires again after its event has brought the instance back', () => {
    const events = { create: 'hspeed = -50;', outsideRoom: 'score += 1; x = 0;' };

    expect(runBall([0, 0], events, 3).game.scoreboard.score).toBe(3);
  });
});

describe('Room edge', () => {
  const events = Object.fromEntries(
    ['left', 'right', 'top', 'bottom'].map((side) => [
      `roomEdge:${side}`,
      `show_debug_message("${side}");`,
    ]),
  );

  it.each([
    ['right', 0],
    ['top', 90],
    ['left', 180],
    ['bottom', 270],
  ])('fires once for the %s side', (side, direction) => {
    expect(
      runBall([300, 160], { ...events, create: `motion_set(${direction}, 20);` }).debugMessages,
    ).toEqual([side]);
  });

  it('fires when the box crosses, not when it touches', () => {
    expect(
      runBall([8, 0], { create: 'hspeed = -4;', roomEdge: 'show_debug_message(x);' }).debugMessages,
    ).toEqual(['-4']);
  });

  it('does not fire on the way in', () => {
    expect(runBall([-50, 0], { ...events, create: 'hspeed = 4;' }).debugMessages).toEqual([]);
  });

  it.each(['wrap_around_room(true, true);', 'move_wrap(true, true, 16);'])(
    'does not fire for the side at which %s brings the instance in',
    (step) => {
      const driver = runBall([600, 160], { ...events, create: 'hspeed = 5;', step });

      expect(driver.debugMessages).toEqual(['right']);
    },
  );

  it('lets Bounce reflect both speeds in a corner', () => {
    const driver = runBall(
      [2, 2],
      { create: 'hspeed = -4; vspeed = -3;', roomEdge: 'move_bounce_solid();' },
      1,
    );

    expect(driver.getInstance('ball')).toMatchObject({
      x: 0,
      y: 0,
      horizontalSpeed: 4,
      verticalSpeed: 3,
    });
  });

  it('keeps a ball that bounces under gravity in the room', () => {
    const driver = runBall(
      [0, 327],
      { create: 'gravity = 0.5;', roomEdge: 'move_bounce_solid();' },
      600,
    );

    expect(driver.getInstance('ball').y).toBeLessThanOrEqual(328);
  });
});
