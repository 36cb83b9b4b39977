import { getEventKey } from '../events';

describe('getEventKey', () => {
  it.each([
    [{ kind: 'tap' }, { kind: 'tap', phase: 'pressed' }],
    [
      { kind: 'key', param: 'left' },
      { kind: 'key', param: 'left', phase: 'held' },
    ],
    [
      { kind: 'collision', param: 'wall' },
      { kind: 'collision', param: 'wall', phase: 'enter' },
    ],
    [{ kind: 'swipe' }, { kind: 'swipe', param: 'any' }],
  ])('treats %j as its explicit form', (implicitTrigger, explicitTrigger) => {
    expect(getEventKey(implicitTrigger)).toBe(getEventKey(explicitTrigger));
  });

  it('distinguishes the phases of one key', () => {
    const heldKey = getEventKey({ kind: 'key', param: 'left', phase: 'held' });
    const pressedKey = getEventKey({ kind: 'key', param: 'left', phase: 'pressed' });

    expect(heldKey).not.toBe(pressedKey);
  });
});
