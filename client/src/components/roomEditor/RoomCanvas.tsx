import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { createRoomTouchListener } from '../../editing/room/createRoomTouchListener';
import type { RoomSession } from '../../editing/room/RoomSession';
import { TouchRecognizer } from '../../editing/room/TouchRecognizer';
import { useRoomRendering } from './useRoomRendering';

interface RoomCanvasProps {
  session: RoomSession;
}

export function RoomCanvas({ session }: RoomCanvasProps) {
  const { nativeID, isLoading } = useRoomRendering(session);
  const recognizer = useMemo(
    () => new TouchRecognizer(createRoomTouchListener(session)),
    [session],
  );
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
      aria-label="Room canvas"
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
