import { BEHAVIOR_FAMILY } from '../behaviors/builtins';
import { D3D_FAMILIES } from './d3d';
import { type Builtin, type BuiltinFamily, defineAlias } from './definition';
import { DRAWING_FAMILIES } from './drawing';
import { GAME_FAMILIES } from './game';
import { LANGUAGE_FAMILIES } from './language';

/** In the order of the function list and the reference page. */
export const BUILTIN_FAMILIES: readonly BuiltinFamily[] = [
  ...GAME_FAMILIES,
  BEHAVIOR_FAMILY,
  ...DRAWING_FAMILIES,
  ...D3D_FAMILIES,
  ...LANGUAGE_FAMILIES,
];

/** Classic GML accepts both spellings of every name that contains "color". */
function listSpellings(builtin: Builtin): Builtin[] {
  if (!builtin.name.includes('color')) return [builtin];
  return [builtin, defineAlias(builtin.name.replace('color', 'colour'), builtin)];
}

export const BUILTINS: ReadonlyMap<string, Builtin> = new Map(
  BUILTIN_FAMILIES.flatMap((family) => family.builtins)
    .flatMap(listSpellings)
    .map((builtin) => [builtin.name, builtin]),
);
