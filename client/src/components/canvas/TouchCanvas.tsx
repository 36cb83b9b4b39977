import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { type TouchListener, TouchRecognizer } from '../../editing/TouchRecognizer';

interface TouchCanvasProps {
  label: string;
  /** From `usePictureView`. */
  nativeID: string;
  isLoading: boolean;
  /** Must be memoized: a new listener cancels the touch in progress. */
  listener: TouchListener;
}

/** A Skia picture view that reports gestures to `listener`, without a React render. */
export function TouchCanvas({ label, nativeID, isLoading, listener }: TouchCanvasProps) {
  const recognizer = useMemo(() => new TouchRecognizer(listener), [listener]);
  useEffect(() => () => recognizer.cancelPointers(), [recognizer]);

  function forwardTouches(method: 'pressPointer' | 'movePointer' | 'releasePointer') {
    return ({ nativeEvent }: GestureResponderEvent) => {
      for (const { identifier, locationX, locationY } of nativeEvent.changedTouches) {
        recognizer[method](Number(identifier), { x: locationX, y: locationY });
      }
    };
  }

  const releaseTouches = forwardTouches('releasePointer');

  // A cancelled touch ends too. Only the release or termination that follows tells them apart.
  function handleFingerEnd(event: GestureResponderEvent): void {
    if (event.nativeEvent.touches.length > 0) releaseTouches(event);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={isLoading}
      style={styles.canvas}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={forwardTouches('pressPointer')}
      onResponderMove={forwardTouches('movePointer')}
      onResponderEnd={handleFingerEnd}
      onResponderRelease={releaseTouches}
      onResponderTerminate={() => recognizer.cancelPointers()}
    >
      <SkiaPictureView nativeID={nativeID} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
