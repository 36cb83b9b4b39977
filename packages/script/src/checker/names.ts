import type { Identifier } from '../parser/syntaxTree';
import {
  RESOURCE_QUALIFIERS,
  RESOURCE_VALUE_TYPES,
  type ResourceQualifier,
  type ValueType,
} from '../signatures';
import { findSuggestion } from '../suggestion';
import type { CheckedExpression, Owner } from './checkedTree';
import type { FunctionScope } from './FunctionScope';
import { resolveArgumentName } from './scriptArguments';

function resolveGlobalVariable(scope: FunctionScope, identifier: Identifier): CheckedExpression {
  const { name } = identifier;
  const variable = scope.project.types.getVariableType(name);
  return { kind: 'globalVariable', name, variable, site: scope.getSite(identifier) };
}

/** Resolves a built-in variable or else a creator's variable of `owner`. */
export function resolveInstanceVariable(
  scope: FunctionScope,
  owner: Owner,
  identifier: Identifier,
): CheckedExpression {
  const site = scope.getSite(identifier);
  const signature = scope.project.builtins.get(identifier.name);
  if (signature?.kind !== 'variable') {
    const variable = scope.project.types.getVariableType(identifier.name);
    return { kind: 'instanceVariable', name: identifier.name, variable, owner, site };
  }
  const isShared = signature.scope === 'game';
  return { kind: 'builtinVariable', signature, owner: isShared ? 'self' : owner, site };
}

/** Resolves a name that no variable claims to a macro, a resource or a built-in constant. */
function resolveConstant(
  scope: FunctionScope,
  identifier: Identifier,
): CheckedExpression | undefined {
  const { name } = identifier;
  const { project } = scope;
  const site = scope.getSite(identifier);
  const macroValue = project.macros.get(name);
  if (macroValue !== undefined) return { kind: 'constant', value: macroValue, site };

  const resources = project.findResources(name);
  const handles = resources.map((resource) => scope.mentionResource(resource, identifier));
  if (handles.length === 1) return handles[0];
  if (handles.length > 1) {
    const expected = resources.map(({ qualifier }) => `${qualifier}.${name}`).join(' or ');
    return scope.reject('ambiguousName', identifier, { name, expected });
  }

  const signature = project.builtins.get(name);
  if (signature?.kind !== 'constant') return undefined;
  if (signature.type === 'key') project.keyUsage.addKey(signature.value);
  return { kind: 'constant', value: signature.value, site };
}

/** Resolves a bare name. `expectedType` is the type that its position expects. */
export function resolveName(
  scope: FunctionScope,
  identifier: Identifier,
  expectedType?: ValueType,
): CheckedExpression {
  const { name } = identifier;
  const { project } = scope;
  const site = scope.getSite(identifier);
  if (name === 'self' || name === 'other') return { kind: 'instanceId', owner: name, site };
  if (name === 'global') return scope.reject('missingMember', identifier, { name });

  const local = scope.findLocal(name, identifier) ?? resolveArgumentName(scope, identifier);
  if (local) return local;
  if (project.globalNames.has(name)) return resolveGlobalVariable(scope, identifier);

  const signature = project.builtins.get(name);
  const isBuiltinVariable = signature?.kind === 'variable';
  const expectedResource = project
    .findResources(name)
    .find(({ qualifier }) => RESOURCE_VALUE_TYPES[qualifier] === expectedType);
  if (expectedResource && !(isBuiltinVariable && signature.type === expectedType)) {
    return scope.mentionResource(expectedResource, identifier);
  }

  const isVariable = isBuiltinVariable || scope.options.declaredNames?.includes(name);
  const constant = isVariable ? undefined : resolveConstant(scope, identifier);
  return constant ?? resolveInstanceVariable(scope, 'self', identifier);
}

function resolveResource(
  scope: FunctionScope,
  qualifier: ResourceQualifier,
  identifier: Identifier,
): CheckedExpression {
  const { name } = identifier;
  const resource = scope.project.findResource(qualifier, name);
  if (resource) return scope.mentionResource(resource, identifier, true);
  return scope.reject('unknownResource', identifier, {
    name,
    expected: RESOURCE_VALUE_TYPES[qualifier],
    suggestion: findSuggestion(name, scope.project.listResourceNames(qualifier)),
  });
}

/** Resolves `global.name`, `sprites.name` or an enum's member; undefined for any other prefix. */
export function resolveQualifiedName(
  scope: FunctionScope,
  prefix: string,
  member: Identifier,
): CheckedExpression | undefined {
  const { name } = member;
  const site = scope.getSite(member);
  if (prefix === 'global') return resolveGlobalVariable(scope, member);
  const qualifier = RESOURCE_QUALIFIERS.find((candidate) => candidate === prefix);
  if (qualifier) return resolveResource(scope, qualifier, member);

  const members = scope.project.enums.get(prefix);
  if (!members) return undefined;
  const value = members.get(name);
  if (value !== undefined) return { kind: 'constant', value, site };
  const suggestion = findSuggestion(name, members.keys());
  return scope.reject('unknownMember', member, { name, expected: prefix, suggestion });
}
