import { compareDrawOrder } from '../drawing/DrawOrder';
import type { Game } from '../Game';
import type { Point } from '../geometry/Box';
import { doBoxesOverlap } from '../geometry/boxIntersection';
import { createPointBox } from '../geometry/shapes';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';

/** Converts view pixels to room coordinates. */
function getRoomPoint({ view }: Room, viewPoint: Point): Point {
  return { x: view.x + viewPoint.x, y: view.y + viewPoint.y };
}

/** Returns the pointer in the coordinates of `instance`: the screen's for a HUD object. */
export function getPointerPosition({ room, touchscreen }: Game, instance: Instance): Point {
  const { position } = touchscreen;
  return instance.type.definition.isHud ? position : getRoomPoint(room, position);
}

function findTopmostAt(instances: readonly Instance[], { x, y }: Point): Instance | undefined {
  const pointBox = createPointBox(x, y);
  const hits = instances.filter((instance) => doBoxesOverlap(instance.getBox(), pointBox));
  return hits.sort(compareDrawOrder).pop();
}

/** Returns the topmost visible one of `instances` whose collision box is under `viewPoint`. */
export function pickInstance(
  room: Room,
  instances: readonly Instance[],
  viewPoint: Point,
): Instance | undefined {
  const visibleInstances = instances.filter((instance) => instance.isVisible);
  const hudInstances = visibleInstances.filter(({ group }) => group.layer === room.hud);
  const worldInstances = visibleInstances.filter(({ group }) => group.layer === room.world);
  return (
    findTopmostAt(hudInstances, viewPoint) ??
    findTopmostAt(worldInstances, getRoomPoint(room, viewPoint))
  );
}
