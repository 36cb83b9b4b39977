import type { Game } from '../Game';
import { getPointerPosition } from '../input/picking';
import type { Instance } from '../instances/Instance';
import { type Axes, clampMove } from './roomBounds';
import { getCenter, limitLength } from './vectors';

/** Centres the box on the finger, within the room. The speed along any other axis is kept. */
export function followFinger(game: Game, self: Instance, axes: Axes, speed: number): void {
  const { width, height } = self.group.layer.size;
  const box = self.getBox();
  const center = getCenter(box);
  const target = game.touchscreen.hasTouches() ? getPointerPosition(game, self) : center;
  const velocity = limitLength(
    axes.isHorizontal ? clampMove(target.x - center.x, box.left, box.right, width) : 0,
    axes.isVertical ? clampMove(target.y - center.y, box.top, box.bottom, height) : 0,
    speed,
  );
  self.blockByAllSolids();
  self.setVelocity(
    axes.isHorizontal ? velocity.x : self.horizontalSpeed,
    axes.isVertical ? velocity.y : self.verticalSpeed,
  );
}
