import { startWithStep } from '../../../../test/actionGame';

describe('following a finger', () => {
  it('follows along one axis only', () => {
    const driver = startWithStep('followFinger', { axes: 'horizontal' });

    driver.sendPointer('pointerDown', 316, 300).runTicks(30);

    expect(driver.getInstance('player')).toMatchObject({ x: 300, y: 96 });
  });

  it('stops at the side of the room', () => {
    const driver = startWithStep('followFinger').sendPointer('pointerDown', 0, 112).runTicks(30);

    expect(driver.getInstance('player').x).toBe(0);
  });

  it('stops when the finger lifts', () => {
    const driver = startWithStep('followFinger').tapScreen(600, 112).runTicks(30);

    expect(driver.getInstance('player').x).toBe(112);
  });
});
