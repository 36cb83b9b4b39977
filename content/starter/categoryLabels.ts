import type { StarterBackgroundCategory, StarterSpriteCategory } from './types';

type StarterCategory = StarterSpriteCategory | StarterBackgroundCategory;

export const STARTER_CATEGORY_LABELS: Record<StarterCategory, string> = {
  characters: 'Characters',
  enemies: 'Enemies',
  items: 'Pick-ups',
  tiles: 'Ground and walls',
  props: 'Props',
  scenery: 'Scenery',
  space: 'Space',
  arcade: 'Arcade',
  effects: 'Effects',
  interface: 'Buttons',
  scenes: 'Scenes',
  textures: 'Textures',
};
