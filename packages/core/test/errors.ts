import { catchValidationError } from '../src';

/** Returns the code of the `ValidationError` that `operation` throws, if it throws one. */
export function getErrorCode(operation) {
  return catchValidationError(operation)?.code;
}
