import type { StarterSprite } from '../../types';
import foxIdle1 from './fox_idle_1.png';
import foxIdle2 from './fox_idle_2.png';
import foxIdle3 from './fox_idle_3.png';
import foxIdlePreview from './fox_idle_preview.png';
import foxRun1 from './fox_run_1.png';
import foxRun2 from './fox_run_2.png';
import foxRun3 from './fox_run_3.png';
import foxRun4 from './fox_run_4.png';
import foxRunPreview from './fox_run_preview.png';
import foxJump from './fox_jump.png';
import foxJumpPreview from './fox_jump_preview.png';

export const CHARACTER_SPRITES: readonly StarterSprite[] = [
  {
    name: 'fox_idle',
    label: 'Fox',
    category: 'characters',
    frames: [foxIdle1, foxIdle1, foxIdle2, foxIdle2, foxIdle1, foxIdle3, foxIdle2, foxIdle2],
    preview: foxIdlePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 6,
    collisionBox: { x: 6, y: 4, width: 20, height: 28 },
  },
  {
    name: 'fox_run',
    label: 'Fox running',
    category: 'characters',
    frames: [foxRun1, foxRun2, foxRun3, foxRun4],
    preview: foxRunPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 10,
    collisionBox: { x: 6, y: 4, width: 20, height: 28 },
  },
  {
    name: 'fox_jump',
    label: 'Fox jumping',
    category: 'characters',
    frames: [foxJump],
    preview: foxJumpPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 6, y: 4, width: 20, height: 28 },
  },
];
