// Generates an expression as a required type. Each check is inline, and only its failure branch
// makes a call, because the optimizer of Hermes does not run on generated code.

import type { CheckedExpression, Site, StaticType } from '../checker/checkedTree';
import { getDisplayName } from '../checker/treeQueries';
import { convertToStaticType, getStaticType } from '../checker/types';
import { LONG_STRING_LENGTH } from '../runtimeContract';
import type { ValueType } from '../signatures';
import { isBoolean, mayBeUnset, mayOverflow } from './analysis';
import type { FunctionContext } from './FunctionContext';

/** Returns the name that an error about `expression` mentions, as zero or one argument. */
export function generateNameArgument(expression: CheckedExpression): string[] {
  const name = getDisplayName(expression);
  return name ? [JSON.stringify(name)] : [];
}

/** Returns `(test ? value : failure)`, where `code` is evaluated once. */
export function generateGuard(
  context: FunctionContext,
  code: string,
  generateTest: (evaluation: string) => string,
  generateFailure: (value: string) => string,
): string {
  const isIdentifier = /^\w+$/.test(code);
  const value = isIdentifier ? code : context.useScratch();
  const test = generateTest(isIdentifier ? code : `(${value} = ${code})`);
  return `(${test} ? ${value} : ${generateFailure(value)})`;
}

function generateRejection(
  context: FunctionContext,
  expression: CheckedExpression,
  value: string,
  type: StaticType,
): string {
  const name = generateNameArgument(expression);
  return context.callSupportAt(expression.site, 'rejectValue', value, `"${type}"`, ...name);
}

/** Generates a script value, or undefined for a variable that is unset. */
export function generateUnchecked(context: FunctionContext, expression: CheckedExpression): string {
  const code = context.generateExpression(expression);
  return isBoolean(expression) ? `(${code} ? 1 : 0)` : code;
}

/** Generates a script value, or a number that has overflowed. It must not be stored. */
function generateOperand(context: FunctionContext, expression: CheckedExpression): string {
  const code = generateUnchecked(context, expression);
  if (!mayBeUnset(expression)) return code;
  const checkedCode = `(${code} ?? ${generateRejection(context, expression, 'void 0', 'unknown')})`;
  // On Hermes `||` is faster than `??`, so it goes first where evaluating twice is harmless.
  return /^[\w.]+$/.test(code) ? `(${code} || ${checkedCode})` : checkedCode;
}

/** Gives the number that `code` computes, unless it has overflowed. */
export function generateOverflowCheck(context: FunctionContext, code: string, site: Site): string {
  return generateGuard(
    context,
    code,
    (evaluation) => `${evaluation} * 0 === 0`,
    () => context.callSupportAt(site, 'rejectOverflow'),
  );
}

/** Generates any script value. Checking here, and not at each operator, keeps variables finite. */
export function generateValue(context: FunctionContext, expression: CheckedExpression): string {
  const code = generateOperand(context, expression);
  return mayOverflow(expression) ? generateOverflowCheck(context, code, expression.site) : code;
}

/** `generateFailure` replaces the usual "wrong type" error. */
export function generateTyped(
  context: FunctionContext,
  expression: CheckedExpression,
  type: StaticType,
  generateFailure = (value: string) => generateRejection(context, expression, value, type),
): string {
  if (type === 'unknown') return generateValue(context, expression);
  if (getStaticType(expression) === type) return generateOperand(context, expression);
  const typeName = type === 'array' ? 'object' : type;
  return generateGuard(
    context,
    generateUnchecked(context, expression),
    (evaluation) => `typeof ${evaluation} === "${typeName}"`,
    generateFailure,
  );
}

/** Generates an operand of arithmetic, which may have overflowed. */
export function generateNumber(context: FunctionContext, expression: CheckedExpression): string {
  return generateTyped(context, expression, 'number');
}

export function generateFinite(context: FunctionContext, expression: CheckedExpression): string {
  const code = generateNumber(context, expression);
  return mayOverflow(expression) ? generateOverflowCheck(context, code, expression.site) : code;
}

/** Gives the string that `code` computes. A long one counts toward the time and memory limits. */
export function generateRecordedString(context: FunctionContext, code: string, site: Site): string {
  return generateGuard(
    context,
    code,
    (evaluation) => `${evaluation}.length < ${LONG_STRING_LENGTH}`,
    (value) => context.callSupportAt(site, 'recordString', value),
  );
}

/** Generates a JavaScript boolean. */
export function generateCondition(context: FunctionContext, expression: CheckedExpression): string {
  if (isBoolean(expression)) return context.generateExpression(expression);
  return `(${generateNumber(context, expression)} > 0.5)`;
}

/** Generates a value for a built-in's parameter or variable of `type`. */
export function generateArgument(
  context: FunctionContext,
  expression: CheckedExpression,
  type: ValueType,
): string {
  if (type === 'boolean') return generateCondition(context, expression);
  if (type === 'text' && getStaticType(expression) !== 'string') {
    context.failureSites.push(expression.site);
    const code = context.callSupport('formatValue', generateValue(context, expression));
    const isShort = getStaticType(expression) === 'number';
    return isShort ? code : generateRecordedString(context, code, expression.site);
  }
  const staticType = convertToStaticType(type);
  if (staticType === 'number') return generateFinite(context, expression);
  return generateTyped(context, expression, staticType);
}
