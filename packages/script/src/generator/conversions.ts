// Generates an expression as a required type. Each check is inline, and only its failure branch
// makes a call, because the optimizer of Hermes does not run on generated code.

import type { CheckedExpression, Site, StaticType } from '../checker/checkedTree';
import { getStaticType, convertToStaticType } from '../checker/types';
import { LONG_STRING_LENGTH } from '../runtimeContract';
import type { ValueType } from '../signatures';
import { isAlwaysFinite, isBoolean, mayBeUnset } from './analysis';
import type { FunctionContext } from './FunctionContext';

/** Returns the name that an error about `expression` mentions, as zero or one argument. */
export function generateNameArgument(expression: CheckedExpression): string[] {
  return 'name' in expression && expression.name ? [JSON.stringify(expression.name)] : [];
}

/** Returns `(test ? value : failure)`, where `code` is evaluated once. */
function generateGuard(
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

/** Generates any script value. */
export function generateValue(context: FunctionContext, expression: CheckedExpression): string {
  const code = generateUnchecked(context, expression);
  if (!mayBeUnset(expression)) return code;
  const checkedCode = `(${code} ?? ${generateRejection(context, expression, 'void 0', 'unknown')})`;
  // On Hermes `||` is faster than `??`, so it goes first where evaluating twice is harmless.
  return /^[\w.]+$/.test(code) ? `(${code} || ${checkedCode})` : checkedCode;
}

/** `generateFailure` replaces the usual "wrong type" error. */
export function generateTyped(
  context: FunctionContext,
  expression: CheckedExpression,
  type: StaticType,
  generateFailure = (value: string) => generateRejection(context, expression, value, type),
): string {
  if (type === 'unknown' || getStaticType(expression) === type) {
    return generateValue(context, expression);
  }
  const typeName = type === 'array' ? 'object' : type;
  return generateGuard(
    context,
    generateUnchecked(context, expression),
    (evaluation) => `typeof ${evaluation} === "${typeName}"`,
    generateFailure,
  );
}

export function generateNumber(context: FunctionContext, expression: CheckedExpression): string {
  return generateTyped(context, expression, 'number');
}

/** Arithmetic may overflow unnoticed, but its result is refused where it would enter the game. */
export function generateFinite(context: FunctionContext, expression: CheckedExpression): string {
  const code = generateNumber(context, expression);
  if (isAlwaysFinite(expression)) return code;
  return generateGuard(
    context,
    code,
    (evaluation) => `${evaluation} * 0 === 0`,
    () => context.callSupportAt(expression.site, 'rejectOverflow'),
  );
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
    return context.callSupport('formatValue', generateValue(context, expression));
  }
  const staticType = convertToStaticType(type);
  if (staticType === 'number') return generateFinite(context, expression);
  return generateTyped(context, expression, staticType);
}
