import type { BuiltinFamily } from '../definition';
import { IMAGE_BUILTINS } from './images';
import { PARTICLE_BUILTINS } from './particles';
import { PRIMITIVE_BUILTINS } from './primitives';
import { DRAW_SETTING_BUILTINS } from './settings';
import { SHAPE_BUILTINS } from './shapes';
import { TEXT_BUILTINS } from './text';

export const DRAWING_FAMILIES: readonly BuiltinFamily[] = [
  {
    title: 'Drawing',
    builtins: [
      ...IMAGE_BUILTINS,
      ...DRAW_SETTING_BUILTINS,
      ...PARTICLE_BUILTINS,
      ...SHAPE_BUILTINS,
      ...PRIMITIVE_BUILTINS,
    ],
  },
  { title: 'Drawing text', builtins: TEXT_BUILTINS },
];
