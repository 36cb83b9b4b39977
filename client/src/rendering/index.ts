export * from './describeTextureError';
export * from './encodeDrawing';
export * from './FramePictures';
export * from './imageDecoding';
export * from './renderPng';
export * from './renderRoomPreview';
export type * from './SkiaModule';
export * from './TextPainter';
export * from './textures';
