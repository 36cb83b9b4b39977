import { customAlphabet } from 'nanoid/non-secure';

import type { Size } from './geometry';
import { FORMAT_VERSION, type GameSettings, type Orientation, type Project } from './project';
import type { Background, GameObject, Room, Script, Sound, Sprite } from './resources';

/** Returns a random id that is also a valid file name on a case-insensitive file system. */
export const generateId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14);

type Fields<Model, RequiredKey extends keyof Model> = Partial<Model> & Pick<Model, RequiredKey>;

export function createSprite(fields: Fields<Sprite, 'name'>): Sprite {
  return { id: generateId(), frames: [], originX: 0, originY: 0, animFps: 8, ...fields };
}

export function createSound(fields: Fields<Sound, 'name' | 'fileUri' | 'durationMs'>): Sound {
  return { id: generateId(), kind: 'effect', volume: 1, loop: false, ...fields };
}

export function createBackground(fields: Fields<Background, 'name' | 'fileUri'>): Background {
  return { id: generateId(), tile: false, hSpeed: 0, vSpeed: 0, ...fields };
}

export function createObject(fields: Fields<GameObject, 'name'>): GameObject {
  return {
    id: generateId(),
    visible: true,
    solid: false,
    depth: 0,
    events: [],
    variables: [],
    isOneWay: false,
    isHud: false,
    ...fields,
  };
}

export function createRoom(fields: Fields<Room, 'name' | 'width' | 'height'>): Room {
  return {
    id: generateId(),
    gridSize: 32,
    is3d: false,
    startCode: '',
    instances: [],
    backgroundColor: '#BFE6F2',
    ...fields,
  };
}

export function createScript(fields: Fields<Script, 'name'>): Script {
  return { id: generateId(), code: '', ...fields };
}

export function createSettings(
  fields: Fields<GameSettings, 'title' | 'firstRoomId'>,
): GameSettings {
  return {
    orientation: 'landscape',
    fps: 60,
    startScore: 0,
    startLives: 3,
    scaling: 'crisp',
    showScore: false,
    showLives: false,
    globalVariables: [],
    ...fields,
  };
}

/** Returns a project whose only resource is one empty room of `roomSize`. */
export function createProject(name: string, orientation: Orientation, roomSize: Size): Project {
  const room = createRoom({ name: 'room1', ...roomSize });
  return {
    formatVersion: FORMAT_VERSION,
    name,
    settings: createSettings({ title: name, firstRoomId: room.id, orientation }),
    sprites: [],
    sounds: [],
    backgrounds: [],
    objects: [],
    rooms: [room],
    scripts: [],
  };
}
