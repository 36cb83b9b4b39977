import { useWindowDimensions } from 'react-native';

/** Returns true in a landscape game, and on a turned tablet, which ignores the portrait lock. */
export function useIsLandscapeWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
