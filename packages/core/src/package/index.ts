export * from './PackageError';
export * from './projectJson';
