import type { StarterSprite } from '../../types';
import coin1 from './coin_1.png';
import coin2 from './coin_2.png';
import coin3 from './coin_3.png';
import coin4 from './coin_4.png';
import coinPreview from './coin_preview.png';
import gem1 from './gem_1.png';
import gem2 from './gem_2.png';
import gem3 from './gem_3.png';
import gem4 from './gem_4.png';
import gemPreview from './gem_preview.png';
import heart1 from './heart_1.png';
import heart2 from './heart_2.png';
import heartPreview from './heart_preview.png';
import key1 from './key_1.png';
import key2 from './key_2.png';
import key3 from './key_3.png';
import key4 from './key_4.png';
import keyPreview from './key_preview.png';
import potion1 from './potion_1.png';
import potion2 from './potion_2.png';
import potion3 from './potion_3.png';
import potion4 from './potion_4.png';
import potionPreview from './potion_preview.png';
import sword1 from './sword_1.png';
import sword2 from './sword_2.png';
import sword3 from './sword_3.png';
import sword4 from './sword_4.png';
import swordPreview from './sword_preview.png';
import star1 from './star_1.png';
import star2 from './star_2.png';
import star3 from './star_3.png';
import star4 from './star_4.png';
import starPreview from './star_preview.png';
import apple1 from './apple_1.png';
import apple2 from './apple_2.png';
import applePreview from './apple_preview.png';
import cherries1 from './cherries_1.png';
import cherries2 from './cherries_2.png';
import cherriesPreview from './cherries_preview.png';
import banana1 from './banana_1.png';
import banana2 from './banana_2.png';
import bananaPreview from './banana_preview.png';
import watermelon1 from './watermelon_1.png';
import watermelon2 from './watermelon_2.png';
import watermelonPreview from './watermelon_preview.png';

export const ITEM_SPRITES: readonly StarterSprite[] = [
  {
    name: 'coin',
    label: 'Coin',
    category: 'items',
    frames: [coin1, coin1, coin2, coin3, coin4],
    preview: coinPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 9,
    collisionBox: { x: 6, y: 4, width: 18, height: 22 },
  },
  {
    name: 'gem',
    label: 'Gem',
    category: 'items',
    frames: [gem1, gem1, gem1, gem2, gem3, gem4],
    preview: gemPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 4, y: 6, width: 24, height: 20 },
  },
  {
    name: 'heart',
    label: 'Heart',
    category: 'items',
    frames: [heart1, heart2],
    preview: heartPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 3,
    collisionBox: { x: 2, y: 4, width: 26, height: 22 },
  },
  {
    name: 'key',
    label: 'Key',
    category: 'items',
    frames: [key1, key1, key1, key2, key3, key4],
    preview: keyPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 0, y: 8, width: 30, height: 16 },
  },
  {
    name: 'potion',
    label: 'Potion',
    category: 'items',
    frames: [potion1, potion2, potion3, potion4],
    preview: potionPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 5,
    collisionBox: { x: 4, y: 2, width: 24, height: 28 },
  },
  {
    name: 'sword',
    label: 'Sword',
    category: 'items',
    frames: [sword1, sword1, sword1, sword2, sword3, sword4],
    preview: swordPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 2, y: 2, width: 28, height: 28 },
  },
  {
    name: 'star',
    label: 'Star',
    category: 'items',
    frames: [star1, star1, star1, star2, star3, star4],
    preview: starPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 0, y: 2, width: 30, height: 28 },
  },
  {
    name: 'apple',
    label: 'Apple',
    category: 'items',
    frames: [apple1, apple2],
    preview: applePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 3,
    collisionBox: { x: 4, y: 4, width: 24, height: 24 },
  },
  {
    name: 'cherries',
    label: 'Cherries',
    category: 'items',
    frames: [cherries1, cherries2],
    preview: cherriesPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 3,
    collisionBox: { x: 2, y: 2, width: 26, height: 26 },
  },
  {
    name: 'banana',
    label: 'Banana',
    category: 'items',
    frames: [banana1, banana2],
    preview: bananaPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 3,
    collisionBox: { x: 2, y: 4, width: 28, height: 24 },
  },
  {
    name: 'watermelon',
    label: 'Watermelon',
    category: 'items',
    frames: [watermelon1, watermelon2],
    preview: watermelonPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 3,
    collisionBox: { x: 0, y: 6, width: 32, height: 20 },
  },
];
