import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { useScrollPageIndex } from '../dragScrolling';

/** The mounted range moves in steps of this height, and extends at least as far past each edge. */
const PAGE_HEIGHT = 480;

export interface ListScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
  /** The part of the content whose rows are mounted. */
  mountedRange: { top: number; bottom: number };
}

// FlatList would unmount the dragged row, and its gesture with it, during a long edge scroll.
export function useListScroll(): ListScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const windowHeight = useWindowDimensions().height;
  const pageIndex = useScrollPageIndex(scrollOffset, PAGE_HEIGHT);

  const mountedRange = {
    top: (pageIndex - 1) * PAGE_HEIGHT,
    bottom: (pageIndex + 2) * PAGE_HEIGHT + windowHeight,
  };
  return { scrollRef, scrollOffset, handleScroll, mountedRange };
}
