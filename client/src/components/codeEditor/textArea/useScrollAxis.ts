import { useCallback, useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

/** Tracks a scroll view along `axis`. Spread `scrollViewProps` onto it. */
export function useScrollAxis(axis: 'x' | 'y', onOffsetChange?: (offset: number) => void) {
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewportSize, setViewportSize] = useState(0);
  const [contentSize, setContentSize] = useState(0);

  /** Shows the content from `start` to `end`: with `margin` if it is near, or else centred. */
  const revealRange = useCallback(
    (start: number, end: number, margin: number) => {
      if (viewportSize === 0) return;
      const centeringMargin = Math.max(0, (viewportSize - (end - start)) / 2);
      const isFar =
        end < offsetRef.current - margin || start > offsetRef.current + viewportSize + margin;
      const fittingMargin = isFar ? centeringMargin : Math.min(margin, centeringMargin);
      const minOffset = Math.min(end + fittingMargin, contentSize) - viewportSize;
      const offset = Math.max(Math.min(offsetRef.current, start - fittingMargin), minOffset, 0);
      if (offset === offsetRef.current) return;
      offsetRef.current = offset;
      ref.current?.scrollTo({ [axis]: offset, animated: false });
    },
    [axis, viewportSize, contentSize],
  );

  const scrollViewProps = {
    ref,
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'always' as const,
    onContentSizeChange: (width: number, height: number) =>
      setContentSize(axis === 'x' ? width : height),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setViewportSize(axis === 'x' ? layout.width : layout.height),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      offsetRef.current = nativeEvent.contentOffset[axis];
      onOffsetChange?.(offsetRef.current);
    },
  };
  return { viewportSize, revealRange, scrollViewProps };
}
