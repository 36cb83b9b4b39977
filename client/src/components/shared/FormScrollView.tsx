import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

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
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(Infinity);
  const paddingBottom = useBottomInset() + SPACING.lg;

  // It measures within the content, so a call that precedes the last scroll event cannot undo it.
  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + SPACING.md - viewportHeightRef.current;
      if (minOffset > scrollOffsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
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
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom }, contentStyle]}
      >
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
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
