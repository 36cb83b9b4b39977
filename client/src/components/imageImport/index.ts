export * from './useImageImport';
