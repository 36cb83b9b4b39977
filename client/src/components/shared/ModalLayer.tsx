import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '../../hooks/useBackButton';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import {
  createThemedStyles,
  DOUBLE_TAP_INTERVAL_MS,
  SPACING,
  TRANSITION_DURATION_MS,
} from '../../theme';
import { Overlay } from './Overlay';

interface ModalLayerProps {
  isOpen: boolean;
  /** The layer animates it between 0 (closed) and 1 (open). */
  progress: SharedValue<number>;
  onClose: () => void;
  children: ReactNode;
}

/** What sheets and dialogs share: the scrim, the transition, Back, and room for the keyboard. */
export function ModalLayer({ isOpen, progress, onClose, children }: ModalLayerProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(onClose, isOpen);
  // The second tap of a double tap must neither close the layer nor press one of its buttons.
  const isInteractive = useDelayedFlag(isOpen, DOUBLE_TAP_INTERVAL_MS);

  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  // The closing transition shows the last open content, so a caller can clear its state at once.
  const lastOpenChildrenRef = useRef(children);
  useLayoutEffect(() => {
    if (isOpen) lastOpenChildrenRef.current = children;
  });

  // A layout effect, so that it precedes the autoFocus of a field in the content.
  useLayoutEffect(() => {
    if (isMounted) Keyboard.dismiss();
  }, [isOpen, isMounted]);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(
      withTiming(isOpen ? 1 : 0, { duration: TRANSITION_DURATION_MS }, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [isOpen, isMounted, progress]);

  if (!isMounted) return null;
  return (
    <Overlay>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          // Closing would discard the text that is being typed.
          onPress={() => (keyboardHeight > 0 ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingTop: top + SPACING.sm, paddingBottom: keyboardHeight }]}
      >
        {isOpen ? children : lastOpenChildrenRef.current}
      </View>
      {!isInteractive && (
        <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
}));
