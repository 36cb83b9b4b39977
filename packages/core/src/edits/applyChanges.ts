import isEqual from 'fast-deep-equal';

/**
 * Returns `target` with `changes` merged in; a change to `undefined` removes the field. Fields
 * whose value is equal keep their reference, and so does `target` if all of them are.
 */
export function applyChanges<Target extends object>(
  target: Target,
  changes: NoInfer<Partial<Target>>,
): Target {
  const changedEntries = Object.entries(changes).filter(
    ([key, value]) => !isEqual(value, Reflect.get(target, key)),
  );
  if (changedEntries.length === 0) return target;

  const result = { ...target, ...Object.fromEntries(changedEntries) };
  for (const [key, value] of changedEntries) {
    if (value === undefined) Reflect.deleteProperty(result, key);
  }
  return result;
}
