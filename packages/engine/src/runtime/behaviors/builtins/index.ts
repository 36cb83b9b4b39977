import type { BuiltinFamily } from '../../builtins/definition';
import { CONTROL_BUILTINS } from './controls';
import { GAMEPLAY_BUILTINS } from './gameplay';
import { MOVEMENT_BUILTINS } from './movement';

/** The functions behind the actions that classic GML has no function for. */
export const BEHAVIOR_FAMILY: BuiltinFamily = {
  title: 'Behaviours',
  builtins: [...CONTROL_BUILTINS, ...MOVEMENT_BUILTINS, ...GAMEPLAY_BUILTINS],
};
