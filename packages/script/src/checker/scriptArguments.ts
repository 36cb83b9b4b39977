import type { Identifier } from '../parser/syntaxTree';
import { MAX_ARGUMENT_COUNT } from '../runtimeContract';
import type { CheckedExpression, Site } from './checkedTree';
import type { FunctionScope } from './FunctionScope';
import type { ScriptType } from './TypeInference';

const ARGUMENT_INDICES: ReadonlyMap<string, number> = new Map(
  Array.from({ length: MAX_ARGUMENT_COUNT }, (_element, index) => [`argument${index}`, index]),
);

function resolveParameter(
  scope: FunctionScope,
  scriptType: ScriptType,
  index: number,
  site: Site,
): CheckedExpression {
  scope.parameterCount = Math.max(scope.parameterCount, index + 1);
  return { kind: 'argument', index, variable: scriptType.arguments[index], site };
}

/** Resolves `argument_count`, `argumentN`, and a bare `argument`, which is the first one. */
export function resolveArgumentName(
  scope: FunctionScope,
  identifier: Identifier,
): CheckedExpression | undefined {
  const { scriptType } = scope.options;
  if (!scriptType) return undefined;
  const { name } = identifier;
  const site = scope.getSite(identifier);
  if (name === 'argument_count') return { kind: 'argumentCount', site };
  const index = name === 'argument' ? 0 : ARGUMENT_INDICES.get(name);
  return index === undefined ? undefined : resolveParameter(scope, scriptType, index, site);
}

/** Resolves `argument[index]`. Only a computed index makes each call build an array. */
export function resolveIndexedArgument(
  scope: FunctionScope,
  scriptType: ScriptType,
  index: CheckedExpression,
  site: Site,
): CheckedExpression {
  const value = index.kind === 'constant' ? index.value : undefined;
  if (typeof value === 'number' && ARGUMENT_INDICES.has(`argument${value}`)) {
    return resolveParameter(scope, scriptType, value, site);
  }
  scope.isVariadic = true;
  scope.project.types.widenArguments(scriptType);
  return { kind: 'element', array: { kind: 'argumentArray', site }, index, site };
}
