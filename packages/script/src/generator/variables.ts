import type { CheckedExpression, CheckedExpressionOf, Owner } from '../checker/checkedTree';
import { generateNameArgument, generateNumber } from './conversions';
import type { FunctionContext } from './FunctionContext';
import { getVariableKey } from '../runtimeContract';

type PlainVariable = CheckedExpressionOf<
  'local' | 'argument' | 'globalVariable' | 'instanceVariable'
>;

export function isPlainVariable(expression: CheckedExpression): expression is PlainVariable {
  return ['local', 'argument', 'globalVariable', 'instanceVariable'].includes(expression.kind);
}

export function generateInstance(context: FunctionContext, owner: Owner): string {
  if (typeof owner === 'string') return context.block[owner];
  if (owner.kind === 'generatedInstance') return owner.code;
  const handle = generateNumber(context, owner);
  return context.callSupportAt(owner.site, 'getInstance', handle, ...generateNameArgument(owner));
}

/** Returns an assignable JavaScript expression, which is undefined while `variable` is unset. */
export function generateReference(context: FunctionContext, variable: PlainVariable): string {
  switch (variable.kind) {
    case 'local':
      return context.useLocal(`l${variable.variable.index}_${variable.name}`);
    case 'argument':
      return context.options.isVariadic
        ? `${context.useLocal('argumentArray')}[${variable.index}]`
        : context.useLocal(`argument${variable.index}`);
    case 'globalVariable':
      return `globals.${getVariableKey(variable.name)}`;
    case 'instanceVariable':
      return `${generateInstance(context, variable.owner)}.variables.${getVariableKey(variable.name)}`;
  }
}

type BuiltinVariable = CheckedExpressionOf<'builtinVariable'>;

function generateVariableIndex(context: FunctionContext, variable: BuiltinVariable): string {
  const { index, signature, site } = variable;
  if (!index) return '0';
  const indexCode = generateNumber(context, index);
  const isInRange = /^\d+$/.test(indexCode) && Number(indexCode) < (signature.length ?? 0);
  if (isInRange) return indexCode;
  return context.callSupportAt(site, 'checkIndex', indexCode, String(signature.length));
}

/** A `boolean` variable gives a JavaScript boolean. */
export function generateBuiltinRead(context: FunctionContext, variable: BuiltinVariable): string {
  const { name, field } = variable.signature;
  const instance = generateInstance(context, variable.owner);
  if (field) return `${instance}.${field}`;
  const getter = context.program.bindBuiltin(name, 'get');
  return `${getter}(game, ${instance}, ${generateVariableIndex(context, variable)})`;
}

/** `valueCode` has the variable's type, and the variable's owner has no side effects. */
export function generateBuiltinWrite(
  context: FunctionContext,
  variable: BuiltinVariable,
  valueCode: string,
): string {
  const { name, field, write } = variable.signature;
  const instance = generateInstance(context, variable.owner);
  const store = `${instance}.${field} = ${valueCode}`;
  if (write === 'direct') return store;
  if (write === 'tracked') return `${store}, ${instance}.isChanged || ${instance}.markChanged()`;

  context.failureSites.push(variable.site);
  const setter = context.program.bindBuiltin(name, 'set');
  return `${setter}(game, ${instance}, ${valueCode}, ${generateVariableIndex(context, variable)})`;
}
