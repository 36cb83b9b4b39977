import {
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSprite,
} from '@spritefold/core/test';

/** Returns a project whose room holds one instance of `hero`, which has `events`. */
export function buildGameProject({ events = [], room = {}, ...fields } = {}) {
  return buildProject({
    sprites: [buildSprite({ id: 'picture' })],
    objects: [buildObject({ id: 'hero', spriteId: 'picture', events })],
    rooms: [
      buildRoom({ instances: [buildInstance({ objectId: 'hero', x: 304, y: 164 })], ...room }),
    ],
    ...fields,
  });
}
