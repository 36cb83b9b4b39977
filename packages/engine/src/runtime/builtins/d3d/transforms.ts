import { glMatrix, mat4, type ReadonlyMat4, type ReadonlyVec3 } from 'gl-matrix';

import type { TransformStack } from '../../scene3d/TransformStack';
import { type Builtin, declareNumbers, defineFunction } from '../definition';
import { getScene3d } from './getScene3d';

interface TransformKind {
  name: string;
  parameterNames: readonly string[];
  /** Completes "The shapes drawn next are …". */
  effect: string;
  exampleArguments: string;
  createMatrix: (...values: number[]) => ReadonlyMat4;
}

/** The sign makes a rotation around z agree with `direction`. A zero `axis` rotates nothing. */
function createRotation(axis: ReadonlyVec3, degrees: number): ReadonlyMat4 {
  return mat4.fromRotation([], -glMatrix.toRadian(degrees), axis) ?? mat4.identity([]);
}

const TRANSFORM_KINDS: readonly TransformKind[] = [
  {
    name: 'translation',
    parameterNames: ['x', 'y', 'z'],
    effect: 'moved by x, y, z',
    exampleArguments: 'x, y, 0',
    createMatrix: (x, y, z) => mat4.fromTranslation([], [x, y, z]),
  },
  {
    name: 'scaling',
    parameterNames: ['xscale', 'yscale', 'zscale'],
    effect: 'scaled from the point 0, 0, 0',
    exampleArguments: '2, 2, 1',
    createMatrix: (x, y, z) => mat4.fromScaling([], [x, y, z]),
  },
  {
    name: 'rotation_x',
    parameterNames: ['angle'],
    effect: 'turned around the x axis',
    exampleArguments: '90',
    createMatrix: (angle) => createRotation([1, 0, 0], angle),
  },
  {
    name: 'rotation_y',
    parameterNames: ['angle'],
    effect: 'turned around the y axis',
    exampleArguments: '90',
    createMatrix: (angle) => createRotation([0, 1, 0], angle),
  },
  {
    name: 'rotation_z',
    parameterNames: ['angle'],
    effect: 'turned around the upright axis, the same way as direction',
    exampleArguments: 'direction',
    createMatrix: (angle) => createRotation([0, 0, 1], angle),
  },
  {
    name: 'rotation_axis',
    parameterNames: ['xaxis', 'yaxis', 'zaxis', 'angle'],
    effect: 'turned around any axis',
    exampleArguments: '1, 1, 0, 45',
    createMatrix: (x, y, z, angle) => createRotation([x, y, z], angle),
  },
];

function defineTransformFunction(mode: 'set' | 'add', kind: TransformKind): Builtin {
  const name = `d3d_transform_${mode}_${kind.name}`;
  const definition = defineFunction({
    name,
    parameters: [{ name: 'values', type: 'number', isRest: true }],
    returns: 'void',
    description:
      mode === 'set'
        ? `Replaces the transform: the shapes drawn next are ${kind.effect}.`
        : `Adds a step to the transform: the shapes drawn next are then also ${kind.effect}.`,
    example: `${name}(${kind.exampleArguments});`,
    call: (game, _self, ...values) => {
      const { transforms } = getScene3d(game);
      if (mode === 'set') transforms.current = undefined;
      transforms.appendTransform(kind.createMatrix(...values));
    },
  });
  // The rest parameter only types `call`; scripts see the kind's own parameters.
  return { ...definition, parameters: declareNumbers(...kind.parameterNames) };
}

function defineStackFunction(
  operation: string,
  description: string,
  apply: (transforms: TransformStack) => boolean,
): Builtin {
  const name = `d3d_transform_stack_${operation}`;
  return defineFunction({
    name,
    parameters: [],
    returns: 'boolean',
    description,
    example: `${name}();`,
    call: (game) => apply(getScene3d(game).transforms),
  });
}

export const TRANSFORM_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'd3d_transform_set_identity',
    parameters: [],
    returns: 'void',
    description: 'Removes the transform, so the shapes drawn next are where their corners say.',
    example: 'd3d_transform_set_identity();',
    call: (game) => {
      getScene3d(game).transforms.current = undefined;
    },
  }),
  ...TRANSFORM_KINDS.map((kind) => defineTransformFunction('set', kind)),
  ...TRANSFORM_KINDS.map((kind) => defineTransformFunction('add', kind)),
  defineStackFunction(
    'push',
    'Saves the transform on a stack. Gives false if the stack is full.',
    (transforms) => transforms.push(),
  ),
  defineStackFunction(
    'pop',
    'Goes back to the last saved transform and removes it from the stack. Gives false if there is none.',
    (transforms) => transforms.restoreTop() && transforms.discardTop(),
  ),
  defineStackFunction(
    'top',
    'Goes back to the last saved transform and leaves it on the stack. Gives false if there is none.',
    (transforms) => transforms.restoreTop(),
  ),
  defineStackFunction(
    'discard',
    'Removes the last saved transform without using it. Gives false if there is none.',
    (transforms) => transforms.discardTop(),
  ),
  defineStackFunction('empty', 'Tells whether no transform is saved.', (transforms) =>
    transforms.isEmpty(),
  ),
  defineFunction({
    name: 'd3d_transform_stack_clear',
    parameters: [],
    returns: 'void',
    description: 'Removes all saved transforms.',
    example: 'd3d_transform_stack_clear();',
    call: (game) => getScene3d(game).transforms.clear(),
  }),
];
