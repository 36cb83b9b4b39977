import type { BuiltinSignatures } from '@spritefold/script';

import { describeEvent, getActionResourceReferences } from '../actions';
import {
  type GameObject,
  getEventKey,
  type Project,
  type Room,
  type TypedResource,
} from '../model';
import { listActionContexts, locateActionReference } from './actionContexts';
import { findCodeMentions } from './codeMentions';
import {
  OBJECT_REFERENCE_FIELDS,
  type ResourceReference,
  ROOM_REFERENCE_FIELDS,
} from './resourceReference';

function createReference(
  kind: ResourceReference['kind'],
  holder: TypedResource,
  description: string,
): ResourceReference {
  const { type: resourceType, resource } = holder;
  const location = { kind: 'resource', resourceType, resourceId: resource.id } as const;
  return { kind, location, holder, description };
}

function findSettingsReferences(project: Project, id: string): ResourceReference[] {
  if (project.settings.firstRoomId !== id) return [];
  const location = { kind: 'settings' } as const;
  return [{ kind: 'field', location, holder: undefined, description: 'The game’s first room' }];
}

function findObjectReferences(
  project: Project,
  object: GameObject,
  id: string,
): ResourceReference[] {
  const holder: TypedResource = { type: 'objects', resource: object };
  const fields = OBJECT_REFERENCE_FIELDS.filter(({ name }) => object[name] === id);
  const events = object.events.filter(({ kind, param }) => kind === 'collision' && param === id);
  return [
    ...fields.map(({ description }) => createReference('field', holder, description)),
    ...events.map((event): ResourceReference => ({
      kind: 'event',
      location: { kind: 'event', objectId: object.id, eventKey: getEventKey(event) },
      holder,
      description: describeEvent(project, event).label,
    })),
  ];
}

function findActionReferences(project: Project, id: string): ResourceReference[] {
  return listActionContexts(project).flatMap((context): ResourceReference[] => {
    const match = getActionResourceReferences(context.action).find(
      ({ resourceId }) => resourceId === id,
    );
    if (!match) return [];
    return [{ kind: 'action', ...locateActionReference(project, context, match.paramName) }];
  });
}

function findRoomReferences(room: Room, id: string): ResourceReference[] {
  const holder: TypedResource = { type: 'rooms', resource: room };
  const fields = ROOM_REFERENCE_FIELDS.filter(({ name }) => room[name] === id);
  const references = fields.map(({ description }) => createReference('field', holder, description));
  const instanceCount = room.instances.filter((instance) => instance.objectId === id).length;
  if (instanceCount > 0) {
    const countText =
      instanceCount === 1 ? 'once' : `${instanceCount.toLocaleString('en-US')} times`;
    references.push(createReference('instances', holder, `Placed ${countText}`));
  }
  return references;
}

/**
 * Returns everything outside the resource that holds its id, or names it in code. `builtins` is the
 * engine's `BUILTINS`.
 */
export function findReferences(
  project: Project,
  resourceId: string,
  builtins: BuiltinSignatures,
): ResourceReference[] {
  return [
    ...findSettingsReferences(project, resourceId),
    ...project.objects.flatMap((object) => findObjectReferences(project, object, resourceId)),
    ...findActionReferences(project, resourceId),
    ...project.rooms.flatMap((room) => findRoomReferences(room, resourceId)),
    ...findCodeMentions(project, resourceId, builtins),
  ].filter(({ holder }) => holder?.resource.id !== resourceId);
}
