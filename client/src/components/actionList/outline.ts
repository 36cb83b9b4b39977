import { type Action, type ActionPosition, getActionDefinition } from '@spritefold/core';

import type { DropSlot, ListPosition } from '../actionDrag';

export type BranchReference = NonNullable<ActionPosition['parent']>;

interface RowBase {
  key: string;
  /** The blocks around the row, outermost first. */
  ancestors: readonly Action[];
}

export type OutlineRow = RowBase &
  (
    | { kind: 'action'; action: Action }
    /** The heading of the Otherwise branch of `action`. */
    | { kind: 'otherwise'; action: Action }
    /** Ends a branch that is empty, or that receives the actions tapped in the palette. */
    | { kind: 'placeholder'; branch: BranchReference; isInsertionPoint: boolean }
  );

export type OutlineGap = Omit<DropSlot, 'top' | 'anchorY'>;

/** An action tree as flat rows, with every position at which an action can go, top to bottom. */
export interface Outline {
  rows: OutlineRow[];
  gaps: OutlineGap[];
}

interface OutlineOptions {
  /** This action keeps its row, but has no rows or gaps inside it and only one gap beside it. */
  movedActionId?: string;
  insertionBranch?: BranchReference;
}

export function buildOutline(
  actions: readonly Action[],
  { movedActionId, insertionBranch }: OutlineOptions = {},
): Outline {
  const rows: OutlineRow[] = [];
  const gaps: OutlineGap[] = [];

  function addBranches(block: Action, ancestors: readonly Action[]): void {
    const { structure } = getActionDefinition(block.type);
    if (structure === 'statement') return;
    const childAncestors = [...ancestors, block];
    addList(block.children ?? [], childAncestors, { actionId: block.id, branch: 'children' });
    if (structure !== 'condition' || !block.elseChildren) return;
    rows.push({ kind: 'otherwise', key: `${block.id}/otherwise`, ancestors, action: block });
    addList(block.elseChildren, childAncestors, { actionId: block.id, branch: 'elseChildren' });
  }

  function addList(
    list: readonly Action[],
    ancestors: readonly Action[],
    parent?: BranchReference,
  ): void {
    function addGap(index: number, coversRow = false): void {
      const isOrigin = index > 0 && list[index - 1].id === movedActionId;
      const depth = ancestors.length;
      gaps.push({ position: { parent, index }, depth, rowIndex: rows.length, coversRow, isOrigin });
    }

    list.forEach((action, index) => {
      const isMoved = action.id === movedActionId;
      if (!isMoved) addGap(index);
      rows.push({ kind: 'action', key: action.id, ancestors, action });
      if (!isMoved) addBranches(action, ancestors);
    });

    const isEmpty = list.every(({ id }) => id === movedActionId);
    const isInsertionPoint =
      parent?.actionId === insertionBranch?.actionId && parent?.branch === insertionBranch?.branch;
    const hasPlaceholder = parent !== undefined && (isEmpty || isInsertionPoint);
    addGap(list.length, hasPlaceholder);
    if (!hasPlaceholder) return;
    const key = `${parent.actionId}/${parent.branch}`;
    rows.push({ kind: 'placeholder', key, ancestors, branch: parent, isInsertionPoint });
  }

  addList(actions, []);
  return { rows, gaps };
}

/**
 * Returns the position one step above (`step` -1) or below (1) the action, which may be inside a
 * neighbouring block or outside its own. Undefined at either end of the event.
 */
export function findAdjacentPosition(
  actions: readonly Action[],
  actionId: string,
  step: -1 | 1,
): ListPosition | undefined {
  const { gaps } = buildOutline(actions, { movedActionId: actionId });
  return gaps[gaps.findIndex((gap) => gap.isOrigin) + step]?.position;
}
