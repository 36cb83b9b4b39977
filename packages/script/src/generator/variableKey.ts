/**
 * Returns the property that stores a creator's variable. The prefix keeps names such as
 * `constructor` and `__proto__` apart from JavaScript's own properties.
 */
export function getVariableKey(name: string): string {
  return `v_${name}`;
}
