import { useCallback } from 'react';

import { showToast } from '../stores/feedbackStore';
import type { ProjectEdit } from '../stores/projectStore';
import { useApplyEdit, useProjectGetter, useProjectStore } from '../stores/useProject';

/** Returns a function that applies a destructive edit, then shows `message` with an Undo button. */
export function useUndoableEdit(): (edit: ProjectEdit, message: string) => void {
  const applyEdit = useApplyEdit();
  const getProject = useProjectGetter();
  const undoEdit = useProjectStore((state) => state.undoEdit);

  return useCallback(
    (edit, message) => {
      if (!applyEdit(edit)) return;
      const editedProject = getProject();
      // After another edit or an Undo from the header, the button would undo something else.
      const onPress = () => getProject() === editedProject && undoEdit();
      showToast(message, { label: 'Undo', onPress });
    },
    [applyEdit, getProject, undoEdit],
  );
}
