import { getCosine, getSine } from '../../geometry/angles';
import { type BuiltinFamily, declareNumbers, definePureFunction } from '../definition';
import { rejectArgument } from './argumentChecks';
import { defineUnaryFunction } from './mathematics';

/** A computed sine or cosine may exceed 1 by a rounding error this large. */
const RATIO_TOLERANCE = 1e-9;

function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function requireRatio(value: number): number {
  if (Math.abs(value) > 1 + RATIO_TOLERANCE) rejectArgument('n', 'from -1 to 1', value);
  return Math.abs(value) > 1 ? Math.sign(value) : value;
}

export const TRIGONOMETRY_FAMILY: BuiltinFamily = {
  title: 'Trigonometry',
  builtins: [
    defineUnaryFunction({
      name: 'sin',
      parameterName: 'radians',
      description: 'The sine of an angle in radians.',
      example: 'wave = sin(pi / 2); // 1',
      call: Math.sin,
    }),
    defineUnaryFunction({
      name: 'cos',
      parameterName: 'radians',
      description: 'The cosine of an angle in radians.',
      example: 'wave = cos(pi); // -1',
      call: Math.cos,
    }),
    defineUnaryFunction({
      name: 'tan',
      parameterName: 'radians',
      description: 'The tangent of an angle in radians.',
      example: 'slope = tan(pi / 4); // 1',
      call: Math.tan,
    }),
    defineUnaryFunction({
      name: 'arcsin',
      description: 'The angle in radians whose sine is n.',
      example: 'angle = arcsin(1); // 1.571',
      call: (value) => Math.asin(requireRatio(value)),
    }),
    defineUnaryFunction({
      name: 'arccos',
      description: 'The angle in radians whose cosine is n.',
      example: 'angle = arccos(-1); // 3.142',
      call: (value) => Math.acos(requireRatio(value)),
    }),
    defineUnaryFunction({
      name: 'arctan',
      description: 'The angle in radians whose tangent is n.',
      example: 'angle = arctan(1); // 0.785',
      call: Math.atan,
    }),
    definePureFunction({
      name: 'arctan2',
      parameters: declareNumbers('y', 'x'),
      returns: 'number',
      description: 'The angle in radians of the point (x, y), from -pi to pi.',
      example: 'angle = arctan2(1, 0); // 1.571',
      call: Math.atan2,
    }),
    defineUnaryFunction({
      name: 'dsin',
      parameterName: 'degrees',
      description: 'The sine of an angle in degrees.',
      example: 'wave = dsin(30); // 0.5',
      call: getSine,
    }),
    defineUnaryFunction({
      name: 'dcos',
      parameterName: 'degrees',
      description: 'The cosine of an angle in degrees.',
      example: 'wave = dcos(60); // 0.5',
      call: getCosine,
    }),
    defineUnaryFunction({
      name: 'dtan',
      parameterName: 'degrees',
      description: 'The tangent of an angle in degrees.',
      example: 'slope = dtan(45); // 1',
      call: (degrees) => Math.tan(convertToRadians(degrees)),
    }),
    defineUnaryFunction({
      name: 'darcsin',
      description: 'The angle in degrees whose sine is n.',
      example: 'angle = darcsin(0.5); // 30',
      call: (value) => convertToDegrees(Math.asin(requireRatio(value))),
    }),
    defineUnaryFunction({
      name: 'darccos',
      description: 'The angle in degrees whose cosine is n.',
      example: 'angle = darccos(0.5); // 60',
      call: (value) => convertToDegrees(Math.acos(requireRatio(value))),
    }),
    defineUnaryFunction({
      name: 'darctan',
      description: 'The angle in degrees whose tangent is n.',
      example: 'angle = darctan(1); // 45',
      call: (value) => convertToDegrees(Math.atan(value)),
    }),
    definePureFunction({
      name: 'darctan2',
      parameters: declareNumbers('y', 'x'),
      returns: 'number',
      description: 'The angle in degrees of the point (x, y), from -180 to 180.',
      example: 'angle = darctan2(1, 0); // 90',
      call: (y, x) => convertToDegrees(Math.atan2(y, x)),
    }),
    defineUnaryFunction({
      name: 'degtorad',
      parameterName: 'degrees',
      description: 'Turns degrees into radians.',
      example: 'angle = degtorad(180); // 3.142',
      call: convertToRadians,
    }),
    defineUnaryFunction({
      name: 'radtodeg',
      parameterName: 'radians',
      description: 'Turns radians into degrees.',
      example: 'angle = radtodeg(pi); // 180',
      call: convertToDegrees,
    }),
  ],
};
