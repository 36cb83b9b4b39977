import grassTexture from '../../starter/backgrounds/textures/grass_texture.png';
import coinSound from '../../starter/sounds/effects/coin_sound.wav';
import heroDown1 from '../../starter/sprites/characters/hero_down_1.png';
import heroDown2 from '../../starter/sprites/characters/hero_down_2.png';
import heroDown3 from '../../starter/sprites/characters/hero_down_3.png';
import coin1 from '../../starter/sprites/items/coin_1.png';
import coin2 from '../../starter/sprites/items/coin_2.png';
import coin3 from '../../starter/sprites/items/coin_3.png';
import coin4 from '../../starter/sprites/items/coin_4.png';
import flag1 from '../../starter/sprites/props/flag_1.png';
import flag2 from '../../starter/sprites/props/flag_2.png';
import flag3 from '../../starter/sprites/props/flag_3.png';
import tree from '../../starter/sprites/scenery/tree.png';
import brickWall from '../../starter/sprites/tiles/brick_wall.png';

export const MEDIA = {
  'media/brick_wall.png': brickWall,
  'media/coin_1.png': coin1,
  'media/coin_2.png': coin2,
  'media/coin_3.png': coin3,
  'media/coin_4.png': coin4,
  'media/coin_sound.wav': coinSound,
  'media/flag_1.png': flag1,
  'media/flag_2.png': flag2,
  'media/flag_3.png': flag3,
  'media/grass_texture.png': grassTexture,
  'media/hero_down_1.png': heroDown1,
  'media/hero_down_2.png': heroDown2,
  'media/hero_down_3.png': heroDown3,
  'media/tree.png': tree,
};
