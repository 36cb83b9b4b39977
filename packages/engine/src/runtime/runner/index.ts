export * from './GameRunner';
export type { GameScreen } from './screen';
