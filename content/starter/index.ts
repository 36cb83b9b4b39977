export { default as FIRST_GAME_ILLUSTRATION } from './illustrations/first_game.png';
export type * from './types';
