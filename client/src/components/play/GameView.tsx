import { SkiaPictureView } from '@shopify/react-native-skia';
import type { Size } from '@spritefold/core';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaySession } from '../../services/play/PlaySession';
import { usePictureView } from '../canvas';
import { type PointerListener, usePointerHandlers } from './usePointerHandlers';

const NO_INSETS = { left: 0, top: 0, right: 0, bottom: 0 };

interface GameViewProps {
  session: PlaySession;
  /** What a screen reader announces. */
  label: string;
  /** Otherwise the view shares the screen with the debugger, and stays clear of the notch. */
  isFullScreen: boolean;
  onPointer: PointerListener;
}

/** Shows the session's frames and reports touches. The game starts once it has a size. */
export function GameView({ session, label, isFullScreen, onPointer }: GameViewProps) {
  const windowInsets = useSafeAreaInsets();
  const insets = isFullScreen ? windowInsets : NO_INSETS;
  const margins = isFullScreen ? NO_INSETS : windowInsets;
  const [size, setSize] = useState<Size>();
  const { nativeID, presentPicture } = usePictureView();
  const pointerHandlers = usePointerHandlers(onPointer);

  useEffect(() => {
    if (!size?.width || !size.height) return;
    session.setScreen({ width: size.width, height: size.height, insets });
    session.start(presentPicture);
  }, [session, size, insets, presentPicture]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-live="polite"
      style={[styles.view, { marginLeft: margins.left, marginTop: margins.top }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...pointerHandlers}
    >
      <SkiaPictureView opaque nativeID={nativeID} style={styles.canvas} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, userSelect: 'none' },
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
