import {
  buildBackground,
  buildCodeEvent,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSprite,
} from '@spritefold/core/test';

import { startGame } from '../GameDriver';
import { listFaces } from './drawnFaces';

/** Returns a project with a 640 × 360 3D room, and one instance of each of `objects` at its `x, y`. */
export function build3dProject({ objects = [], ...roomFields }) {
  const instances = objects.map(({ id, x = 320, y = 180 }) =>
    buildInstance({ objectId: id, x, y }),
  );
  return buildProject({
    sprites: [buildSprite({ id: 'hero', originX: 16, originY: 16 }), buildSprite({ id: 'crate' })],
    backgrounds: [buildBackground({ id: 'bricks', tile: true })],
    objects: objects.map(({ x, y, ...fields }) => buildObject(fields)),
    rooms: [buildRoom({ is3d: true, instances, ...roomFields })],
  });
}

/** Runs the first tick of such a project with the ground hidden. */
export function start3dGame({ startCode = '', ...fields }) {
  const project = build3dProject({ startCode: `d3d_set_ground(false); ${startCode}`, ...fields });
  return startGame(project).runTicks();
}

export function listGameFaces(driver) {
  return listFaces(driver.game.drawList);
}

/** Returns the faces that `code` draws in a Draw event. */
export function runDrawCode(code) {
  const objects = [{ id: 'painter', events: [buildCodeEvent('draw', code)] }];
  return listGameFaces(start3dGame({ objects }));
}

export function getTextureIndex(driver, resourceName) {
  return driver.game.definition.textureUris.indexOf(`media/${resourceName}.png`);
}
