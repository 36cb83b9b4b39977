import type { StarterSprite } from '../../types';
import slime1 from './slime_1.png';
import slime2 from './slime_2.png';
import slime3 from './slime_3.png';
import slimePreview from './slime_preview.png';
import bat1 from './bat_1.png';
import bat2 from './bat_2.png';
import bat3 from './bat_3.png';
import batPreview from './bat_preview.png';
import bee1 from './bee_1.png';
import bee2 from './bee_2.png';
import beePreview from './bee_preview.png';
import crab1 from './crab_1.png';
import crab2 from './crab_2.png';
import crabPreview from './crab_preview.png';
import ghost1 from './ghost_1.png';
import ghost2 from './ghost_2.png';
import ghost3 from './ghost_3.png';
import ghostPreview from './ghost_preview.png';
import skeleton1 from './skeleton_1.png';
import skeleton2 from './skeleton_2.png';
import skeletonPreview from './skeleton_preview.png';

export const ENEMY_SPRITES: readonly StarterSprite[] = [
  {
    name: 'slime',
    label: 'Slime',
    category: 'enemies',
    frames: [slime1, slime2, slime1, slime3],
    preview: slimePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 6,
    collisionBox: { x: 2, y: 14, width: 28, height: 18 },
  },
  {
    name: 'bat',
    label: 'Bat',
    category: 'enemies',
    frames: [bat1, bat2, bat3, bat2],
    preview: batPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 10,
    collisionBox: { x: 6, y: 8, width: 20, height: 18 },
  },
  {
    name: 'bee',
    label: 'Bee',
    category: 'enemies',
    frames: [bee1, bee2],
    preview: beePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 12,
    collisionBox: { x: 4, y: 10, width: 24, height: 18 },
  },
  {
    name: 'crab',
    label: 'Crab',
    category: 'enemies',
    frames: [crab1, crab2],
    preview: crabPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 5,
    collisionBox: { x: 4, y: 14, width: 24, height: 18 },
  },
  {
    name: 'ghost',
    label: 'Ghost',
    category: 'enemies',
    frames: [ghost1, ghost2, ghost1, ghost3],
    preview: ghostPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 5,
    collisionBox: { x: 6, y: 4, width: 20, height: 24 },
  },
  {
    name: 'skeleton',
    label: 'Skeleton',
    category: 'enemies',
    frames: [skeleton1, skeleton2],
    preview: skeletonPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 5,
    collisionBox: { x: 6, y: 4, width: 20, height: 28 },
  },
];
