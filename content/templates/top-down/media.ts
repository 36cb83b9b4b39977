import grassTexture from '../../starter/backgrounds/textures/grass_texture.png';
import coinSound from '../../starter/sounds/effects/coin_sound.wav';
import hitSound from '../../starter/sounds/effects/hit_sound.wav';
import heroDown1 from '../../starter/sprites/characters/hero_down_1.png';
import heroDown2 from '../../starter/sprites/characters/hero_down_2.png';
import heroDown3 from '../../starter/sprites/characters/hero_down_3.png';
import ghost1 from '../../starter/sprites/enemies/ghost_1.png';
import ghost2 from '../../starter/sprites/enemies/ghost_2.png';
import ghost3 from '../../starter/sprites/enemies/ghost_3.png';
import coin1 from '../../starter/sprites/items/coin_1.png';
import coin2 from '../../starter/sprites/items/coin_2.png';
import coin3 from '../../starter/sprites/items/coin_3.png';
import coin4 from '../../starter/sprites/items/coin_4.png';
import chest from '../../starter/sprites/props/chest.png';
import stone from '../../starter/sprites/tiles/stone.png';

export const MEDIA = {
  'media/chest.png': chest,
  'media/coin_1.png': coin1,
  'media/coin_2.png': coin2,
  'media/coin_3.png': coin3,
  'media/coin_4.png': coin4,
  'media/coin_sound.wav': coinSound,
  'media/ghost_1.png': ghost1,
  'media/ghost_2.png': ghost2,
  'media/ghost_3.png': ghost3,
  'media/grass_texture.png': grassTexture,
  'media/hero_down_1.png': heroDown1,
  'media/hero_down_2.png': heroDown2,
  'media/hero_down_3.png': heroDown3,
  'media/hit_sound.wav': hitSound,
  'media/stone.png': stone,
};
