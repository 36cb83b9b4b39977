import { findResource, type Project, type Size } from '@spritefold/core';

import type { DrawList } from '../runtime/drawList';
import { Game } from '../runtime/Game';
import type { GameDefinition } from '../runtime/GameDefinition';
import type { GameHost } from '../runtime/GameHost';
import { createGameDefinition } from './createGameDefinition';

export interface RoomPreview extends Size {
  /** In view pixels. Its texture indices refer to `listRoomPreviewTextureUris`. */
  drawList: DrawList;
}

function doNothing(): void {}

/** Returns a game of only that room, with no events and only the images that the room shows. */
function createPreviewDefinition(project: Project, roomId: string): GameDefinition {
  const room = findResource(project, 'rooms', roomId);
  if (room === undefined) throw new RangeError(`roomId ${roomId} is not in the project`);
  const objectIds = new Set(room.instances.map((instance) => instance.objectId));
  const objects = project.objects.filter((object) => objectIds.has(object.id));
  const spriteIds = new Set(objects.map((object) => object.spriteId));
  const previewProject: Project = {
    ...project,
    settings: { ...project.settings, firstRoomId: roomId, showScore: false, showLives: false },
    sprites: project.sprites
      .filter((sprite) => spriteIds.has(sprite.id))
      .map((sprite) => ({ ...sprite, frames: sprite.frames.slice(0, 1) })),
    sounds: [],
    backgrounds: project.backgrounds.filter((background) => background.id === room.backgroundId),
    objects: objects.map((object) => ({ ...object, events: [] })),
    rooms: [room],
  };
  return createGameDefinition(previewProject, [], {});
}

/** Returns the image files to load before calling `drawRoomPreview`. */
export function listRoomPreviewTextureUris(project: Project, roomId: string): string[] {
  return createPreviewDefinition(project, roomId).textureUris;
}

/** Draws what a room's view shows when the room starts, without compiling or running any code. */
export function drawRoomPreview(
  project: Project,
  roomId: string,
  getTextureSize: GameHost['getTextureSize'],
): RoomPreview {
  const host: GameHost = {
    seed: 0,
    getTimeMs: () => 0,
    audio: { playSound: doNothing, stopSound: doNothing, setSoundVolume: doNothing },
    savedValues: new Map(),
    measureText: () => 0,
    getTextureSize,
  };
  const definition = createPreviewDefinition(project, roomId);
  const game = new Game(definition, host, () => ({
    objectEvents: definition.objects.map(() => []),
    roomStartCodes: [doNothing],
  }));
  game.start();
  if (game.state.kind === 'failed') throw game.state.error;
  return { drawList: game.drawList, ...game.frameSize };
}
