export { default as FIRST_GAME_ILLUSTRATION } from './illustrations/first_game.png';
export { STARTER_SPRITES } from './sprites';
export type * from './types';
