import {
  type Action,
  findResource,
  getActionDefinition,
  getParameterValue,
  listObjectVariables,
  type Project,
  type VariableDeclaration,
  type VariableScope,
} from '@spritefold/core';
import { BUILTINS } from '@spritefold/engine';

const GLOBAL_PREFIX = 'global.';

interface UndeclaredVariable {
  scope: VariableScope;
  /** What the user calls `scope`, at the start of a sentence. */
  scopeLabel: string;
  /** The declaration to add. */
  variable: VariableDeclaration;
}

function findUndeclaredGlobal(project: Project, name: string): UndeclaredVariable | undefined {
  if (project.settings.globalVariables.some((variable) => variable.name === name)) return undefined;
  return { scope: { kind: 'global' }, scopeLabel: 'The game', variable: { name, initialValue: 0 } };
}

/**
 * Returns the variable of `action` if the object `objectId` does not declare it, as after the
 * action is pasted or its Applies to is changed.
 */
export function findUndeclaredVariable(
  project: Project,
  action: Action,
  objectId: string | undefined,
): UndeclaredVariable | undefined {
  const parameter = getActionDefinition(action.type).parameters.find(
    ({ kind }) => kind === 'variable',
  );
  const name = parameter ? String(getParameterValue(action, parameter)) : '';
  if (name === '' || BUILTINS.get(name)?.kind === 'variable') return undefined;
  if (name.startsWith(GLOBAL_PREFIX))
    return findUndeclaredGlobal(project, name.slice(GLOBAL_PREFIX.length));

  const hasName = (variable: VariableDeclaration) => variable.name === name;
  const object = findResource(project, 'objects', objectId);
  if (!object || listObjectVariables(project, object).some(hasName)) return undefined;
  const otherDeclaration = project.objects.flatMap(({ variables }) => variables).find(hasName);
  return {
    scope: { kind: 'object', objectId: object.id },
    scopeLabel: object.name,
    variable: otherDeclaration ?? { name, initialValue: 0 },
  };
}
