import { FIRST_INSTANCE_ID } from '../handles';
import type { Instance } from './Instance';
import type { InstanceGroup } from './InstanceGroup';
import type { InstanceRegistry } from './InstanceRegistry';

/** A group of up to this many instances is scanned instead of searched by area. */
const MAX_SCAN_COUNT = 32;

function getSquaredDistance(instance: Instance, x: number, y: number): number {
  const deltaX = instance.x - x;
  const deltaY = instance.y - y;
  return deltaX * deltaX + deltaY * deltaY;
}

/** `sign` is 1 for the nearest and -1 for the furthest. A tie goes to the older instance. */
function findByDistance(instances: readonly Instance[], x: number, y: number, sign: number) {
  let best: Instance | undefined;
  let bestScore = Infinity;
  for (let index = instances.length - 1; index >= 0; index--) {
    const instance = instances[index];
    const score = sign * getSquaredDistance(instance, x, y);
    if (score > bestScore || instance.isRemoved) continue;
    if (score === bestScore && best !== undefined && best.id < instance.id) continue;
    best = instance;
    bestScore = score;
  }
  return best;
}

/** Searches squares of growing size around the point. */
function findNearestInGroup(group: InstanceGroup, x: number, y: number): Instance | undefined {
  const { count } = group.members;
  if (count > MAX_SCAN_COUNT) {
    const spatialIndex = group.getSpatialIndex();
    const { width, height } = group.layer.size;
    const meanSpacing = Math.sqrt((width * height) / count);
    for (let radius = meanSpacing; radius < (width + height) / 4; radius *= 2) {
      const reach = radius + group.maxBoxOffset;
      const bounds = { left: x - reach, top: y - reach, right: x + reach, bottom: y + reach };
      const candidates: Instance[] = [];
      spatialIndex.collectOwners(bounds, candidates, 0);
      const nearest = findByDistance(candidates, x, y, 1);
      if (nearest && getSquaredDistance(nearest, x, y) < radius * radius) return nearest;
    }
  }
  return findByDistance(group.members.getItems(), x, y, 1);
}

/** Distances are measured to an instance's position, not to its box. */
export function findNearest(
  instances: InstanceRegistry,
  handle: number,
  x: number,
  y: number,
): Instance | undefined {
  if (handle >= FIRST_INSTANCE_ID || instances.count(handle) <= MAX_SCAN_COUNT) {
    return findByDistance(instances.list(handle), x, y, 1);
  }
  const candidates: Instance[] = [];
  for (const group of instances.listGroups(handle)) {
    const nearest = findNearestInGroup(group, x, y);
    if (nearest) candidates[candidates.length] = nearest;
  }
  return findByDistance(candidates, x, y, 1);
}

export function findFurthest(
  instances: InstanceRegistry,
  handle: number,
  x: number,
  y: number,
): Instance | undefined {
  return findByDistance(instances.list(handle), x, y, -1);
}
