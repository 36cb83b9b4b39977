import type { DrawList } from '../drawList';
import type { Game } from '../Game';
import { NO_RESOURCE } from '../handles';
import type { Scene3d } from './Scene3d';

function updateGround({ room: { backdrop }, resources }: Game, scene: Scene3d): void {
  const { backgroundIndex, isVisible, color, x, y } = backdrop;
  if (backgroundIndex === NO_RESOURCE || !isVisible) {
    scene.ground.setCheckerboard(color);
    return;
  }
  const { tile } = resources.getBackground(backgroundIndex);
  scene.ground.setImage(resources.getBackgroundFrame(backgroundIndex), tile, x, y);
}

/** Renders the scene of the current room with that room's background, view and camera shake. */
export function renderRoomScene(game: Game, scene: Scene3d, list: DrawList): void {
  const { view } = game.room;
  const shakenBounds = view.getVisibleBounds();
  // A view that follows nothing never scrolls, so the default camera shows the whole room instead.
  const overviewArea = view.followHandle < 0 ? undefined : view;
  updateGround(game, scene);
  list.pushTransform(1, 0, 0, 1, view.x - shakenBounds.left, view.y - shakenBounds.top);
  scene.render(list, view.width, view.height, overviewArea);
  list.popState();
}
