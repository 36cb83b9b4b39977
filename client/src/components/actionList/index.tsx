import type { Action } from '@spritefold/core';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useReducedMotion } from 'react-native-reanimated';

import { useActiveDrag, useDragController } from '../actionDrag';
import { DraggedCard } from './DraggedCard';
import { DropGap } from './DropGap';
import { ROW_HEIGHT } from './listMetrics';
import type { BranchReference, OutlineRow } from './outline';
import { PositionedRow } from './PositionedRow';
import { useDropTracking } from './useDropTracking';
import { useListLayout } from './useListLayout';
import { useListScroll } from './useListScroll';

export { EditableRow } from './EditableRow';
export { EventHintBanner } from './EventHintBanner';
export type { ListCommands } from './listCommands';
export { type BranchReference, findAdjacentPosition } from './outline';
export { ReadOnlyRow } from './ReadOnlyRow';

const NO_ACTIONS: readonly Action[] = [];

interface ActionListProps {
  actions?: readonly Action[];
  insertionBranch?: BranchReference;
  /** The list scrolls to this action whenever the request's identity changes. */
  scrollRequest?: { actionId: string };
  emptyState: ReactNode;
  renderRow: (row: OutlineRow) => ReactNode;
}

/** An event's actions as a scrolling outline that receives dragged actions. */
export function ActionList({
  actions = NO_ACTIONS,
  insertionBranch,
  scrollRequest,
  emptyState,
  renderRow,
}: ActionListProps) {
  const drag = useActiveDrag();
  const { viewportRef } = useDragController();
  const [viewportHeight, setViewportHeight] = useState(0);
  const { rows, rowOffsets, slots, contentHeight, setRowHeight } = useListLayout(
    actions,
    insertionBranch,
    drag,
  );
  const scroll = useListScroll();
  const { scrollRef, scrollOffset, handleScroll, mountedRange } = scroll;
  useDropTracking({ drag, slots, scroll, viewportHeight, contentHeight });

  const isMotionReduced = useReducedMotion();
  const scrollToAction = useEffectEvent((actionId: string) => {
    const rowIndex = rows.findIndex(({ key }) => key === actionId);
    if (rowIndex < 0) return;
    const minOffset = rowOffsets[rowIndex + 1] + ROW_HEIGHT - viewportHeight;
    const y = clamp(scrollOffset.get(), minOffset, rowOffsets[rowIndex]);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  });
  const isMeasured = viewportHeight > 0;
  useEffect(() => {
    if (scrollRequest && isMeasured) scrollToAction(scrollRequest.actionId);
  }, [scrollRequest, isMeasured]);

  const draggedRow = drag && rows.find(({ key }) => key === drag.action.id);

  function renderMountedRow(row: OutlineRow, rowIndex: number): ReactNode {
    const top = rowOffsets[rowIndex];
    const isInRange = top < mountedRange.bottom && rowOffsets[rowIndex + 1] > mountedRange.top;
    if (!isInRange && row !== draggedRow) return null;
    return (
      <PositionedRow
        key={row.key}
        row={row}
        rowIndex={rowIndex}
        top={top}
        isDragged={row === draggedRow}
        onHeightChange={setRowHeight}
      >
        {renderRow(row)}
      </PositionedRow>
    );
  }

  return (
    <Animated.View
      ref={viewportRef}
      collapsable={false}
      role="group"
      aria-label="Actions"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.viewport}
    >
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { minHeight: contentHeight }]}
      >
        {rows.length === 0 && (
          <View style={[styles.content, drag && styles.hidden]}>{emptyState}</View>
        )}
        {drag && <DropGap action={drag.action} />}
        {rows.map(renderMountedRow)}
      </Animated.ScrollView>
      {drag && <DraggedCard drag={drag} depth={draggedRow?.ancestors.length ?? 0} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps the dragged card above the palette.
  viewport: { flex: 1, zIndex: 1 },
  content: { flexGrow: 1 },
  hidden: { opacity: 0 },
});
