import { type Builtin, defineFunction } from '../definition';
import { getScene3d } from './getScene3d';
import { ENABLE } from './parameters';

export const MODE_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'd3d_start',
    parameters: [],
    returns: 'void',
    description:
      'Checks that the room has 3D mode on. You never need it, but many tutorials begin with it.',
    example: 'd3d_start();',
    call: (game) => {
      getScene3d(game);
    },
  }),
  defineFunction({
    name: 'd3d_end',
    parameters: [],
    returns: 'void',
    description:
      'Checks that the room has 3D mode on. Tutorials call it before drawing in 2D, which here always goes on top of the 3D picture.',
    example: 'd3d_end();',
    call: (game) => {
      getScene3d(game);
    },
  }),
  defineFunction({
    name: 'd3d_set_ground',
    parameters: [ENABLE],
    returns: 'void',
    description: 'Shows or hides the ground that covers the room.',
    example: 'd3d_set_ground(false);',
    call: (game, _self, isEnabled) => {
      getScene3d(game).ground.isVisible = isEnabled;
    },
  }),
  defineFunction({
    name: 'd3d_set_hidden',
    parameters: [ENABLE],
    returns: 'void',
    description:
      'While this is false, shapes ignore distance. Those drawn before all others stay behind everything, like a sky; later ones go in front.',
    example:
      'd3d_set_hidden(false);\nd3d_draw_cone(x - 4, y - 4, 48, x + 4, y + 4, 40);\nd3d_set_hidden(true);',
    call: (game, _self, isEnabled) => {
      getScene3d(game).queue.isSortingEnabled = isEnabled;
    },
  }),
  defineFunction({
    name: 'd3d_set_culling',
    parameters: [ENABLE],
    returns: 'void',
    description:
      'While this is true, shapes are drawn without an inside, so a camera in one sees out of it. Floors and walls always have two sides.',
    example: 'd3d_set_culling(true);',
    call: (game, _self, isEnabled) => {
      getScene3d(game).isCullingEnabled = isEnabled;
    },
  }),
];
