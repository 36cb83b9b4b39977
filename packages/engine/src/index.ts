export * from './compiler';
export * from './definition/roomPreview';
export * from './runtime';
