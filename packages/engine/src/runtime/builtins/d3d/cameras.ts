import { type Builtin, declareNumbers, defineFunction } from '../definition';
import { getScene3d } from './getScene3d';
import { ENABLE } from './parameters';
import { setOverlayArea } from './setOverlayArea';

const LOOK_AT_PARAMETERS = declareNumbers(
  'xfrom',
  'yfrom',
  'zfrom',
  'xto',
  'yto',
  'zto',
  'xup',
  'yup',
  'zup',
);

export const CAMERA_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'd3d_set_first_person_camera',
    parameters: [
      { name: 'eye_height', type: 'number' },
      { name: 'pitch', type: 'number', isOptional: true },
    ],
    returns: 'void',
    description:
      'From now on, shows what this instance sees in its direction, and hides its sprite. A pitch above 0 looks up by that many degrees.',
    example: 'd3d_set_first_person_camera(20);',
    call: (game, instance, eyeHeight, pitch) =>
      getScene3d(game).setCamera({ kind: 'firstPerson', instance, eyeHeight, pitch }),
  }),
  defineFunction({
    name: 'd3d_set_follow_camera',
    parameters: [
      ...declareNumbers('distance', 'height'),
      { name: 'direction', type: 'number', isOptional: true },
    ],
    returns: 'void',
    description:
      'From now on, keeps the camera behind and above this instance. It turns with the instance, unless you give it a direction to look in.',
    example: 'd3d_set_follow_camera(120, 80);',
    call: (game, instance, distance, height, direction) =>
      getScene3d(game).setCamera({ kind: 'follow', instance, distance, height, direction }),
  }),
  defineFunction({
    name: 'd3d_set_projection',
    parameters: LOOK_AT_PARAMETERS,
    returns: 'void',
    description:
      'Puts the camera at one point, looking at another. The last three values say which way is up: usually 0, 0, 1.',
    example: 'd3d_set_projection(x, y + 200, 150, x, y, 0, 0, 0, 1);',
    call: (game, _self, fromX, fromY, fromZ, toX, toY, toZ, upX, upY, upZ) =>
      getScene3d(game).setCamera({
        kind: 'lookAt',
        from: [fromX, fromY, fromZ],
        to: [toX, toY, toZ],
        up: [upX, upY, upZ],
      }),
  }),
  defineFunction({
    name: 'd3d_set_projection_ext',
    parameters: [...LOOK_AT_PARAMETERS, ...declareNumbers('angle', 'aspect', 'znear', 'zfar')],
    returns: 'void',
    description:
      'Like d3d_set_projection, with the angle of view from top to bottom, the picture’s width divided by its height (0 for the view’s own), and the nearest and farthest distance to draw.',
    example: 'd3d_set_projection_ext(x, y + 200, 150, x, y, 0, 0, 0, 1, 45, 0, 1, 2000);',
    call: (game, _self, fromX, fromY, fromZ, toX, toY, toZ, upX, upY, upZ, ...lensValues) => {
      const [verticalAngle, aspectRatio, near, far] = lensValues;
      getScene3d(game).setCamera({
        kind: 'lookAt',
        from: [fromX, fromY, fromZ],
        to: [toX, toY, toZ],
        up: [upX, upY, upZ],
        lens: { verticalAngle, aspectRatio, near, far },
      });
    },
  }),
  defineFunction({
    name: 'd3d_set_projection_ortho',
    parameters: declareNumbers('x', 'y', 'width', 'height', 'angle'),
    returns: 'void',
    description:
      'For the rest of this frame’s Draw events, stretches this rectangle of 2D drawing over the view. The 3D camera is not affected.',
    example: 'd3d_set_projection_ortho(0, 0, 640, 480, 0);',
    call: (game, _self, x, y, width, height, angle) =>
      setOverlayArea(game, { x, y, width, height }, angle),
  }),
  defineFunction({
    name: 'd3d_set_perspective',
    parameters: [ENABLE],
    returns: 'void',
    description:
      'With false, the default camera looks straight down without perspective. A camera that you have set is not affected.',
    example: 'd3d_set_perspective(false);',
    call: (game, _self, isEnabled) => getScene3d(game).setOverviewPerspective(isEnabled),
  }),
];
