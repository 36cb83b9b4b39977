// What generated code and the runtime that executes it must agree on.

export const MAX_CALL_DEPTH = 1000;

/** `argument[i]` is 0 for every omitted argument below this count. */
export const MAX_ARGUMENT_COUNT = 16;

/** Generated code calls `checkLimits` after about this many loop iterations or script calls. */
export const LIMIT_CHECK_INTERVAL = 4096;

/** A computed string of this length or more goes through `recordString`. */
export const LONG_STRING_LENGTH = 1024;

/**
 * The only names that generated code takes from outside: the game, the built-ins by name, and an
 * object of support functions.
 */
export const PROGRAM_PARAMETERS = ['game', 'builtins', 'support'] as const;

export type SupportFunctionName =
  | 'rejectValue'
  | 'rejectAddend'
  | 'rejectDivisor'
  | 'rejectOverflow'
  | 'rejectScript'
  | 'locateError'
  | 'checkLimits'
  | 'joinStrings'
  | 'compareStrings'
  | 'formatValue'
  | 'truncate'
  | 'roundToEven'
  | 'applyAnd'
  | 'applyOr'
  | 'applyXor'
  | 'invertBits'
  | 'shiftLeft'
  | 'shiftRight'
  | 'recordString'
  | 'reserveArray'
  | 'getElement'
  | 'findElement'
  | 'setElement'
  | 'checkIndex'
  | 'collectArguments'
  | 'getInstance'
  | 'listOwners';

/**
 * Returns the property that stores a creator's variable. The prefix keeps names such as
 * `constructor` and `__proto__` apart from JavaScript's own properties.
 */
export function getVariableKey(name: string): string {
  return `v_${name}`;
}
