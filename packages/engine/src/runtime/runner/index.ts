export * from './GameRunner';
export { getKeyCodeLabel } from './keyLabels';
export type { GameScreen } from './screen';
