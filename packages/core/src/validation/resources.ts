import {
  type GameObject,
  getResources,
  listAncestors,
  MAX_RESOURCE_COUNT,
  type Project,
  type ResourceByType,
  type ResourceType,
  type Room,
  type Sprite,
  TARGET_KEYWORDS,
} from '../model';
import { assertValidEvents } from './events';
import {
  assertFields,
  BackgroundRules,
  CollisionBoxRules,
  ObjectRules,
  RoomRules,
  ScriptRules,
  SoundRules,
  SpriteRules,
  ViewSizeRules,
} from './fieldRules';
import { assertValidInstances } from './instances';
import { assertResourceJsonSize } from './jsonSize';
import { assertValidFrames } from './media';
import { assertResourceName } from './names';
import { catchValidationError, ValidationError } from './ValidationError';
import { assertId, assertOptionalReference, assertWithinLimit } from './values';
import { assertValidVariables } from './variables';

function assertValidSprite(sprite: Sprite): void {
  assertFields(SpriteRules, sprite);
  assertValidFrames(sprite.frames);
  if (sprite.collisionBox) assertFields(CollisionBoxRules, sprite.collisionBox);
}

function assertValidObject(object: GameObject, project: Project, previous?: GameObject): void {
  if (TARGET_KEYWORDS.includes(object.id)) {
    throw new ValidationError('invalidData', `object id "${object.id}" is reserved for appliesTo`);
  }
  assertFields(ObjectRules, object);
  assertOptionalReference(project, 'sprites', object.spriteId);
  assertOptionalReference(project, 'objects', object.parentId);
  if (listAncestors(project, object).includes(object)) {
    throw new ValidationError('parentCycle', `parentId "${object.parentId}" creates a cycle`);
  }
  assertValidVariables(object.variables);
  if (object.events !== previous?.events) {
    assertValidEvents(project, object.events, previous?.events);
  }
}

function assertValidRoom(room: Room, project: Project, previous?: Room): void {
  assertFields(RoomRules, room);
  if (room.viewSize) assertFields(ViewSizeRules, room.viewSize);
  assertOptionalReference(project, 'backgrounds', room.backgroundId);
  assertOptionalReference(project, 'sounds', room.musicId);
  assertOptionalReference(project, 'objects', room.followObjectId);
  if (room.instances !== previous?.instances) assertValidInstances(project, room.instances);
}

type ContentAssertions = {
  [Type in ResourceType]: (
    resource: ResourceByType[Type],
    project: Project,
    previous?: ResourceByType[Type],
  ) => void;
};

const CONTENT_ASSERTIONS: ContentAssertions = {
  sprites: assertValidSprite,
  sounds: (sound) => assertFields(SoundRules, sound),
  backgrounds: (background) => assertFields(BackgroundRules, background),
  objects: assertValidObject,
  rooms: assertValidRoom,
  scripts: (script) => assertFields(ScriptRules, script),
};

/**
 * Checks a resource that `project` contains. The lists that it shares with `previous`, its last
 * valid version, are skipped.
 */
export function assertValidResource<Type extends ResourceType>(
  project: Project,
  type: Type,
  resource: ResourceByType[Type],
  previous?: ResourceByType[Type],
): void {
  assertId(resource.id);
  assertResourceName(project, type, resource.name, resource.id);
  CONTENT_ASSERTIONS[type](resource, project, previous);
  assertResourceJsonSize(resource);
}

export function assertResourceCount(type: ResourceType, count: number): void {
  assertWithinLimit('tooManyResources', `${type} count`, count, MAX_RESOURCE_COUNT);
}

/** Checks that one more resource of `type` would not exceed `MAX_RESOURCE_COUNT`. */
export function validateResourceCapacity(
  project: Project,
  type: ResourceType,
): ValidationError | undefined {
  const count = getResources(project, type).length + 1;
  return catchValidationError(() => assertResourceCount(type, count));
}
