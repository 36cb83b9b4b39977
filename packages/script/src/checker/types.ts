import type { ValueType } from '../signatures';
import type { CheckedExpression, StaticType } from './checkedTree';
import { getDeclaredType } from './treeQueries';

/** `undefined` means that no value has been seen yet. */
type InferredType = StaticType | undefined;

export function convertToStaticType(type: ValueType = 'any'): StaticType {
  if (type === 'any') return 'unknown';
  if (type === 'string' || type === 'text') return 'string';
  return type === 'array' ? 'array' : 'number';
}

export function joinTypes(first: InferredType, second: InferredType): InferredType {
  if (!first || !second) return first ?? second;
  return first === second ? first : 'unknown';
}

/** A sum either fails or has the type of both its operands. */
function getSumType(left: CheckedExpression, right: CheckedExpression): InferredType {
  const types = [inferType(left), inferType(right)];
  const knownType = types.find((type) => type === 'number' || type === 'string');
  return knownType ?? joinTypes(types[0], types[1]);
}

export function inferType(expression: CheckedExpression): InferredType {
  switch (expression.kind) {
    case 'constant':
      return typeof expression.value === 'number' ? 'number' : 'string';
    case 'array':
    case 'argumentArray':
      return 'array';
    case 'instanceId':
    case 'argumentCount':
    case 'unary':
    case 'update':
      return 'number';
    case 'local':
    case 'argument':
    case 'globalVariable':
    case 'instanceVariable':
      return expression.variable.type;
    case 'scriptCall':
      return expression.result.type;
    case 'generated':
      return expression.type;
    case 'binary':
      return expression.operator === '+' ? getSumType(expression.left, expression.right) : 'number';
    case 'conditional':
      return joinTypes(inferType(expression.whenTrue), inferType(expression.whenFalse));
    default:
      return convertToStaticType(getDeclaredType(expression));
  }
}

/** Returns the type that `expression` has whenever evaluating it does not fail. */
export function getStaticType(expression: CheckedExpression): StaticType {
  return inferType(expression) ?? 'unknown';
}
