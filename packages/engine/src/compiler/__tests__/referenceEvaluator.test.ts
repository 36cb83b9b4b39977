import fc from 'fast-check';

import { runCode } from '../../../test/runCode';

const FAILURE = 'failure';

function areEqual(left, right) {
  const areNumbers = typeof left === 'number' && typeof right === 'number';
  return areNumbers ? Math.abs(left - right) < 1e-10 : left === right;
}

function requireNumber(value) {
  if (typeof value !== 'number') throw new TypeError(`value ${value} is not a number`);
  return value;
}

function requireDivisor(value) {
  if (requireNumber(value) === 0) throw new RangeError('divisor is 0');
  return value;
}

function requireSameType(left, right) {
  if (typeof left !== typeof right) throw new TypeError(`${left} and ${right} differ in type`);
  return right;
}

function isTrue(value) {
  return requireNumber(value) > 0.5;
}

function toBigInt(value) {
  const lower = Math.floor(requireNumber(value));
  const isRoundedUp = value - lower === 0.5 ? lower % 2 !== 0 : value - lower > 0.5;
  return BigInt(lower + Number(isRoundedUp));
}

// The right operand is a function, so that an operator can leave it unevaluated.
const BINARY_OPERATORS = {
  '+': (left, getRight) => left + requireSameType(left, getRight()),
  '-': (left, getRight) => requireNumber(left) - requireNumber(getRight()),
  '*': (left, getRight) => requireNumber(left) * requireNumber(getRight()),
  '/': (left, getRight) => requireNumber(left) / requireDivisor(getRight()),
  div: (left, getRight) => Math.trunc(requireNumber(left) / requireDivisor(getRight())),
  mod: (left, getRight) => requireNumber(left) % requireDivisor(getRight()),
  '&': (left, getRight) => Number(toBigInt(left) & toBigInt(getRight())),
  '|': (left, getRight) => Number(toBigInt(left) | toBigInt(getRight())),
  '^': (left, getRight) => Number(toBigInt(left) ^ toBigInt(getRight())),
  '==': (left, getRight) => Number(areEqual(left, getRight())),
  '!=': (left, getRight) => Number(!areEqual(left, getRight())),
  '<': (left, getRight) => Number(left < requireSameType(left, getRight())),
  '>=': (left, getRight) => Number(left >= requireSameType(left, getRight())),
  and: (left, getRight) => Number(isTrue(left) && isTrue(getRight())),
  or: (left, getRight) => Number(isTrue(left) || isTrue(getRight())),
  xor: (left, getRight) => Number(isTrue(left) !== isTrue(getRight())),
};

const UNARY_OPERATORS = {
  '-': (value) => -requireNumber(value),
  '!': (value) => Number(!isTrue(value)),
  '~': (value) => Number(~toBigInt(value)),
};

// Only `size` and `name` have no inferred type, so both code paths are compared.
const SETUP =
  'var count = 3, word = "b"; size = ""; size = -2.5; name = 0; name = "a"; global.zero = 0;';
const OPERANDS = {
  count: 3,
  word: 'b',
  size: -2.5,
  name: 'a',
  'global.zero': 0,
  true: 1,
  '.5': 0.5,
  7: 7,
  $1FF: 511,
  '"c"': 'c',
};

const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 3 },
    tie('operand'),
    tie('unary'),
    { arbitrary: tie('binary'), weight: 6 },
    tie('conditional'),
  ),
  operand: fc
    .constantFrom(...Object.keys(OPERANDS))
    .map((text) => ({ text, evaluate: () => OPERANDS[text] })),
  unary: fc
    .tuple(fc.constantFrom(...Object.keys(UNARY_OPERATORS)), tie('expression'))
    .map(([operator, operand]) => ({
      text: `(${operator}${operand.text})`,
      evaluate: () => UNARY_OPERATORS[operator](operand.evaluate()),
    })),
  binary: fc
    .tuple(tie('expression'), fc.constantFrom(...Object.keys(BINARY_OPERATORS)), tie('expression'))
    .map(([left, operator, right]) => ({
      text: `(${left.text} ${operator} ${right.text})`,
      evaluate: () => BINARY_OPERATORS[operator](left.evaluate(), right.evaluate),
    })),
  conditional: fc
    .tuple(tie('expression'), tie('expression'), tie('expression'))
    .map(([condition, whenTrue, whenFalse]) => ({
      text: `(${condition.text} ? ${whenTrue.text} : ${whenFalse.text})`,
      evaluate: () => (isTrue(condition.evaluate()) ? whenTrue : whenFalse).evaluate(),
    })),
}));

/** JSON makes the two zeros equal. */
function getOutcome(evaluate) {
  try {
    return JSON.stringify(evaluate());
  } catch {
    return FAILURE;
  }
}

it('agrees with a reference evaluator on random expressions', () => {
  fc.assert(
    fc.property(expression, ({ text, evaluate }) => {
      expect(getOutcome(() => runCode(`${SETUP} return ${text};`))).toBe(getOutcome(evaluate));
    }),
    { seed: 1, numRuns: 1500 },
  );
});
