import {
  findResourceById,
  generateId,
  getResources,
  type Project,
  type ResourceByType,
  type ResourceType,
} from '../model';
import { ValidationError } from '../validation';
import { assertResourceCount, assertValidResource } from '../validation/resources';
import { requireResource, requireResourceById } from '../validation/values';
import { applyChanges } from './applyChanges';
import { clearReferences } from './clearReferences';
import { cloneResourceContent } from './clones';
import { removeUndeclaredOverrides } from './instanceVariableEdits';
import { insertItems, moveItem } from './listEdits';
import { replaceResource, setResources } from './replaceResource';
import { getUniqueResourceName } from './resourceNames';

/** Inserts `resource` at `index`, which defaults to the end of its list. */
export function addResource<Type extends ResourceType>(
  project: Project,
  type: Type,
  resource: ResourceByType[Type],
  index = getResources(project, type).length,
): Project {
  if (findResourceById(project, resource.id)) {
    throw new ValidationError('invalidData', `resource id "${resource.id}" is already used`);
  }
  const resources = insertItems(getResources(project, type), index, [resource]);
  assertResourceCount(type, resources.length);
  const result = setResources(project, type, resources);
  assertValidResource(result, type, resource);
  return result;
}

/** A change to `undefined` clears an optional field. The id cannot be changed. */
export function updateResource<Type extends ResourceType>(
  project: Project,
  type: Type,
  id: string,
  changes: Partial<ResourceByType[Type]>,
): Project {
  const previous = requireResource(project, type, id);
  const resource = applyChanges(previous, { ...changes, id });
  if (resource === previous) return project;
  const result = replaceResource(project, type, previous, resource);
  const affectsVariables = 'variables' in changes || 'parentId' in changes;
  return affectsVariables ? removeUndeclaredOverrides(result) : result;
}

export function renameResource(project: Project, id: string, name: string): Project {
  const { type } = requireResourceById(project, id);
  return updateResource(project, type, id, { name });
}

/** Inserts a copy with the id `copyId` after the original. The two share their media files. */
export function duplicateResource(project: Project, id: string, copyId = generateId()): Project {
  const { type, resource } = requireResourceById(project, id);
  const name = getUniqueResourceName(project, type, resource.name);
  const index = getResources(project, type).indexOf(resource) + 1;
  return addResource(project, type, { ...cloneResourceContent(resource), id: copyId, name }, index);
}

/** Removes the resource and every reference to its id. Code that mentions its name is kept. */
export function deleteResource(project: Project, id: string): Project {
  const { type } = requireResourceById(project, id);
  const resources = getResources(project, type).filter((resource) => resource.id !== id);
  if (type === 'rooms' && resources.length === 0) {
    throw new ValidationError('lastRoom', `room "${id}" is the only room`);
  }
  const result = clearReferences(setResources(project, type, resources), id);
  return type === 'objects' ? removeUndeclaredOverrides(result) : result;
}

/** Moves the resource to `toIndex` in its list. For rooms this is the order of play. */
export function moveResource(project: Project, id: string, toIndex: number): Project {
  const { type, resource } = requireResourceById(project, id);
  const resources = getResources(project, type);
  const fromIndex = resources.indexOf(resource);
  if (fromIndex === toIndex) return project;
  return setResources(project, type, moveItem(resources, fromIndex, toIndex));
}
