import { listTiles, startWithStep } from '../../../../test/actionGame';

describe('first-person', () => {
  function startFirstPerson(placements = []) {
    return startWithStep('moveFirstPerson', {}, { room: { is3d: true }, placements });
  }

  it('turns counterclockwise with Left', () => {
    const { direction } = startFirstPerson().pressKey('left').runTicks(40).getInstance('player');

    expect(direction).toBeCloseTo(90);
  });

  it('turns clockwise with a drag to the right', () => {
    const driver = startFirstPerson().sendPointer('pointerDown', 100, 100).runTicks(1);

    driver.sendPointer('pointerMove', 260, 100).runTicks(1);

    expect(driver.getInstance('player').direction).toBe(300);
  });

  it('keeps looking the same way while sliding along a wall', () => {
    const driver = startFirstPerson(listTiles('wall', 0, 64, 12));
    const player = driver.getInstance('player');
    player.setMotion(0, 60);

    driver.pressKey('up').runTicks(30);

    expect(player).toMatchObject({ direction: 60, y: 96 });
    expect(player.x).toBeCloseTo(126);
  });

  it('raises the 3D mode error in a 2D room', () => {
    expect(() => startWithStep('moveFirstPerson').runTicks(1)).toThrow(
      expect.objectContaining({ code: 'requires3dRoom' }),
    );
  });
});
