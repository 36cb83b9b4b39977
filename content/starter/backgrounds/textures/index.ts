import type { StarterBackground } from '../../types';
import brickTexture from './brick_texture.png';
import brickTexturePreview from './brick_texture_preview.png';
import stoneTexture from './stone_texture.png';
import stoneTexturePreview from './stone_texture_preview.png';
import woodTexture from './wood_texture.png';
import woodTexturePreview from './wood_texture_preview.png';
import grassTexture from './grass_texture.png';
import grassTexturePreview from './grass_texture_preview.png';
import sandTexture from './sand_texture.png';
import sandTexturePreview from './sand_texture_preview.png';
import metalTexture from './metal_texture.png';
import metalTexturePreview from './metal_texture_preview.png';
import waterTexture from './water_texture.png';
import waterTexturePreview from './water_texture_preview.png';

export const TEXTURE_BACKGROUNDS: readonly StarterBackground[] = [
  {
    name: 'brick_texture',
    label: 'Brick',
    category: 'textures',
    image: brickTexture,
    preview: brickTexturePreview,
    width: 64,
    height: 64,
    tile: true,
  },
  {
    name: 'stone_texture',
    label: 'Stone',
    category: 'textures',
    image: stoneTexture,
    preview: stoneTexturePreview,
    width: 64,
    height: 64,
    tile: true,
  },
  {
    name: 'wood_texture',
    label: 'Wood',
    category: 'textures',
    image: woodTexture,
    preview: woodTexturePreview,
    width: 64,
    height: 64,
    tile: true,
  },
  {
    name: 'grass_texture',
    label: 'Grass',
    category: 'textures',
    image: grassTexture,
    preview: grassTexturePreview,
    width: 64,
    height: 64,
    tile: true,
  },
  {
    name: 'sand_texture',
    label: 'Sand',
    category: 'textures',
    image: sandTexture,
    preview: sandTexturePreview,
    width: 64,
    height: 64,
    tile: true,
  },
  {
    name: 'metal_texture',
    label: 'Metal',
    category: 'textures',
    image: metalTexture,
    preview: metalTexturePreview,
    width: 64,
    height: 64,
    tile: true,
  },
  {
    name: 'water_texture',
    label: 'Water',
    category: 'textures',
    image: waterTexture,
    preview: waterTexturePreview,
    width: 64,
    height: 64,
    tile: true,
  },
];
