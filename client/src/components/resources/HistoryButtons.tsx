import { Keyboard } from 'react-native';

import { useEditHistory } from '../../stores/useEditHistory';
import { IconButton } from '../shared';

interface HistoryButtonsProps {
  /** Lets an editor finish its pending edits before it runs Undo or Redo. */
  runCommand?: (command: () => void) => void;
}

export function HistoryButtons({ runCommand = (command) => command() }: HistoryButtonsProps) {
  const { canUndo, canRedo, undoEdit, redoEdit } = useEditHistory();

  // A focused field shows what was typed, not the stored value, until it loses focus.
  function runAfterBlur(command: () => void): void {
    Keyboard.dismiss();
    runCommand(command);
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
