import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

import { useBottomInset } from '../../hooks/useKeyboardHeight';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '../../theme';

/** A field passes its view when it gains focus, and null when it loses focus. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | undefined>(
  undefined,
);

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A padded column that scrolls, and keeps the focused field visible when the keyboard opens. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const paddingBottom = useBottomInset() + SPACING.lg;

  const revealFocusedField = useCallback(() => {
    const scrollView = scrollViewRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      focusedFieldRef.current?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const overflow = fieldTop + fieldHeight + SPACING.md - (viewportTop + viewportHeight);
        if (overflow > 0)
          scrollView.scrollTo({ y: scrollOffsetRef.current + overflow, animated: false });
      });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
      onContentSizeChange={revealFocusedField}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_PADDING,
  },
});
