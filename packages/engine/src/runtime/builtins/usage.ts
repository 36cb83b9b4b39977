import type { BuiltinSignature, Parameter } from '@spritefold/script';

export function formatParameter({ name, isOptional, isRest }: Parameter): string {
  if (isRest) return `${name}…`;
  return isOptional ? `[${name}]` : name;
}

/** Returns how a built-in is written, such as `clamp(value, min, max)` or `alarm[index]`. */
export function formatUsage(builtin: BuiltinSignature): string {
  if (builtin.kind === 'function') {
    return `${builtin.name}(${builtin.parameters.map(formatParameter).join(', ')})`;
  }
  const isIndexed = builtin.kind === 'variable' && (builtin.length ?? 0) > 1;
  return isIndexed ? `${builtin.name}[index]` : builtin.name;
}
