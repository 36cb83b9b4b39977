import { startScene } from '../../../../test/scenes';

function logPhases(prefix) {
  return Object.fromEntries(
    ['released', 'held', 'pressed'].map((phase) => [
      `${prefix}:${phase}`,
      `show_debug_message("${phase}");`,
    ]),
  );
}

describe('keys', () => {
  it('fire pressed once, held each tick and released once', () => {
    const driver = startScene({ player: { events: logPhases('key:left') } });

    driver.pressKey('left').runTicks(2).releaseKey('left').runTicks(2);

    expect(driver.debugMessages).toEqual(['pressed', 'held', 'held', 'released']);
  });

  it('register a press that is shorter than a tick', () => {
    const driver = startScene({ player: { events: logPhases('key:left') } });

    driver.pressKey('left').releaseKey('left').runTicks(2);

    expect(driver.debugMessages).toEqual(['pressed', 'held', 'released']);
  });

  it('keep one key held while another is tapped', () => {
    const step = 'show_debug_message([keyboard_check(vk_left), keyboard_check_pressed(vk_space)]);';
    const driver = startScene({ player: { events: { step } } });

    driver.pressKey('left').runTicks(1).pressKey('space').releaseKey('space').runTicks(2);

    expect(driver.debugMessages).toEqual(['[1, 0]', '[1, 1]', '[1, 0]']);
  });

  it('release the old key before pressing the new one', () => {
    const events = { 'key:right:pressed': 'hspeed = 4;', 'key:left:released': 'hspeed = 0;' };
    const driver = startScene({ player: { events } }).pressKey('left').runTicks(1);

    driver.pressKey('right').releaseKey('left').runTicks(1);

    expect(driver.getInstance('player').horizontalSpeed).toBe(4);
  });

  it('appear on the pad when an event or code uses them', () => {
    const events = {
      'key:left': '',
      step: 'a = keyboard_check(ord("Z")) || keyboard_check(vk_anykey);',
    };

    expect(startScene({ player: { events } }).game.definition.usedKeyCodes).toEqual([37, 90]);
  });
});

describe('a tap', () => {
  const events = { tap: 'show_debug_message(object_get_name(object_index));' };

  it.each([
    ['the lowest depth', { a: { events, depth: -1 }, b: { events } }, 'a'],
    ['the newest at equal depth', { a: { events }, b: { events } }, 'b'],
    ['the topmost that handles it', { a: { events }, b: {} }, 'a'],
    ['the topmost that is visible', { a: { events }, b: { events, visible: false } }, 'a'],
    ['a HUD object before the world', { a: { events, isHud: true, depth: 9 }, b: { events } }, 'a'],
  ])('goes to %s', (_name, objects, expectedName) => {
    expect(startScene(objects).tapScreen(5, 5).runTicks(2).debugMessages).toEqual([expectedName]);
  });

  it('misses an instance that is not under it', () => {
    expect(startScene({ a: { events } }).tapScreen(32, 5).runTicks(1).debugMessages).toEqual([]);
  });

  it.each(['tap', 'globalTap'])('shorter than a tick fires every phase of %s', (kind) => {
    const driver = startScene({ button: { events: logPhases(kind) } })
      .tapScreen(5, 5)
      .runTicks(2);

    expect(driver.debugMessages).toEqual(['pressed', 'held', 'released']);
  });

  it('is no longer held in the tick of its release', () => {
    const driver = startScene({ button: { events: logPhases('tap') } });

    driver.sendPointer('pointerDown', 5, 5).runTicks(1).sendPointer('pointerUp', 5, 5).runTicks(1);

    expect(driver.debugMessages).toEqual(['pressed', 'held', 'released']);
  });

  it('keeps the number of its finger when another finger lifts', () => {
    const driver = startScene({
      player: {
        events: { step: 'if (device_mouse_check_button(1, mb_left)) x += device_mouse_x(1);' },
      },
    });
    driver.sendPointer('pointerDown', 5, 0, 7).sendPointer('pointerDown', 100, 0, 8).runTicks(1);

    driver.sendPointer('pointerUp', 5, 0, 7).runTicks(2);

    expect(driver.getInstance('player').x).toBe(300);
  });

  it('that is cancelled fires no release', () => {
    const driver = startScene({ button: { events: logPhases('tap') } });

    driver
      .sendPointer('pointerDown', 5, 5)
      .runTicks(1)
      .sendPointer('pointerCancel', 5, 5)
      .runTicks(1);

    expect(driver.debugMessages).toEqual(['pressed', 'held']);
  });

  it.each([
    [false, '105'],
    [true, '5'],
  ])('with isHud %s has mouse_x %s in a scrolled view', (isHud, expected) => {
    const button = {
      isHud,
      positions: [[isHud ? 0 : 100, 0]],
      events: { create: 'view_xview = 100;', tap: 'show_debug_message(mouse_x);' },
    };

    expect(startScene({ button }).tapScreen(5, 5).runTicks(1).debugMessages).toEqual([expected]);
  });

  it('fires for each finger with its own position', () => {
    const driver = startScene({
      player: { events: { globalTap: 'show_debug_message(mouse_x);' } },
    });

    driver.sendPointer('pointerDown', 100, 0, 1).sendPointer('pointerDown', 200, 0, 2).runTicks(1);

    expect(driver.debugMessages).toEqual(['100', '200']);
  });
});

describe('a swipe', () => {
  const events = Object.fromEntries(
    ['left', 'right', 'up', 'down', 'any'].map((direction) => [
      `swipe:${direction}`,
      `show_debug_message("${direction}");`,
    ]),
  );

  it.each(['left', 'right', 'up', 'down'])('fires %s and any', (direction) => {
    expect(
      startScene({ player: { events } }).swipeScreen(direction).runTicks(2).debugMessages,
    ).toEqual([direction, 'any']);
  });

  it('fires once, before the finger lifts', () => {
    const driver = startScene({ player: { events } }).sendPointer('pointerDown', 0, 0);

    driver
      .sendPointer('pointerMove', 50, 0)
      .runTicks(1)
      .sendPointer('pointerMove', 200, 0)
      .runTicks(1);

    expect(driver.debugMessages).toEqual(['right', 'any']);
  });

  it('does not fire for a small movement', () => {
    const driver = startScene({ player: { events } }).sendPointer('pointerDown', 0, 0);

    expect(driver.sendPointer('pointerUp', 10, 10).runTicks(1).debugMessages).toEqual([]);
  });
});
