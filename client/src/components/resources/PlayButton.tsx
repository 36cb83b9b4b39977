import { StyleSheet } from 'react-native';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { SPACING } from '../../theme';
import { IconButton } from '../shared';

interface PlayButtonProps {
  /** Starts in this room instead of the first. */
  roomId?: string;
  /** Lets an editor finish its pending edits before the game starts. */
  runCommand?: (command: () => void) => void;
}

export function PlayButton({ roomId, runCommand = (command) => command() }: PlayButtonProps) {
  const { playGame } = useEditorNavigation();
  return (
    <IconButton
      icon="play"
      label="Play"
      variant="primary"
      onPress={() => runCommand(() => playGame(roomId))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: SPACING.xs },
});
