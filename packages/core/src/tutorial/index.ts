export * from './checkLocation';
export * from './checks';
