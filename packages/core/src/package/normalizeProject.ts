import { isObject } from 'class-validator';

import {
  type Action,
  createBackground,
  createObject,
  createRoom,
  createScript,
  createSettings,
  createSound,
  createSprite,
  FORMAT_VERSION,
  type GameEvent,
  type GameObject,
  type GameSettings,
  generateId,
  type Project,
  type Room,
  type RoomInstance,
  type Sprite,
  type VariableDeclaration,
} from '../model';
import { readTutorial } from '../tutorial/readTutorial';
import { ValidationError } from '../validation';
import { assertActionDepth } from '../validation/actions';
import { assertBoundedNumber } from '../validation/values';

// The arguments here are parsed JSON that has not been checked against its type. These functions check its
// nesting of objects and lists, drop unknown fields and fill in defaults. `assertValidProject`
// then checks the values.

function assertObject(value: unknown, description: string): void {
  if (!isObject(value)) throw new ValidationError('invalidData', `${description} is not an object`);
}

/** Treats `null` as an absent field. */
function pickFields<Source, Key extends keyof Source & string>(
  source: Source,
  keys: Key[],
): Pick<Source, Key> {
  assertObject(source, `the value with the fields ${keys.join(', ')}`);
  const fields = {} as Pick<Source, Key>;
  for (const key of keys) {
    if (source[key] !== undefined && source[key] !== null) fields[key] = source[key];
  }
  return fields;
}

/** Treats an absent list as empty. */
function mapList<Item>(
  fieldName: string,
  items: Item[] | undefined,
  normalizeItem: (item: Item) => Item,
): Item[] {
  const list = items ?? [];
  if (!Array.isArray(list) || !list.every(isObject)) {
    throw new ValidationError('invalidData', `${fieldName} is not a list of objects`);
  }
  return list.map(normalizeItem);
}

/** Nothing refers to an action or instance, so a missing or repeated id is safely replaced. */
function reserveId(id: string | undefined, usedIds: Set<string>): string {
  const uniqueId = id && !usedIds.has(id) ? id : generateId();
  usedIds.add(uniqueId);
  return uniqueId;
}

function normalizeVariables(variables: VariableDeclaration[] | undefined): VariableDeclaration[] {
  return mapList('variables', variables, ({ name, initialValue }) => ({ name, initialValue }));
}

function normalizeActions(actions: Action[], usedIds: Set<string>, depth: number): Action[] {
  return mapList('actions', actions, (source) => {
    assertActionDepth(depth);
    const params = source.params ?? {};
    assertObject(params, 'params');
    const action: Action = {
      id: reserveId(source.id, usedIds),
      type: source.type,
      params: Object.fromEntries(Object.entries(params).filter(([, value]) => value !== null)),
      relative: source.relative ?? false,
      appliesTo: source.appliesTo ?? 'self',
    };
    for (const branch of ['children', 'elseChildren'] as const) {
      if (source[branch]) action[branch] = normalizeActions(source[branch], usedIds, depth + 1);
    }
    if (source.disabled) action.disabled = source.disabled;
    return action;
  });
}

function normalizeEvent(source: GameEvent, usedIds: Set<string>): GameEvent {
  const trigger = pickFields(source, ['kind', 'param', 'phase']);
  if (typeof trigger.param === 'number') trigger.param = String(trigger.param);
  return { ...trigger, actions: normalizeActions(source.actions, usedIds, 1) };
}

function normalizeObject(source: GameObject, usedIds: Set<string>): GameObject {
  return createObject({
    ...pickFields(source, ['id', 'name', 'spriteId', 'parentId']),
    ...pickFields(source, ['visible', 'solid', 'depth', 'isOneWay', 'isHud']),
    events: mapList('events', source.events, (event) => normalizeEvent(event, usedIds)),
    variables: normalizeVariables(source.variables),
  });
}

function normalizeInstance(source: RoomInstance, usedIds: Set<string>): RoomInstance {
  const { objectId, x, y, variables } = source;
  const instance: RoomInstance = { id: reserveId(source.id, usedIds), objectId, x, y };
  if (variables) instance.variables = normalizeVariables(variables);
  return instance;
}

function normalizeRoom(source: Room, usedIds: Set<string>): Room {
  const room = createRoom({
    ...pickFields(source, ['id', 'name', 'width', 'height', 'gridSize', 'is3d', 'startCode']),
    ...pickFields(source, ['backgroundId', 'backgroundColor', 'musicId', 'followObjectId']),
    instances: mapList('instances', source.instances, (item) => normalizeInstance(item, usedIds)),
  });
  if (source.viewSize) room.viewSize = pickFields(source.viewSize, ['width', 'height']);
  return room;
}

function normalizeSprite(source: Sprite): Sprite {
  const frames = mapList('frames', source.frames, (frame) => {
    const order = frame.order ?? 0;
    assertBoundedNumber('order', order);
    return { ...pickFields(frame, ['fileUri', 'width', 'height']), order };
  });
  frames.sort((first, second) => first.order - second.order);
  const sprite = createSprite({
    ...pickFields(source, ['id', 'name', 'originX', 'originY', 'animFps']),
    frames: frames.map((frame, order) => ({ ...frame, order })),
  });
  if (source.collisionBox) {
    sprite.collisionBox = pickFields(source.collisionBox, ['x', 'y', 'width', 'height']);
  }
  return sprite;
}

function normalizeSettings(source: GameSettings): GameSettings {
  assertObject(source, 'settings');
  return createSettings({
    ...pickFields(source, ['title', 'firstRoomId', 'orientation', 'fps', 'scaling']),
    ...pickFields(source, ['startScore', 'startLives', 'showScore', 'showLives']),
    globalVariables: normalizeVariables(source.globalVariables),
  });
}

export function normalizeProject(source: Project): Project {
  const actionIds = new Set<string>();
  const instanceIds = new Set<string>();
  return {
    formatVersion: FORMAT_VERSION,
    name: source.name,
    settings: normalizeSettings(source.settings),
    sprites: mapList('sprites', source.sprites, normalizeSprite),
    sounds: mapList('sounds', source.sounds, (sound) =>
      createSound(
        pickFields(sound, ['id', 'name', 'fileUri', 'kind', 'volume', 'loop', 'durationMs']),
      ),
    ),
    backgrounds: mapList('backgrounds', source.backgrounds, (background) =>
      createBackground(
        pickFields(background, ['id', 'name', 'fileUri', 'tile', 'fitsHeight', 'hSpeed', 'vSpeed']),
      ),
    ),
    objects: mapList('objects', source.objects, (object) => normalizeObject(object, actionIds)),
    rooms: mapList('rooms', source.rooms, (room) => normalizeRoom(room, instanceIds)),
    scripts: mapList('scripts', source.scripts, (script) =>
      createScript(pickFields(script, ['id', 'name', 'code'])),
    ),
    ...(source.tutorial && { tutorial: readTutorial(source.tutorial) }),
  };
}
