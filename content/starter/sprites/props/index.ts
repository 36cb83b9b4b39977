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
];
