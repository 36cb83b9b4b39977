import { StyleSheet } from 'react-native';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { useEditHistory } from '../../stores/useEditHistory';
import { BottomBar, Button } from '../shared';

/** Takes the place of the keyboard's toolbar while the code is not being typed. */
export function IdleBar() {
  const { playGame } = useEditorNavigation();
  const { canRedo, redoEdit } = useEditHistory();
  return (
    <BottomBar>
      <Button
        icon="redo"
        label="Redo"
        variant="secondary"
        isDisabled={!canRedo}
        onPress={redoEdit}
      />
      <Button icon="play" label="Play" onPress={() => playGame()} style={styles.playButton} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  playButton: { flex: 1 },
});
