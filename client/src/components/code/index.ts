export * from './CodePanel';
export * from './CodeText';
export * from './highlighting';
export * from './useResourceNames';
