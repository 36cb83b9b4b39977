import { type Expression, parseExpression, tokenize } from '@spritefold/script';

const ARITHMETIC_OPERATORS = ['+', '-', '*', '/', 'div', '%'];
const NEGATIVE_NUMBER_PATTERN = /^-[\d.]+$/;
const OPPOSITE_COMPARISONS = new Map([
  ['==', '!='],
  ['!=', '=='],
  ['<', '>='],
  ['>=', '<'],
  ['>', '<='],
  ['<=', '>'],
]);

/** Returns `expression` without comments, which would hide the rest of the generated line. */
export function removeComments(expression: string): string {
  return tokenize(expression)
    .filter((token) => token.kind === 'comment')
    .reduceRight((text, { start, end }) => `${text.slice(0, start)} ${text.slice(end)}`, expression)
    .trim();
}

function hasInfixOperator(tree: Expression | undefined): boolean {
  return tree?.kind === 'binary' || tree?.kind === 'conditional';
}

/** Returns `expression`, in parentheses if it needs them as the operand of any operator. */
export function formatOperand(expression: string): string {
  return hasInfixOperator(parseExpression(expression).tree) ? `(${expression})` : expression;
}

/** Returns `expression`, in parentheses if it needs them after `+` or a comparison operator. */
export function formatArithmeticOperand(expression: string): string {
  const { tree } = parseExpression(expression);
  const isArithmetic = tree?.kind === 'binary' && ARITHMETIC_OPERATORS.includes(tree.operator);
  return hasInfixOperator(tree) && !isArithmetic ? `(${expression})` : expression;
}

/** Returns the logical negation of `expression`: `a != b` for `a == b`, and otherwise `!a`. */
export function negateExpression(expression: string): string {
  const { tree } = parseExpression(expression);
  const operator =
    tree?.kind === 'binary' &&
    tokenize(expression).find(({ start, text }) => start >= tree.left.end && text !== ')');
  const opposite = operator && OPPOSITE_COMPARISONS.get(operator.text);
  if (!opposite) return `!${formatOperand(expression)}`;
  return expression.slice(0, operator.start) + opposite + expression.slice(operator.end);
}

/** Returns `base + offset` as a person would write it: `x`, `x - 16` or `x + speed`. */
export function formatOffset(base: string, offset: string): string {
  if (offset === '0') return base;
  if (NEGATIVE_NUMBER_PATTERN.test(offset)) return `${base} - ${offset.slice(1)}`;
  return `${base} + ${formatArithmeticOperand(offset)}`;
}

export function formatAssignment(variable: string, value: string, isRelative: boolean): string {
  if (!isRelative) return `${variable} = ${value};`;
  if (NEGATIVE_NUMBER_PATTERN.test(value)) return `${variable} -= ${value.slice(1)};`;
  return `${variable} += ${value};`;
}

/** Returns one assignment per line. An addition of 0 is left out, unless all are. */
export function formatAssignments(
  valuesByVariable: Record<string, string>,
  isRelative: boolean,
): string {
  const assignments = Object.entries(valuesByVariable);
  const effectiveAssignments = assignments.filter(([, value]) => !isRelative || value !== '0');
  return (effectiveAssignments.length > 0 ? effectiveAssignments : assignments)
    .map(([variable, value]) => formatAssignment(variable, value, isRelative))
    .join('\n');
}
