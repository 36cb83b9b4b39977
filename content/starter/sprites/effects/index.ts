import type { StarterSprite } from '../../types';
import explosion1 from './explosion_1.png';
import explosion2 from './explosion_2.png';
import explosion3 from './explosion_3.png';
import explosion4 from './explosion_4.png';
import explosion5 from './explosion_5.png';
import explosion6 from './explosion_6.png';
import explosionPreview from './explosion_preview.png';
import sparkle1 from './sparkle_1.png';
import sparkle2 from './sparkle_2.png';
import sparkle3 from './sparkle_3.png';
import sparkle4 from './sparkle_4.png';
import sparkle5 from './sparkle_5.png';
import sparklePreview from './sparkle_preview.png';
import smoke1 from './smoke_1.png';
import smoke2 from './smoke_2.png';
import smoke3 from './smoke_3.png';
import smoke4 from './smoke_4.png';
import smoke5 from './smoke_5.png';
import smokePreview from './smoke_preview.png';

export const EFFECT_SPRITES: readonly StarterSprite[] = [
  {
    name: 'explosion',
    label: 'Explosion',
    category: 'effects',
    frames: [explosion1, explosion2, explosion3, explosion4, explosion5, explosion6],
    preview: explosionPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 15,
    collisionBox: { x: 2, y: 2, width: 28, height: 28 },
  },
  {
    name: 'sparkle',
    label: 'Sparkle',
    category: 'effects',
    frames: [sparkle1, sparkle2, sparkle3, sparkle4, sparkle5],
    preview: sparklePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 14,
    collisionBox: { x: 2, y: 2, width: 28, height: 28 },
  },
  {
    name: 'smoke',
    label: 'Puff of smoke',
    category: 'effects',
    frames: [smoke1, smoke2, smoke3, smoke4, smoke5],
    preview: smokePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 14,
    collisionBox: { x: 2, y: 2, width: 28, height: 28 },
  },
];
