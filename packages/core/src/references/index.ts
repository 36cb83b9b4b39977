export * from './mediaUris';
