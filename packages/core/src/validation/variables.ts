import { KEYWORDS } from '@spritefold/script';
import { isNumber, isString } from 'class-validator';

import type { VariableDeclaration } from '../model';
import { assertIdentifier } from './names';
import { catchValidationError, ValidationError } from './ValidationError';
import { assertUnique } from './values';

export function assertValidVariables(variables: readonly VariableDeclaration[]): void {
  for (const { name, initialValue } of variables) {
    assertIdentifier(name);
    if (KEYWORDS.has(name))
      throw new ValidationError('reservedName', `name "${name}" is a keyword`);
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

/** Checks `name` for a variable that is to be declared beside `otherVariables`. */
export function validateVariableName(
  name: string,
  otherVariables: readonly VariableDeclaration[],
): ValidationError | undefined {
  return catchValidationError(() =>
    assertValidVariables([...otherVariables, { name, initialValue: 0 }]),
  );
}
