import type { BinaryOperator } from '../parser/syntaxTree';
import type { CheckedExpression } from './checkedTree';

const OPERATIONS: Partial<Record<BinaryOperator, (left: number, right: number) => number>> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '<<': (left, right) => left * 2 ** right,
};

/** Returns the value of a constant, of arithmetic on constants or of `ord("A")`; else undefined. */
export function evaluateConstant(expression: CheckedExpression): number | string | undefined {
  switch (expression.kind) {
    case 'constant':
      return expression.value;
    case 'binary': {
      const left = evaluateConstant(expression.left);
      const right = evaluateConstant(expression.right);
      if (typeof left !== 'number' || typeof right !== 'number') return undefined;
      const result = OPERATIONS[expression.operator]?.(left, right);
      return Number.isFinite(result) ? result : undefined;
    }
    case 'builtinCall': {
      if (expression.signature.name !== 'ord') return undefined;
      const text = evaluateConstant(expression.arguments[0]);
      return typeof text === 'string' ? text.codePointAt(0) : undefined;
    }
    default:
      return undefined;
  }
}
