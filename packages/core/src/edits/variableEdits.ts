import type { Project, VariableDeclaration, VariableValue } from '../model';
import { requireResource } from '../validation/values';
import { updateSettings } from './projectEdits';
import { updateResource } from './resourceEdits';

export type VariableScope = { kind: 'global' } | { kind: 'object'; objectId: string };

/** Returns the variables that `scope` itself declares, without inherited ones. */
export function getDeclaredVariables(
  project: Project,
  scope: VariableScope,
): VariableDeclaration[] {
  return scope.kind === 'global'
    ? project.settings.globalVariables
    : requireResource(project, 'objects', scope.objectId).variables;
}

function setDeclaredVariables(
  project: Project,
  scope: VariableScope,
  variables: VariableDeclaration[],
): Project {
  return scope.kind === 'global'
    ? updateSettings(project, { globalVariables: variables })
    : updateResource(project, 'objects', scope.objectId, { variables });
}

/** An object may declare a variable that it inherits, to give it another initial value. */
export function addVariable(
  project: Project,
  scope: VariableScope,
  variable: VariableDeclaration,
): Project {
  return setDeclaredVariables(project, scope, [...getDeclaredVariables(project, scope), variable]);
}

export function setVariableValue(
  project: Project,
  scope: VariableScope,
  name: string,
  initialValue: VariableValue,
): Project {
  const variables = getDeclaredVariables(project, scope).map((variable) =>
    variable.name === name ? { name, initialValue } : variable,
  );
  return setDeclaredVariables(project, scope, variables);
}

/** Also removes instances' overrides of it. Actions and code that use the name stay as they are. */
export function removeVariable(project: Project, scope: VariableScope, name: string): Project {
  const variables = getDeclaredVariables(project, scope).filter((item) => item.name !== name);
  return setDeclaredVariables(project, scope, variables);
}
