import { KEY_CODES } from '@spritefold/core';
import fc from 'fast-check';

import { groupPadKeys } from '../pad/padKeys';
import { layOutPad } from '../pad/padLayout';

const SCREENS = [
  { width: 320, height: 568, insets: { left: 0, top: 20, right: 0, bottom: 0 } },
  { width: 568, height: 320, insets: { left: 0, top: 0, right: 0, bottom: 0 } },
  { width: 844, height: 390, insets: { left: 47, top: 0, right: 47, bottom: 21 } },
];

function getKeyCodes(keyNames) {
  return keyNames.map((keyName) => KEY_CODES.get(keyName));
}

function assertForAnyPad(check) {
  const keyCodeSets = fc.subarray([...KEY_CODES.values()]);
  const property = fc.property(keyCodeSets, fc.constantFrom(...SCREENS), (keyCodes, screen) => {
    const { directionButtons, actionButtons } = layOutPad(keyCodes, screen);
    check({ buttons: [...directionButtons, ...actionButtons], keyCodes, screen });
  });
  fc.assert(property, { seed: 1 });
}

describe('groupPadKeys', () => {
  it.each([
    { directions: ['left', 'right'], actions: ['space'] },
    { directions: ['left', 'right'], actions: ['up'] },
    { directions: ['up', 'down'], actions: [] },
    { directions: ['left', 'right', 'up', 'down'], actions: ['A', 'D'] },
    { directions: ['A', 'D', 'W', 'S'], actions: ['E'] },
    { directions: [], actions: ['A', 'S'] },
  ])('gives the left thumb $directions and the right thumb $actions', ({ directions, actions }) => {
    const { directionKeys, actionKeys } = groupPadKeys(getKeyCodes([...actions, ...directions]));

    expect(directionKeys.map((key) => key.keyCode)).toEqual(getKeyCodes(directions));
    expect(actionKeys.map((key) => key.keyCode)).toEqual(getKeyCodes(actions));
  });
});

describe('layOutPad', () => {
  it('has one button for each used key', () => {
    assertForAnyPad(({ buttons, keyCodes }) => {
      expect(buttons.map((button) => button.keyCode).toSorted()).toEqual(keyCodes.toSorted());
    });
  });

  it('keeps every button inside the safe area', () => {
    assertForAnyPad(({ buttons, screen: { width, height, insets } }) => {
      const getClearance = ({ x, y }) =>
        Math.min(
          x - insets.left,
          y - insets.top,
          width - insets.right - x,
          height - insets.bottom - y,
        );
      expect(buttons.filter((button) => getClearance(button) < button.radius)).toEqual([]);
    });
  });

  it('never overlaps two buttons', () => {
    assertForAnyPad(({ buttons }) => {
      const isOverlapping = (first, second) =>
        first !== second &&
        Math.hypot(first.x - second.x, first.y - second.y) < first.radius + second.radius;
      expect(
        buttons.filter((first) => buttons.some((second) => isOverlapping(first, second))),
      ).toEqual([]);
    });
  });
});
