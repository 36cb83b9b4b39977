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
];
