import type { Expression, ExpressionOf } from '../parser/syntaxTree';
import { getParameter, type ValueType } from '../signatures';
import { findBuiltinFunction, resolveBuiltinCall, resolveScriptCall } from './calls';
import type { CheckedExpression, Site } from './checkedTree';
import type { FunctionScope } from './FunctionScope';
import { resolveInstanceVariable, resolveName, resolveQualifiedName } from './names';
import { resolveIndexedArgument } from './scriptArguments';
import { getDeclaredType, getDisplayName, getRootVariable, isAssignable } from './treeQueries';

/** The built-ins for which an accessor is short. */
const ACCESSOR_FUNCTIONS = {
  list: { getterName: 'ds_list_find_value', setterName: 'ds_list_set' },
  map: { getterName: 'ds_map_find_value', setterName: 'ds_map_set' },
  grid: { getterName: 'ds_grid_get', setterName: 'ds_grid_set' },
};

/** Returns the last name of `name` or `owner.name`; undefined for any other expression. */
function getVariableName(expression: Expression): string | undefined {
  if (expression.kind === 'member') return expression.member.name;
  return expression.kind === 'name' ? expression.name : undefined;
}

function checkMember(
  scope: FunctionScope,
  { owner, member }: ExpressionOf<'member'>,
): CheckedExpression {
  const qualified = owner.kind === 'name' && resolveQualifiedName(scope, owner.name, member);
  if (qualified) return qualified;
  const handle = checkExpression(scope, owner, 'object');
  return resolveInstanceVariable(
    scope,
    handle.kind === 'instanceId' ? handle.owner : handle,
    member,
  );
}

function resolveElement(
  array: CheckedExpression,
  indices: CheckedExpression[],
  site: Site,
): CheckedExpression {
  return indices.reduce((owner, index): CheckedExpression => {
    const isIndexedVariable =
      owner.kind === 'builtinVariable' && owner.signature.length && !owner.index;
    return isIndexedVariable
      ? { ...owner, index, site }
      : { kind: 'element', array: owner, index, site };
  }, array);
}

function checkIndex(scope: FunctionScope, expression: ExpressionOf<'index'>): CheckedExpression {
  const site = scope.getSite(expression);
  const owner = checkExpression(scope, expression.owner);
  const indices = expression.indices.map((index) => checkExpression(scope, index));

  if (expression.collection === 'array') {
    const { scriptType } = scope.options;
    const isArgument =
      owner.kind === 'argument' && getVariableName(expression.owner) === 'argument';
    if (!scriptType || !isArgument) return resolveElement(owner, indices, site);
    const argument = resolveIndexedArgument(scope, scriptType, indices[0], site);
    return resolveElement(argument, indices.slice(1), site);
  }

  const { getterName, setterName } = ACCESSOR_FUNCTIONS[expression.collection];
  const signature = scope.project.builtins.get(getterName);
  const setter = scope.project.builtins.get(setterName);
  if (signature?.kind !== 'function' || setter?.kind !== 'function') {
    return scope.reject('unknownFunction', expression, { name: getterName });
  }
  return { kind: 'builtinCall', signature, setter, arguments: [owner, ...indices], site };
}

function checkCall(
  scope: FunctionScope,
  call: ExpressionOf<'call'>,
  expectedType?: ValueType,
): CheckedExpression {
  const signature = findBuiltinFunction(scope, call);
  const checkedArguments = call.arguments.map((argument, index) => {
    const parameterType = signature && getParameter(signature, index)?.type;
    // `choose` passes one of its arguments on to the position of the call.
    return checkExpression(
      scope,
      argument,
      signature?.name === 'choose' ? expectedType : parameterType,
    );
  });
  return signature
    ? resolveBuiltinCall(scope, call, signature, checkedArguments)
    : resolveScriptCall(scope, call, checkedArguments);
}

/** In a comparison with a built-in variable, the other side is expected to have its type. */
function checkBinary(scope: FunctionScope, expression: ExpressionOf<'binary'>): CheckedExpression {
  const { operator } = expression;
  const isEquality = operator === '==' || operator === '!=';
  const rightName = getVariableName(expression.right) ?? '';
  const rightSignature = isEquality ? scope.project.builtins.get(rightName) : undefined;
  const rightType = rightSignature?.kind === 'variable' ? rightSignature.type : undefined;

  const left = checkExpression(scope, expression.left, rightType);
  const leftType = isEquality ? getDeclaredType(left) : undefined;
  const right = checkExpression(scope, expression.right, leftType);
  return { kind: 'binary', operator, left, right, site: scope.getSite(expression) };
}

export function checkExpression(
  scope: FunctionScope,
  expression: Expression,
  expectedType?: ValueType,
): CheckedExpression {
  const site = scope.getSite(expression);
  switch (expression.kind) {
    case 'literal':
      return { kind: 'constant', value: expression.value, site };
    case 'array': {
      const elements = expression.elements.map((element) => checkExpression(scope, element));
      return { kind: 'array', elements, site };
    }
    case 'name':
      return resolveName(scope, expression, expectedType);
    case 'member':
      return checkMember(scope, expression);
    case 'index':
      return checkIndex(scope, expression);
    case 'call':
      return checkCall(scope, expression, expectedType);
    case 'unary': {
      const { operator } = expression;
      const operand = checkExpression(scope, expression.operand);
      if (operator === '-' && operand.kind === 'constant' && typeof operand.value === 'number') {
        return { kind: 'constant', value: -operand.value, site };
      }
      return { kind: 'unary', operator, operand, site };
    }
    case 'binary':
      return checkBinary(scope, expression);
    case 'conditional':
      return {
        kind: 'conditional',
        condition: checkExpression(scope, expression.condition),
        whenTrue: checkExpression(scope, expression.whenTrue, expectedType),
        whenFalse: checkExpression(scope, expression.whenFalse, expectedType),
        site,
      };
    case 'update': {
      const { operator, isPrefix } = expression;
      const target = checkTarget(scope, expression.target);
      return { kind: 'update', operator, isPrefix, target, site };
    }
  }
}

/** Checks the left side of an assignment. */
export function checkTarget(scope: FunctionScope, expression: Expression): CheckedExpression {
  const target = checkExpression(scope, expression);
  const root = getRootVariable(target);
  if (isAssignable(target) && root.kind !== 'constant') {
    const displayName = getDisplayName(root);
    if (displayName) scope.project.assignedNames.add(displayName);
    return target;
  }

  if (root.kind === 'constant' && root.name) {
    const [{ name, qualifier }] = scope.project.findResources(root.name);
    return scope.reject('notAssignable', expression, { name, actual: qualifier });
  }
  return scope.reject('notAssignable', expression, { name: getVariableName(expression) });
}
