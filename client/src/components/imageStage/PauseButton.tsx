import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { IconButton } from '../shared';

interface PauseButtonProps {
  isPaused: boolean;
  onPress: () => void;
}

/** Sits in the top-right corner of a preview. */
export function PauseButton({ isPaused, onPress }: PauseButtonProps) {
  return (
    <IconButton
      icon={isPaused ? 'play-outline' : 'pause'}
      label={isPaused ? 'Resume preview' : 'Pause preview'}
      variant="secondary"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
