import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SCREEN_PADDING, TRANSITION_DURATION_MS } from '../../theme';
import { useDragController } from '../actionDrag';
import { GuideLines } from './GuideLines';
import { getCardLeft, ROW_HEIGHT, ROW_SPACING } from './listMetrics';
import type { OutlineRow } from './outline';

interface PositionedRowProps {
  row: OutlineRow;
  rowIndex: number;
  top: number;
  /** A dragged row is invisible and follows the gap, so that it appears there when dropped. */
  isDragged: boolean;
  onHeightChange: (key: string, height: number) => void;
  children: ReactNode;
}

/** Indents a row beside a guide line for each block around it, and slides it away from the gap. */
export function PositionedRow({
  row: { key, ancestors },
  rowIndex,
  top,
  isDragged,
  onHeightChange,
  children,
}: PositionedRowProps) {
  const { slot } = useDragController();

  const positionStyle = useAnimatedStyle(() => {
    const gap = slot.get();
    const isDisplaced = gap !== undefined && !gap.coversRow && rowIndex >= gap.rowIndex;
    const isCovered = gap !== undefined && gap.coversRow && rowIndex === gap.rowIndex;
    const rowTop = isDisplaced ? top + ROW_HEIGHT : top;
    const targetTop = isDragged && gap ? gap.top : rowTop;
    const duration = isDragged ? 0 : TRANSITION_DURATION_MS;
    return {
      opacity: isDragged || isCovered ? 0 : 1,
      transform: [{ translateY: withTiming(targetTop, { duration }) }],
    };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(key, nativeEvent.layout.height)}
      style={[styles.row, { paddingLeft: getCardLeft(ancestors.length) }, positionStyle]}
    >
      <GuideLines depth={ancestors.length} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingRight: SCREEN_PADDING,
    paddingVertical: ROW_SPACING / 2,
  },
});
