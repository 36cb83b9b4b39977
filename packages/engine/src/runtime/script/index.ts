export * from './errorMessages';
export * from './GameError';
export { linkProgram } from './linkProgram';
export * from './RandomSource';
export { ScriptState } from './ScriptState';
export { formatValue } from './strings';
export { getVariableKey, type ScriptValue, type VariableTable } from './values';
