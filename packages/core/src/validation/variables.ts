import { type BuiltinSignatures, isReservedName } from '@spritefold/script';
import { isNumber, isString } from 'class-validator';

import type { VariableDeclaration } from '../model';
import { assertIdentifier } from './names';
import { catchValidationError, ValidationError } from './ValidationError';
import { assertUnique } from './values';

export function assertValidVariables(variables: readonly VariableDeclaration[]): void {
  for (const { name, initialValue } of variables) {
    assertIdentifier(name);
    if (!isString(initialValue) && !isNumber(initialValue)) {
      throw new ValidationError(
        'invalidData',
        `initialValue of variable "${name}" is neither a string nor a finite number`,
      );
    }
  }
  const names = variables.map((variable) => variable.name);
  assertUnique('duplicateName', 'variable name', names);
}

/**
 * Checks `name` for a variable that is to be declared beside `otherVariables`. `builtins` is the
 * engine's `BUILTINS`. Only a new variable is checked against reserved names, so that a later
 * release can add some without making a stored project invalid.
 */
export function validateVariableName(
  name: string,
  otherVariables: readonly VariableDeclaration[],
  builtins: BuiltinSignatures,
): ValidationError | undefined {
  if (isReservedName(name, builtins)) {
    return new ValidationError('reservedName', `name "${name}" is a keyword or built-in variable`);
  }
  return catchValidationError(() =>
    assertValidVariables([...otherVariables, { name, initialValue: 0 }]),
  );
}
