import type { StarterSprite } from '../../types';
import grass from './grass.png';
import grassPreview from './grass_preview.png';
import dirt from './dirt.png';
import dirtPreview from './dirt_preview.png';
import stone from './stone.png';
import stonePreview from './stone_preview.png';
import sand from './sand.png';
import sandPreview from './sand_preview.png';
import snow from './snow.png';
import snowPreview from './snow_preview.png';
import water1 from './water_1.png';
import water2 from './water_2.png';
import water3 from './water_3.png';
import water4 from './water_4.png';
import waterPreview from './water_preview.png';
import waterDeep1 from './water_deep_1.png';
import waterDeep2 from './water_deep_2.png';
import waterDeep3 from './water_deep_3.png';
import waterDeep4 from './water_deep_4.png';
import waterDeepPreview from './water_deep_preview.png';
import lava1 from './lava_1.png';
import lava2 from './lava_2.png';
import lava3 from './lava_3.png';
import lava4 from './lava_4.png';
import lavaPreview from './lava_preview.png';
import ladder from './ladder.png';
import ladderPreview from './ladder_preview.png';
import plank from './plank.png';
import plankPreview from './plank_preview.png';
import movingPlatform1 from './moving_platform_1.png';
import movingPlatform2 from './moving_platform_2.png';
import movingPlatformPreview from './moving_platform_preview.png';
import crate from './crate.png';
import cratePreview from './crate_preview.png';
import brickWall from './brick_wall.png';
import brickWallPreview from './brick_wall_preview.png';
import stoneWall from './stone_wall.png';
import stoneWallPreview from './stone_wall_preview.png';
import stoneFloor from './stone_floor.png';
import stoneFloorPreview from './stone_floor_preview.png';
import woodFloor from './wood_floor.png';
import woodFloorPreview from './wood_floor_preview.png';

export const TILE_SPRITES: readonly StarterSprite[] = [
  {
    name: 'grass',
    label: 'Grass',
    category: 'tiles',
    isSolid: true,
    frames: [grass],
    preview: grassPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'dirt',
    label: 'Dirt',
    category: 'tiles',
    isSolid: true,
    frames: [dirt],
    preview: dirtPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'stone',
    label: 'Stone',
    category: 'tiles',
    isSolid: true,
    frames: [stone],
    preview: stonePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'sand',
    label: 'Sand',
    category: 'tiles',
    isSolid: true,
    frames: [sand],
    preview: sandPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'snow',
    label: 'Snow',
    category: 'tiles',
    isSolid: true,
    frames: [snow],
    preview: snowPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'water',
    label: 'Water',
    category: 'tiles',
    frames: [water1, water2, water3, water4],
    preview: waterPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 5,
    collisionBox: { x: 0, y: 4, width: 32, height: 28 },
  },
  {
    name: 'water_deep',
    label: 'Deep water',
    category: 'tiles',
    frames: [waterDeep1, waterDeep2, waterDeep3, waterDeep4],
    preview: waterDeepPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 5,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'lava',
    label: 'Lava',
    category: 'tiles',
    frames: [lava1, lava2, lava3, lava4],
    preview: lavaPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 4,
    collisionBox: { x: 0, y: 6, width: 32, height: 26 },
  },
  {
    name: 'ladder',
    label: 'Ladder',
    category: 'tiles',
    frames: [ladder],
    preview: ladderPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 4, y: 0, width: 24, height: 32 },
  },
  {
    name: 'plank',
    label: 'One-way plank',
    category: 'tiles',
    isSolid: true,
    isOneWay: true,
    frames: [plank],
    preview: plankPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 10 },
  },
  {
    name: 'moving_platform',
    label: 'Moving platform',
    category: 'tiles',
    isSolid: true,
    frames: [movingPlatform1, movingPlatform2],
    preview: movingPlatformPreview,
    width: 64,
    height: 32,
    originX: 32,
    originY: 16,
    animFps: 8,
    collisionBox: { x: 0, y: 0, width: 64, height: 12 },
  },
  {
    name: 'crate',
    label: 'Crate',
    category: 'tiles',
    isSolid: true,
    frames: [crate],
    preview: cratePreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'brick_wall',
    label: 'Brick wall',
    category: 'tiles',
    isSolid: true,
    frames: [brickWall],
    preview: brickWallPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'stone_wall',
    label: 'Stone wall',
    category: 'tiles',
    isSolid: true,
    frames: [stoneWall],
    preview: stoneWallPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'stone_floor',
    label: 'Stone floor',
    category: 'tiles',
    frames: [stoneFloor],
    preview: stoneFloorPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
  {
    name: 'wood_floor',
    label: 'Wooden floor',
    category: 'tiles',
    frames: [woodFloor],
    preview: woodFloorPreview,
    width: 32,
    height: 32,
    originX: 16,
    originY: 16,
    animFps: 0,
    collisionBox: { x: 0, y: 0, width: 32, height: 32 },
  },
];
