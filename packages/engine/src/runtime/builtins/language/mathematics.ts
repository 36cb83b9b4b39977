import { clampNumber } from '../../geometry/clampNumber';
import { requireFinite, roundToEven } from '../../script/numbers';
import {
  type BuiltinFamily,
  type BuiltinFunction,
  declareNumbers,
  defineConstant,
  definePureFunction,
} from '../definition';
import { rejectArgument, requireNonNegative } from './argumentChecks';

const ONE_OR_MORE_NUMBERS = [
  { name: 'a', type: 'number' },
  { name: 'more', type: 'number', isRest: true },
] as const;

/** Defines a function from one number to another. */
export function defineUnaryFunction(definition: {
  name: string;
  parameterName?: string;
  description: string;
  example: string;
  call: (value: number) => number;
}): BuiltinFunction {
  const { parameterName = 'n', ...fields } = definition;
  return definePureFunction({
    ...fields,
    parameters: declareNumbers(parameterName),
    returns: 'number',
  });
}

function requirePositive(name: string, value: number): number {
  return value <= 0 ? rejectArgument(name, 'more than 0', value) : value;
}

function raiseToPower(base: number, exponent: number): number {
  if (!Number.isInteger(exponent)) requireNonNegative('base', base);
  return requireFinite(base ** exponent);
}

function getLogarithm(base: number, value: number): number {
  if (base <= 0 || base === 1) rejectArgument('base', 'more than 0 and not 1', base);
  return Math.log2(requirePositive('n', value)) / Math.log2(base);
}

export const MATHEMATICS_FAMILY: BuiltinFamily = {
  title: 'Mathematics',
  builtins: [
    defineUnaryFunction({
      name: 'abs',
      description: 'The number without its minus sign.',
      example: 'gap = abs(-3); // 3',
      call: Math.abs,
    }),
    defineUnaryFunction({
      name: 'sign',
      description: '1 for a positive number, -1 for a negative one, and 0 for 0.',
      example: 'facing = sign(-8); // -1',
      call: Math.sign,
    }),
    defineUnaryFunction({
      name: 'round',
      description: 'The nearest whole number. An exact half goes to the even one.',
      example: 'whole = round(2.5); // 2',
      call: roundToEven,
    }),
    defineUnaryFunction({
      name: 'floor',
      description: 'Rounds down to a whole number.',
      example: 'whole = floor(2.9); // 2',
      call: Math.floor,
    }),
    defineUnaryFunction({
      name: 'ceil',
      description: 'Rounds up to a whole number.',
      example: 'whole = ceil(2.1); // 3',
      call: Math.ceil,
    }),
    defineUnaryFunction({
      name: 'frac',
      description: 'The part after the decimal point.',
      example: 'part = frac(2.25); // 0.25',
      call: (value) => value % 1,
    }),
    defineUnaryFunction({
      name: 'sqr',
      description: 'The number times itself.',
      example: 'area = sqr(4); // 16',
      call: (value) => value * value,
    }),
    defineUnaryFunction({
      name: 'sqrt',
      description: 'The square root.',
      example: 'side = sqrt(16); // 4',
      call: (value) => Math.sqrt(requireNonNegative('n', value)),
    }),
    definePureFunction({
      name: 'power',
      parameters: declareNumbers('base', 'exponent'),
      returns: 'number',
      description: 'The base raised to a power.',
      example: 'cost = power(2, 5); // 32',
      call: raiseToPower,
    }),
    defineUnaryFunction({
      name: 'exp',
      description: 'The number e raised to the power n.',
      example: 'growth = exp(0); // 1',
      call: (value) => requireFinite(Math.exp(value)),
    }),
    defineUnaryFunction({
      name: 'ln',
      description: 'The natural logarithm.',
      example: 'result = ln(1); // 0',
      call: (value) => Math.log(requirePositive('n', value)),
    }),
    defineUnaryFunction({
      name: 'log2',
      description: 'The logarithm to base 2.',
      example: 'bits = log2(256); // 8',
      call: (value) => Math.log2(requirePositive('n', value)),
    }),
    defineUnaryFunction({
      name: 'log10',
      description: 'The logarithm to base 10.',
      example: 'zeros = log10(1000); // 3',
      call: (value) => Math.log10(requirePositive('n', value)),
    }),
    definePureFunction({
      name: 'logn',
      parameters: declareNumbers('base', 'n'),
      returns: 'number',
      description: 'The logarithm of n to any base.',
      example: 'steps = logn(4, 64); // 3',
      call: getLogarithm,
    }),
    definePureFunction({
      name: 'min',
      parameters: ONE_OR_MORE_NUMBERS,
      returns: 'number',
      description: 'The smallest of the numbers.',
      example: 'lowest = min(7, 3, 5); // 3',
      call: Math.min,
    }),
    definePureFunction({
      name: 'max',
      parameters: ONE_OR_MORE_NUMBERS,
      returns: 'number',
      description: 'The largest of the numbers.',
      example: 'highest = max(7, 3, 5); // 7',
      call: Math.max,
    }),
    definePureFunction({
      name: 'mean',
      parameters: ONE_OR_MORE_NUMBERS,
      returns: 'number',
      description: 'The average of the numbers.',
      example: 'average = mean(2, 4, 9); // 5',
      call: (...values) => values.reduce((sum, value) => sum + value) / values.length,
    }),
    definePureFunction({
      name: 'median',
      parameters: ONE_OR_MORE_NUMBERS,
      returns: 'number',
      description: 'The middle one of the numbers, or the smaller of the middle two.',
      example: 'middle = median(9, 2, 4); // 4',
      call: (...values) =>
        values.sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)],
    }),
    definePureFunction({
      name: 'clamp',
      parameters: declareNumbers('value', 'min', 'max'),
      returns: 'number',
      description: 'The value, kept between min and max.',
      example: 'energy = clamp(120, 0, 100); // 100',
      call: clampNumber,
    }),
    definePureFunction({
      name: 'lerp',
      parameters: declareNumbers('from', 'to', 'amount'),
      returns: 'number',
      description: 'A number between two others: amount 0 gives the first and 1 the second.',
      example: 'halfway = lerp(10, 20, 0.5); // 15',
      call: (from, to, amount) => from + (to - from) * amount,
    }),
    defineConstant({ name: 'pi', value: Math.PI, description: 'The number 3.14159…' }),
  ],
};
