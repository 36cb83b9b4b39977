import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { TouchRecognizer } from '../../editing/TouchRecognizer';

/**
 * Returns a gesture that passes each pointer to `recognizer`, in the view's coordinates. It is a
 * pan only because a pan ends with its last pointer, which a manual gesture does not.
 */
export function createCanvasGesture(recognizer: TouchRecognizer): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) => {
      for (const { id, x, y } of changedTouches) recognizer.pressPointer(id, { x, y });
    })
    .onTouchesMove(({ changedTouches }) => {
      for (const { id, x, y } of changedTouches) recognizer.movePointer(id, { x, y });
    })
    .onTouchesUp(({ changedTouches }) => {
      for (const { id } of changedTouches) recognizer.releasePointer(id);
    })
    .onTouchesCancelled(() => recognizer.cancelPointers());
}
