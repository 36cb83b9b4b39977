import type { StarterSprite } from '../../types';
import bush from './bush.png';
import bushPreview from './bush_preview.png';
import tree from './tree.png';
import treePreview from './tree_preview.png';
import flower1 from './flower_1.png';
import flower2 from './flower_2.png';
import flowerPreview from './flower_preview.png';
import mushroom from './mushroom.png';
import mushroomPreview from './mushroom_preview.png';
import rock from './rock.png';
import rockPreview from './rock_preview.png';
import signpost from './signpost.png';
import signpostPreview from './signpost_preview.png';
import cloud from './cloud.png';
import cloudPreview from './cloud_preview.png';

export const SCENERY_SPRITES: readonly StarterSprite[] = [
  {
    name: 'bush',
    label: 'Bush',
    category: 'scenery',
    frames: [bush],
    preview: bushPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 10, width: 32, height: 22 },
  },
  {
    name: 'tree',
    label: 'Tree',
    category: 'scenery',
    frames: [tree],
    preview: treePreview,
    width: 64,
    height: 64,
    originX: 32,
    originY: 32,
    animFps: 0,
    collisionBox: { x: 2, y: 0, width: 60, height: 64 },
  },
  {
    name: 'flower',
    label: 'Flower',
    category: 'scenery',
    frames: [flower1, flower2],
    preview: flowerPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 2,
    collisionBox: { x: 6, y: 8, width: 18, height: 24 },
  },
  {
    name: 'mushroom',
    label: 'Mushroom',
    category: 'scenery',
    frames: [mushroom],
    preview: mushroomPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 4, y: 10, width: 24, height: 22 },
  },
  {
    name: 'rock',
    label: 'Rock',
    category: 'scenery',
    frames: [rock],
    preview: rockPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 2, y: 12, width: 28, height: 20 },
  },
  {
    name: 'signpost',
    label: 'Sign',
    category: 'scenery',
    frames: [signpost],
    preview: signpostPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 2, y: 6, width: 28, height: 26 },
  },
  {
    name: 'cloud',
    label: 'Cloud',
    category: 'scenery',
    frames: [cloud],
    preview: cloudPreview,
    width: 64,
    height: 32,
    originX: 32,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 64, height: 30 },
  },
];
