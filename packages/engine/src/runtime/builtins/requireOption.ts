import { rejectArgument } from './language/argumentChecks';

/** Returns the constant among `options` that has `value`, or throws an error that names them all. */
export function requireOption<Option extends { name: string; value: number }>(
  options: readonly Option[],
  value: number,
  parameterName: string,
): Option {
  const option = options.find((candidate) => candidate.value === value);
  if (option !== undefined) return option;
  const names = options.map(({ name }) => name).join(', ');
  return rejectArgument(parameterName, `one of ${names}`, value);
}
