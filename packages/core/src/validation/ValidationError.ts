import { VALIDATION_MESSAGES } from './validationMessages';

export type ValidationErrorCode = keyof typeof VALIDATION_MESSAGES;

/** A value broke a rule of the data model. `message` is technical; see `describeValidationError`. */
export class ValidationError extends Error {
  readonly code: ValidationErrorCode;

  constructor(code: ValidationErrorCode, message: string) {
    super(message);
    this.name = 'ValidationError';
    this.code = code;
  }
}

/** Returns the sentence to show the user. */
export function describeValidationError(error: ValidationError): string {
  return VALIDATION_MESSAGES[error.code];
}

/** Runs an assertion or a trial edit, and returns the `ValidationError` that it throws, if any. */
export function catchValidationError(operation: () => unknown): ValidationError | undefined {
  try {
    operation();
    return undefined;
  } catch (error) {
    if (error instanceof ValidationError) return error;
    throw error;
  }
}
