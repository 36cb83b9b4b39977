export * from './checkLocation';
export * from './checks';
export { selectObjects } from './selectors';
