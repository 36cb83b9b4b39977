import type {
  CheckedExpression,
  CheckedExpressionOf,
  CheckedStatementOf,
  Owner,
} from '../checker/checkedTree';
import { getRootVariable, isAssignable } from '../checker/treeQueries';
import { getStaticType } from '../checker/types';
import { hasSideEffects } from './analysis';
import { generateBuiltinCall } from './calls';
import {
  generateArgument,
  generateNameArgument,
  generateNumber,
  generateUnchecked,
  generateValue,
} from './conversions';
import type { FunctionContext } from './FunctionContext';
import {
  generateBuiltinWrite,
  generateInstance,
  generateReference,
  isPlainVariable,
} from './variables';

/** Evaluates parts of an assignment into temporaries, so that each runs once and in order. */
class OperandCache {
  /** JavaScript expressions to evaluate before the cached operands are used. */
  readonly steps: string[] = [];

  constructor(private readonly context: FunctionContext) {}

  cacheCode(code: string): string {
    const temporary = this.context.allocateTemporary();
    this.steps.push(`${temporary} = ${code}`);
    return temporary;
  }

  cacheValue(expression: CheckedExpression): CheckedExpression {
    if (expression.kind === 'constant') return expression;
    const code = this.cacheCode(generateValue(this.context, expression));
    return { kind: 'generated', code, type: getStaticType(expression), site: expression.site };
  }

  /** `resolveOwner` returns the variable that holds the instance which a handle selects. */
  cacheTarget(
    target: CheckedExpression,
    resolveOwner: (handle: CheckedExpression) => string,
  ): CheckedExpression {
    const cacheOwner = (owner: Owner): Owner =>
      typeof owner === 'string' || owner.kind === 'generatedInstance'
        ? owner
        : { kind: 'generatedInstance', code: resolveOwner(owner) };

    if (!isAssignable(target)) return this.cacheValue(target);
    switch (target.kind) {
      case 'instanceVariable':
        return { ...target, owner: cacheOwner(target.owner) };
      case 'builtinVariable': {
        const owner = cacheOwner(target.owner);
        return { ...target, owner, index: target.index && this.cacheValue(target.index) };
      }
      case 'element': {
        const array = this.cacheTarget(target.array, resolveOwner);
        return { ...target, array, index: this.cacheValue(target.index) };
      }
      case 'builtinCall':
        return { ...target, arguments: target.arguments.map((value) => this.cacheValue(value)) };
      default:
        return target;
    }
  }
}

/** Generates the current value of `target`, or undefined if it has none. */
function generateLookup(context: FunctionContext, target: CheckedExpression): string {
  if (target.kind !== 'element') return generateUnchecked(context, target);
  const array = generateLookup(context, target.array);
  return context.callSupport('findElement', array, generateNumber(context, target.index));
}

/** Returns comma-separated JavaScript expressions. The operands of `target` are cached. */
function generateStore(
  context: FunctionContext,
  target: CheckedExpression,
  value: CheckedExpression,
): string {
  if (isPlainVariable(target)) {
    return `${generateReference(context, target)} = ${generateValue(context, value)}`;
  }
  if (target.kind === 'builtinVariable') {
    const valueCode = generateArgument(context, value, target.signature.type);
    return generateBuiltinWrite(context, target, valueCode);
  }
  if (target.kind === 'builtinCall' && target.setter) {
    const setterArguments = [...target.arguments, value];
    const call = { ...target, signature: target.setter, arguments: setterArguments };
    return generateBuiltinCall(context, call);
  }
  // An array that no variable holds, such as the result of a call, needs no store of its own.
  if (target.kind !== 'element') return generateValue(context, value);

  // `setElement` returns the array, which is new if the variable did not hold one.
  const { array, index, site } = target;
  context.failureSites.push(site);
  const operands = [generateLookup(context, array), generateNumber(context, index)];
  const code = context.callSupport('setElement', ...operands, generateValue(context, value));
  return generateStore(context, array, { kind: 'generated', code, type: 'array', site });
}

/** The value is evaluated before the target. Assigning to `object.name` sets every instance. */
export function generateAssignment(
  context: FunctionContext,
  { target, operator, value, site }: CheckedStatementOf<'assignment'>,
): string {
  const cache = new OperandCache(context);
  const root = getRootVariable(target);
  const hasHandle = 'owner' in root && typeof root.owner !== 'string';
  const needsOrder = hasHandle || hasSideEffects(target) || hasSideEffects(value);
  const isDirectStore = !operator && !hasHandle && isPlainVariable(target);
  const right = needsOrder && !isDirectStore ? cache.cacheValue(value) : value;

  let loopHeader = '';
  const left = cache.cacheTarget(target, (handle) => {
    const handleCode = generateNumber(context, handle);
    const name = generateNameArgument(handle);
    const owners = cache.cacheCode(
      context.callSupportAt(handle.site, 'listOwners', handleCode, ...name),
    );
    const index = context.allocateTemporary();
    const instance = context.allocateTemporary();
    loopHeader = `for (${index} = 0; ${index} < ${owners}.length; ${index} += 1) ${instance} = ${owners}[${index}], `;
    return instance;
  });

  const result = operator ? ({ kind: 'binary', operator, left, right, site } as const) : right;
  return [...cache.steps, `${loopHeader}${generateStore(context, left, result)};`].join(';\n');
}

/** Generates `++` or `--` where its value is used. */
export function generateUpdate(
  context: FunctionContext,
  { operator, isPrefix, target, site }: CheckedExpressionOf<'update'>,
): string {
  const cache = new OperandCache(context);
  const cachedTarget = cache.cacheTarget(target, (handle) =>
    cache.cacheCode(generateInstance(context, handle)),
  );
  const oldValue = cache.cacheCode(generateNumber(context, cachedTarget));
  const code = `(${oldValue} ${operator} 1)`;
  const newValue = { kind: 'generated', code, type: 'number', site } as const;
  const store = generateStore(context, cachedTarget, newValue);
  return `(${[...cache.steps, store, isPrefix ? code : oldValue].join(', ')})`;
}
