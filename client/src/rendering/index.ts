export * from './describeTextureError';
export * from './FramePictures';
export * from './renderPng';
export * from './renderRoomPreview';
export type * from './SkiaModule';
export { SkiaRenderer, type SkiaRendererOptions } from './SkiaRenderer';
export * from './TextPainter';
export * from './textures';
