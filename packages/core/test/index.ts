export * from './archives';
export * from './builders';
export * from './builtins';
export * from './editArbitraries';
export * from './errors';
export { applyGeneratedEdit } from './generatedEdits';
