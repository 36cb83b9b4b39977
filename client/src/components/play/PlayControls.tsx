import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { IconButton, type IconName } from '../shared';
import { usePlayNavigation } from './usePlayNavigation';

export interface PlayControl {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function useExitControl(): PlayControl {
  return { icon: 'close', label: 'Exit', onPress: usePlayNavigation().exitGame };
}

/** Returns the distances of the controls from the window's edges. */
export function useControlsPosition(): { top: number; right: number } {
  const insets = useSafeAreaInsets();
  return { top: Math.max(insets.top, SPACING.md), right: Math.max(insets.right, SPACING.md) };
}

/** The row of buttons in the top-right corner. */
export function PlayControls({ controls }: { controls: readonly PlayControl[] }) {
  const styles = useStyles();
  const position = useControlsPosition();
  return (
    <View style={[styles.controls, position]}>
      {controls.map((control) => (
        <IconButton key={control.label} {...control} color="onScrim" />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.scrim,
  },
}));
