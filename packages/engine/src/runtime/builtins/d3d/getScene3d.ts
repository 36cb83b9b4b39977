import type { Game } from '../../Game';
import type { Scene3d } from '../../scene3d/Scene3d';
import { GameError } from '../../script/GameError';

/** Throws a `GameError` in a 2D room. */
export function getScene3d({ room }: Game): Scene3d {
  if (room.scene3d) return room.scene3d;
  throw new GameError('requires3dRoom', `is3d is false in room ${room.definition.name}`);
}

/** Also throws unless room start code or the Draw event of an object in the room is running. */
export function getSceneForDrawing(game: Game): Scene3d {
  const scene = getScene3d(game);
  if (scene.queue.isRecordingPersistent) return scene;
  game.painter.requireTarget();
  if (!game.painter.isDrawingHud) return scene;
  throw new GameError('requiresWorldDrawEvent', 'a 3D primitive was added while isDrawingHud');
}
