import {
  listAncestors,
  type Project,
  type Rectangle,
  type Room,
  type RoomInstance,
  type Size,
} from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';

/** Returns where a span of `length` starts if it is centred on `focus` but kept in the room. */
function getSpanStart(focus: number, length: number, roomLength: number): number {
  return clampNumber(focus - length / 2, 0, Math.max(roomLength - length, 0));
}

/** Returns the first instance of the followed object or of one of its descendants. */
function findFollowedInstance(project: Project, room: Room): RoomInstance | undefined {
  const followedObjects = project.objects.filter((object) =>
    [object, ...listAncestors(project, object)].some(({ id }) => id === room.followObjectId),
  );
  const followedIds = new Set(followedObjects.map(({ id }) => id));
  return room.instances.find(({ objectId }) => followedIds.has(objectId));
}

/** Returns the area of `size` around the followed instance, or else in the top-left corner. */
export function getStartView(project: Project, room: Room, { width, height }: Size): Rectangle {
  const focus = findFollowedInstance(project, room);
  return {
    x: getSpanStart(focus?.x ?? 0, width, room.width),
    y: getSpanStart(focus?.y ?? 0, height, room.height),
    width,
    height,
  };
}
