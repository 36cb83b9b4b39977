import { Keyboard } from 'react-native';

import { getOpenedProject } from '../../stores/projectStore';
import { useProjectStore } from '../../stores/useProject';
import { IconButton } from '../shared';

export function HistoryButtons() {
  const canUndo = useProjectStore((state) => getOpenedProject(state).history.undoStack.length > 0);
  const canRedo = useProjectStore((state) => getOpenedProject(state).history.redoStack.length > 0);
  const undoEdit = useProjectStore((state) => state.undoEdit);
  const redoEdit = useProjectStore((state) => state.redoEdit);

  // A focused field shows what was typed, not the stored value, until it loses focus.
  function runAfterBlur(command: () => void): void {
    Keyboard.dismiss();
    command();
  }

  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => runAfterBlur(undoEdit)}
      />
      <IconButton
        icon="redo"
        label="Redo"
        isDisabled={!canRedo}
        onPress={() => runAfterBlur(redoEdit)}
      />
    </>
  );
}
