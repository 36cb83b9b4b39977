import meadow from '../../starter/backgrounds/scenes/meadow.png';
import coinSound from '../../starter/sounds/effects/coin_sound.wav';
import hitSound from '../../starter/sounds/effects/hit_sound.wav';
import jumpSound from '../../starter/sounds/effects/jump_sound.wav';
import foxIdle1 from '../../starter/sprites/characters/fox_idle_1.png';
import foxIdle2 from '../../starter/sprites/characters/fox_idle_2.png';
import foxIdle3 from '../../starter/sprites/characters/fox_idle_3.png';
import foxJump from '../../starter/sprites/characters/fox_jump.png';
import foxRun1 from '../../starter/sprites/characters/fox_run_1.png';
import foxRun2 from '../../starter/sprites/characters/fox_run_2.png';
import foxRun3 from '../../starter/sprites/characters/fox_run_3.png';
import foxRun4 from '../../starter/sprites/characters/fox_run_4.png';
import slime1 from '../../starter/sprites/enemies/slime_1.png';
import slime2 from '../../starter/sprites/enemies/slime_2.png';
import slime3 from '../../starter/sprites/enemies/slime_3.png';
import coin1 from '../../starter/sprites/items/coin_1.png';
import coin2 from '../../starter/sprites/items/coin_2.png';
import coin3 from '../../starter/sprites/items/coin_3.png';
import coin4 from '../../starter/sprites/items/coin_4.png';
import flag1 from '../../starter/sprites/props/flag_1.png';
import flag2 from '../../starter/sprites/props/flag_2.png';
import flag3 from '../../starter/sprites/props/flag_3.png';
import dirt from '../../starter/sprites/tiles/dirt.png';
import grass from '../../starter/sprites/tiles/grass.png';
import plank from '../../starter/sprites/tiles/plank.png';

export const MEDIA = {
  'media/coin_1.png': coin1,
  'media/coin_2.png': coin2,
  'media/coin_3.png': coin3,
  'media/coin_4.png': coin4,
  'media/coin_sound.wav': coinSound,
  'media/dirt.png': dirt,
  'media/flag_1.png': flag1,
  'media/flag_2.png': flag2,
  'media/flag_3.png': flag3,
  'media/fox_idle_1.png': foxIdle1,
  'media/fox_idle_2.png': foxIdle2,
  'media/fox_idle_3.png': foxIdle3,
  'media/fox_jump.png': foxJump,
  'media/fox_run_1.png': foxRun1,
  'media/fox_run_2.png': foxRun2,
  'media/fox_run_3.png': foxRun3,
  'media/fox_run_4.png': foxRun4,
  'media/grass.png': grass,
  'media/hit_sound.wav': hitSound,
  'media/jump_sound.wav': jumpSound,
  'media/meadow.png': meadow,
  'media/plank.png': plank,
  'media/slime_1.png': slime1,
  'media/slime_2.png': slime2,
  'media/slime_3.png': slime3,
};
