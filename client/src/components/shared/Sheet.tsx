import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomInset } from '../../hooks/useKeyboardHeight';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  SCREEN_PADDING,
  SHEET_CORNER_RADIUS,
  SPACING,
} from '../../theme';
import { FormScrollView } from './FormScrollView';
import { ModalLayer } from './ModalLayer';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const DRAG_THRESHOLD = 8;
const DISMISS_DISTANCE = 80;

interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
  /**
   * `form` fits and scrolls its content. The content of the others scrolls itself: `shortList`
   * fits it, and `list` is tall, so that it keeps its height while it is filtered.
   */
  layout?: 'form' | 'shortList' | 'list';
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ isOpen, layout = 'form', footer, children, ...headerProps }: SheetProps) {
  const { title, onClose } = headerProps;
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  const windowHeight = useWindowDimensions().height;
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));
  const dismissGesture = Gesture.Pan()
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0));
    });

  return (
    <ModalLayer isOpen={isOpen} progress={progress} onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, layout === 'list' && styles.listSheet, { paddingBottom }, slideStyle]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        {layout === 'form' ? (
          <FormScrollView contentStyle={styles.formContent}>{children}</FormScrollView>
        ) : (
          <View style={layout === 'list' ? styles.listContent : styles.shortListContent}>
            {children}
          </View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    marginTop: 'auto',
    borderTopLeftRadius: SHEET_CORNER_RADIUS,
    borderTopRightRadius: SHEET_CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  listSheet: { height: 680 },
  formContent: { paddingBottom: SPACING.xs },
  listContent: { flex: 1 },
  shortListContent: { flexShrink: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.md },
}));
