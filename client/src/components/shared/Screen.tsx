import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { createThemedStyles } from '../../theme';
import { NotSavedBanner } from './NotSavedBanner';

interface ScreenProps {
  children: ReactNode;
}

/**
 * The root of a screen. It stays clear of the status bar and ends above the keyboard. Its last
 * child keeps clear of the home bar, as `BottomBar` and `FormScrollView` do.
 */
export function Screen({ children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: useKeyboardHeight(),
  };
  const isFocused = useIsFocused();

  return (
    // A collapsable view would detach and reattach its children whenever `pointerEvents` changes.
    <View
      collapsable={false}
      style={[styles.screen, padding, !isFocused && styles.unfocusedScreen]}
    >
      <NotSavedBanner />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The second tap of a double tap arrives during the transition to the next screen.
  unfocusedScreen: { pointerEvents: 'none' },
}));
