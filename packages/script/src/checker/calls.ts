import type { ExpressionOf } from '../parser/syntaxTree';
import type { FunctionSignature } from '../signatures';
import { findKeywordSuggestion, findSuggestion } from '../suggestion';
import type { CheckedExpression } from './checkedTree';
import type { FunctionScope } from './FunctionScope';

/** A suggestion takes a search of all names, so problems beyond this count get none. */
const MAX_SUGGESTION_COUNT = 200;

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
  if (scope.project.problems.length >= MAX_SUGGESTION_COUNT) {
    return scope.reject('unknownFunction', call.callee, { name });
  }
  const builtinNames = [...scope.project.builtins.values()]
    .filter((signature) => signature.kind === 'function')
    .map((signature) => signature.name);
  const candidates = [...scope.project.listResourceNames('scripts'), ...builtinNames];
  const suggestion = findKeywordSuggestion(name) ?? findSuggestion(name, candidates);
  return scope.reject('unknownFunction', call.callee, { name, suggestion });
}

/** Returns the built-in that `call` names. A creator's script overrides one of the same name. */
export function findBuiltinFunction(
  { project }: FunctionScope,
  { qualifier, callee }: ExpressionOf<'call'>,
): FunctionSignature | undefined {
  const isBuiltin = qualifier
    ? qualifier === 'builtins'
    : !project.findResource('scripts', callee.name);
  const signature = project.builtins.get(callee.name);
  return isBuiltin && signature?.kind === 'function' ? signature : undefined;
}

export function resolveScriptCall(
  scope: FunctionScope,
  call: ExpressionOf<'call'>,
  checkedArguments: CheckedExpression[],
): CheckedExpression {
  const script = scope.project.findResource('scripts', call.callee.name);
  if (!script || call.qualifier === 'builtins') return rejectUnknownFunction(scope, call);
  scope.mentionResource(script, call.callee, call.qualifier === 'scripts');
  const site = scope.getSite(call);
  const { types } = scope.project;
  const { arguments: variables, result } = types.getScriptType(script.handle);
  // An omitted argument is 0.
  variables.forEach((variable, index) =>
    types.addConstraint(variable, checkedArguments[index] ?? 'number'),
  );
  return { kind: 'scriptCall', handle: script.handle, arguments: checkedArguments, result, site };
}

export function resolveBuiltinCall(
  scope: FunctionScope,
  call: ExpressionOf<'call'>,
  signature: FunctionSignature,
  checkedArguments: CheckedExpression[],
): CheckedExpression {
  const actual = checkedArguments.length;
  const expected = findExpectedCount(signature, actual);
  if (expected !== undefined) {
    return scope.reject('wrongArgumentCount', call, { name: signature.name, expected, actual });
  }
  const site = scope.getSite(call);
  if (signature.name === 'script_execute') {
    const [script, ...scriptArguments] = checkedArguments;
    scope.project.types.hasIndirectCalls = true;
    return { kind: 'indirectCall', script, arguments: scriptArguments, site };
  }
  const checkedCall = {
    kind: 'builtinCall',
    signature,
    arguments: checkedArguments,
    site,
  } as const;
  scope.project.keyUsage.addCall(checkedCall);
  return checkedCall;
}
