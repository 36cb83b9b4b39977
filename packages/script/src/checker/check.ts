import type { Statement } from '../parser/syntaxTree';
import type { CheckedFunction } from './checkedTree';
import { declareNames, type ScriptBody, type SourceDeclaration } from './declarations';
import { type FunctionOptions, FunctionScope } from './FunctionScope';
import type { ProjectScope } from './ProjectScope';
import { checkStatements } from './statements';

/** Resolves the names in `body`. Problems go to `project.problems`. */
export function checkFunction(
  project: ProjectScope,
  body: Statement[],
  options: FunctionOptions = {},
): CheckedFunction {
  const scope = new FunctionScope(project, options);
  const checkedBody = checkStatements(scope, body);
  return { body: checkedBody, parameterCount: scope.parameterCount, isVariadic: scope.isVariadic };
}

/**
 * Declares the project-wide names, which must precede `checkFunction`, and checks all scripts.
 * The result is indexed by script handle.
 */
export function checkScripts(
  project: ProjectScope,
  resourceScripts: readonly ScriptBody[],
  declarations: readonly SourceDeclaration[],
): CheckedFunction[] {
  return declareNames(project, declarations, resourceScripts).map(({ sourceId, body }, handle) =>
    checkFunction(project, body, { sourceId, scriptType: project.types.getScriptType(handle) }),
  );
}
