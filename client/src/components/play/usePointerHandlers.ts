import type { PointerInputEvent } from '@spritefold/engine';
import { useRef } from 'react';
import type { GestureResponderHandlers, NativeTouchEvent } from 'react-native';

export type PointerListener = (event: PointerInputEvent) => void;

/**
 * Returns the props with which a view reports each finger, in the view's coordinates. Once it has
 * one finger it receives all the others, wherever they land.
 */
export function usePointerHandlers(onPointer: PointerListener): GestureResponderHandlers {
  const originRef = useRef({ x: 0, y: 0 });

  function sendTouches(type: PointerInputEvent['type'], touches: NativeTouchEvent[]): void {
    const origin = originRef.current;
    for (const { identifier, pageX, pageY } of touches) {
      onPointer({ type, pointerId: Number(identifier), x: pageX - origin.x, y: pageY - origin.y });
    }
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    // Only the first location is relative to this view. Android measures later ones from whichever
    // view the first finger is over.
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      originRef.current = { x: pageX - locationX, y: pageY - locationY };
    },
    onResponderStart: ({ nativeEvent }) => sendTouches('pointerDown', nativeEvent.changedTouches),
    onResponderMove: ({ nativeEvent }) => sendTouches('pointerMove', nativeEvent.changedTouches),
    // A cancelled touch ends too. Only the release or termination that follows tells them apart.
    onResponderEnd({ nativeEvent: { changedTouches, touches } }) {
      if (touches.length > 0) sendTouches('pointerUp', changedTouches);
    },
    // The fingers that remain landed on other views, and will send no more events.
    onResponderRelease({ nativeEvent: { changedTouches, touches } }) {
      if (touches.length > 0) sendTouches('pointerCancel', touches);
      else sendTouches('pointerUp', changedTouches);
    },
    onResponderTerminate({ nativeEvent: { changedTouches, touches } }) {
      sendTouches('pointerCancel', [...changedTouches, ...touches]);
    },
  };
}
