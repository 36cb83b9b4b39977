import {
  findCodeMentions,
  flattenActions,
  type GameObject,
  getActionResourceReferences,
  type Project,
} from '@spritefold/core';
import { BUILTINS } from '@spritefold/engine';

const CREATING_ACTION_TYPES = [
  'createInstance',
  'createMovingInstance',
  'createRandomInstance',
  'createInstanceAnywhere',
  'changeObject',
];

function createsObject(creator: GameObject, objectId: string): boolean {
  return creator.events
    .flatMap((event) => flattenActions(event.actions))
    .filter((action) => CREATING_ACTION_TYPES.includes(action.type))
    .flatMap(getActionResourceReferences)
    .some(({ resourceId, paramName }) => resourceId === objectId && paramName !== undefined);
}

/**
 * Returns whether the object can take part in the game: a room holds it, or another object
 * creates it or inherits from it. Code that names it is assumed to create it.
 */
export function isObjectInGame(project: Project, objectId: string): boolean {
  const otherObjects = project.objects.filter(({ id }) => id !== objectId);
  return (
    project.rooms.some((room) =>
      room.instances.some((instance) => instance.objectId === objectId),
    ) ||
    otherObjects.some((other) => other.parentId === objectId || createsObject(other, objectId)) ||
    findCodeMentions(project, objectId, BUILTINS).some(
      ({ holder }) => holder?.resource.id !== objectId,
    )
  );
}
