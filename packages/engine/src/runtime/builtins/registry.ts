import type { Builtin, BuiltinFamily } from './definition';

/** In the order of the function list and the reference page. */
export const BUILTIN_FAMILIES: readonly BuiltinFamily[] = [];

export const BUILTINS: ReadonlyMap<string, Builtin> = new Map(
  BUILTIN_FAMILIES.flatMap((family) => family.builtins).map((builtin) => [builtin.name, builtin]),
);
