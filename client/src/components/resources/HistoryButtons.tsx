import { Keyboard } from 'react-native';

import { useEditHistory } from '../../stores/useEditHistory';
import { IconButton } from '../shared';

export function HistoryButtons() {
  const { canUndo, canRedo, undoEdit, redoEdit } = useEditHistory();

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
