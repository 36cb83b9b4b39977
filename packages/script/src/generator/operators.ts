import type { CheckedExpression, CheckedExpressionOf, StaticType } from '../checker/checkedTree';
import { getStaticType } from '../checker/types';
import { generateBitwise } from './bitwise';
import {
  generateCondition,
  generateNameArgument,
  generateNumber,
  generateOverflowCheck,
  generateRecordedString,
  generateTyped,
  generateValue,
} from './conversions';
import type { FunctionContext } from './FunctionContext';

type Binary = CheckedExpressionOf<'binary'>;

/** Numbers this close are equal, so that adding 0.1 ten times gives 1, as in classic GML. */
const EQUALITY_TOLERANCE = 1e-10;

function hasOperandOfType({ left, right }: Binary, type: StaticType): boolean {
  return getStaticType(right) === type || getStaticType(left) === type;
}

function hasOnlyOperandsOfType({ left, right }: Binary, type: StaticType): boolean {
  return getStaticType(right) === type && getStaticType(left) === type;
}

/** Generates an operator that takes two numbers or two strings, with numbers on the fast path. */
function generateOverloaded(
  context: FunctionContext,
  expression: Binary,
  generateSlowPath: (left: string, right: string) => string,
  generateFastPath = (left: string, right: string) => `${left} ${expression.operator} ${right}`,
): string {
  const leftCode = generateValue(context, expression.left);
  const rightCode = generateValue(context, expression.right);
  if (hasOperandOfType(expression, 'string')) return generateSlowPath(leftCode, rightCode);

  const left = context.allocateTemporary();
  const right = context.useScratch();
  const test = `typeof ${left} === "number" && typeof ${right} === "number"`;
  const fastPath = generateFastPath(left, right);
  const slowPath = generateSlowPath(left, right);
  return `(${left} = ${leftCode}, ${right} = ${rightCode}, ${test} ? ${fastPath} : ${slowPath})`;
}

function generateSum(context: FunctionContext, expression: Binary): string {
  const { left, right, site } = expression;
  if (hasOnlyOperandsOfType(expression, 'string')) {
    const code = `${generateValue(context, left)} + ${generateValue(context, right)}`;
    return generateRecordedString(context, code, site);
  }
  if (!hasOperandOfType(expression, 'number')) {
    return generateOverloaded(
      context,
      expression,
      (...operands) => context.callSupportAt(site, 'joinStrings', ...operands),
      (...operands) => generateOverflowCheck(context, operands.join(' + '), site),
    );
  }
  const generateAddend = (addend: CheckedExpression) =>
    generateTyped(context, addend, 'number', (value) =>
      context.callSupportAt(addend.site, 'rejectAddend', value, ...generateNameArgument(addend)),
    );
  return `(${generateAddend(left)} + ${generateAddend(right)})`;
}

function generateEquality(context: FunctionContext, expression: Binary): string {
  // Squaring the difference takes fewer instructions than testing both of its signs.
  function compareNumbers(leftCode: string, rightCode: string): string {
    const difference = context.useScratch();
    return `((${difference} = ${leftCode} - ${rightCode}) * ${difference} < ${EQUALITY_TOLERANCE ** 2})`;
  }

  const { left, right } = expression;
  if (hasOnlyOperandsOfType(expression, 'number')) {
    return compareNumbers(generateNumber(context, left), generateNumber(context, right));
  }
  const compareValues = (leftCode: string, rightCode: string) => `(${leftCode} === ${rightCode})`;
  return generateOverloaded(context, expression, compareValues, compareNumbers);
}

function generateDivision(
  context: FunctionContext,
  { left, right }: Binary,
  operator: '/' | '%',
): string {
  const dividend = generateNumber(context, left);
  const divisor = generateNumber(context, right);
  if (right.kind === 'constant' && right.value) return `(${dividend} ${operator} ${divisor})`;
  const rejection = context.callSupportAt(right.site, 'rejectDivisor');
  return `(${dividend} ${operator} (${divisor} || ${rejection}))`;
}

export function generateBinary(context: FunctionContext, expression: Binary): string {
  const { operator, left, right, site } = expression;
  const joinOperands = (generateOperand: typeof generateValue, symbol: string) =>
    `(${generateOperand(context, left)} ${symbol} ${generateOperand(context, right)})`;

  switch (operator) {
    case '+':
      return generateSum(context, expression);
    case '-':
    case '*':
      return joinOperands(generateNumber, operator);
    case '/':
    case '%':
      return generateDivision(context, expression, operator);
    case 'div':
      return context.callSupport('truncate', generateDivision(context, expression, '/'));
    case '==':
      return generateEquality(context, expression);
    case '!=':
      return `(!${generateEquality(context, expression)})`;
    case '<':
    case '<=':
    case '>':
    case '>=':
      if (hasOperandOfType(expression, 'number')) return joinOperands(generateNumber, operator);
      return generateOverloaded(
        context,
        expression,
        (...operands) =>
          `(${context.callSupportAt(site, 'compareStrings', ...operands)} ${operator} 0)`,
      );
    case '&&':
    case '||':
      return joinOperands(generateCondition, operator);
    case '^^':
      return joinOperands(generateCondition, '!==');
    default:
      return generateBitwise(context, operator, left, right);
  }
}

export function generateUnary(
  context: FunctionContext,
  { operator, operand }: CheckedExpressionOf<'unary'>,
): string {
  if (operator === '!') return `(!${generateCondition(context, operand)})`;
  if (operator === '~') return context.callSupport('invertBits', generateNumber(context, operand));
  // Unlike JavaScript's unary minus, a subtraction never gives negative zero.
  return `(0 ${operator} ${generateNumber(context, operand)})`;
}
