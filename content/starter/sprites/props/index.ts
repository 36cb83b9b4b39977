import type { StarterSprite } from '../../types';
import spikes from './spikes.png';
import spikesPreview from './spikes_preview.png';
import spring1 from './spring_1.png';
import spring2 from './spring_2.png';
import spring3 from './spring_3.png';
import springPreview from './spring_preview.png';
import flag1 from './flag_1.png';
import flag2 from './flag_2.png';
import flag3 from './flag_3.png';
import flagPreview from './flag_preview.png';
import door from './door.png';
import doorPreview from './door_preview.png';
import doorOpen from './door_open.png';
import doorOpenPreview from './door_open_preview.png';
import chest from './chest.png';
import chestPreview from './chest_preview.png';
import chestOpen from './chest_open.png';
import chestOpenPreview from './chest_open_preview.png';
import torch1 from './torch_1.png';
import torch2 from './torch_2.png';
import torch3 from './torch_3.png';
import torchPreview from './torch_preview.png';
import portal1 from './portal_1.png';
import portal2 from './portal_2.png';
import portal3 from './portal_3.png';
import portal4 from './portal_4.png';
import portalPreview from './portal_preview.png';

export const PROP_SPRITES: readonly StarterSprite[] = [
  {
    name: 'spikes',
    label: 'Spikes',
    category: 'props',
    frames: [spikes],
    preview: spikesPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 2, y: 20, width: 28, height: 12 },
  },
  {
    name: 'spring',
    label: 'Spring',
    category: 'props',
    frames: [spring1, spring2, spring1, spring3],
    preview: springPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 6,
    collisionBox: { x: 2, y: 12, width: 28, height: 20 },
  },
  {
    name: 'flag',
    label: 'Flag',
    category: 'props',
    frames: [flag1, flag2, flag1, flag3],
    preview: flagPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 6,
    collisionBox: { x: 2, y: 0, width: 28, height: 32 },
  },
  {
    name: 'door',
    label: 'Door',
    category: 'props',
    frames: [door],
    preview: doorPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'door_open',
    label: 'Open door',
    category: 'props',
    frames: [doorOpen],
    preview: doorOpenPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'chest',
    label: 'Chest',
    category: 'props',
    frames: [chest],
    preview: chestPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 4, width: 32, height: 28 },
  },
  {
    name: 'chest_open',
    label: 'Open chest',
    category: 'props',
    frames: [chestOpen],
    preview: chestOpenPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 2, width: 32, height: 30 },
  },
  {
    name: 'torch',
    label: 'Torch',
    category: 'props',
    frames: [torch1, torch2, torch3],
    preview: torchPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 8, y: 0, width: 16, height: 32 },
  },
  {
    name: 'portal',
    label: 'Portal',
    category: 'props',
    frames: [portal1, portal2, portal3, portal4],
    preview: portalPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 2, y: 0, width: 28, height: 32 },
  },
];
