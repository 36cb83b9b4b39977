/** The game has an error, or a script has a syntax error. */
export const EXIT_STATUS_CODE_ERROR = 1;

/** An argument is invalid, or a file cannot be read or written. */
export const EXIT_STATUS_BAD_INPUT = 2;
