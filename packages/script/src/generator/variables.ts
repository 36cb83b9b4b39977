import type { CheckedExpression, CheckedExpressionOf, Owner } from '../checker/checkedTree';
import { getVariableKey } from '../runtimeContract';
import { generateGuard, generateNameArgument, generateNumber, generateTyped } from './conversions';
import type { FunctionContext } from './FunctionContext';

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

function generateVariableTable(context: FunctionContext, owner: Owner): string {
  const instance = generateInstance(context, owner);
  if (instance !== 'self') return `${instance}.variables`;
  context.usesSelfVariables = true;
  return 'selfVariables';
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
      return `${generateVariableTable(context, variable.owner)}.${getVariableKey(variable.name)}`;
  }
}

/** Only an index that has a fraction or is out of range makes a call. */
export function generateElementRead(
  context: FunctionContext,
  element: CheckedExpressionOf<'element'>,
): string {
  const array = context.reuseValue(generateTyped(context, element.array, 'array'));
  const index = context.reuseValue(generateNumber(context, element.index));
  const slowPath = context.callSupportAt(element.site, 'getElement', array.value, index.value);
  return generateGuard(
    context,
    `${array.evaluation}[${index.evaluation}]`,
    (evaluation) => `${evaluation} !== void 0`,
    () => slowPath,
  );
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
