import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { Play } from '../components/play';
import type { ScreenProps } from '../navigation/routes';

/** Full screen, in the game's orientation. A swipe belongs to the game, not to the navigator. */
export function getPlayScreenOptions({ route }: ScreenProps<'Play'>): NativeStackNavigationOptions {
  return {
    orientation: route.params.orientation,
    animation: 'fade',
    gestureEnabled: false,
    statusBarHidden: true,
    navigationBarHidden: true,
    autoHideHomeIndicator: true,
  };
}

export function PlayScreen({ route }: ScreenProps<'Play'>) {
  return <Play roomId={route.params.roomId} />;
}
