import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type TouchListener, TouchRecognizer } from '../../editing/TouchRecognizer';
import { createCanvasGesture } from './createCanvasGesture';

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
  const gesture = useMemo(() => createCanvasGesture(recognizer), [recognizer]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} aria-busy={isLoading} style={styles.canvas}>
        <SkiaPictureView nativeID={nativeID} style={styles.picture} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
