import { StyleSheet, View } from 'react-native';

import { type ColorName, useColors } from '../../theme';

const SCROLL_FADE_WIDTH = 24;

interface ScrollFadeProps {
  /** `left` when it directly precedes the scroll view in a row, and `right` when it follows it. */
  edge: 'left' | 'right';
  /** The colour behind the scroll view. */
  color?: ColorName;
}

/** Fades out the edge of a horizontal scroll view where it meets a fixed control. */
export function ScrollFade({ edge, color = 'background' }: ScrollFadeProps) {
  const offsetX = edge === 'left' ? SCROLL_FADE_WIDTH : -SCROLL_FADE_WIDTH;
  const boxShadow = `inset ${offsetX}px 0 12px -14px ${useColors()[color]}`;
  return <View style={[styles.fade, styles[edge], { boxShadow }]} />;
}

const styles = StyleSheet.create({
  fade: { alignSelf: 'stretch', width: SCROLL_FADE_WIDTH, zIndex: 1, pointerEvents: 'none' },
  left: { marginRight: -SCROLL_FADE_WIDTH },
  right: { marginLeft: -SCROLL_FADE_WIDTH },
});
