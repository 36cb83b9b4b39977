export * from './actions';
export * from './content';
export * from './edits';
export * from './model';
export * from './package';
export * from './references';
export * from './tutorial';
export * from './validation';
