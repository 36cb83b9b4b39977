import type { StarterBackground } from '../types';
import { SCENE_BACKGROUNDS } from './scenes';
import { TEXTURE_BACKGROUNDS } from './textures';

/** In display order, grouped by category. */
export const STARTER_BACKGROUNDS: readonly StarterBackground[] = [
  ...SCENE_BACKGROUNDS,
  ...TEXTURE_BACKGROUNDS,
];
