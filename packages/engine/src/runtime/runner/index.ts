export * from './GameRunner';
export type { GameScreen, ScreenPoint } from './screen';
