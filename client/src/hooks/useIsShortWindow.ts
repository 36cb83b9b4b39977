import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** Returns true on a small phone, where layouts save vertical space. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
