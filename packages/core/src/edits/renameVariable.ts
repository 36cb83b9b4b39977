import type { BuiltinSignatures, SourceRange } from '@spritefold/script';

import { getActionDefinition } from '../actions';
import {
  type Action,
  getResources,
  type Project,
  type Resource,
  RESOURCE_TYPES,
  type VariableDeclaration,
} from '../model';
import { findNameMentions } from '../references/codeMentions';
import { listCodeSources } from '../references/codeSources';
import { findVariableMentions, isGlobalvarName } from '../references/variableMentions';
import { validateVariableName, ValidationError } from '../validation';
import { requireResourceById } from '../validation/values';
import { updateInstances } from './instanceEdits';
import { mapEventActions } from './mapActions';
import { updateSettings } from './projectEdits';
import { setResources } from './replaceResource';
import { updateResource } from './resourceEdits';
import { replaceMentions, rewriteCode } from './rewriteCode';

export interface VariableRename {
  isGlobal: boolean;
  oldName: string;
  newName: string;
}

function listResourcesNamed(project: Project, name: string): Resource[] {
  return RESOURCE_TYPES.flatMap((type): Resource[] => getResources(project, type)).filter(
    (resource) => resource.name === name,
  );
}

/** Refuses a new name that would change what existing code means. */
export function validateVariableRename(
  project: Project,
  { isGlobal, oldName, newName }: VariableRename,
  builtins: BuiltinSignatures,
): ValidationError | undefined {
  if (newName === oldName) return undefined;
  const variables = isGlobal
    ? project.settings.globalVariables
    : project.objects.flatMap((object) => object.variables);
  const sameNameVariables = variables.filter(({ name }) => name === newName);
  const error = validateVariableName(newName, sameNameVariables, builtins);
  if (error) return error;

  const isUsed =
    builtins.get(newName)?.kind === 'constant' ||
    listResourcesNamed(project, newName).length > 0 ||
    listCodeSources(project).some(({ text }) => findVariableMentions(text, newName).length > 0);
  return isUsed ? new ValidationError('duplicateName', `name "${newName}" is in use`) : undefined;
}

function renameInCode(
  project: Project,
  { isGlobal, oldName, newName }: VariableRename,
  builtins: BuiltinSignatures,
): Project {
  const isGlobalvar = isGlobalvarName(project, oldName);
  const resources = listResourcesNamed(project, oldName).map(({ id }) =>
    requireResourceById(project, id),
  );

  function findMentions(text: string, holder: Resource): SourceRange[] {
    const resourceOffsets = resources
      .flatMap((resource) => findNameMentions(project, resource, text, holder, builtins))
      .map(({ start }) => start);
    return findVariableMentions(text, oldName)
      .filter((mention) => (mention.isGlobal || isGlobalvar) === isGlobal)
      .filter(({ start }) => !resourceOffsets.includes(start));
  }

  return rewriteCode(project, (text, holder) =>
    replaceMentions(text, findMentions(text, holder), () => newName),
  );
}

function renameInParameters(project: Project, rename: VariableRename): Project {
  const prefix = rename.isGlobal ? 'global.' : '';

  function getChanges(action: Action): Pick<Action, 'params'> {
    const params = { ...action.params };
    for (const { kind, name } of getActionDefinition(action.type).parameters) {
      if (kind === 'variable' && params[name] === prefix + rename.oldName)
        params[name] = prefix + rename.newName;
    }
    return { params };
  }

  return project.objects.reduce(
    (result, { id, events }) =>
      updateResource(result, 'objects', id, { events: mapEventActions(events, getChanges) }),
    project,
  );
}

function renameDeclarations(project: Project, rename: VariableRename): Project {
  const isRenamed = ({ name }: VariableDeclaration) => name === rename.oldName;
  const renameInList = (variables: VariableDeclaration[] = []) =>
    variables.map((item) => (isRenamed(item) ? { ...item, name: rename.newName } : item));

  if (rename.isGlobal) {
    const globalVariables = renameInList(project.settings.globalVariables);
    return updateSettings(project, { globalVariables });
  }
  // Not `updateResource`, which would remove the instances' overrides of the old name.
  const objects = project.objects.map((object) =>
    object.variables.some(isRenamed)
      ? { ...object, variables: renameInList(object.variables) }
      : object,
  );
  let result = setResources(project, 'objects', objects);
  for (const room of project.rooms) {
    const instanceIds = room.instances
      .filter(({ variables }) => variables?.some(isRenamed))
      .map(({ id }) => id);
    result = updateInstances(result, room.id, instanceIds, ({ variables }) => ({
      variables: renameInList(variables),
    }));
  }
  return result;
}

/**
 * Renames a variable in declarations, instances, actions and code. An instance variable is renamed
 * in every object, because code such as `other.name` or a script can run on any of them.
 */
export function renameVariable(
  project: Project,
  rename: VariableRename,
  builtins: BuiltinSignatures,
): Project {
  if (rename.newName === rename.oldName) return project;
  const error = validateVariableRename(project, rename, builtins);
  if (error) throw error;
  const result = renameInParameters(renameInCode(project, rename, builtins), rename);
  return renameDeclarations(result, rename);
}
