import type { ValueType } from '../signatures';
import type { CheckedExpression } from './checkedTree';

const ASSIGNABLE_KINDS = ['local', 'argument', 'globalVariable', 'instanceVariable', 'element'];

/** Returns the type that a built-in declares for `expression`, if it is one. */
export function getDeclaredType(expression: CheckedExpression): ValueType | undefined {
  if (expression.kind === 'builtinVariable') return expression.signature.type;
  if (expression.kind !== 'builtinCall') return undefined;
  const { returns } = expression.signature;
  return returns === 'void' ? 'number' : returns;
}

/** Returns the name by which a message refers to a variable or resource, if `expression` is one. */
export function getDisplayName(expression: CheckedExpression): string | undefined {
  if (expression.kind === 'globalVariable') return `global.${expression.name}`;
  return 'name' in expression ? expression.name : undefined;
}

export function isAssignable(expression: CheckedExpression): boolean {
  if (expression.kind === 'builtinVariable') return expression.signature.write !== undefined;
  if (expression.kind === 'builtinCall') return expression.setter !== undefined;
  return ASSIGNABLE_KINDS.includes(expression.kind);
}

/** Returns the variable that holds the array whose element `target` is, or else `target`. */
export function getRootVariable(target: CheckedExpression): CheckedExpression {
  return target.kind === 'element' ? getRootVariable(target.array) : target;
}
