import {
  createBackground,
  createObject,
  createRoom,
  createScript,
  createSettings,
  createSound,
  createSprite,
  FORMAT_VERSION,
  generateId,
} from '../src/model';

// A resource's name defaults to its id, so a test names each resource once.

export function buildFrame(fields = {}) {
  return { fileUri: 'media/frame.png', width: 32, height: 32, order: 0, ...fields };
}

export function buildSprite({ id = 'sprite1', ...fields } = {}) {
  const frames = [buildFrame({ fileUri: `media/${id}.png` })];
  return createSprite({ id, name: id, frames, animFps: 0, ...fields });
}

export function buildSound({ id = 'sound1', ...fields } = {}) {
  return createSound({ id, name: id, fileUri: `media/${id}.wav`, durationMs: 500, ...fields });
}

export function buildBackground({ id = 'background1', ...fields } = {}) {
  return createBackground({ id, name: id, fileUri: `media/${id}.png`, ...fields });
}

export function buildObject({ id = 'object1', ...fields } = {}) {
  return createObject({ id, name: id, ...fields });
}

export function buildRoom({ id = 'room1', ...fields } = {}) {
  return createRoom({ id, name: id, width: 640, height: 360, ...fields });
}

export function buildScript({ id = 'script1', ...fields } = {}) {
  return createScript({ id, name: id, ...fields });
}

export function buildInstance(fields = {}) {
  return { id: generateId(), objectId: 'object1', x: 0, y: 0, ...fields };
}

export function buildAction(type, params = {}, fields = {}) {
  return { id: generateId(), type, params, relative: false, appliesTo: 'self', ...fields };
}

export function buildCodeEvent(kind, code, fields = {}) {
  return { kind, actions: [buildAction('runCode', { code })], ...fields };
}

export function buildProject({ settings = {}, rooms = [buildRoom()], ...fields } = {}) {
  return {
    formatVersion: FORMAT_VERSION,
    name: 'Test game',
    settings: createSettings({ title: 'Test game', firstRoomId: rooms[0].id, ...settings }),
    sprites: [],
    sounds: [],
    backgrounds: [],
    objects: [],
    rooms,
    scripts: [],
    ...fields,
  };
}
