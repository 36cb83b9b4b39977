import { SkiaPictureView } from '@shopify/react-native-skia';
import type { Size } from '@spritefold/core';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaySession } from '../../services/play/PlaySession';
import { usePictureView } from '../canvas';
import { type PointerListener, usePointerHandlers } from './usePointerHandlers';

const NO_INSETS = { left: 0, top: 0, right: 0, bottom: 0 };

interface GameViewProps {
  session: PlaySession;
  /** The text of the message or end screen that the game shows. */
  dialogText: string | undefined;
  /** Otherwise the view shares the screen with the debugger, and stays clear of the notch. */
  isFullScreen: boolean;
  onPointer: PointerListener;
}

/** A screen reader cannot find a button that the game draws, so the whole view acts as it. */
function getDialogProps(dialogText: string, onConfirm: () => void): ViewProps {
  return {
    'aria-label': dialogText,
    accessibilityHint: 'Double-tap to continue.',
    // VoiceOver sends the tap, and TalkBack the action.
    onAccessibilityTap: onConfirm,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onConfirm,
  };
}

/** Shows the session's frames and reports touches. The game starts once it has a size. */
export function GameView({ session, dialogText, isFullScreen, onPointer }: GameViewProps) {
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
      aria-label="Game"
      aria-live="polite"
      {...(dialogText !== undefined && getDialogProps(dialogText, () => session.confirmDialog()))}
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
