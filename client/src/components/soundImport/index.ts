export * from './soundKinds';
export * from './useSoundImport';
