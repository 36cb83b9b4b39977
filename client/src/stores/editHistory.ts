import type { Project } from '@spritefold/core';

export const MAX_UNDO_STEP_COUNT = 200;

/** Snapshots share everything that an edit left unchanged, so they are cheap to keep. */
export interface EditHistory {
  project: Project;
  undoStack: readonly Project[];
  redoStack: readonly Project[];
  /** The merge key of the edit that produced `project`. */
  mergeKey?: string;
}

export function createHistory(project: Project): EditHistory {
  return { project, undoStack: [], redoStack: [] };
}

/** Consecutive edits with the same `mergeKey` form one undo step. */
export function recordEdit(history: EditHistory, project: Project, mergeKey?: string): EditHistory {
  if (project === history.project) return history;
  const isSameStep = mergeKey !== undefined && mergeKey === history.mergeKey;
  const undoStack = isSameStep
    ? history.undoStack
    : [...history.undoStack, history.project].slice(-MAX_UNDO_STEP_COUNT);
  return { project, undoStack, redoStack: [], mergeKey };
}

export function undoStep(history: EditHistory): EditHistory {
  const project = history.undoStack.at(-1);
  if (!project) return history;
  return {
    project,
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, history.project],
  };
}

export function redoStep(history: EditHistory): EditHistory {
  const project = history.redoStack.at(-1);
  if (!project) return history;
  return {
    project,
    undoStack: [...history.undoStack, history.project],
    redoStack: history.redoStack.slice(0, -1),
  };
}
