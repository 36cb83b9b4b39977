import { type Color, type DrawList, parseHexColor } from '../drawList';
import type { Game } from '../Game';
import type { Bounds } from '../geometry/Box';
import { listCorners } from '../geometry/shapes';
import type { Instance } from '../instances/Instance';
import { findInBounds } from '../instances/InstanceGroup';
import type { Layer } from '../rooms/Layer';

const BOX_COLOR = parseHexColor('#FF2D8A');
const SOLID_BOX_COLOR = parseHexColor('#1463FF');
const SELECTED_BOX_COLOR = parseHexColor('#FFD400');
const BOX_FILL_ALPHA = 0.2;

function drawBox(list: DrawList, instance: Instance, color: Color, strokeWidth: number): void {
  const corners = listCorners(instance.getBox());
  const coordinates = corners.flatMap(({ x, y }) => [x, y]);
  list.drawPolygon(coordinates, color, BOX_FILL_ALPHA);
  corners.forEach((start, index) => {
    const end = corners[(index + 1) % corners.length];
    list.drawLine(start.x, start.y, end.x, end.y, strokeWidth, color, 1);
  });
}

/**
 * Appends the collision boxes that are on the screen to `list`, in view pixels: all of them if
 * `showsAll`, and the one of `selectedId` highlighted. In a 3D room, only those of HUD objects.
 */
export function drawCollisionBoxes(
  game: Game,
  list: DrawList,
  { showsAll, selectedId }: { showsAll: boolean; selectedId?: number },
): void {
  const { view, world, hud, scene3d } = game.room;

  function drawLayer(layer: Layer, bounds: Bounds): void {
    list.pushTransform(1, 0, 0, 1, -bounds.left, -bounds.top);
    for (const instance of findInBounds(layer.groups, bounds)) {
      if (instance.box.isEmpty) continue;
      if (instance.id === selectedId) {
        drawBox(list, instance, SELECTED_BOX_COLOR, 2 * view.getPointSize());
      } else if (showsAll) {
        const color = instance.isSolid ? SOLID_BOX_COLOR : BOX_COLOR;
        drawBox(list, instance, color, view.getPointSize());
      }
    }
    list.popState();
  }

  if (!scene3d) drawLayer(world, view.getVisibleBounds());
  drawLayer(hud, { left: 0, top: 0, right: view.width, bottom: view.height });
}
