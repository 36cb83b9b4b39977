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
import heroDown1 from './hero_down_1.png';
import heroDown2 from './hero_down_2.png';
import heroDown3 from './hero_down_3.png';
import heroDownPreview from './hero_down_preview.png';
import heroUp1 from './hero_up_1.png';
import heroUp2 from './hero_up_2.png';
import heroUp3 from './hero_up_3.png';
import heroUpPreview from './hero_up_preview.png';
import heroSide1 from './hero_side_1.png';
import heroSide2 from './hero_side_2.png';
import heroSide3 from './hero_side_3.png';
import heroSidePreview from './hero_side_preview.png';
import bird1 from './bird_1.png';
import bird2 from './bird_2.png';
import bird3 from './bird_3.png';
import birdPreview from './bird_preview.png';
import robot1 from './robot_1.png';
import robot2 from './robot_2.png';
import robot3 from './robot_3.png';
import robotPreview from './robot_preview.png';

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
  {
    name: 'hero_down',
    label: 'Hero walking down',
    category: 'characters',
    frames: [heroDown1, heroDown2, heroDown1, heroDown3],
    preview: heroDownPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 6, y: 8, width: 20, height: 24 },
  },
  {
    name: 'hero_up',
    label: 'Hero walking up',
    category: 'characters',
    frames: [heroUp1, heroUp2, heroUp1, heroUp3],
    preview: heroUpPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 6, y: 8, width: 20, height: 24 },
  },
  {
    name: 'hero_side',
    label: 'Hero walking sideways',
    category: 'characters',
    frames: [heroSide1, heroSide2, heroSide1, heroSide3],
    preview: heroSidePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 6, y: 8, width: 20, height: 24 },
  },
  {
    name: 'bird',
    label: 'Bird',
    category: 'characters',
    frames: [bird1, bird2, bird3, bird2],
    preview: birdPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 10,
    collisionBox: { x: 6, y: 8, width: 20, height: 18 },
  },
  {
    name: 'robot',
    label: 'Robot',
    category: 'characters',
    frames: [robot1, robot2, robot1, robot3],
    preview: robotPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 6, y: 4, width: 20, height: 28 },
  },
];
