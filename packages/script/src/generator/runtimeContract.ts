// What generated code and the runtime that executes it must agree on.

export const MAX_CALL_DEPTH = 1000;

/** A range of a source at which an error can occur. Generated code refers to it by index. */
export type Site = [sourceId: number, start: number, end: number];

/**
 * Returns the property that stores a creator's variable. The prefix keeps names such as
 * `constructor` and `__proto__` apart from JavaScript's own properties.
 */
export function getVariableKey(name: string): string {
  return `v_${name}`;
}
