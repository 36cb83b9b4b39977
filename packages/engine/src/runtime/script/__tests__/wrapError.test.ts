import { wrapError } from '../wrapError';

it.each([
  [new RangeError('Maximum call stack size exceeded (native stack depth)'), 'callDepthExceeded'],
  [new Error('too much recursion'), 'callDepthExceeded'],
  [new SyntaxError('686:37:Too many nested expressions/statements/declarations'), 'nestingTooDeep'],
  [new TypeError('undefined is not a function'), 'internalError'],
])('wraps %s as %s', (error, expectedCode) => {
  expect(wrapError(error).code).toBe(expectedCode);
});
