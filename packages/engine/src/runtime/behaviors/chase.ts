import type { Point } from '@spritefold/core';

import { getSweptBounds } from '../geometry/Box';
import type { Instance } from '../instances/Instance';
import { findHit } from '../motion/findHit';
import { DistanceField, NODE_SPACING } from './DistanceField';
import { createStateGetter, getElapsedSeconds } from './instanceState';
import { faceHorizontally, getCenter, limitLength } from './steering';

const FIELD_LIFETIME_SECONDS = 0.25;

/** All chasers of one size share a field per target, so a crowd costs one search. */
const getFieldCache = createStateGetter(() => ({
  expirySeconds: 0,
  fieldsBySize: new Map<string, DistanceField>(),
}));

/** Solids that move by a behaviour, such as other chasers, do not count as walls. */
function isWall(solid: Instance, target: Instance): boolean {
  return solid !== target && !solid.isBlockedByAllSolids;
}

function getDistanceField(self: Instance, target: Instance): DistanceField {
  const cache = getFieldCache(target);
  if (getElapsedSeconds(self) >= cache.expirySeconds) {
    cache.expirySeconds = getElapsedSeconds(self) + FIELD_LIFETIME_SECONDS;
    cache.fieldsBySize.clear();
  }
  const { left, top, right, bottom } = self.getBox();
  const moverSize = { width: Math.ceil(right - left), height: Math.ceil(bottom - top) };
  const sizeKey = `${moverSize.width}x${moverSize.height}`;
  const cachedField = cache.fieldsBySize.get(sizeKey);
  if (cachedField) return cachedField;

  const { size: roomSize, blocking } = self.group.layer;
  const obstacles = blocking
    .findBlockers(self, { left: 0, top: 0, right: roomSize.width, bottom: roomSize.height })
    .filter((solid) => isWall(solid, target))
    .map((solid) => solid.getBox());
  const field = new DistanceField({ roomSize, moverSize, goal: target.getBox(), obstacles });
  cache.fieldsBySize.set(sizeKey, field);
  return field;
}

function isPathClear(self: Instance, target: Instance, { x, y }: Point): boolean {
  const box = self.getBox();
  const length = Math.hypot(x, y);
  if (length === 0) return true;
  return self.group.layer.blocking.findBlockers(self, getSweptBounds(box, x, y)).every((solid) => {
    const hit = isWall(solid, target) ? findHit(box, solid, x / length, y / length) : undefined;
    return hit === undefined || hit.entryDistance >= length;
  });
}

/** Returns the offset to head for: that of the target if it is in sight or cannot be reached. */
function findWaypointOffset(self: Instance, target: Instance): Point {
  const center = getCenter(self.getBox());
  const targetCenter = getCenter(target.getBox());
  const targetOffset = { x: targetCenter.x - center.x, y: targetCenter.y - center.y };
  const field = getDistanceField(self, target);
  const nearestColumn = Math.round(center.x / NODE_SPACING);
  const nearestRow = Math.round(center.y / NODE_SPACING);

  // The long sweep to the target is skipped when the field already shows a detour.
  const directDistance = (Math.abs(targetOffset.x) + Math.abs(targetOffset.y)) / NODE_SPACING;
  const fieldDistance = field.getDistance(nearestColumn, nearestRow);
  const hasDetour = Number.isFinite(fieldDistance) && fieldDistance > directDistance + 1;
  if (!hasDetour && isPathClear(self, target, targetOffset)) return targetOffset;

  const nodes: (Point & { distance: number })[] = [];
  for (let row = nearestRow - 1; row <= nearestRow + 1; row++) {
    for (let column = nearestColumn - 1; column <= nearestColumn + 1; column++) {
      const distance = field.getDistance(column, row);
      if (distance === Infinity) continue;
      nodes.push({
        x: column * NODE_SPACING - center.x,
        y: row * NODE_SPACING - center.y,
        distance,
      });
    }
  }
  nodes.sort((first, second) => first.distance - second.distance);
  return nodes.find((node) => isPathClear(self, target, node)) ?? targetOffset;
}

export function chaseInstance(self: Instance, target: Instance | undefined, speed: number): void {
  self.blockByAllSolids();
  if (!target) {
    self.setMotion(0, self.direction);
    return;
  }
  const offset = findWaypointOffset(self, target);
  const velocity = limitLength(offset.x, offset.y, speed);
  self.setVelocity(velocity.x, velocity.y);
  faceHorizontally(self, Math.round(offset.x));
}
