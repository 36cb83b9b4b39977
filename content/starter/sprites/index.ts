import type { StarterSprite } from '../types';
import { CHARACTER_SPRITES } from './characters';
import { ENEMY_SPRITES } from './enemies';
import { ITEM_SPRITES } from './items';
import { PROP_SPRITES } from './props';
import { SCENERY_SPRITES } from './scenery';
import { TILE_SPRITES } from './tiles';

/** In display order, grouped by category. */
export const STARTER_SPRITES: readonly StarterSprite[] = [
  ...CHARACTER_SPRITES,
  ...ENEMY_SPRITES,
  ...ITEM_SPRITES,
  ...TILE_SPRITES,
  ...PROP_SPRITES,
  ...SCENERY_SPRITES,
];
