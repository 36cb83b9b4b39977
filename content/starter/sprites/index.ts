import type { StarterSprite } from '../types';
import { ARCADE_SPRITES } from './arcade';
import { CHARACTER_SPRITES } from './characters';
import { EFFECT_SPRITES } from './effects';
import { ENEMY_SPRITES } from './enemies';
import { INTERFACE_SPRITES } from './interface';
import { ITEM_SPRITES } from './items';
import { PROP_SPRITES } from './props';
import { SCENERY_SPRITES } from './scenery';
import { SPACE_SPRITES } from './space';
import { TILE_SPRITES } from './tiles';

/** In display order, grouped by category. */
export const STARTER_SPRITES: readonly StarterSprite[] = [
  ...CHARACTER_SPRITES,
  ...ENEMY_SPRITES,
  ...ITEM_SPRITES,
  ...TILE_SPRITES,
  ...PROP_SPRITES,
  ...SCENERY_SPRITES,
  ...SPACE_SPRITES,
  ...ARCADE_SPRITES,
  ...EFFECT_SPRITES,
  ...INTERFACE_SPRITES,
];
