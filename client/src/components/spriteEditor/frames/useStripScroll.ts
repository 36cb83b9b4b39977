import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  clamp,
  type SharedValue,
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
} from 'react-native-reanimated';

import { useScrollPageIndex } from '../../dragScrolling';
import { TILE_GAP, TILE_SIZE, TILE_STRIDE } from './stripLayout';

/** The mounted range moves in steps of this many tiles, and extends as far past each edge. */
const PAGE_TILE_COUNT = 6;

export interface StripScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  viewportWidth: number;
  contentWidth: number;
  maxScrollOffset: number;
  isTileMounted: (index: number) => boolean;
}

/** Tracks the strip's scrolling, and brings the tile at `selectedIndex` into view. */
export function useStripScroll(
  frameCount: number,
  selectedIndex: number,
  viewportWidth: number,
): StripScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const isMotionReduced = useReducedMotion();
  const pageIndex = useScrollPageIndex(scrollOffset, PAGE_TILE_COUNT * TILE_STRIDE);
  const contentWidth = frameCount * TILE_STRIDE - TILE_GAP;
  const maxScrollOffset = Math.max(0, contentWidth - viewportWidth);

  useEffect(() => {
    if (viewportWidth === 0) return;
    const tileLeft = selectedIndex * TILE_STRIDE;
    const x = clamp(scrollOffset.get(), tileLeft + TILE_SIZE - viewportWidth, tileLeft);
    scrollRef.current?.scrollTo({ x: Math.min(x, maxScrollOffset), animated: !isMotionReduced });
  }, [selectedIndex, viewportWidth, maxScrollOffset, isMotionReduced, scrollOffset, scrollRef]);

  const startIndex = (pageIndex - 1) * PAGE_TILE_COUNT;
  const endIndex = (pageIndex + 2) * PAGE_TILE_COUNT + viewportWidth / TILE_STRIDE;
  return {
    scrollRef,
    scrollOffset,
    viewportWidth,
    contentWidth,
    maxScrollOffset,
    isTileMounted: (index) => index >= startIndex && index < endIndex,
  };
}
