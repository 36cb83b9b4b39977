import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type TouchListener, TouchRecognizer } from '../../editing/TouchRecognizer';
import { usePointerHandlers } from './usePointerHandlers';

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

  const pointerHandlers = usePointerHandlers(({ type, pointerId, x, y }) => {
    switch (type) {
      case 'pointerDown':
        return recognizer.pressPointer(pointerId, { x, y });
      case 'pointerMove':
        return recognizer.movePointer(pointerId, { x, y });
      case 'pointerUp':
        return recognizer.releasePointer(pointerId);
      case 'pointerCancel':
        return recognizer.cancelPointers();
    }
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={isLoading}
      style={styles.canvas}
      {...pointerHandlers}
    >
      <SkiaPictureView nativeID={nativeID} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
