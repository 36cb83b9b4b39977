import { getActionResourceReferences } from '../actions';
import { type Action, type GameObject, type Project, type Room, TARGET_KEYWORDS } from '../model';
import { OBJECT_REFERENCE_FIELDS, ROOM_REFERENCE_FIELDS } from '../references/resourceReference';
import { applyChanges } from './applyChanges';
import { mapEventActions } from './mapActions';

function getActionChanges(action: Action, id: string): Pick<Action, 'params' | 'appliesTo'> {
  const params = { ...action.params };
  for (const { resourceId, paramName } of getActionResourceReferences(action)) {
    if (resourceId === id && paramName) params[paramName] = '';
  }
  const isTargetDeleted = action.appliesTo === id && !TARGET_KEYWORDS.includes(id);
  // An empty target makes the action do nothing, whereas 'self' would change its meaning.
  return { params, appliesTo: isTargetDeleted ? '' : action.appliesTo };
}

function clearObjectReferences(object: GameObject, id: string): GameObject {
  const keptEvents = object.events.filter(
    ({ kind, param }) => kind !== 'collision' || param !== id,
  );
  const changes: Partial<GameObject> = {
    events: mapEventActions(keptEvents, (action) => getActionChanges(action, id)),
  };
  for (const { name } of OBJECT_REFERENCE_FIELDS) {
    if (object[name] === id) changes[name] = undefined;
  }
  return applyChanges(object, changes);
}

function clearRoomReferences(room: Room, id: string): Room {
  const changes: Partial<Room> = {
    instances: room.instances.filter((instance) => instance.objectId !== id),
  };
  for (const { name } of ROOM_REFERENCE_FIELDS) {
    if (room[name] === id) changes[name] = undefined;
  }
  return applyChanges(room, changes);
}

/** Removes every reference to `id`, a resource that `project` no longer contains. */
export function clearReferences(project: Project, id: string): Project {
  const { settings, objects, rooms } = project;
  return applyChanges(project, {
    settings: settings.firstRoomId === id ? { ...settings, firstRoomId: rooms[0].id } : settings,
    objects: objects.map((object) => clearObjectReferences(object, id)),
    rooms: rooms.map((room) => clearRoomReferences(room, id)),
  });
}
