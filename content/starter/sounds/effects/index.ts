import type { StarterSound } from '../../types';
import jumpSound from './jump_sound.wav';
import coinSound from './coin_sound.wav';
import gemSound from './gem_sound.wav';
import hitSound from './hit_sound.wav';
import stompSound from './stomp_sound.wav';
import shootSound from './shoot_sound.wav';
import enemyShootSound from './enemy_shoot_sound.wav';
import explosionSound from './explosion_sound.wav';
import bounceSound from './bounce_sound.wav';
import springSound from './spring_sound.wav';
import popSound from './pop_sound.wav';
import smashSound from './smash_sound.wav';
import splashSound from './splash_sound.wav';
import powerUpSound from './power_up_sound.wav';
import unlockSound from './unlock_sound.wav';
import teleportSound from './teleport_sound.wav';
import blipSound from './blip_sound.wav';
import wrongSound from './wrong_sound.wav';
import winSound from './win_sound.wav';
import loseSound from './lose_sound.wav';

export const SOUND_EFFECTS: readonly StarterSound[] = [
  {
    name: 'jump',
    label: 'Jump',
    audio: jumpSound,
    kind: 'effect',
    loop: false,
    durationMs: 201,
  },
  {
    name: 'coin',
    label: 'Coin',
    audio: coinSound,
    kind: 'effect',
    loop: false,
    durationMs: 321,
  },
  {
    name: 'gem',
    label: 'Gem',
    audio: gemSound,
    kind: 'effect',
    loop: false,
    durationMs: 486,
  },
  {
    name: 'hit',
    label: 'Hit',
    audio: hitSound,
    kind: 'effect',
    loop: false,
    durationMs: 201,
  },
  {
    name: 'stomp',
    label: 'Stomp',
    audio: stompSound,
    kind: 'effect',
    loop: false,
    durationMs: 141,
  },
  {
    name: 'shoot',
    label: 'Laser shot',
    audio: shootSound,
    kind: 'effect',
    loop: false,
    durationMs: 171,
  },
  {
    name: 'enemy_shoot',
    label: 'Enemy shot',
    audio: enemyShootSound,
    kind: 'effect',
    loop: false,
    durationMs: 221,
  },
  {
    name: 'explosion',
    label: 'Explosion',
    audio: explosionSound,
    kind: 'effect',
    loop: false,
    durationMs: 671,
  },
  {
    name: 'bounce',
    label: 'Bounce',
    audio: bounceSound,
    kind: 'effect',
    loop: false,
    durationMs: 106,
  },
  {
    name: 'spring',
    label: 'Spring',
    audio: springSound,
    kind: 'effect',
    loop: false,
    durationMs: 381,
  },
  {
    name: 'pop',
    label: 'Pop',
    audio: popSound,
    kind: 'effect',
    loop: false,
    durationMs: 86,
  },
  {
    name: 'smash',
    label: 'Smash',
    audio: smashSound,
    kind: 'effect',
    loop: false,
    durationMs: 221,
  },
  {
    name: 'splash',
    label: 'Splash',
    audio: splashSound,
    kind: 'effect',
    loop: false,
    durationMs: 423,
  },
  {
    name: 'power_up',
    label: 'Power-up',
    audio: powerUpSound,
    kind: 'effect',
    loop: false,
    durationMs: 571,
  },
  {
    name: 'unlock',
    label: 'Unlock',
    audio: unlockSound,
    kind: 'effect',
    loop: false,
    durationMs: 516,
  },
  {
    name: 'teleport',
    label: 'Teleport',
    audio: teleportSound,
    kind: 'effect',
    loop: false,
    durationMs: 594,
  },
  {
    name: 'blip',
    label: 'Button blip',
    audio: blipSound,
    kind: 'effect',
    loop: false,
    durationMs: 71,
  },
  {
    name: 'wrong',
    label: 'Wrong answer',
    audio: wrongSound,
    kind: 'effect',
    loop: false,
    durationMs: 361,
  },
  {
    name: 'win',
    label: 'You win',
    audio: winSound,
    kind: 'effect',
    loop: false,
    durationMs: 1301,
  },
  {
    name: 'lose',
    label: 'Game over',
    audio: loseSound,
    kind: 'effect',
    loop: false,
    durationMs: 1251,
  },
];
