import { GameError } from './GameError';
import { createCallDepthError } from './Watchdog';

/** The first message is that of Hermes, Chrome and Safari, and the second that of Firefox. */
const STACK_OVERFLOW_PATTERN = /call stack|too much recursion/;

/** Generated code nests deeper than its script, and can exceed the limit of Hermes' parser. */
const PARSER_LIMIT_PATTERN = /Too many nested/;

/** Returns whatever running a game threw as a `GameError`. */
export function wrapError(error: unknown): GameError {
  if (error instanceof GameError) return error;
  const message = String(error);
  if (STACK_OVERFLOW_PATTERN.test(message)) return createCallDepthError();
  const code = PARSER_LIMIT_PATTERN.test(message) ? 'nestingTooDeep' : 'internalError';
  return new GameError(code, message);
}
