import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useBottomInset, useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import type { ToastRequest } from '../../stores/feedbackStore';
import {
  CONTROL_HEIGHT,
  CORNER_RADIUS,
  createThemedStyles,
  getFloatingShadow,
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
  SPACING,
} from '../../theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const TOAST_DURATION_MS = 4000;
const BOTTOM_BAR_CLEARANCE = 80;

interface ToastProps {
  toast: ToastRequest;
  onDismiss: () => void;
}

export function Toast({ toast, onDismiss }: ToastProps) {
  const styles = useStyles();
  const bottom = useKeyboardHeight() + useBottomInset() + BOTTOM_BAR_CLEARANCE;
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View
        role="status"
        entering={FadeInDown}
        style={[styles.toast, !action && styles.passiveToast]}
      >
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <TextButton
            text={action.label}
            color="background"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.textPrimary,
    boxShadow: getFloatingShadow(colors.shadow),
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
