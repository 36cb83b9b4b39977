import type { ImageContentPosition } from 'expo-image';

/** A wide level usually starts at its left, and a tall one has most of its content above the middle. */
export const ROOM_CROP_POSITION: ImageContentPosition = { left: 0, top: '35%' };
