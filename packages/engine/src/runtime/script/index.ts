export * from './errorMessages';
export * from './GameError';
export { linkProgram } from './linkProgram';
export * from './RandomSource';
export { getVariableKey, type ScriptValue, type VariableTable } from './values';
