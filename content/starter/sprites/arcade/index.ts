import type { StarterSprite } from '../../types';
import paddle from './paddle.png';
import paddlePreview from './paddle_preview.png';
import ball from './ball.png';
import ballPreview from './ball_preview.png';
import brickRed from './brick_red.png';
import brickRedPreview from './brick_red_preview.png';
import brickOrange from './brick_orange.png';
import brickOrangePreview from './brick_orange_preview.png';
import brickYellow from './brick_yellow.png';
import brickYellowPreview from './brick_yellow_preview.png';
import brickGreen from './brick_green.png';
import brickGreenPreview from './brick_green_preview.png';
import brickBlue from './brick_blue.png';
import brickBluePreview from './brick_blue_preview.png';
import brickPurple from './brick_purple.png';
import brickPurplePreview from './brick_purple_preview.png';
import brickSteel from './brick_steel.png';
import brickSteelPreview from './brick_steel_preview.png';
import balloonRed1 from './balloon_red_1.png';
import balloonRed2 from './balloon_red_2.png';
import balloonRedPreview from './balloon_red_preview.png';
import balloonYellow1 from './balloon_yellow_1.png';
import balloonYellow2 from './balloon_yellow_2.png';
import balloonYellowPreview from './balloon_yellow_preview.png';
import balloonGreen1 from './balloon_green_1.png';
import balloonGreen2 from './balloon_green_2.png';
import balloonGreenPreview from './balloon_green_preview.png';
import balloonBlue1 from './balloon_blue_1.png';
import balloonBlue2 from './balloon_blue_2.png';
import balloonBluePreview from './balloon_blue_preview.png';
import mole1 from './mole_1.png';
import mole2 from './mole_2.png';
import mole3 from './mole_3.png';
import mole4 from './mole_4.png';
import molePreview from './mole_preview.png';
import moleHole from './mole_hole.png';
import moleHolePreview from './mole_hole_preview.png';
import bomb1 from './bomb_1.png';
import bomb2 from './bomb_2.png';
import bombPreview from './bomb_preview.png';

export const ARCADE_SPRITES: readonly StarterSprite[] = [
  {
    name: 'paddle',
    label: 'Paddle',
    category: 'arcade',
    frames: [paddle],
    preview: paddlePreview,
    width: 96,
    height: 16,
    originX: 48,
    originY: 8,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 96, height: 16 },
  },
  {
    name: 'ball',
    label: 'Ball',
    category: 'arcade',
    frames: [ball],
    preview: ballPreview,
    width: 16,
    height: 16,
    originX: 8,
    originY: 8,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 16, height: 16 },
  },
  {
    name: 'brick_red',
    label: 'Red brick',
    category: 'arcade',
    frames: [brickRed],
    preview: brickRedPreview,
    width: 64,
    height: 24,
    originX: 32,
    originY: 12,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 64, height: 24 },
  },
  {
    name: 'brick_orange',
    label: 'Orange brick',
    category: 'arcade',
    frames: [brickOrange],
    preview: brickOrangePreview,
    width: 64,
    height: 24,
    originX: 32,
    originY: 12,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 64, height: 24 },
  },
  {
    name: 'brick_yellow',
    label: 'Yellow brick',
    category: 'arcade',
    frames: [brickYellow],
    preview: brickYellowPreview,
    width: 64,
    height: 24,
    originX: 32,
    originY: 12,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 64, height: 24 },
  },
  {
    name: 'brick_green',
    label: 'Green brick',
    category: 'arcade',
    frames: [brickGreen],
    preview: brickGreenPreview,
    width: 64,
    height: 24,
    originX: 32,
    originY: 12,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 64, height: 24 },
  },
  {
    name: 'brick_blue',
    label: 'Blue brick',
    category: 'arcade',
    frames: [brickBlue],
    preview: brickBluePreview,
    width: 64,
    height: 24,
    originX: 32,
    originY: 12,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 64, height: 24 },
  },
  {
    name: 'brick_purple',
    label: 'Purple brick',
    category: 'arcade',
    frames: [brickPurple],
    preview: brickPurplePreview,
    width: 64,
    height: 24,
    originX: 32,
    originY: 12,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 64, height: 24 },
  },
  {
    name: 'brick_steel',
    label: 'Steel brick',
    category: 'arcade',
    frames: [brickSteel],
    preview: brickSteelPreview,
    width: 64,
    height: 24,
    originX: 32,
    originY: 12,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 64, height: 24 },
  },
  {
    name: 'balloon_red',
    label: 'Red balloon',
    category: 'arcade',
    frames: [balloonRed1, balloonRed2],
    preview: balloonRedPreview,
    width: 32,
    height: 48,
    originX: 16,
    originY: 24,
    animFps: 3,
    collisionBox: { x: 2, y: 0, width: 28, height: 32 },
  },
  {
    name: 'balloon_yellow',
    label: 'Yellow balloon',
    category: 'arcade',
    frames: [balloonYellow1, balloonYellow2],
    preview: balloonYellowPreview,
    width: 32,
    height: 48,
    originX: 16,
    originY: 24,
    animFps: 3,
    collisionBox: { x: 2, y: 0, width: 28, height: 32 },
  },
  {
    name: 'balloon_green',
    label: 'Green balloon',
    category: 'arcade',
    frames: [balloonGreen1, balloonGreen2],
    preview: balloonGreenPreview,
    width: 32,
    height: 48,
    originX: 16,
    originY: 24,
    animFps: 3,
    collisionBox: { x: 2, y: 0, width: 28, height: 32 },
  },
  {
    name: 'balloon_blue',
    label: 'Blue balloon',
    category: 'arcade',
    frames: [balloonBlue1, balloonBlue2],
    preview: balloonBluePreview,
    width: 32,
    height: 48,
    originX: 16,
    originY: 24,
    animFps: 3,
    collisionBox: { x: 2, y: 0, width: 28, height: 32 },
  },
  {
    name: 'mole',
    label: 'Mole',
    category: 'arcade',
    frames: [mole1, mole2, mole3, mole4, mole4, mole4, mole4, mole2],
    preview: molePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 2, y: 2, width: 28, height: 30 },
  },
  {
    name: 'mole_hole',
    label: 'Mole hole',
    category: 'arcade',
    frames: [moleHole],
    preview: moleHolePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 14, width: 32, height: 18 },
  },
  {
    name: 'bomb',
    label: 'Bomb',
    category: 'arcade',
    frames: [bomb1, bomb2],
    preview: bombPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 2, y: 8, width: 24, height: 22 },
  },
];
