export * from './colors';
export * from './metrics';
export * from './swatches';
export * from './typography';
export * from './useTheme';
