export * from './ListErrorState';
export * from './RefreshableTab';
