import { generateId, type Point, type Project, type Room, type RoomInstance } from '../model';
import { ValidationError } from '../validation';
import { assertInstanceCount, assertValidInstances } from '../validation/instances';
import { cacheInstancesSize, type InstanceListChange } from '../validation/jsonSize';
import { requireResource } from '../validation/values';
import { applyChanges } from './applyChanges';
import { setResources } from './replaceResource';

// These edits are tuned for rooms of 10,000 instances: each scans the plain array, and validates
// only the instances that it changes. The others keep their references and relative order, and new
// ones are appended, so that saving can find the changes by reference. Unknown ids are ignored.

function applyInstanceChange(project: Project, room: Room, change: InstanceListChange): Project {
  const { instances, addedInstances, removedInstances } = change;
  if (addedInstances.length === 0 && removedInstances.length === 0) return project;
  assertInstanceCount(instances.length);
  assertValidInstances(project, addedInstances);
  cacheInstancesSize(room.instances, change);
  const rooms = project.rooms.map((item) => (item === room ? { ...room, instances } : item));
  return setResources(project, 'rooms', rooms);
}

function selectInstances(room: Room, instanceIds: Iterable<string>): RoomInstance[] {
  const selectedIds = new Set(instanceIds);
  return room.instances.filter((instance) => selectedIds.has(instance.id));
}

export function createInstance(objectId: string, x: number, y: number): RoomInstance {
  return { id: generateId(), objectId, x, y };
}

export function addInstances(
  project: Project,
  roomId: string,
  addedInstances: readonly RoomInstance[],
): Project {
  const room = requireResource(project, 'rooms', roomId);
  const addedIds = addedInstances.map((instance) => instance.id);
  const [conflict] = selectInstances(room, addedIds);
  if (conflict) {
    throw new ValidationError('invalidData', `instance id "${conflict.id}" is already used`);
  }
  const instances = room.instances.concat(addedInstances);
  return applyInstanceChange(project, room, { instances, addedInstances, removedInstances: [] });
}

/** Merges the result of `getChanges` into each of the instances. */
export function updateInstances(
  project: Project,
  roomId: string,
  instanceIds: Iterable<string>,
  getChanges: (instance: RoomInstance) => Partial<Omit<RoomInstance, 'id'>>,
): Project {
  const room = requireResource(project, 'rooms', roomId);
  const selectedIds = new Set(instanceIds);
  const removedInstances: RoomInstance[] = [];
  const addedInstances: RoomInstance[] = [];
  const instances = room.instances.map((previous) => {
    if (!selectedIds.has(previous.id)) return previous;
    const instance = applyChanges(previous, getChanges(previous));
    if (instance !== previous) {
      removedInstances.push(previous);
      addedInstances.push(instance);
    }
    return instance;
  });
  return applyInstanceChange(project, room, { instances, addedInstances, removedInstances });
}

export function moveInstances(
  project: Project,
  roomId: string,
  instanceIds: Iterable<string>,
  offset: Point,
): Project {
  return updateInstances(project, roomId, instanceIds, ({ x, y }) => ({
    x: x + offset.x,
    y: y + offset.y,
  }));
}

export function removeInstances(
  project: Project,
  roomId: string,
  instanceIds: Iterable<string>,
): Project {
  const room = requireResource(project, 'rooms', roomId);
  const removedIds = new Set(instanceIds);
  const removedInstances = selectInstances(room, removedIds);
  const instances = room.instances.filter((instance) => !removedIds.has(instance.id));
  return applyInstanceChange(project, room, { instances, addedInstances: [], removedInstances });
}

/** The copies have new ids, are moved by `offset`, and are the room's last instances afterwards. */
export function duplicateInstances(
  project: Project,
  roomId: string,
  instanceIds: Iterable<string>,
  offset: Point,
): Project {
  const room = requireResource(project, 'rooms', roomId);
  const copies = selectInstances(room, instanceIds).map((instance) => ({
    ...instance,
    id: generateId(),
    x: instance.x + offset.x,
    y: instance.y + offset.y,
  }));
  return addInstances(project, roomId, copies);
}
