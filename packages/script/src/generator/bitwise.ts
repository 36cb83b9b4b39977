import type { CheckedExpression } from '../checker/checkedTree';
import { generateNumber } from './conversions';
import type { FunctionContext } from './FunctionContext';

const ALL_BITS = -1;

/** JavaScript's 32-bit operator is exact for operands that have no bits outside their `masks`. */
const OPERATORS = {
  '&': { supportName: 'applyAnd', masks: [ALL_BITS, ALL_BITS] },
  '|': { supportName: 'applyOr', masks: [ALL_BITS, ALL_BITS] },
  '^': { supportName: 'applyXor', masks: [ALL_BITS, ALL_BITS] },
  '<<': { supportName: 'shiftLeft', masks: [0xffff, 15] },
  '>>': { supportName: 'shiftRight', masks: [ALL_BITS, 31] },
} as const;

/** Only a fraction or a large operand makes a call, to the 53-bit version of the operator. */
export function generateBitwise(
  context: FunctionContext,
  operator: keyof typeof OPERATORS,
  leftOperand: CheckedExpression,
  rightOperand: CheckedExpression,
): string {
  const { supportName, masks } = OPERATORS[operator];
  const left = context.reuseValue(generateNumber(context, leftOperand));
  const right = context.reuseValue(generateNumber(context, rightOperand));
  const tests = [left, right].map(
    ({ value }, index) => `(${value} & ${masks[index]}) === ${value}`,
  );
  const fastPath = `${left.value} ${operator} ${right.value}`;
  const slowPath = context.callSupport(supportName, left.value, right.value);
  return `(${left.evaluation}, ${right.evaluation}, ${tests.join(' && ')} ? ${fastPath} : ${slowPath})`;
}
