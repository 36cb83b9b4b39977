import { flattenActions, type GameObject, type Project, type Room } from '@spritefold/core';

const CONTROL_ACTION_TYPES = new Set([
  'movePlatformer',
  'moveTopDown',
  'moveOnGrid',
  'followFinger',
  'moveFirstPerson',
]);

function isPlayerControlled({ events }: GameObject): boolean {
  return events.some(
    ({ kind, actions }) =>
      kind === 'key' || flattenActions(actions).some(({ type }) => CONTROL_ACTION_TYPES.has(type)),
  );
}

/** Returns an object that input controls, and prefers one that has an instance in `room`. */
export function findPlayerObjectId(project: Project, room: Room): string | undefined {
  const candidateIds = project.objects.filter(isPlayerControlled).map(({ id }) => id);
  const placedIds = new Set(room.instances.map(({ objectId }) => objectId));
  return candidateIds.find((id) => placedIds.has(id)) ?? candidateIds.at(0);
}
