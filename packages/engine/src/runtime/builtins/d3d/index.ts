import type { BuiltinFamily } from '../definition';
import { CAMERA_BUILTINS } from './cameras';
import { LIGHT_BUILTINS } from './lights';
import { MODE_BUILTINS } from './modes';
import { PRIMITIVE_BUILTINS } from './primitives';
import { TEXTURE_BUILTINS } from './textures';
import { TRANSFORM_BUILTINS } from './transforms';

export const D3D_FAMILIES: readonly BuiltinFamily[] = [
  { title: '3D shapes', builtins: [...PRIMITIVE_BUILTINS, ...TEXTURE_BUILTINS, ...MODE_BUILTINS] },
  { title: '3D camera, light and fog', builtins: [...CAMERA_BUILTINS, ...LIGHT_BUILTINS] },
  { title: '3D transforms', builtins: TRANSFORM_BUILTINS },
];
