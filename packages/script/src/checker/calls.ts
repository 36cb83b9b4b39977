import type { ExpressionOf } from '../parser/syntaxTree';
import { type FunctionSignature, getParameter, type ValueType } from '../signatures';
import { findSuggestion } from '../suggestion';
import type { CheckedExpression } from './checkedTree';
import { checkExpression } from './expressions';
import type { FunctionScope } from './FunctionScope';

/** Returns the counts that `signature` accepts if `argumentCount` is not among them. */
function findExpectedCount(
  { parameters }: FunctionSignature,
  argumentCount: number,
): number | string | undefined {
  const minCount = parameters.filter(({ isOptional, isRest }) => !isOptional && !isRest).length;
  const maxCount = parameters.some(({ isRest }) => isRest) ? Infinity : parameters.length;
  if (argumentCount >= minCount && argumentCount <= maxCount) return undefined;
  if (minCount === maxCount) return minCount;
  return maxCount === Infinity ? `${minCount} or more` : `${minCount} to ${maxCount}`;
}

function rejectUnknownFunction(
  scope: FunctionScope,
  call: ExpressionOf<'call'>,
): CheckedExpression {
  const { name } = call.callee;
  const builtinNames = [...scope.project.builtins.values()]
    .filter((signature) => signature.kind === 'function')
    .map((signature) => signature.name);
  const candidates = [...scope.project.listResourceNames('scripts'), ...builtinNames];
  const suggestion = findSuggestion(name, candidates);
  const placeholder = scope.reject('unknownFunction', call.callee, { name, suggestion });
  call.arguments.forEach((argument) => checkExpression(scope, argument));
  return placeholder;
}

/** A creator's script overrides the built-in of the same name. */
export function checkCall(
  scope: FunctionScope,
  call: ExpressionOf<'call'>,
  expectedType?: ValueType,
): CheckedExpression {
  const { project } = scope;
  const { name } = call.callee;
  const site = scope.getSite(call);

  const script = call.qualifier === 'builtins' ? undefined : project.findResource('scripts', name);
  if (script) {
    scope.mentionResource(script, call.callee, call.qualifier === 'scripts');
    const scriptArguments = call.arguments.map((argument) => checkExpression(scope, argument));
    return { kind: 'scriptCall', handle: script.handle, arguments: scriptArguments, site };
  }

  const signature = call.qualifier === 'scripts' ? undefined : project.builtins.get(name);
  if (signature?.kind !== 'function') return rejectUnknownFunction(scope, call);

  const checkedArguments = call.arguments.map((argument, index) => {
    const parameter = getParameter(signature, index);
    // `choose` passes one of its arguments on to the position of the call.
    return checkExpression(scope, argument, name === 'choose' ? expectedType : parameter?.type);
  });
  const actual = checkedArguments.length;
  const expected = findExpectedCount(signature, actual);
  if (expected !== undefined) {
    return scope.reject('wrongArgumentCount', call, { name, expected, actual });
  }

  const checkedCall = {
    kind: 'builtinCall',
    signature,
    arguments: checkedArguments,
    site,
  } as const;
  project.keyUsage.addCall(checkedCall);
  return checkedCall;
}
