import type { Point } from '@spritefold/core';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme';
import { type PlayControl, useControlsPosition } from './PlayControls';
import type { PointerListener } from './usePointerHandlers';

/**
 * While a finger holds the pad, the game's view receives every other finger, and no button does.
 * The returned listener presses `controls` for those fingers, and passes the rest to the game.
 */
export function usePointerRouting(
  controls: readonly PlayControl[],
  onGamePointer: PointerListener,
): PointerListener {
  const { top, right } = useControlsPosition();
  const left = useWindowDimensions().width - right - controls.length * MIN_TARGET_SIZE;
  const pressRef = useRef<{ pointerId: number; controlIndex: number }>(undefined);

  function findControlIndex({ x, y }: Point): number | undefined {
    const index = Math.floor((x - left) / MIN_TARGET_SIZE);
    const isInRow = y >= top && y < top + MIN_TARGET_SIZE;
    return isInRow && index >= 0 && index < controls.length ? index : undefined;
  }

  return (event) => {
    const { type, pointerId } = event;
    const controlIndex = findControlIndex(event);
    const press = pressRef.current;
    if (type === 'pointerDown' && controlIndex !== undefined) {
      pressRef.current = { pointerId, controlIndex };
    } else if (press?.pointerId !== pointerId) {
      onGamePointer(event);
    } else if (type !== 'pointerMove') {
      pressRef.current = undefined;
      if (type === 'pointerUp' && controlIndex === press.controlIndex) {
        controls[controlIndex].onPress();
      }
    }
  };
}
