export * from './actions';
export * from './content';
export * from './edits';
export * from './model';
export * from './package';
export * from './references';
export { encodeUtf8 } from './text/utf8';
export * from './tutorial';
export * from './validation';
