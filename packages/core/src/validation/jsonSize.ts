import {
  getResources,
  MAX_PROJECT_JSON_BYTES,
  MAX_RESOURCE_JSON_BYTES,
  type Project,
  type Resource,
  RESOURCE_TYPES,
  type RoomInstance,
} from '../model';
import { encodeUtf8 } from '../text/utf8';
import { assertWithinLimit } from './values';

// Every edit checks the size of the whole project. Model objects are immutable, so their sizes are
// cached by reference, and an edit serializes only what it changed.
const cachedSizes = new WeakMap<object, number>();

function getCachedSize(key: object, measureSize: () => number): number {
  const sizeBytes = cachedSizes.get(key) ?? measureSize();
  cachedSizes.set(key, sizeBytes);
  return sizeBytes;
}

/** Returns the number of UTF-8 bytes in `JSON.stringify(value)`. */
export function measureJson(value: object): number {
  return encodeUtf8(JSON.stringify(value)).length;
}

/** Counts a comma after every element, so that the sizes of two lists can be added. */
function measureElements(instances: readonly RoomInstance[]): number {
  return instances.length === 0 ? 0 : measureJson(instances) - '[]'.length + ','.length;
}

function getInstancesSize(instances: readonly RoomInstance[]): number {
  return getCachedSize(instances, () => measureElements(instances));
}

/** Leaves out a room's instances. */
function getResourceSize(resource: Resource): number {
  return getCachedSize(resource, () =>
    measureJson('instances' in resource ? { ...resource, instances: [] } : resource),
  );
}

/** How one list of instances became another. A modified instance is both removed and added. */
export interface InstanceListChange {
  instances: RoomInstance[];
  removedInstances: readonly RoomInstance[];
  addedInstances: readonly RoomInstance[];
}

/** Derives the size of `change.instances` without serializing those that did not change. */
export function cacheInstancesSize(
  previousInstances: readonly RoomInstance[],
  change: InstanceListChange,
): void {
  const growth = measureElements(change.addedInstances) - measureElements(change.removedInstances);
  cachedSizes.set(change.instances, getInstancesSize(previousInstances) + growth);
}

/** Returns the size of the project's `project.json`, which equals `measureJson(project)`. */
export function getProjectJsonSize(project: Project): number {
  const emptyLists = Object.fromEntries(RESOURCE_TYPES.map((type) => [type, []]));
  const resourceListSizes = RESOURCE_TYPES.map((type) =>
    getResources(project, type).reduce((sum, item) => sum + getResourceSize(item) + ','.length, 0),
  );
  const instanceListSizes = project.rooms.map((room) => getInstancesSize(room.instances));
  // The last element of a list has no comma.
  return [...resourceListSizes, ...instanceListSizes].reduce(
    (sum, listSize) => sum + Math.max(0, listSize - ','.length),
    measureJson({ ...project, ...emptyLists }),
  );
}

export function assertResourceJsonSize(resource: Resource): void {
  const sizeBytes = getResourceSize(resource);
  assertWithinLimit('resourceTooLarge', 'resource sizeBytes', sizeBytes, MAX_RESOURCE_JSON_BYTES);
}

export function assertProjectJsonSize(sizeBytes: number): void {
  assertWithinLimit('projectTooLarge', 'project.json sizeBytes', sizeBytes, MAX_PROJECT_JSON_BYTES);
}
