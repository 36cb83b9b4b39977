import type { StarterSprite } from '../../types';
import buttonPlay from './button_play.png';
import buttonPlayPreview from './button_play_preview.png';
import buttonPause from './button_pause.png';
import buttonPausePreview from './button_pause_preview.png';
import buttonRetry from './button_retry.png';
import buttonRetryPreview from './button_retry_preview.png';
import buttonHome from './button_home.png';
import buttonHomePreview from './button_home_preview.png';
import buttonLeft from './button_left.png';
import buttonLeftPreview from './button_left_preview.png';
import buttonRight from './button_right.png';
import buttonRightPreview from './button_right_preview.png';
import buttonUp from './button_up.png';
import buttonUpPreview from './button_up_preview.png';
import buttonDown from './button_down.png';
import buttonDownPreview from './button_down_preview.png';

export const INTERFACE_SPRITES: readonly StarterSprite[] = [
  {
    name: 'button_play',
    label: 'Play button',
    category: 'interface',
    frames: [buttonPlay],
    preview: buttonPlayPreview,
    width: 48,
    height: 48,
    originX: 24,
    originY: 24,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 48, height: 48 },
  },
  {
    name: 'button_pause',
    label: 'Pause button',
    category: 'interface',
    frames: [buttonPause],
    preview: buttonPausePreview,
    width: 48,
    height: 48,
    originX: 24,
    originY: 24,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 48, height: 48 },
  },
  {
    name: 'button_retry',
    label: 'Retry button',
    category: 'interface',
    frames: [buttonRetry],
    preview: buttonRetryPreview,
    width: 48,
    height: 48,
    originX: 24,
    originY: 24,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 48, height: 48 },
  },
  {
    name: 'button_home',
    label: 'Home button',
    category: 'interface',
    frames: [buttonHome],
    preview: buttonHomePreview,
    width: 48,
    height: 48,
    originX: 24,
    originY: 24,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 48, height: 48 },
  },
  {
    name: 'button_left',
    label: 'Left button',
    category: 'interface',
    frames: [buttonLeft],
    preview: buttonLeftPreview,
    width: 48,
    height: 48,
    originX: 24,
    originY: 24,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 48, height: 48 },
  },
  {
    name: 'button_right',
    label: 'Right button',
    category: 'interface',
    frames: [buttonRight],
    preview: buttonRightPreview,
    width: 48,
    height: 48,
    originX: 24,
    originY: 24,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 48, height: 48 },
  },
  {
    name: 'button_up',
    label: 'Up button',
    category: 'interface',
    frames: [buttonUp],
    preview: buttonUpPreview,
    width: 48,
    height: 48,
    originX: 24,
    originY: 24,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 48, height: 48 },
  },
  {
    name: 'button_down',
    label: 'Down button',
    category: 'interface',
    frames: [buttonDown],
    preview: buttonDownPreview,
    width: 48,
    height: 48,
    originX: 24,
    originY: 24,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 48, height: 48 },
  },
];
