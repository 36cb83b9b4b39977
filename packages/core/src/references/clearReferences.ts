import { produce } from 'immer';

import { flattenActions, type Project } from '../model';

export function clearReferences(project: Project, id: string): Project {
  const rooms = project.rooms.map((room) =>
    room.instances.some(({ objectId }) => objectId === id)
      ? { ...room, instances: room.instances.filter(({ objectId }) => objectId !== id) }
      : room,
  );
  return produce({ ...project, rooms }, (draft) => {
    if (draft.settings.firstRoomId === id) draft.settings.firstRoomId = rooms[0].id;
    for (const room of draft.rooms) {
      if (room.backgroundId === id) delete room.backgroundId;
      if (room.musicId === id) delete room.musicId;
      if (room.followObjectId === id) delete room.followObjectId;
    }
    for (const object of draft.objects) {
      if (object.spriteId === id) delete object.spriteId;
      if (object.parentId === id) delete object.parentId;
      const events = object.events.filter(
        ({ kind, param }) => kind !== 'collision' || param !== id,
      );
      if (events.length < object.events.length) object.events = events;
      for (const action of events.flatMap((event) => flattenActions(event.actions))) {
        if (action.appliesTo === id) action.appliesTo = '';
        for (const [name, value] of Object.entries(action.params)) {
          if (value === id) action.params[name] = '';
        }
      }
    }
  });
}
