import type { Point, Size } from '@spritefold/core';

import { listPathBounds } from '../geometry/listPathBounds';
import type { Instance } from '../instances/Instance';
import { findHit } from '../motion/findHit';
import { DistanceField, type FieldNode } from './DistanceField';
import { faceHorizontally } from './faceHorizontally';
import { createStateGetter, getElapsedSeconds } from './instanceState';
import { getCenter, limitLength } from './vectors';

const FIELD_LIFETIME_SECONDS = 0.25;
/** A field extends this far from its target. The small one is cheap, and serves short routes. */
const SMALL_FIELD_RADIUS = 256;
const LARGE_FIELD_RADIUS = 1024;

/** All chasers of one size share a field per target, so a crowd costs one search. */
const getFieldCache = createStateGetter(() => ({
  expirySeconds: 0,
  fieldsByKey: new Map<string, DistanceField>(),
}));

/** Solids that move by a behaviour, such as other chasers, do not count as walls. */
function isWall(solid: Instance, target: Instance): boolean {
  return solid !== target && !solid.isBlockedByAllSolids;
}

function createDistanceField(
  self: Instance,
  target: Instance,
  moverSize: Size,
  radius: number,
): DistanceField {
  const { size, blocking } = self.group.layer;
  const goal = target.getBox();
  const area = {
    left: Math.max(0, goal.left - radius),
    top: Math.max(0, goal.top - radius),
    right: Math.min(size.width, goal.right + radius),
    bottom: Math.min(size.height, goal.bottom + radius),
  };
  const obstacles = blocking
    .findBlockers(self, area)
    .filter((solid) => isWall(solid, target))
    .map((solid) => solid.getBox());
  return new DistanceField({ area, moverSize, goal, obstacles });
}

function getDistanceField(self: Instance, target: Instance, radius: number): DistanceField {
  const cache = getFieldCache(target);
  if (getElapsedSeconds(self) >= cache.expirySeconds) {
    cache.expirySeconds = getElapsedSeconds(self) + FIELD_LIFETIME_SECONDS;
    cache.fieldsByKey.clear();
  }
  const { left, top, right, bottom } = self.getBox();
  const moverSize = { width: Math.ceil(right - left), height: Math.ceil(bottom - top) };
  const key = `${moverSize.width} ${moverSize.height} ${radius}`;
  const field = cache.fieldsByKey.get(key) ?? createDistanceField(self, target, moverSize, radius);
  cache.fieldsByKey.set(key, field);
  return field;
}

function getOffsetTo(self: Instance, destination: Point): Point {
  const center = getCenter(self.getBox());
  return { x: destination.x - center.x, y: destination.y - center.y };
}

/** Whether the centre of `self` can move straight to `destination`. */
function isPathClear(self: Instance, target: Instance, destination: Point): boolean {
  const box = self.getBox();
  const { x, y } = getOffsetTo(self, destination);
  const length = Math.hypot(x, y);
  if (length === 0) return true;
  function isInPath(solid: Instance): boolean {
    const hit = isWall(solid, target) ? findHit(box, solid, x / length, y / length) : undefined;
    return hit !== undefined && hit.entryDistance < length;
  }
  const { blocking } = self.group.layer;
  return !listPathBounds(box, x, y).some((area) =>
    blocking.findBlockers(self, area).some(isInPath),
  );
}

function findNextNode(self: Instance, target: Instance, radius: number): FieldNode | undefined {
  const { x, y } = getOffsetTo(self, getCenter(target.getBox()));
  if (Math.max(Math.abs(x), Math.abs(y)) > radius) return undefined;
  return getDistanceField(self, target, radius)
    .listNodesNear(getCenter(self.getBox()))
    .find((node) => isPathClear(self, target, node));
}

/** Returns the point to move toward: the target itself if it is in sight or cannot be reached. */
function findWaypoint(self: Instance, target: Instance): Point {
  const targetCenter = getCenter(target.getBox());
  if (isPathClear(self, target, targetCenter)) return targetCenter;
  const node = findNextNode(self, target, SMALL_FIELD_RADIUS);
  // A route that leaves the small field is longer than its radius.
  if (node && node.distance < SMALL_FIELD_RADIUS) return node;
  return findNextNode(self, target, LARGE_FIELD_RADIUS) ?? targetCenter;
}

export function chaseInstance(self: Instance, target: Instance | undefined, speed: number): void {
  self.blockByAllSolids();
  if (!target) {
    self.setMotion(0, self.direction);
    return;
  }
  const offset = getOffsetTo(self, findWaypoint(self, target));
  const velocity = limitLength(offset.x, offset.y, speed);
  self.setVelocity(velocity.x, velocity.y);
  faceHorizontally(self, Math.round(offset.x));
}
