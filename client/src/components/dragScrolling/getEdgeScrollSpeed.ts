import { clamp } from 'react-native-reanimated';

const EDGE_ZONE_LENGTH = 56;
/** In points per second. */
const MAX_EDGE_SCROLL_SPEED = 900;

/** Returns points per second: negative near the viewport's start, positive near its end, else 0. */
export function getEdgeScrollSpeed(pointerOffset: number, viewportLength: number): number {
  'worklet';
  const zoneLength = Math.min(EDGE_ZONE_LENGTH, viewportLength / 4);
  const startOverlap = Math.max(0, zoneLength - pointerOffset);
  const endOverlap = Math.max(0, pointerOffset - (viewportLength - zoneLength));
  const fraction = clamp((endOverlap - startOverlap) / zoneLength, -1, 1);
  return fraction * Math.abs(fraction) * MAX_EDGE_SCROLL_SPEED;
}
