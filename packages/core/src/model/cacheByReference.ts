/** Returns `computeValue`, memoized. Model objects and their lists are immutable, so they suit as keys. */
export function cacheByReference<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const cachedValue = values.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(key);
    values.set(key, value);
    return value;
  };
}
