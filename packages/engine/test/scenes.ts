import {
  buildBackground,
  buildCodeEvent,
  buildFrame,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSound,
  buildSprite,
} from '@spritefold/core/test';

import { startGame } from './GameDriver';

const WALK_FRAMES = [0, 1, 2].map((order) => buildFrame({ fileUri: `media/${order}.png`, order }));

/** Every frame is 32 × 32. The texture indices are `square` 0, `centered` 1, `walk` 2 to 4. */
const SPRITES = [
  buildSprite({ id: 'square' }),
  buildSprite({ id: 'centered', originX: 16, originY: 16 }),
  buildSprite({ id: 'walk', frames: WALK_FRAMES, animFps: 10 }),
  buildSprite({ id: 'narrow', collisionBox: { x: 4, y: 8, width: 8, height: 16 } }),
];

const SOUNDS = [
  buildSound({ id: 'beep', volume: 0.5, durationMs: 500 }),
  buildSound({ id: 'theme', kind: 'music', loop: true }),
  buildSound({ id: 'finale', kind: 'music' }),
];

/** `key` is the kind, then any parameter and phase: `'collision:wall:stay'`, `'tap:held'`. */
function buildEvent([key, code]) {
  const [kind, ...parts] = key.split(':');
  const [param, phase] = kind === 'tap' || kind === 'globalTap' ? [undefined, ...parts] : parts;
  return buildCodeEvent(kind, code, { param, phase });
}

/**
 * Returns a project whose 640 × 360 first room holds the `objects`, which are keyed by name. Besides
 * model fields, each has `events` (code by event key) and `positions` (by default one, at 0, 0).
 * The default sprite is `square`. `room` holds fields of the first room.
 */
export function buildScene(objects, { room = {}, otherRooms = [], ...projectFields } = {}) {
  const entries = Object.entries(objects);
  const instances = entries.flatMap(([objectId, { positions = [[0, 0]] }]) =>
    positions.map(([x, y, variables]) => buildInstance({ objectId, x, y, variables })),
  );
  return buildProject({
    sprites: SPRITES,
    sounds: SOUNDS,
    backgrounds: [buildBackground({ id: 'sky' })],
    objects: entries.map(([id, { positions, events = {}, ...fields }]) =>
      buildObject({
        id,
        spriteId: 'square',
        events: Object.entries(events).map(buildEvent),
        ...fields,
      }),
    ),
    rooms: [buildRoom({ instances, ...room }), ...otherRooms],
    ...projectFields,
  });
}

export function startScene(objects, projectFields = {}, hostOverrides = {}) {
  return startGame(buildScene(objects, projectFields), hostOverrides);
}

/**
 * Runs `code` on the object `player`, among `otherObjects`, and returns the value of `expression`.
 */
export function evaluateInScene(code, expression, otherObjects = {}) {
  const player = { events: { roomStart: `${code}\nglobal.result = ${expression};` } };
  return startScene({ player, ...otherObjects }).getGlobal('result');
}
