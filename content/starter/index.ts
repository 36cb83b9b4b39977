export { STARTER_BACKGROUNDS } from './backgrounds';
export { STARTER_CATEGORY_LABELS } from './categoryLabels';
export { default as FIRST_GAME_ILLUSTRATION } from './illustrations/first_game.png';
export { STARTER_SOUNDS } from './sounds';
export { STARTER_SPRITES } from './sprites';
export type * from './types';
