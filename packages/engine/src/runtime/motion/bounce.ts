import type { RoomSide } from '@spritefold/core';

import type { Contact } from '../collisions/ContactTracker';
import { countOverlapsAt, type QueryTarget } from '../collisions/queries';
import type { Game } from '../Game';
import { sweepBox } from '../geometry/boxIntersection';
import type { Instance } from '../instances/Instance';
import type { Room } from '../rooms/Room';
import { reflectVelocity } from './velocity';

/** Also moves the instance back inside, or gravity could keep it from ever crossing again. */
function bounceOffRoomEdge(instance: Instance, eventSide: RoomSide): void {
  const { left, top, right, bottom } = instance.getBox();
  const { width, height } = instance.group.layer.size;
  const edges = [
    { side: 'left', overshoot: -left, normalX: 1, normalY: 0 },
    { side: 'right', overshoot: right - width, normalX: -1, normalY: 0 },
    { side: 'top', overshoot: -top, normalX: 0, normalY: 1 },
    { side: 'bottom', overshoot: bottom - height, normalX: 0, normalY: -1 },
  ];
  for (const edge of edges) {
    const { side, overshoot, normalX, normalY } = edge;
    if (overshoot <= 0 || (eventSide !== 'any' && eventSide !== side)) continue;
    instance.setPosition(instance.x + normalX * overshoot, instance.y + normalY * overshoot);
    reflectVelocity(instance, edge);
  }
}

/** Bounces off the side of `other` through which `instance` came in during this tick. */
function bounceOffOverlap(instance: Instance, other: Instance): void {
  const deltaX = instance.x - instance.previousX - (other.x - other.previousX);
  const deltaY = instance.y - instance.previousY - (other.y - other.previousY);
  const length = Math.hypot(deltaX, deltaY);
  if (length === 0) return;
  const sweep = sweepBox(instance.getBox(), other.getBox(), deltaX / length, deltaY / length);
  if (sweep) reflectVelocity(instance, sweep);
}

function bounceOffContact(instance: Instance, { first, second, solidHits }: Contact): void {
  if (solidHits === undefined) {
    return bounceOffOverlap(instance, instance === first ? second : first);
  }
  for (const { solid, normalX, normalY } of solidHits) {
    const sign = solid === instance ? -1 : 1;
    reflectVelocity(instance, { normalX: sign * normalX, normalY: sign * normalY });
  }
}

/** Reverses each speed that would take `instance` into `target` in the coming motion phase. */
function bounceAhead(room: Room, instance: Instance, target: QueryTarget): void {
  const { x, y, horizontalSpeed, verticalSpeed } = instance;
  const isBlocked = (deltaX: number, deltaY: number) =>
    countOverlapsAt(room, instance, x + deltaX, y + deltaY, target) > 0;
  const isBlockedX = isBlocked(horizontalSpeed, 0);
  const isBlockedY = isBlocked(0, verticalSpeed);
  const hitsCorner = !isBlockedX && !isBlockedY && isBlocked(horizontalSpeed, verticalSpeed);
  instance.setVelocity(
    isBlockedX || hitsCorner ? 0 - horizontalSpeed : horizontalSpeed,
    isBlockedY || hitsCorner ? 0 - verticalSpeed : verticalSpeed,
  );
}

/** Bounces off whatever caused the running event, or in other events off `target` ahead. */
export function bounceInstance(game: Game, instance: Instance, target: QueryTarget): void {
  const { runningEvent, runningContact } = game.events;
  if (runningEvent?.kind === 'roomEdge') {
    bounceOffRoomEdge(instance, runningEvent.side);
  } else if (runningContact && [runningContact.first, runningContact.second].includes(instance)) {
    bounceOffContact(instance, runningContact);
  } else {
    bounceAhead(game.room, instance, target);
  }
}
