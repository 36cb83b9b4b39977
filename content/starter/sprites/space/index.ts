import type { StarterSprite } from '../../types';
import ship1 from './ship_1.png';
import ship2 from './ship_2.png';
import shipPreview from './ship_preview.png';
import alien1 from './alien_1.png';
import alien2 from './alien_2.png';
import alienPreview from './alien_preview.png';
import saucer1 from './saucer_1.png';
import saucer2 from './saucer_2.png';
import saucer3 from './saucer_3.png';
import saucerPreview from './saucer_preview.png';
import raider1 from './raider_1.png';
import raider2 from './raider_2.png';
import raiderPreview from './raider_preview.png';
import boss1 from './boss_1.png';
import boss2 from './boss_2.png';
import bossPreview from './boss_preview.png';
import asteroid from './asteroid.png';
import asteroidPreview from './asteroid_preview.png';
import laser1 from './laser_1.png';
import laser2 from './laser_2.png';
import laserPreview from './laser_preview.png';
import enemyLaser1 from './enemy_laser_1.png';
import enemyLaser2 from './enemy_laser_2.png';
import enemyLaserPreview from './enemy_laser_preview.png';
import powerUp1 from './power_up_1.png';
import powerUp2 from './power_up_2.png';
import powerUpPreview from './power_up_preview.png';

export const SPACE_SPRITES: readonly StarterSprite[] = [
  {
    name: 'ship',
    label: 'Spaceship',
    category: 'space',
    frames: [ship1, ship2],
    preview: shipPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 12,
    collisionBox: { x: 4, y: 6, width: 24, height: 20 },
  },
  {
    name: 'alien',
    label: 'Alien',
    category: 'space',
    frames: [alien1, alien2],
    preview: alienPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 4,
    collisionBox: { x: 2, y: 2, width: 28, height: 28 },
  },
  {
    name: 'saucer',
    label: 'Flying saucer',
    category: 'space',
    frames: [saucer1, saucer2, saucer3],
    preview: saucerPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 6,
    collisionBox: { x: 0, y: 4, width: 32, height: 24 },
  },
  {
    name: 'raider',
    label: 'Raider',
    category: 'space',
    frames: [raider1, raider2],
    preview: raiderPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 10,
    collisionBox: { x: 4, y: 6, width: 24, height: 20 },
  },
  {
    name: 'boss',
    label: 'Boss',
    category: 'space',
    frames: [boss1, boss2],
    preview: bossPreview,
    width: 96,
    height: 64,
    originX: 48,
    originY: 32,
    animFps: 4,
    collisionBox: { x: 6, y: 12, width: 84, height: 36 },
  },
  {
    name: 'asteroid',
    label: 'Asteroid',
    category: 'space',
    frames: [asteroid],
    preview: asteroidPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 4, y: 4, width: 24, height: 24 },
  },
  {
    name: 'laser',
    label: 'Laser',
    category: 'space',
    frames: [laser1, laser2],
    preview: laserPreview,
    width: 8,
    height: 16,
    originX: 4,
    originY: 8,
    animFps: 12,
    collisionBox: { x: 0, y: 0, width: 8, height: 16 },
  },
  {
    name: 'enemy_laser',
    label: 'Enemy laser',
    category: 'space',
    frames: [enemyLaser1, enemyLaser2],
    preview: enemyLaserPreview,
    width: 8,
    height: 16,
    originX: 4,
    originY: 8,
    animFps: 12,
    collisionBox: { x: 0, y: 0, width: 8, height: 16 },
  },
  {
    name: 'power_up',
    label: 'Power-up',
    category: 'space',
    frames: [powerUp1, powerUp2],
    preview: powerUpPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 4,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
];
