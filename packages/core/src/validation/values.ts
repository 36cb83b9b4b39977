import { isNumber, isString } from 'class-validator';

import {
  findResource,
  findResourceById,
  MAX_NUMBER_MAGNITUDE,
  type Project,
  type ResourceByType,
  type ResourceType,
  type TypedResource,
} from '../model';
import { catchValidationError, ValidationError, type ValidationErrorCode } from './ValidationError';

const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,63}$/;

/** Allows no subdirectory and no `..`, so a URI always stays inside its project's directory. */
export const MEDIA_URI_PATTERN = /^media\/\w[\w.-]{0,99}$/;

/** Formats an untrusted value for an error message, without walking its content. */
export function formatValue(value: unknown): string {
  if (typeof value === 'string') return `"${value}"`;
  return typeof value === 'object' && value !== null ? '(an object)' : String(value);
}

/** Runs `assertion`, and starts the message of its `ValidationError` with `description`. */
export function runWithErrorPrefix(description: string, assertion: () => void): void {
  const error = catchValidationError(assertion);
  if (error) throw new ValidationError(error.code, `${description}: ${error.message}`);
}

export function assertId(id: string): void {
  if (!isString(id) || !ID_PATTERN.test(id)) {
    throw new ValidationError('invalidData', `id ${formatValue(id)} does not match ${ID_PATTERN}`);
  }
}

export function assertBoundedNumber(fieldName: string, value: number): void {
  if (!isNumber(value) || Math.abs(value) > MAX_NUMBER_MAGNITUDE) {
    throw new ValidationError(
      'invalidNumber',
      `${fieldName} ${formatValue(value)} is not a number within ±${MAX_NUMBER_MAGNITUDE}`,
    );
  }
}

export function assertWithinLimit(
  code: ValidationErrorCode,
  quantityName: string,
  quantity: number,
  limit: number,
): void {
  if (quantity > limit) {
    throw new ValidationError(code, `${quantityName} ${quantity} exceeds the limit ${limit}`);
  }
}

export function assertUnique(
  code: ValidationErrorCode,
  valueName: string,
  values: readonly string[],
): void {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) {
      throw new ValidationError(code, `${valueName} "${value}" occurs more than once`);
    }
    seenValues.add(value);
  }
}

/** Like `findResource`, but throws a `ValidationError` if there is no such resource. */
export function requireResource<Type extends ResourceType>(
  project: Project,
  type: Type,
  id: string | undefined,
): ResourceByType[Type] {
  const resource = findResource(project, type, id);
  if (!resource) throw new ValidationError('notFound', `${type} has no id ${formatValue(id)}`);
  return resource;
}

export function requireResourceById(project: Project, id: string): TypedResource {
  const typedResource = findResourceById(project, id);
  if (!typedResource) throw new ValidationError('notFound', `project has no resource "${id}"`);
  return typedResource;
}

export function assertOptionalReference(
  project: Project,
  type: ResourceType,
  id: string | undefined,
): void {
  if (id !== undefined) requireResource(project, type, id);
}
