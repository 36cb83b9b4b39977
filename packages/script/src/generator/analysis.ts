import type { CheckedExpression, CheckedExpressionOf, Owner } from '../checker/checkedTree';
import { getDeclaredType } from '../checker/treeQueries';
import { convertToStaticType, getStaticType } from '../checker/types';
import type { FunctionSignature } from '../signatures';

/** Adding less than this to a finite number cannot overflow, because the sum is rounded. */
const MAX_SAFE_ADDEND = 1e290;

const BOOLEAN_OPERATORS = ['!', '&&', '||', '^^', '==', '!=', '<', '<=', '>', '>='];

/** True for a function of numbers alone. It is fast, and tolerates a number that overflowed. */
export function isArithmetic({ context, parameters, returns }: FunctionSignature): boolean {
  const isNumeric = parameters.every(({ type }) => convertToStaticType(type) === 'number');
  return context === 'none' && returns === 'number' && isNumeric;
}

/** True if the JavaScript for `expression` gives a boolean, which scripts see as 1 or 0. */
export function isBoolean(expression: CheckedExpression): boolean {
  if (expression.kind === 'unary' || expression.kind === 'binary') {
    return BOOLEAN_OPERATORS.includes(expression.operator);
  }
  return getDeclaredType(expression) === 'boolean';
}

export function mayBeUnset(expression: CheckedExpression): boolean {
  if (expression.kind === 'local') return !expression.isAssigned;
  return expression.kind === 'globalVariable' || expression.kind === 'instanceVariable';
}

/** Returns the magnitude of a constant, and NaN, which fails every comparison, for anything else. */
function getConstantMagnitude(expression: CheckedExpression): number {
  return expression.kind === 'constant' ? Math.abs(Number(expression.value)) : NaN;
}

function mayOperationOverflow(expression: CheckedExpressionOf<'binary'>): boolean {
  const { operator, left, right } = expression;
  const rightMagnitude = getConstantMagnitude(right);
  switch (operator) {
    case '+':
    case '-':
      // A sum of operands of unknown type checks its own result.
      if (getStaticType(expression) !== 'number') return false;
      return rightMagnitude < MAX_SAFE_ADDEND ? mayOverflow(left) : true;
    case '*':
      return rightMagnitude <= 1 ? mayOverflow(left) : true;
    case '/':
    case 'div':
      return rightMagnitude >= 1 ? mayOverflow(left) : true;
    case '%':
      return mayOverflow(left);
    case '<<':
    case '>>':
      return true;
    default:
      return false;
  }
}

/** True if `expression` can give an infinity or NaN, although every stored number is finite. */
export function mayOverflow(expression: CheckedExpression): boolean {
  switch (expression.kind) {
    case 'unary':
      return expression.operator !== '!' && mayOverflow(expression.operand);
    case 'binary':
      return mayOperationOverflow(expression);
    case 'builtinCall':
      return expression.signature.returns === 'number';
    default:
      return false;
  }
}

/** True if evaluating `expression` may change a variable, so that evaluation order matters. */
export function hasSideEffects(expression: Owner | undefined): boolean {
  if (typeof expression !== 'object') return false;
  switch (expression.kind) {
    case 'update':
    case 'scriptCall':
      return true;
    case 'builtinCall':
      return !isArithmetic(expression.signature) || expression.arguments.some(hasSideEffects);
    case 'array':
      return expression.elements.some(hasSideEffects);
    case 'instanceVariable':
      return hasSideEffects(expression.owner);
    case 'builtinVariable':
      return hasSideEffects(expression.owner) || hasSideEffects(expression.index);
    case 'element':
      return hasSideEffects(expression.array) || hasSideEffects(expression.index);
    case 'unary':
      return hasSideEffects(expression.operand);
    case 'binary':
      return hasSideEffects(expression.left) || hasSideEffects(expression.right);
    case 'conditional':
      return [expression.condition, expression.whenTrue, expression.whenFalse].some(hasSideEffects);
    default:
      return false;
  }
}
