export type * from './audio';
export type * from './database';
export type * from './device';
export type * from './fileSystem';
export type * from './pickers';
export type * from './PlatformServices';
export type * from './views';
