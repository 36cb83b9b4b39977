import { isString, matches, maxLength } from 'class-validator';

import { getResources, MAX_NAME_LENGTH, type Project, type ResourceType } from '../model';
import { catchValidationError, ValidationError } from './ValidationError';
import { formatValue } from './values';

const IDENTIFIER_PATTERN = /^[A-Za-z][A-Za-z0-9_]*$/;

export function assertNameLength(name: string): void {
  if (!isString(name) || name.trim() === '') {
    throw new ValidationError('emptyName', `name ${formatValue(name)} is blank or not a string`);
  }
  if (!maxLength(name, MAX_NAME_LENGTH)) {
    throw new ValidationError(
      'nameTooLong',
      `name length ${name.length} exceeds MAX_NAME_LENGTH ${MAX_NAME_LENGTH}`,
    );
  }
}

export function assertIdentifier(name: string): void {
  assertNameLength(name);
  if (!matches(name, IDENTIFIER_PATTERN)) {
    throw new ValidationError('invalidName', `name "${name}" does not match ${IDENTIFIER_PATTERN}`);
  }
}

export function assertResourceName(
  project: Project,
  type: ResourceType,
  name: string,
  resourceId?: string,
): void {
  assertIdentifier(name);
  if (getResources(project, type).some((other) => other.name === name && other.id !== resourceId)) {
    throw new ValidationError('duplicateName', `name "${name}" is already used in ${type}`);
  }
}

/** Surrounding whitespace does not count, because `renameProject` trims it. */
export function validateProjectName(name: string): ValidationError | undefined {
  return catchValidationError(() => assertNameLength(name.trim()));
}

/** `resourceId` is the resource being renamed, which may keep its own name. */
export function validateResourceName(
  project: Project,
  type: ResourceType,
  name: string,
  resourceId?: string,
): ValidationError | undefined {
  return catchValidationError(() => assertResourceName(project, type, name, resourceId));
}
