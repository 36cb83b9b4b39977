import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns the index of the page at `scrollOffset`. Scrolling within a page causes no render. */
export function useScrollPageIndex(scrollOffset: SharedValue<number>, pageLength: number): number {
  const [pageIndex, setPageIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / pageLength),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPageIndex, index);
    },
  );
  return pageIndex;
}
