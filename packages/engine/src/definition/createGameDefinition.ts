import {
  COLLISION_PHASES,
  type EventTrigger,
  getCollisionBox,
  getEventParam,
  getEventPhase,
  getSpriteSize,
  INPUT_PHASES,
  KEY_CODES,
  type Project,
  ROOM_SIDES,
  SWIPE_DIRECTIONS,
} from '@spritefold/core';

import { parseHexColor } from '../runtime/drawList';
import type { EventDefinition, GameDefinition, ObjectDefinition } from '../runtime/GameDefinition';
import { NO_RESOURCE } from '../runtime/handles';
import { ANY_KEY } from '../runtime/input/Keyboard';

type IndexLookup = (id: string | undefined) => number;

function createIndexLookup(ids: readonly string[]): IndexLookup {
  const indexById = new Map<string | undefined, number>(ids.map((id, index) => [id, index]));
  return (id) => indexById.get(id) ?? NO_RESOURCE;
}

function requireOption<Option extends string>(
  options: readonly Option[],
  value: string | undefined,
): Option {
  const option = options.find((candidate) => candidate === value);
  if (option === undefined) throw new RangeError(`${value} is not one of ${options.join(', ')}`);
  return option;
}

function createEventDefinition(event: EventTrigger, getObjectIndex: IndexLookup): EventDefinition {
  const { kind } = event;
  const param = getEventParam(event);
  const phase = getEventPhase(event);
  switch (kind) {
    case 'collision':
      return {
        kind,
        objectIndex: getObjectIndex(param),
        phase: requireOption(COLLISION_PHASES, phase),
      };
    case 'key': {
      const keyCode = KEY_CODES.get(param ?? '');
      if (keyCode === undefined) throw new RangeError(`${param} is not in KEY_CODES`);
      return { kind, keyCode, phase: requireOption(INPUT_PHASES, phase) };
    }
    case 'tap':
    case 'globalTap':
      return { kind, phase: requireOption(INPUT_PHASES, phase) };
    case 'alarm':
      return { kind, alarmIndex: Number(param) };
    case 'swipe':
      return { kind, direction: requireOption(SWIPE_DIRECTIONS, param) };
    case 'roomEdge':
      return { kind, side: requireOption(ROOM_SIDES, param) };
    default:
      return { kind };
  }
}

function listUsedKeyCodes(objects: ObjectDefinition[], codeKeyCodes: number[]): number[] {
  const eventKeyCodes = objects
    .flatMap((object) => object.events)
    .flatMap((event) => (event.kind === 'key' ? [event.keyCode] : []));
  return [...new Set([...eventKeyCodes, ...codeKeyCodes])].filter((keyCode) => keyCode > ANY_KEY);
}

/**
 * Replaces the ids in a valid `project` with indices, and leaves out its actions and code.
 * `codeKeyCodes` are the keys that those use.
 */
export function createGameDefinition(
  project: Project,
  codeKeyCodes: number[],
  keyRoles: GameDefinition['keyRoles'],
): GameDefinition {
  const { sprites, sounds, backgrounds, objects, rooms } = project;
  const { firstRoomId, ...settings } = project.settings;
  const images = [...sprites.flatMap((sprite) => sprite.frames), ...backgrounds];
  const textureUris = [...new Set(images.map((image) => image.fileUri))];
  const getTextureIndex = createIndexLookup(textureUris);
  const [getSpriteIndex, getSoundIndex, getBackgroundIndex, getObjectIndex, getRoomIndex] = [
    sprites,
    sounds,
    backgrounds,
    objects,
    rooms,
  ].map((resources) => createIndexLookup(resources.map((resource) => resource.id)));
  const objectDefinitions = objects.map(({ id, spriteId, parentId, events, ...object }) => ({
    ...object,
    spriteIndex: getSpriteIndex(spriteId),
    parentIndex: getObjectIndex(parentId),
    events: events.map((event) => createEventDefinition(event, getObjectIndex)),
  }));

  return {
    settings,
    firstRoomIndex: getRoomIndex(firstRoomId),
    textureUris,
    usedKeyCodes: listUsedKeyCodes(objectDefinitions, codeKeyCodes),
    keyRoles,
    sprites: sprites.map((sprite) => ({
      name: sprite.name,
      ...getSpriteSize(sprite),
      frames: sprite.frames.map(({ fileUri, width, height }) => ({
        textureIndex: getTextureIndex(fileUri),
        width,
        height,
      })),
      originX: sprite.originX,
      originY: sprite.originY,
      animFps: sprite.animFps,
      collisionBox: getCollisionBox(sprite),
    })),
    sounds: sounds.map(({ id, ...sound }) => sound),
    backgrounds: backgrounds.map(({ id, fileUri, ...background }) => ({
      ...background,
      textureIndex: getTextureIndex(fileUri),
    })),
    objects: objectDefinitions,
    rooms: rooms.map((room) => ({
      name: room.name,
      width: room.width,
      height: room.height,
      is3d: room.is3d,
      backgroundColor: parseHexColor(room.backgroundColor),
      backgroundIndex: getBackgroundIndex(room.backgroundId),
      musicIndex: getSoundIndex(room.musicId),
      followObjectIndex: getObjectIndex(room.followObjectId),
      viewSize: room.viewSize ?? { width: room.width, height: room.height },
      placements: room.instances.map(({ objectId, x, y, variables }) => ({
        objectIndex: getObjectIndex(objectId),
        x,
        y,
        variables,
      })),
    })),
  };
}
