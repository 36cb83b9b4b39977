import type { Declaration, Declarator, Expression, Statement } from '../parser/syntaxTree';
import { evaluateConstant } from './constants';
import { checkExpression } from './expressions';
import { FunctionScope } from './FunctionScope';
import type { ProjectScope } from './ProjectScope';

export type SourceDeclaration = Declaration & { sourceId: number };

type ScriptDeclaration = Declaration & { kind: 'function' | 'define' };

export interface ScriptBody {
  sourceId: number;
  body: Statement[];
}

function checkConstant(scope: FunctionScope, expression: Expression): number | string {
  const value = evaluateConstant(checkExpression(scope, expression));
  if (value === undefined) scope.reject('notConstant', expression);
  return value ?? 0;
}

function declareEnum(scope: FunctionScope, name: string, declarators: Declarator[]): void {
  const members = new Map<string, number | string>();
  scope.project.enums.set(name, members);
  let nextValue = 0;
  for (const declarator of declarators) {
    const value = declarator.value ? checkConstant(scope, declarator.value) : nextValue;
    members.set(declarator.name, value);
    if (typeof value === 'number') nextValue = value + 1;
  }
}

/** Returns `var name = argument_count > index ? argument<index> : default;`. */
function createParameterStatement(parameter: Declarator, index: number): Statement {
  const range = { start: parameter.start, end: parameter.end };
  let value: Expression = { kind: 'name', name: `argument${index}`, ...range };
  if (parameter.value) {
    const left: Expression = { kind: 'name', name: 'argument_count', ...range };
    const right: Expression = { kind: 'literal', value: index, ...range };
    const condition: Expression = { kind: 'binary', operator: '>', left, right, ...range };
    value = {
      kind: 'conditional',
      condition,
      whenTrue: value,
      whenFalse: parameter.value,
      ...range,
    };
  }
  return { kind: 'var', declarators: [{ ...parameter, value }], ...range };
}

/** Returns the statements of a function, preceded by those that set its named parameters. */
export function getDeclaredBody({ parameters, body }: ScriptDeclaration): Statement[] {
  return [...parameters.map(createParameterStatement), ...body];
}

function hasStatements({ body }: ScriptBody): boolean {
  return body.some((statement) => statement.kind !== 'block' || statement.body.length > 0);
}

/**
 * Adds a function or `#define` section to `scripts`. If `owner`, the script resource that holds
 * it, has no statements of its own, its first section or its function of the same name replaces it.
 */
function declareScript(
  scope: FunctionScope,
  declaration: SourceDeclaration & ScriptDeclaration,
  scripts: ScriptBody[],
  owner: ScriptBody | undefined,
): void {
  const { name, sourceId } = declaration;
  const existingHandle = scope.project.findResource('scripts', name)?.handle;
  // An owner that was already replaced is no longer in `scripts`.
  const ownerHandle = owner ? scripts.indexOf(owner) : -1;
  const replacesOwner =
    ownerHandle >= 0 &&
    (declaration.kind === 'define' || existingHandle === ownerHandle) &&
    !hasStatements(scripts[ownerHandle]);

  if (existingHandle !== undefined && !replacesOwner) {
    scope.reject('duplicateName', declaration, { name });
    return;
  }
  const handle = replacesOwner ? ownerHandle : scripts.length;
  scripts[handle] = { sourceId, body: getDeclaredBody(declaration) };
  if (existingHandle === undefined) {
    scope.project.addResource({ qualifier: 'scripts', name, handle });
  }
}

/** Adds `declarations` to `project`. Returns every script by handle, the declared ones included. */
export function declareNames(
  project: ProjectScope,
  declarations: readonly SourceDeclaration[],
  resourceScripts: readonly ScriptBody[],
): ScriptBody[] {
  const scripts = [...resourceScripts];
  for (const declaration of declarations) {
    const { kind, name, sourceId } = declaration;
    const scope = new FunctionScope(project, { sourceId });
    // Actions rely on built-in variables, so no declaration may hide one.
    const isBuiltinVariable = project.builtins.get(name)?.kind === 'variable';
    const isDeclared = project.enums.has(name) || project.macros.has(name);
    if (kind === 'globalvar') {
      if (!isBuiltinVariable) project.globalNames.add(name);
    } else if (isDeclared || (kind === 'macro' && isBuiltinVariable)) {
      scope.reject('duplicateName', declaration, { name });
    } else if (kind === 'enum') {
      declareEnum(scope, name, declaration.members);
    } else if (kind === 'macro') {
      project.macros.set(name, checkConstant(scope, declaration.value));
    } else {
      const owner = resourceScripts.find((script) => script.sourceId === sourceId);
      declareScript(scope, declaration, scripts, owner);
    }
  }
  return scripts;
}
