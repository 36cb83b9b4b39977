import { useAppServices } from '../services/AppServicesContext';
import { dismissToast, showToast, useFeedbackStore } from '../stores/feedbackStore';
import type { ProjectEdit } from '../stores/projectStore';
import { useApplyEdit } from '../stores/useProject';

/** Returns a function that applies a destructive edit, then shows `message` with an Undo button. */
export function useUndoableEdit(): (edit: ProjectEdit, message: string) => void {
  const applyEdit = useApplyEdit();
  const { projectStore } = useAppServices();

  return (edit, message) => {
    if (!applyEdit(edit)) return;
    const { opened, undoEdit } = projectStore.getState();
    const undoButton = { label: 'Undo', onPress: undoEdit };
    showToast(message, undoButton);

    // After another edit or an Undo from the header, the button would undo something else.
    const unsubscribe = projectStore.subscribe((state) => {
      if (state.opened?.history === opened?.history) return;
      unsubscribe();
      if (useFeedbackStore.getState().toast?.action === undoButton) dismissToast();
    });
  };
}
