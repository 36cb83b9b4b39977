import { listTiles, startWithStep } from '../../../../test/actionGame';
import { startScene } from '../../../../test/scenes';

describe('top-down', () => {
  it('is no faster diagonally', () => {
    const driver = startWithStep('moveTopDown').pressKey('right').pressKey('down').runTicks(1);

    expect(driver.getInstance('player').speed).toBe(3);
  });

  it('keeps its direction after stopping', () => {
    const driver = startWithStep('moveTopDown')
      .pressKey('up')
      .runTicks(1)
      .releaseKey('up')
      .runTicks(2);

    expect(driver.getInstance('player')).toMatchObject({ speed: 0, direction: 90 });
  });

  it('keeps its direction when the side of the room stops it', () => {
    const player = { events: { step: 'move_top_down(3); keep_in_room(true, true);' } };

    const driver = startScene({ player }).pressKey('up').runTicks(1);

    expect(driver.getInstance('player').direction).toBe(90);
  });

  it('does not rotate where its box would no longer fit', () => {
    const step = 'move_top_down(3, "rotate");';
    const driver = startScene({
      player: { spriteId: 'centered', positions: [[200, 48]], events: { step } },
      wall: {
        solid: true,
        positions: [0, 64].map((y) => [0, y]),
        events: { create: 'image_xscale = 20;' },
      },
    });

    driver.pressKey('right').pressKey('up').runTicks(1);

    expect(driver.getInstance('player')).toMatchObject({ y: 48, imageAngle: 0 });
  });

  it('rotates next to a single wall', () => {
    const step = 'move_top_down(3, "rotate");';
    const driver = startScene({
      player: { spriteId: 'centered', positions: [[16, 48]], events: { step } },
      wall: { solid: true },
    });

    driver.pressKey('right').pressKey('up').runTicks(1);

    expect(driver.getInstance('player').imageAngle).toBe(45);
  });

  it('slides into a gap of its own width that it narrowly misses', () => {
    const placements = [
      ['wall', 160, 72],
      ['wall', 160, 136],
    ];

    const driver = startWithStep('moveTopDown', {}, { placements }).pressKey('right').runTicks(40);

    expect(driver.getInstance('player').x).toBeGreaterThan(192);
  });

  it('does not slide along a flat wall', () => {
    const placements = listTiles('wall', 160, 8, 8, true);

    const driver = startWithStep('moveTopDown', {}, { placements }).pressKey('right').runTicks(40);

    expect(driver.getInstance('player')).toMatchObject({ x: 128, y: 96 });
  });
});
