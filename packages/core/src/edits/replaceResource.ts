import { getResources, type Project, type ResourceByType, type ResourceType } from '../model';
import { assertProjectJsonSize, getProjectJsonSize } from '../validation/jsonSize';
import { assertValidResource } from '../validation/resources';

/** Checks only the size of the result: the caller validates the resources that it changed. */
export function setResources<Type extends ResourceType>(
  project: Project,
  type: Type,
  resources: ResourceByType[Type][],
): Project {
  const result = { ...project, [type]: resources };
  assertProjectJsonSize(getProjectJsonSize(result));
  return result;
}

/** Puts `resource` in the position of `previous`, and validates what differs between them. */
export function replaceResource<Type extends ResourceType>(
  project: Project,
  type: Type,
  previous: ResourceByType[Type],
  resource: ResourceByType[Type],
): Project {
  if (resource === previous) return project;
  const resources = getResources(project, type).map((item) =>
    item === previous ? resource : item,
  );
  const result = setResources(project, type, resources);
  assertValidResource(result, type, resource, previous);
  return result;
}
