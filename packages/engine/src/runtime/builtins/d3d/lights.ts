import { convertToColor } from '../../drawing/paints';
import { getUnitVector } from '../../scene3d/geometry/vector';
import { createFog } from '../../scene3d/shading/fog';
import { type Builtin, declareNumbers, defineFunction } from '../definition';
import { rejectArgument } from '../language/argumentChecks';
import { getScene3d } from './getScene3d';
import { ENABLE } from './parameters';

const MAX_LIGHT_INDEX = 8;
const SUNLIGHT_INDEX = 0;

const COLOR = { name: 'color', type: 'color' } as const;

function requireLightIndex(index: number): number {
  if (Number.isInteger(index) && index >= 0 && index <= MAX_LIGHT_INDEX) return index;
  return rejectArgument('index', `a whole number from 0 to ${MAX_LIGHT_INDEX}`, index);
}

export const LIGHT_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'd3d_set_lighting',
    parameters: [ENABLE],
    returns: 'void',
    description:
      'Turns shading on or off. Shapes drawn while it is off keep their full brightness.',
    example: 'd3d_set_lighting(false);',
    call: (game, _self, isEnabled) => {
      getScene3d(game).isLightingEnabled = isEnabled;
    },
  }),
  defineFunction({
    name: 'd3d_set_sunlight',
    parameters: [...declareNumbers('direction', 'elevation'), COLOR],
    returns: 'void',
    description:
      'Sets light 0 by where it comes from: a direction in the room, and the degrees above the horizon.',
    example: 'd3d_set_sunlight(180, 20, c_orange);',
    call: (game, _self, direction, elevation, color) =>
      getScene3d(game).lighting.defineLight(
        SUNLIGHT_INDEX,
        getUnitVector(direction, elevation),
        convertToColor(color),
      ),
  }),
  defineFunction({
    name: 'd3d_light_define_direction',
    parameters: [...declareNumbers('index', 'dx', 'dy', 'dz'), COLOR],
    returns: 'void',
    description:
      'Sets a light, numbered 0 to 8, that shines along dx, dy, dz. Your first light replaces the default one.',
    example: 'd3d_light_define_direction(1, 1, 0.5, -1, c_white);',
    call: (game, _self, index, dx, dy, dz, color) =>
      getScene3d(game).lighting.defineLight(
        requireLightIndex(index),
        [-dx, -dy, -dz],
        convertToColor(color),
      ),
  }),
  defineFunction({
    name: 'd3d_light_define_ambient',
    parameters: [COLOR],
    returns: 'void',
    description: 'Sets the light that reaches every face, even one in the shade.',
    example: 'd3d_light_define_ambient(c_navy);',
    call: (game, _self, color) => getScene3d(game).lighting.setAmbientColor(convertToColor(color)),
  }),
  defineFunction({
    name: 'd3d_light_enable',
    parameters: [...declareNumbers('index'), ENABLE],
    returns: 'void',
    description: 'Turns one of your lights on or off. A light starts on.',
    example: 'd3d_light_enable(1, false);',
    call: (game, _self, index, isEnabled) =>
      getScene3d(game).lighting.setLightEnabled(requireLightIndex(index), isEnabled),
  }),
  defineFunction({
    name: 'd3d_set_fog',
    parameters: [ENABLE, COLOR, ...declareNumbers('start', 'end')],
    returns: 'void',
    description:
      'Fades things into a colour between two distances from the camera. The sky takes that colour too.',
    example: 'd3d_set_fog(true, c_black, 32, 400);',
    call: (game, _self, isEnabled, color, start, end) =>
      getScene3d(game).setFog(isEnabled ? createFog(convertToColor(color), start, end) : undefined),
  }),
];
