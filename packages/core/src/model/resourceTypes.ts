import { cacheByReference } from './cacheByReference';
import type { Project } from './project';
import type { Background, GameObject, Room, Script, Sound, Sprite } from './resources';

/** Keyed by the `Project` field that lists the type, which is also its qualifier in scripts. */
export interface ResourceByType {
  sprites: Sprite;
  sounds: Sound;
  backgrounds: Background;
  objects: GameObject;
  rooms: Room;
  scripts: Script;
}

export type ResourceType = keyof ResourceByType;
export type Resource = ResourceByType[ResourceType];

export const RESOURCE_TYPES: readonly ResourceType[] = [
  'sprites',
  'sounds',
  'backgrounds',
  'objects',
  'rooms',
  'scripts',
];

type ResourceLists = { [Type in ResourceType]: ResourceByType[Type][] };

export function getResources<Type extends ResourceType>(
  project: Project,
  type: Type,
): ResourceByType[Type][] {
  const resourceLists: ResourceLists = project;
  return resourceLists[type];
}

const getIndicesById = cacheByReference(
  (resources: readonly Resource[]) => new Map(resources.map(({ id }, index) => [id, index])),
);

export function findResource<Type extends ResourceType>(
  project: Project,
  type: Type,
  id: string | undefined,
): ResourceByType[Type] | undefined {
  const resources = getResources(project, type);
  const index = id === undefined ? undefined : getIndicesById(resources).get(id);
  return index === undefined ? undefined : resources[index];
}

export interface TypedResource {
  type: ResourceType;
  resource: Resource;
}

/** Searches every type: resource ids are unique within a project. */
export function findResourceById(project: Project, id: string): TypedResource | undefined {
  for (const type of RESOURCE_TYPES) {
    const resource = findResource(project, type, id);
    if (resource) return { type, resource };
  }
  return undefined;
}
