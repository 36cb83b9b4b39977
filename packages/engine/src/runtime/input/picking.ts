import type { Point } from '@spritefold/core';

import { compareDrawOrder } from '../drawing/DrawOrder';
import type { Game } from '../Game';
import { doBoxesOverlap } from '../geometry/boxIntersection';
import { createPointBox } from '../geometry/shapes';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';

/** Converts view pixels to room coordinates: in a 3D room, to a point of the ground. */
function getRoomPoint({ view, scene3d }: Room, viewPoint: Point): Point {
  if (scene3d) return scene3d.getGroundPoint(viewPoint.x, viewPoint.y);
  return { x: view.x + viewPoint.x, y: view.y + viewPoint.y };
}

/** Returns the pointer in the coordinates of `instance`: the screen's for a HUD object. */
export function getPointerPosition(
  { room, touchscreen }: Game,
  instance: Instance,
  position = touchscreen.position,
): Point {
  return instance.type.definition.isHud ? position : getRoomPoint(room, position);
}

function findTopmostAt(instances: readonly Instance[], { x, y }: Point): Instance | undefined {
  const pointBox = createPointBox(x, y);
  const hits = instances.filter((instance) => doBoxesOverlap(instance.getBox(), pointBox));
  return hits.sort(compareDrawOrder).pop();
}

function pickWorldInstance(
  room: Room,
  instances: readonly Instance[],
  viewPoint: Point,
): Instance | undefined {
  if (room.scene3d) return room.scene3d.pickInstance(instances, viewPoint.x, viewPoint.y);
  return findTopmostAt(instances, getRoomPoint(room, viewPoint));
}

/**
 * Returns the topmost visible one of `instances` that has its collision box, or in a 3D room one of
 * its primitives, under `viewPoint`.
 */
export function pickInstance(
  room: Room,
  instances: readonly Instance[],
  viewPoint: Point,
): Instance | undefined {
  const visibleInstances = instances.filter((instance) => instance.isVisible);
  const hudInstances = visibleInstances.filter(({ group }) => group.layer === room.hud);
  const worldInstances = visibleInstances.filter(({ group }) => group.layer === room.world);
  return (
    findTopmostAt(hudInstances, viewPoint) ?? pickWorldInstance(room, worldInstances, viewPoint)
  );
}
