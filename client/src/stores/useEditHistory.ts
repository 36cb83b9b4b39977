import { useShallow } from 'zustand/react/shallow';

import { getOpenedProject } from './projectStore';
import { useProjectStore } from './useProject';

interface HistoryControls {
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

export function useEditHistory(): HistoryControls {
  return useProjectStore(
    useShallow((state) => {
      const { undoStack, redoStack } = getOpenedProject(state).history;
      const { undoEdit, redoEdit } = state;
      return { canUndo: undoStack.length > 0, canRedo: redoStack.length > 0, undoEdit, redoEdit };
    }),
  );
}
