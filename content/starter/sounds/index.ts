import type { StarterSound } from '../types';
import { SOUND_EFFECTS } from './effects';
import { MUSIC_LOOPS } from './music';

/** In display order, grouped by kind. */
export const STARTER_SOUNDS: readonly StarterSound[] = [...SOUND_EFFECTS, ...MUSIC_LOOPS];
