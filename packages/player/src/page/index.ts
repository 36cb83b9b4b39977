export * from './createGamePage';
