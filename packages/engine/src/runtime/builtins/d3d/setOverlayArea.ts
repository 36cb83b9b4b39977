import type { Rectangle } from '@spritefold/core';
import { glMatrix, mat2d } from 'gl-matrix';

import type { Game } from '../../Game';
import { getSceneForDrawing } from './getScene3d';

/** Maps `area`, turned by `angle` degrees, to the view for the 2D drawing of Draw events. */
export function setOverlayArea(game: Game, area: Rectangle, angle: number): void {
  const scene = getSceneForDrawing(game);
  const { painter } = game;
  const { view } = game.room;
  const target = painter.requireTarget();
  if (area.width === 0 || area.height === 0) return;

  const centerX = area.x + area.width / 2;
  const centerY = area.y + area.height / 2;
  const matrix = mat2d.fromTranslation([], [view.width / 2, view.height / 2]);
  mat2d.scale(matrix, matrix, [view.width / area.width, view.height / area.height]);
  mat2d.rotate(matrix, matrix, glMatrix.toRadian(angle));
  const [a, b, c, d, tx, ty] = mat2d.translate(matrix, matrix, [-centerX, -centerY]);
  if (scene.hasOverlayTransform) target.popState();
  target.pushTransform(a, b, c, d, tx, ty);
  scene.hasOverlayTransform = true;

  const radius = Math.hypot(area.width, area.height) / 2;
  painter.visibleBounds = {
    left: centerX - radius,
    top: centerY - radius,
    right: centerX + radius,
    bottom: centerY + radius,
  };
}
