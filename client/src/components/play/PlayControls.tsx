import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { IconButton } from '../shared';
import { usePlayNavigation } from './usePlayNavigation';

/** The buttons in the top-right corner: `children`, followed by Exit. */
export function PlayControls({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { exitGame } = usePlayNavigation();
  const position = {
    top: Math.max(insets.top, SPACING.md),
    right: Math.max(insets.right, SPACING.md),
  };
  return (
    <View style={[styles.controls, position]}>
      {children}
      <IconButton icon="close" label="Exit" color="onScrim" onPress={exitGame} />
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
