import type { Action } from '@spritefold/core';
import { useCallback, useMemo, useState } from 'react';

import type { ActiveDrag, DropSlot } from '../actionDrag';
import { createDropSlots, getRowOffsets } from './listLayout';
import { ROW_HEIGHT } from './listMetrics';
import { type BranchReference, buildOutline, type OutlineRow } from './outline';

interface ListLayout {
  rows: OutlineRow[];
  /** The top of each row, followed by the bottom of the last. */
  rowOffsets: number[];
  /** Empty unless a drag is active. */
  slots: DropSlot[];
  /** Has room for the gap and is constant during a drag, so that collapsing a block does not scroll. */
  contentHeight: number;
  setRowHeight: (key: string, height: number) => void;
}

export function useListLayout(
  actions: readonly Action[],
  insertionBranch: BranchReference | undefined,
  drag: ActiveDrag | undefined,
): ListLayout {
  const [rowHeights, setRowHeights] = useState<ReadonlyMap<string, number>>(new Map());

  const setRowHeight = useCallback((key: string, measuredHeight: number) => {
    const height = Math.round(measuredHeight);
    // The rows of a covered screen can measure 0.
    if (height === 0) return;
    setRowHeights((heights) =>
      height === (heights.get(key) ?? ROW_HEIGHT) ? heights : new Map(heights).set(key, height),
    );
  }, []);

  const idleLayout = useMemo(() => {
    const { rows } = buildOutline(actions, { insertionBranch });
    const rowOffsets = getRowOffsets(rows, rowHeights);
    return { rows, rowOffsets, slots: [], contentHeight: rowOffsets[rows.length] + ROW_HEIGHT };
  }, [actions, insertionBranch, rowHeights]);

  const dragLayout = useMemo(() => {
    if (!drag) return undefined;
    const movedActionId = drag.action.id;
    const { rows, gaps } = buildOutline(actions, { insertionBranch, movedActionId });
    const rowOffsets = getRowOffsets(rows, rowHeights, movedActionId);
    return { rows, rowOffsets, slots: createDropSlots(gaps, rowOffsets) };
  }, [actions, insertionBranch, rowHeights, drag]);

  return { ...idleLayout, ...dragLayout, setRowHeight };
}
